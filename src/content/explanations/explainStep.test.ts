import fc from 'fast-check';
import { anyProblem } from '../../../test/problemArbitraries';
import { createProblem } from '../../domain/problems/operands';
import { solveProblem } from '../../domain/solver/solveProblem';
import { explainResult, explainStep } from './explainStep';

const MAX_TEXT_LENGTH = 175;
const RUN_OPTIONS = { numRuns: 2000 };

function listTexts(problem) {
  const stepTexts = solveProblem(problem).map(
    step => explainStep(step, problem).text,
  );
  return [...stepTexts, explainResult(problem)];
}

test.each([
  ['add', [347], 0, 'Set 347', 'starting on the hundreds rod'],
  ['add', [0, 4], 0, 'Start at 0', 'nothing to move'],
  ['add', [1, 7], 1, 'Simple moves', 'pinch the heaven bead and 2 earth beads'],
  [
    'sub',
    [9, 6],
    1,
    'Simple moves',
    'lower 1 earth bead, then raise the heaven',
  ],
  [
    'add',
    [3, 4],
    1,
    'Friends of five',
    'add **5**, then take away 4’s friend **1**',
  ],
  [
    'sub',
    [5, 2],
    1,
    'Friends of five',
    'add 2’s friend **3**, then take away **5**',
  ],
  ['add', [49, 7], 1, 'Friends of ten', 'carry **1** to the tens rod (+5 −4)'],
  [
    'add',
    [999, 7],
    1,
    'Friends of ten',
    'clear the 9s to the left and carry **1** to the thousands rod',
  ],
  [
    'sub',
    [106, 7],
    1,
    'Friends of ten',
    'from the hundreds rod, change the 0 in between to 9',
  ],
  ['sub', [12, 7], 1, 'Five and ten together', 'add 7’s friend **3** (+5 −2)'],
  ['mul', [34, 57], 0, '5 × 3 = 15', 'really 50 × 30 = **1,500**'],
  ['mul', [34, 0], 0, 'Times 0', 'stays clear'],
  ['div', [8, 2], 1, '2 into 8', '**two** rods to the left'],
  ['div', [153, 17], 1, 'Try 9', '1 goes into 15 over nine times'],
  [
    'div',
    [1225, 35],
    2,
    '4 × 3 = 12',
    'Take **1** from the thousands rod and **2** from the hundreds rod',
  ],
  ['div', [1225, 35], 3, '4 is too big', 'hold only **2**'],
  ['div', [1225, 35], 4, 'Add back 3', 'back on the hundreds rod'],
])(
  '%s %j step %d is headed "%s" and says "%s"',
  (operation, operands, stepIndex, heading, phrase) => {
    const problem = createProblem(operation, operands);

    expect(explainStep(solveProblem(problem)[stepIndex], problem)).toEqual({
      heading,
      text: expect.stringContaining(phrase),
    });
  },
);

test.each([
  ['add', [347, 58], '347 + 58 = **405**'],
  ['add', [12, -5, 3], 'the total: **10**'],
  [
    'div',
    [1692, 36],
    '**47**: read from the left and stop at the thousands rod',
  ],
  ['div', [17, 5], 'The **2** on the right is the remainder'],
  [
    'div',
    [5, 36],
    'the answer is **0**. The **5** on the abacus is the remainder',
  ],
])('the result of %s %j says "%s"', (operation, operands, phrase) => {
  expect(explainResult(createProblem(operation, operands))).toContain(phrase);
});

test(`no text is longer than ${MAX_TEXT_LENGTH} characters`, () => {
  fc.assert(
    fc.property(anyProblem, problem =>
      listTexts(problem).every(
        text => text.replaceAll('**', '').length <= MAX_TEXT_LENGTH,
      ),
    ),
    RUN_OPTIONS,
  );
});

test('every bold marker is closed', () => {
  fc.assert(
    fc.property(anyProblem, problem =>
      listTexts(problem).every(text => text.split('**').length % 2 === 1),
    ),
    RUN_OPTIONS,
  );
});
