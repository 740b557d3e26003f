import { createProblem } from '../../domain/problems/operands';
import { createHint, describeSuccess } from './stepFeedback';

const SUM = { kind: 'exercise', problem: createProblem('add', [38, 7]) };

test.each([
  ['an unfinished technique', SUM, 35, 'carry **1** to the tens rod'],
  ['the wrong operation', SUM, 31, '**subtracted**'],
  ['an unexplained value', SUM, 145, '**hundreds** rod'],
  [
    'a wrong number',
    { kind: 'exercise', targetValue: 68 },
    63,
    'ones rod: it needs **the heaven bead and 3 earth beads**',
  ],
  [
    'a wrong reading',
    { kind: 'reading', targetValue: 507 },
    57,
    'hundreds rod: it has **the heaven bead**',
  ],
])('the hint for %s says what to do', (_, step, value, phrase) => {
  expect(createHint(step, value).text).toContain(phrase);
});

test('a finished division states its remainder', () => {
  const problem = createProblem('div', [29, 3]);
  expect(describeSuccess({ problem, completesProblem: true })).toBe(
    '29 ÷ 3 = 9, remainder 2',
  );
});
