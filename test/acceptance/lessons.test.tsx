import { screen } from '@testing-library/react-native';
import { openLesson, playLesson } from '../lessons/lessonPlayer';
import { openTab, pressButton, readText, renderApp } from '../support/app';
import { setBeads } from '../support/beads';
import { listEarnedBadgeIds } from '../support/sessions';

test('acceptance 4: completing a lesson', async () => {
  await renderApp();
  await openLesson('add-earth-beads');

  await playLesson('add-earth-beads', setBeads);

  expect(screen.getByText('First Steps')).toBeOnTheScreen();
  await pressButton('Continue');
  expect(readText('lesson-add-earth-beads')).toContain('Done');
  await pressButton('Back');
  await openTab('badges');
  expect(listEarnedBadgeIds()).toEqual(['firstSteps']);
});
