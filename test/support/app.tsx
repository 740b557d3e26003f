import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { DEBOUNCE_MS } from '../../src/components/PressDebounce';
import { screenReader } from '../../src/services/screenReader';
import { createAppStore } from '../../src/store/createAppStore';
import { updateSettings } from '../../src/store/settingsSlice';
import { createFakeAppActivity } from '../fakes/fakeAppActivity';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeFeedback } from '../fakes/fakeFeedback';
import { createFakeStore } from '../fakes/fakeStore';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Advances the fake timers, frames included, then flushes the resulting renders. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on fakes and returns them. `settings` and the Redux
 * `actions` are saved to `store` before the launch.
 */
export async function renderApp({
  store = createFakeStore(),
  settings = undefined,
  actions = [],
  ...overrides
} = {}) {
  let seed = 0;
  const services = {
    store,
    clock: createFakeClock(),
    sound: createFakeFeedback(),
    vibration: createFakeFeedback(),
    appActivity: createFakeAppActivity(),
    screenReader,
    createSeed: () => ++seed,
    ...overrides,
  };
  if (settings || actions.length > 0) {
    const appStore = await createAppStore({
      ...services,
      onSaveFailure: jest.fn(),
    });
    appStore.dispatch(updateSettings(settings ?? {}));
    actions.forEach(action => appStore.dispatch(action));
    await jest.advanceTimersByTimeAsync(0);
  }
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function restartApp({ store }) {
  screen.unmount();
  return renderApp({ store });
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Presses at once, even while the button's row is debouncing. */
export async function pressButtonImmediately(name) {
  await pressElement(getButton(name));
}

/** Waits out the debounce of a row that has just changed, as a user would. */
export async function pressButton(name) {
  if (getButton(name).props.accessibilityState?.disabled) {
    await advanceTime(DEBOUNCE_MS);
  }
  await pressButtonImmediately(name);
}

export async function chooseOptions(...names) {
  for (const name of names) {
    await pressElement(screen.getByRole('radio', { name }));
  }
}

export async function toggleSwitch(name) {
  await pressElement(screen.getByRole('switch', { name }));
}

export async function openCard(name) {
  await pressElement(screen.getByTestId(`home-card-${name}`));
}

export async function openTab(name) {
  await pressElement(screen.getByTestId(`tab-${name}`));
}

/** Returns the concatenated text inside the element with `testID`. */
export function readText(testID): string {
  const collectText = node =>
    typeof node === 'string' ? node : node.children.map(collectText).join('');
  return collectText(screen.getByTestId(testID));
}

export function readStepNumber(): number {
  const label = screen.getByLabelText(/^Step \d+ of/).props['aria-label'];
  return Number(label.split(' ')[1]);
}
