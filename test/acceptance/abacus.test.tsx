import { screen } from '@testing-library/react-native';
import { THEMES } from '../../src/theme/themes';
import {
  chooseOptions,
  openCard,
  openTab,
  readText,
  renderApp,
  restartApp,
} from '../support/app';
import { dragBead, touchBead } from '../support/beads';

test('acceptance 1: reading a value', async () => {
  await renderApp();
  await openCard('freeform');
  expect(screen.getAllByRole('adjustable')).toHaveLength(9);
  expect(readText('abacus-value')).toBe('0');

  await dragBead('bead-0-earth-2', -30);
  await dragBead('bead-1-heaven', 30);

  expect(readText('abacus-value')).toBe('53');
});

test('acceptance 2: column count', async () => {
  await renderApp();
  await openTab('settings');
  await chooseOptions('7 columns');
  await openTab('home');
  await openCard('freeform');
  const columnCount = screen.getAllByRole('adjustable').length;

  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    await dragBead(`bead-${columnIndex}-heaven`, 30);
    await dragBead(`bead-${columnIndex}-earth-3`, -30);
  }

  expect(columnCount).toBe(7);
  expect(readText('abacus-value')).toBe('9,999,999');
});

test('acceptance 3: multi-touch', async () => {
  await renderApp();
  await openCard('freeform');

  const firstFinger = await touchBead('bead-0-earth-0');
  const secondFinger = await touchBead('bead-1-earth-0');
  await firstFinger.moveBy(-30);
  await secondFinger.moveBy(-30);
  await firstFinger.lift();
  await secondFinger.lift();

  expect(readText('abacus-value')).toBe('11');
});

test('acceptance 11: theme persistence', async () => {
  const services = await renderApp();
  await openTab('settings');
  await chooseOptions('Matcha');

  await restartApp(services);
  await openCard('freeform');

  const fill = THEMES.matcha.abacus.panel;
  expect(screen.UNSAFE_queryAllByProps({ fill })).not.toHaveLength(0);
});
