import fc from 'fast-check';
import { createProblem } from '../problems/operands';
import { solveProblem } from '../solver/solveProblem';
import { getMoveGuide } from './moveGuide';

function getLastStep(operands) {
  return solveProblem(createProblem('add', operands)).pop();
}

test.each([
  ['the start shows the first move', [6, 7], 6, 8],
  ['a made move shows the next', [6, 7], 8, 3],
  ['a pinch is shown as one', [2, 6], 2, 8],
  ['half a pinch shows the other half', [2, 6], 7, 8],
  ['another order of moves is followed', [4, 3], 2, 7],
  ['a stray bead is taken back first', [4, 3], 104, 4],
  ['the target shows nothing', [4, 3], 7, 7],
])('%s', (_, operands, value, expected) => {
  expect(getMoveGuide(getLastStep(operands), value).nextValue).toBe(expected);
});

test('the guide leads from any value to the target', () => {
  const step = getLastStep([995, 7]);
  fc.assert(
    fc.property(fc.nat(999999999), startValue => {
      let value = startValue;
      for (let moveCount = 0; moveCount < 25; moveCount++) {
        value = getMoveGuide(step, value).nextValue;
      }
      return value === 1002;
    }),
  );
});
