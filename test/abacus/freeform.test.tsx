import { screen } from '@testing-library/react-native';
import {
  chooseOptions,
  openCard,
  openTab,
  pressButton,
  readText,
  renderApp,
  restartApp,
} from '../support/app';
import { setBeads, swipeBeam } from '../support/beads';

async function openFreeformWith(value) {
  const services = await renderApp();
  await openCard('freeform');
  await setBeads(value);
  return services;
}

test('the last value survives a restart', async () => {
  await restartApp(await openFreeformWith(2051));
  await openCard('freeform');
  expect(readText('abacus-value')).toBe('2,051');
});

test.each([
  ['Clear', () => pressButton('Clear')],
  ['a swipe', swipeBeam],
  ['a column change', () => chooseOptions('7 columns')],
])('Undo brings the number back after %s', async (_name, clearAbacus) => {
  await openFreeformWith(500000001);
  await clearAbacus();
  expect(readText('abacus-value')).toBe('0');

  await pressButton('Undo');

  expect(readText('abacus-value')).toBe('500,000,001');
});

test('a number restored by Undo survives a restart', async () => {
  const services = await openFreeformWith(500000001);
  await chooseOptions('7 columns');
  await pressButton('Undo');
  await restartApp(services);
  await openCard('freeform');
  expect(readText('abacus-value')).toBe('500,000,001');
});

test('a second Clear keeps the number to undo', async () => {
  await openFreeformWith(15);
  await pressButton('Clear');
  await pressButton('Clear');
  await pressButton('Undo');
  expect(readText('abacus-value')).toBe('15');
});

test('Undo disappears once a new number is started', async () => {
  await openFreeformWith(15);
  await pressButton('Clear');
  await setBeads(1);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the column toggle edits the setting', async () => {
  await openFreeformWith(0);
  await chooseOptions('7 columns');
  await pressButton('Back');
  await openTab('settings');
  expect(screen.getByRole('radio', { name: '7 columns' })).toBeChecked();
});

describe('with 2 decimal places', () => {
  test('12.50 + 3.75 reads 16.25', async () => {
    await openFreeformWith(1250);
    await chooseOptions('2 decimal places');
    await setBeads(1250 + 375);
    expect(readText('abacus-value')).toBe('16.25');
  });

  test('the ones column is the third from the right', async () => {
    await openFreeformWith(100);
    await chooseOptions('2 decimal places');
    expect(
      screen.getByRole('adjustable', { name: 'Ones' }),
    ).toHaveAccessibilityValue({ text: '1' });
  });

  test('practice is unaffected', async () => {
    await openFreeformWith(0);
    await chooseOptions('2 decimal places');
    await pressButton('Back');
    await openCard('relax');
    await pressButton('Start');
    await setBeads(15);
    expect(readText('abacus-value')).toBe('15');
  });
});
