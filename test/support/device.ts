import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { advanceTime } from './app';

let backHandlers = [];

beforeEach(() => {
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockClear();
  // Jest resolves the iOS module, which never calls its handlers.
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, added) => {
    backHandlers = [added, ...backHandlers];
    return {
      remove() {
        backHandlers = backHandlers.filter(handler => handler !== added);
      },
    };
  });
});

/** Presses Android's Back. An open modal receives it instead of the handlers. */
export async function pressHardwareBack() {
  const [modal] = screen.root.findAll(node => node.type === 'Modal');
  await act(async () =>
    modal ? modal.props.onRequestClose() : backHandlers.some(run => run()),
  );
  await advanceTime();
}

export async function setAppActive({ appActivity }, isActive: boolean) {
  await act(async () => appActivity.setActive(isActive));
}

export async function suspendApp(services, durationMs: number) {
  await setAppActive(services, false);
  await advanceTime(durationMs);
  await setAppActive(services, true);
}

export function listAnnouncements(): string[] {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
}

/** Sets the columns with screen reader actions, which take no time. */
export async function adjustBeads(value: number, startValue = 0) {
  const columns = screen.getAllByRole('adjustable').reverse();
  columns.forEach((column, columnIndex) => {
    const getDigit = number => Math.floor(number / 10 ** columnIndex) % 10;
    const delta = getDigit(value) - getDigit(startValue);
    const actionName = delta > 0 ? 'increment' : 'decrement';
    for (let count = 0; count < Math.abs(delta); count++) {
      fireEvent(column, 'accessibilityAction', { nativeEvent: { actionName } });
    }
  });
  await advanceTime();
}
