import { renderHook } from '@testing-library/react-native';
import { useBeadOffsets } from './useBeadOffsets';

const FRAME_MS = 17;

function renderOffsets() {
  return renderHook(() => useBeadOffsets([0])).result.current;
}

beforeEach(() => jest.useFakeTimers());

test('scheduled offsets are not written before the next frame', () => {
  const { offsets, scheduleOffsets } = renderOffsets();

  scheduleOffsets([0.2]);

  expect(offsets.get()).toEqual([0]);
});

test('the next frame writes the last scheduled offsets', () => {
  const { offsets, scheduleOffsets } = renderOffsets();

  scheduleOffsets([0.2]);
  scheduleOffsets([0.4]);
  jest.advanceTimersByTime(FRAME_MS);

  expect(offsets.get()).toEqual([0.4]);
});

test('an animation discards offsets scheduled in the same frame', () => {
  const { offsets, scheduleOffsets, animateOffsets } = renderOffsets();

  scheduleOffsets([0.4]);
  animateOffsets([1], 40);
  jest.advanceTimersByTime(10 * FRAME_MS);

  expect(offsets.get()).toEqual([1]);
});

test('an animation moves the beads before its first frame', () => {
  const { offsets, animateOffsets } = renderOffsets();

  animateOffsets([1], 40);

  expect(offsets.get()[0]).toBeCloseTo(0.66);
});

test('an animation of 0 ms ends at once', () => {
  const { offsets, animateOffsets } = renderOffsets();

  animateOffsets([1], 0);

  expect(offsets.get()).toEqual([1]);
});
