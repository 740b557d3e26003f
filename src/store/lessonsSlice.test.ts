import { launchStore, NOW } from '../../test/storage/launchStore';
import { countDoneLessons } from '../domain/progress/lessonProgress';
import {
  finishLesson,
  saveLessonStep,
  selectLessonProgress,
} from './lessonsSlice';

const saveStep = saveLessonStep({ lessonId: 'a', stepIndex: 3 });

test.each([
  ['a saved step starts a lesson', [saveStep], 'inProgress', 3],
  ['finishing resets the step', [saveStep, finishLesson('a')], 'done', 0],
  ['replaying keeps a lesson done', [finishLesson('a'), saveStep], 'done', 3],
])('%s', async (_, actions, status, lastStepIndex) => {
  const { dispatch, getState } = await launchStore();
  actions.forEach(action => dispatch(action));
  expect(selectLessonProgress(getState())).toEqual({
    a: { status, lastStepIndex, updatedAt: NOW },
  });
});

test('finishing a lesson returns the new badges', async () => {
  const { dispatch } = await launchStore();
  expect(dispatch(finishLesson('a'))).toEqual(['firstSteps']);
});

test('the done count has each finished lesson once', async () => {
  const { dispatch, getState } = await launchStore();
  [saveStep, finishLesson('b'), finishLesson('b')].forEach(action =>
    dispatch(action),
  );
  expect(countDoneLessons(getState().progress)).toBe(1);
});
