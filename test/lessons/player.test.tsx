import { screen } from '@testing-library/react-native';
import { MOVE_INTERVAL_MS } from '../../src/components/abacus/useMovePlayback';
import { AUTO_CHECK_DELAY_MS } from '../../src/domain/sessions/problemSource';
import {
  ADVANCE_DELAY_MS,
  HINT_DELAY_MS,
} from '../../src/screens/lesson/useLessonPlayer';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressButtonImmediately,
  readStepNumber,
  readText,
  renderApp,
  restartApp,
} from '../support/app';
import { readBeads, setBeads, touchBead } from '../support/beads';
import {
  listAnnouncements,
  pressHardwareBack,
  suspendApp,
} from '../support/device';
import {
  listSteps,
  openLesson,
  passStep,
  playLesson,
  renderLessonStep,
} from './lessonPlayer';

const LESSON_ID = 'add-five-complement-high';
/** The guided step of 4 + 3. */
const GUIDED_INDEX = 3;
/** The exercise 1 + 4. */
const EXERCISE_INDEX = 8;
/** In 'read-five-to-nine', the reading of 8. */
const READING_INDEX = 6;

/** Returns the test ids of the beads that have an arrow. */
function listTargetBeads() {
  return screen
    .getAllByTestId(/^bead-\d-(heaven|earth-\d)$/)
    .filter(bead => bead.findAllByProps({ testID: 'target-arrow' }).length > 0)
    .map(bead => bead.props.testID);
}

test('the arrow follows the learner move by move', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  expect(listTargetBeads()).toEqual(['bead-0-heaven']);

  await setBeads(9);

  expect(listTargetBeads()).toEqual(['bead-0-earth-2']);
});

test('after a wrong move the arrow starts from the beads as they are', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  await setBeads(14);
  expect(listTargetBeads()).toEqual(['bead-1-earth-0']);
});

test('Restart step restores the start value', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  await setBeads(14);
  await pressButton('Restart step');
  expect(readBeads()).toBe(4);
});

test('the target shows a check', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX);

  await setBeads(7);
  await advanceTime(AUTO_CHECK_DELAY_MS);

  expect(screen.getByText('4 + 3 = 7')).toBeOnTheScreen();
});

test('the next step opens on its start value after the check', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  await setBeads(7);
  await advanceTime(AUTO_CHECK_DELAY_MS);

  await advanceTime(ADVANCE_DELAY_MS);

  expect(readStepNumber()).toBe(GUIDED_INDEX + 2);
  expect(readBeads()).toBe(0);
});

test('the check waits until the finger lifts', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX, {
    settings: { moveStyle: 'tap' },
  });
  await setBeads(2);
  const finger = await touchBead('bead-0-heaven');

  await advanceTime(HINT_DELAY_MS);
  expect(readBeads()).toBe(7);
  expect(screen.queryByTestId('step-check')).toBeNull();

  await finger.lift();
  await advanceTime(AUTO_CHECK_DELAY_MS);
  expect(screen.getByTestId('step-check')).toBeOnTheScreen();
});

test('the player does not advance in the background', async () => {
  const services = await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  await setBeads(7);
  await advanceTime(AUTO_CHECK_DELAY_MS);
  await suspendApp(services, 10000);
  expect(readStepNumber()).toBe(GUIDED_INDEX + 1);
});

test('Show me plays an exercise, then restores its start', async () => {
  await renderLessonStep(LESSON_ID, EXERCISE_INDEX);
  const values = [];

  await pressButton('Show me');
  for (let moveCount = 0; moveCount < 3; moveCount++) {
    await advanceTime(MOVE_INTERVAL_MS);
    values.push(readBeads());
  }

  expect(values).toEqual([6, 5, 1]);
  expect(listTargetBeads()).toEqual([]);
});

test('Show me does not pass the step', async () => {
  await renderLessonStep(LESSON_ID, EXERCISE_INDEX);

  await pressButton('Show me');
  for (let moveCount = 0; moveCount < 3; moveCount++) {
    await advanceTime(MOVE_INTERVAL_MS);
  }
  await advanceTime(HINT_DELAY_MS);

  expect(getButton('Next')).toBeDisabled();
});

test('an unfinished exercise gets a hint', async () => {
  await renderLessonStep(LESSON_ID, EXERCISE_INDEX);
  await setBeads(6);
  await advanceTime(HINT_DELAY_MS);
  expect(readText('prompt')).toContain('take away 4’s friend 1');
});

test('Back restores the start value of the earlier step', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX + 1);
  await pressButton('Back');
  expect(readBeads()).toBe(4);
});

test('a double tap on Next advances once', async () => {
  await renderLessonStep(LESSON_ID, 0);
  await pressButton('Next');
  await pressButtonImmediately('Next');
  expect(readStepNumber()).toBe(2);
});

test('the lesson resumes at its last step after a restart', async () => {
  const services = await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  await passStep(listSteps(LESSON_ID)[GUIDED_INDEX]);

  await restartApp(services);
  await openLesson(LESSON_ID);

  expect(readStepNumber()).toBe(GUIDED_INDEX + 2);
});

test('Android’s Back during the check returns to the list', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  await setBeads(7);
  await advanceTime(AUTO_CHECK_DELAY_MS);

  await pressHardwareBack();
  await advanceTime(ADVANCE_DELAY_MS);

  expect(readText(`lesson-${LESSON_ID}`)).toContain('Step 4 of 12');
});

test('the column count cannot be reached while the player is open', async () => {
  await renderApp();
  await openTab('settings');
  expect(screen.getByRole('radio', { name: '7 columns' })).toBeOnTheScreen();
  await openTab('home');

  await openLesson(LESSON_ID);

  expect(screen.queryByRole('radio', { name: '7 columns' })).toBeNull();
  expect(screen.queryByTestId('tab-settings')).toBeNull();
});

test('a reading hides the value', async () => {
  await renderLessonStep('read-five-to-nine', READING_INDEX);
  expect(screen.queryByTestId('abacus-value')).toBeNull();
});

test('a wrong reading says which beads to count', async () => {
  await renderLessonStep('read-five-to-nine', READING_INDEX);
  await pressButton('4');
  expect(readText('prompt')).toContain('the heaven bead and 3 earth beads');
});

test('a screen reader hears the step, each move and the check', async () => {
  await renderLessonStep(LESSON_ID, GUIDED_INDEX);
  await setBeads(7);
  await advanceTime(AUTO_CHECK_DELAY_MS);

  expect(listAnnouncements()).toEqual([
    expect.stringMatching(/^4 \+ 3\. No earth beads.*lower the heaven bead/),
    expect.stringMatching(/lower 2 earth beads.*will show 7/),
    'Correct. 4 + 3 = 7.',
  ]);
});

test.each([
  ['read-large-numbers', 7],
  ['mul-two-by-one', 9],
  ['div-one-column-left', 7],
])(
  'screen reader actions finish %s on %d columns',
  async (lessonId, columnCount) => {
    await renderApp({ settings: { columnCount } });
    await openLesson(lessonId);
    await playLesson(lessonId);
    expect(screen.getByText('Lesson done!')).toBeOnTheScreen();
  },
);
