import { screen, within } from '@testing-library/react-native';
import {
  chooseOptions,
  openCard,
  pressButton,
  readText,
  renderApp,
  restartApp,
} from '../support/app';

function getRadio(name) {
  return screen.getByRole('radio', { name });
}

function listTechniqueNames() {
  return within(screen.getByLabelText('Technique focus'))
    .getAllByRole('radio')
    .map(radio => radio.props.accessibilityLabel);
}

test('the sample problem follows the choices', async () => {
  await renderApp();
  await openCard('relax');

  await chooseOptions('Multiplication', 'Level 3');

  expect(readText('sample-problem')).toMatch(/^\d\d × \d\d$/);
});

test('a choice survives a restart', async () => {
  const services = await renderApp();
  await openCard('relax');
  await chooseOptions('Level 4');

  await restartApp(services);
  await openCard('relax');

  expect(getRadio('Level 4')).toBeChecked();
});

test('a choice in one mode leaves another mode unchanged', async () => {
  await renderApp();
  await openCard('relax');
  await chooseOptions('Level 4');

  await pressButton('Back');
  await openCard('challenge');

  expect(getRadio('Level 1')).toBeChecked();
});

describe('the Anzan setup on first launch', () => {
  beforeEach(async () => {
    await renderApp();
    await openCard('anzan');
    await pressButton('More options');
  });

  test('flashes 3 numbers', () => {
    expect(getRadio('Flash')).toBeChecked();
    expect(getRadio('3 numbers')).toBeChecked();
  });

  test('offers no expert speed', () => {
    expect(
      screen.getByRole('switch', { name: 'Expert speeds' }),
    ).not.toBeChecked();
    expect(screen.queryByRole('radio', { name: '0.4 seconds' })).toBeNull();
  });

  test('warns that expert speeds flash quickly', () => {
    expect(screen.getByText(/The screen flashes quickly/)).toBeOnTheScreen();
  });
});

test('only the techniques that have problems are offered', async () => {
  await renderApp();
  await openCard('relax');
  await pressButton('More options');

  await chooseOptions('Subtraction', 'Level 1');

  expect(listTechniqueNames()).toEqual([
    'Any technique',
    'Simple moves',
    'Friends of five',
  ]);
});

test('More options opens expanded while one of its options is in effect', async () => {
  await renderApp();
  await openCard('relax');
  await pressButton('More options');
  await chooseOptions('Friends of ten');
  await pressButton('Back');

  await openCard('relax');

  expect(getRadio('Friends of ten')).toBeChecked();
});
