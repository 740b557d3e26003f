import { createLayout } from '../../hooks/useLayout';
import { computeAbacusFrames } from './abacusFrames';

const INSETS = { top: 20, bottom: 20, left: 0, right: 0 };
const SIZES = [
  [320, 568],
  [390, 844],
  [568, 320],
  [844, 390],
  [820, 1180],
  [1180, 820],
];

function computeFrames(width, height, isLeftHanded) {
  return computeAbacusFrames(
    createLayout({ width, height }, INSETS, 1),
    isLeftHanded,
  );
}

function areOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

describe.each([false, true])('with isLeftHanded %s', isLeftHanded => {
  test.each(SIZES)('nothing covers the abacus at %i×%i', (width, height) => {
    const frames = computeFrames(width, height, isLeftHanded);
    expect(areOverlapping(frames.abacus, frames.panel)).toBe(false);
    expect(areOverlapping(frames.abacus, frames.controls)).toBe(false);
  });
});

test('the left-handed landscape layout puts the abacus on the left', () => {
  const { abacus, panel } = computeFrames(844, 390, true);
  expect(abacus.left).toBeLessThan(panel.left);
});
