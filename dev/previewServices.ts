import click from '../assets/sounds/click.wav?url';
import error from '../assets/sounds/error.wav?url';
import success from '../assets/sounds/success.wav?url';
import { createAppActivity } from '../src/services/appActivity';
import { asyncStore } from '../src/services/asyncStore';
import { createSeed } from '../src/services/createSeed';
import { createSound } from '../src/services/sound';
import { systemClock } from '../src/services/systemClock';
import type { Services, Store } from '../src/services/types';
import { createFakeFeedback } from '../test/fakes/fakeFeedback';

const readOnlyStore: Store = {
  ...asyncStore,
  set: key => Promise.reject(new Error(`?failWrites rejected key "${key}"`)),
};

function selectSeedSource(query: URLSearchParams): Services['createSeed'] {
  if (query.has('crash')) {
    return () => {
      throw new Error('?crash makes createSeed throw.');
    };
  }
  return query.has('seed') ? () => Number(query.get('seed')) : createSeed;
}

/** The parameters of `query` are listed in docs/architecture.md. */
export function createPreviewServices(query: URLSearchParams): Services {
  const appActivity = createAppActivity();
  return {
    store: query.has('failWrites') ? readOnlyStore : asyncStore,
    clock: systemClock,
    sound: createSound({ click, success, error }, appActivity),
    vibration: createFakeFeedback(),
    appActivity,
    // react-native-web has no announcements.
    screenReader: { announceMessage() {} },
    createSeed: selectSeedSource(query),
  };
}
