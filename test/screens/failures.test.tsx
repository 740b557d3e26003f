import { screen } from '@testing-library/react-native';
import { finishLesson } from '../../src/store/lessonsSlice';
import { openCard, openTab, pressButton, renderApp } from '../support/app';
import { listAnnouncements } from '../support/device';
import {
  expectScreen,
  listEarnedBadgeIds,
  pressButtons,
} from '../support/sessions';

describe('a failed Reset', () => {
  beforeEach(async () => {
    const { store } = await renderApp({ actions: [finishLesson('first')] });
    store.failRemoves();
    await openTab('settings');
    await pressButtons(['Reset progress', 'Reset']);
  });

  test('shows the failure toast', () => {
    expect(screen.getByText('Progress could not be saved')).toBeOnTheScreen();
    expect(screen.queryByText('Progress has been reset')).toBeNull();
  });

  test('announces the failure', () => {
    expect(listAnnouncements()).toEqual(['Progress could not be saved']);
  });

  test('keeps what storage still holds', async () => {
    await openTab('badges');

    expect(listEarnedBadgeIds()).toEqual(['firstSteps']);
  });
});

test('a render error shows a screen that leads back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    createSeed() {
      throw new Error('Injected failure in createSeed');
    },
  });

  await openCard('relax');
  consoleError.mockRestore();
  expectScreen('Something went wrong');

  await pressButton('Back to Home');
  expect(screen.getByTestId('home-card-relax')).toBeOnTheScreen();
});
