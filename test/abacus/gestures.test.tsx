import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  openCard,
  pressButton,
  readText,
  renderApp,
} from '../support/app';
import {
  dragBead,
  readBeads,
  setBeads,
  swipeBeam,
  tapBead,
  touchBead,
} from '../support/beads';

async function openFreeform(settings = undefined) {
  const services = await renderApp({ settings });
  await openCard('freeform');
  return services;
}

async function adjustColumn(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(20);
}

test('setting 3 and lowering only the third bead gives 2', async () => {
  await openFreeform();
  await dragBead('bead-0-earth-2', -30);
  await dragBead('bead-0-earth-2', 30);
  expect(readBeads()).toBe(2);
});

test('a tap moves a bead in drag style', async () => {
  await openFreeform();
  await tapBead('bead-2-heaven');
  expect(readBeads()).toBe(500);
});

test('a bead moves at touch-down in tap style', async () => {
  await openFreeform({ moveStyle: 'tap' });
  await touchBead('bead-0-earth-1');
  expect(readBeads()).toBe(2);
});

test('lifting the finger does not toggle again in tap style', async () => {
  await openFreeform({ moveStyle: 'tap' });
  await tapBead('bead-0-earth-1');
  expect(readBeads()).toBe(2);
});

test('Clear during a drag discards the drag', async () => {
  await openFreeform();
  await setBeads(50);
  const finger = await touchBead('bead-0-earth-3');
  await finger.moveBy(-30);
  await pressButton('Clear');
  await advanceTime(20);
  await finger.lift();
  expect(readBeads()).toBe(0);
});

test('a swipe along the beam clears the abacus', async () => {
  await openFreeform();
  await setBeads(86);
  await swipeBeam();
  expect(readBeads()).toBe(0);
});

test('a swipe does nothing when swipe-to-clear is off', async () => {
  await openFreeform({ isSwipeClearEnabled: false });
  await setBeads(86);
  await swipeBeam();
  expect(readBeads()).toBe(86);
});

test('a bead clicks once, at the impact', async () => {
  const { sound } = await openFreeform();
  const finger = await touchBead('bead-0-earth-0');
  await finger.moveBy(-40);
  const countAtImpact = sound.counts.click;
  await finger.lift();
  expect([countAtImpact, sound.counts.click]).toEqual([1, 1]);
});

describe('with a screen reader', () => {
  test('a column is an adjustable control with its name and digit', async () => {
    await openFreeform();
    await setBeads(40);
    expect(
      screen.getByRole('adjustable', { name: 'Tens' }),
    ).toHaveAccessibilityValue({ text: '4' });
  });

  test('incrementing a column moves its beads', async () => {
    await openFreeform();
    await adjustColumn('Hundreds', 'increment');
    expect(readText('abacus-value')).toBe('100');
  });

  test('decrementing a column at 0 changes nothing', async () => {
    await openFreeform();
    await setBeads(10);
    await adjustColumn('Ones', 'decrement');
    expect(readText('abacus-value')).toBe('10');
  });
});
