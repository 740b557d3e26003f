import { describeChoices } from './sessionText';

test.each([
  [{}, 'Addition · Level 2'],
  [{ durationSec: 60 }, 'Addition · Level 2 · 60 s'],
  [{ variant: 'flash' }, 'Flash · Addition · Level 2'],
  [{ variant: 'readBeads' }, 'Read the beads · Level 2'],
  [{ originKind: 'lesson' }, 'Addition · Lesson practice'],
  [{ originKind: 'mistakes' }, 'My mistakes'],
])('%j is described as "%s"', (choices, expected) => {
  expect(
    describeChoices({
      operation: 'add',
      level: 2,
      durationSec: null,
      ...choices,
    }),
  ).toBe(expected);
});
