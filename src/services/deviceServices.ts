import click from '../../assets/sounds/click.wav';
import error from '../../assets/sounds/error.wav';
import success from '../../assets/sounds/success.wav';
import { createAppActivity } from './appActivity';
import { asyncStore } from './asyncStore';
import { createSeed } from './createSeed';
import { screenReader } from './screenReader';
import { createSound } from './sound';
import { systemClock } from './systemClock';
import type { Services } from './types';
import { vibration } from './vibration';

/** Creates the phone's services. Call it once per process. */
export function createDeviceServices(): Services {
  const appActivity = createAppActivity();
  return {
    store: asyncStore,
    clock: systemClock,
    sound: createSound({ click, success, error }, appActivity),
    vibration,
    appActivity,
    screenReader,
    createSeed,
  };
}
