import { screen } from '@testing-library/react-native';
import { LESSONS } from '../../src/content/lessons/lessons';
import { finishLesson } from '../../src/store/lessonsSlice';
import {
  openCard,
  pressButton,
  readStepNumber,
  readText,
  renderApp,
} from '../support/app';
import { pressHardwareBack } from '../support/device';
import { expectScreen } from '../support/sessions';
import { playLesson, renderFinishedLesson } from './lessonPlayer';

function renderWithDoneLessons(doneCount) {
  const actions = LESSONS.slice(0, doneCount).map(({ id }) => finishLesson(id));
  return renderApp({ actions });
}

test.each([
  [0, 'Start with the first lesson'],
  [5, 'Adding earth beads'],
  [38, 'All 38 lessons done'],
])('with %d lessons done Home leads with "%s"', async (doneCount, text) => {
  await renderWithDoneLessons(doneCount);
  expect(readText('home-hero')).toContain(text);
  expect(readText('home-card-tutorials')).toContain(`${doneCount} of 38`);
});

test('a lesson that was started from Home ends on the list', async () => {
  await renderApp();
  await pressButton('Start');

  await playLesson('read-parts');
  await pressButton('Continue');

  expectScreen('Tutorials');
  expect(readText('lesson-read-one-to-four')).toContain('Up next');
});

test('the list opens on the section of the recommended lesson', async () => {
  await renderWithDoneLessons(6);
  await openCard('tutorials');
  expect(readText('lesson-sub-earth-beads')).toContain('Up next');
  expect(screen.queryByTestId('lesson-add-earth-beads')).toBeNull();
});

test('a lesson with a locked hint names its prerequisite', async () => {
  await renderApp();

  await openCard('tutorials');

  expect(readText('lesson-read-tens')).toContain(
    'Not started · easier after Numbers 5 to 9',
  );
});

test('a lesson with a locked hint still opens', async () => {
  await renderApp();
  await openCard('tutorials');

  await pressButton('Tens and ones');

  expect(readStepNumber()).toBe(1);
});

test('a reading lesson offers no practice', async () => {
  await renderFinishedLesson('read-tens');
  expect(screen.getByText('Lesson done!')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Practise this/ })).toBeNull();
});

test('Practise this opens the drill of the finished lesson', async () => {
  await renderFinishedLesson('sub-earth-beads');
  await pressButton('Practise this');
  expect(readText('problem-text')).toMatch(/^\d − [1-4]$/);
});

test('Android’s Back closes the celebration and stays on the list', async () => {
  await renderFinishedLesson('sub-earth-beads');
  await pressHardwareBack();
  expect(screen.queryByText('Lesson done!')).toBeNull();
  expectScreen('Tutorials');
});

test('a done lesson can be practised from the list', async () => {
  await renderWithDoneLessons(7);
  await openCard('tutorials');
  await pressButton('Practise this: Adding earth beads');
  expect(readText('problem-text')).toMatch(/^\d \+ [1-4]$/);
});
