import { createLessonSteps } from '../../src/content/lessons/createLessonSteps';
import { getLesson, LESSONS } from '../../src/content/lessons/lessons';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

const MAX_TEXT_LENGTH = 190;
const OPPOSITE_SETTINGS = {
  ...DEFAULT_SETTINGS,
  moveStyle: 'tap',
  isSwipeClearEnabled: false,
  isValueVisible: false,
  areUnitMarksVisible: false,
};

function listTexts(lesson, settings) {
  const stepTexts = createLessonSteps(lesson, settings).flatMap(step => [
    step.heading,
    step.text,
  ]);
  return [lesson.title, lesson.summary, ...stepTexts];
}

function listAllTexts(lesson) {
  return [DEFAULT_SETTINGS, OPPOSITE_SETTINGS].flatMap(settings =>
    listTexts(lesson, settings),
  );
}

test.each([
  [/\bset\b/i, 'read-one-to-four'],
  [/pinch/i, 'read-five-to-nine'],
  [/\btens\b|digit/i, 'read-tens'],
  [/hundred|thousand/i, 'read-large-numbers'],
  [/friend/i, 'add-five-complement-high'],
  [/friends? of ten/i, 'add-ten-complement-high'],
  [/carry|carries/i, 'add-ten-complement-high'],
  [/borrow/i, 'sub-ten-complement-high'],
  [/five and ten together/i, 'add-combined'],
  [/running total/i, 'add-long-sums'],
  [/product|multiply/i, 'mul-table-facts'],
  [/\bround\b/i, 'mul-two-by-two'],
  [/divisor|quotient|remainder/i, 'div-one-column-left'],
  [/guess/i, 'div-two-digit-divisor'],
  [/add back/i, 'div-revision'],
])('%s first appears in %s', (term, lessonId) => {
  const firstLesson = LESSONS.find(lesson =>
    listAllTexts(lesson).some(text => term.test(text)),
  );
  expect(firstLesson.id).toBe(lessonId);
});

test('no text mentions a gesture or a mark that the settings turn off', () => {
  const texts = LESSONS.flatMap(lesson => listTexts(lesson, OPPOSITE_SETTINGS));
  expect(
    texts.filter(text => /swipe|slide the|keep going|\bdot/i.test(text)),
  ).toEqual([]);
});

test('the drag style is told about the one-stroke 4 + 1', () => {
  const texts = listTexts(
    getLesson('add-five-complement-low'),
    DEFAULT_SETTINGS,
  );
  expect(texts).toContainEqual(expect.stringContaining('in one stroke'));
});

test(`no text is longer than ${MAX_TEXT_LENGTH} characters`, () => {
  const longTexts = LESSONS.flatMap(listAllTexts).filter(
    text => text.replaceAll('**', '').length > MAX_TEXT_LENGTH,
  );
  expect(longTexts).toEqual([]);
});

test('every bold marker is closed', () => {
  const unbalancedTexts = LESSONS.flatMap(listAllTexts).filter(
    text => text.split('**').length % 2 === 0,
  );
  expect(unbalancedTexts).toEqual([]);
});
