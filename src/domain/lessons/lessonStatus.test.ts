import { findRecommendedLesson, getLessonStatus } from './lessonStatus';

const LESSONS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
const DONE = { status: 'done' };
const STARTED = { status: 'inProgress' };

test.each([
  [{}, ['notStarted', 'lockedHint', 'lockedHint']],
  [{ a: STARTED }, ['inProgress', 'notStarted', 'lockedHint']],
  [{ b: DONE }, ['notStarted', 'done', 'notStarted']],
])('progress %j gives the statuses %j', (progressById, expected) => {
  expect(
    LESSONS.map(lesson => getLessonStatus(LESSONS, lesson, progressById).kind),
  ).toEqual(expected);
});

test('a locked hint names the lesson before it', () => {
  expect(getLessonStatus(LESSONS, LESSONS[2], {}).prerequisite.id).toBe('b');
});

test.each([
  [{}, 'a'],
  [{ a: DONE, b: STARTED }, 'b'],
  [{ b: DONE, c: STARTED }, 'a'],
  [{ a: DONE, b: DONE, c: DONE }, undefined],
])('progress %j recommends %s', (progressById, expected) => {
  expect(findRecommendedLesson(LESSONS, progressById)?.id).toBe(expected);
});
