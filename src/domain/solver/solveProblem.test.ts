import fc from 'fast-check';
import { anyProblem, generatedProblem } from '../../../test/problemArbitraries';
import { applyMove } from '../abacus/beadMove';
import { getDigit } from '../abacus/digits';
import { isAcceptedValue } from '../problems/acceptedValues';
import { createProblem } from '../problems/operands';
import { getRequiredColumnCount, solveProblem } from './solveProblem';

const RUN_OPTIONS = { numRuns: 2000 };

function solveOperands(operation, operands) {
  return solveProblem(createProblem(operation, operands));
}

function isMovePossible(value, { columnIndex, delta }) {
  const digit = getDigit(value, columnIndex);
  if (Math.abs(delta) === 5) {
    return digit + delta >= 0 && digit + delta <= 9;
  }
  const earthCount = (digit % 5) + delta;
  return delta !== 0 && earthCount >= 0 && earthCount <= 4;
}

describe('single-digit cases', () => {
  function listCases(operation) {
    return Array.from({ length: 90 }, (_, index) => {
      const digit = (index % 9) + 1;
      const [, step] = solveOperands(operation, [
        10 + Math.floor(index / 9),
        digit,
      ]);
      return { digit, step };
    });
  }

  test.each([
    ['add', 'direct', 35, d => (d > 5 ? [5, d - 5] : [d])],
    ['add', 'fiveComplement', 10, d => [5, d - 5]],
    ['add', 'tenComplement', 35, d => (d < 5 ? [d - 5, -5, 10] : [d - 10, 10])],
    ['add', 'combined', 10, d => [d - 5, -5, 10]],
    ['sub', 'direct', 35, d => (d > 5 ? [5 - d, -5] : [-d])],
    ['sub', 'fiveComplement', 10, d => [5 - d, -5]],
    [
      'sub',
      'tenComplement',
      35,
      d => (d < 5 ? [-10, 5, 5 - d] : [-10, 10 - d]),
    ],
    ['sub', 'combined', 10, d => [-10, 5, 5 - d]],
  ])(
    '%s by %s follows its rule in all %d cases',
    (operation, technique, caseCount, listExpectedMoves) => {
      const cases = listCases(operation).filter(
        ({ step }) => step.technique === technique,
      );

      expect(cases).toHaveLength(caseCount);
      for (const { digit, step } of cases) {
        expect(step.moves.map(move => applyMove(0, move))).toEqual(
          listExpectedMoves(digit),
        );
      }
    },
  );
});

describe('any problem', () => {
  test('every move is physically possible', () => {
    fc.assert(
      fc.property(anyProblem, problem => {
        let value = 0;
        for (const move of solveProblem(problem).flatMap(step => step.moves)) {
          expect(isMovePossible(value, move)).toBe(true);
          value = applyMove(value, move);
        }
      }),
      RUN_OPTIONS,
    );
  });

  test('the steps join up from a cleared abacus', () => {
    fc.assert(
      fc.property(anyProblem, problem => {
        let value = 0;
        for (const step of solveProblem(problem)) {
          expect(step.startValue).toBe(value);
          value = step.moves.reduce(applyMove, value);
          expect(step.targetValue).toBe(value);
        }
      }),
      RUN_OPTIONS,
    );
  });

  test('the last step ends on an accepted value', () => {
    fc.assert(
      fc.property(anyProblem, problem =>
        isAcceptedValue(problem, solveProblem(problem).at(-1).targetValue),
      ),
      RUN_OPTIONS,
    );
  });

  test('the required column count reaches exactly the leftmost column used', () => {
    fc.assert(
      fc.property(anyProblem, problem => {
        const columnIndexes = solveProblem(problem).flatMap(
          step => step.columnIndexes,
        );
        expect(getRequiredColumnCount(problem)).toBe(
          Math.max(...columnIndexes) + 1,
        );
      }),
      RUN_OPTIONS,
    );
  });
});

test('every generated problem fits 7 columns', () => {
  fc.assert(
    fc.property(
      generatedProblem,
      problem => getRequiredColumnCount(problem) <= 7,
    ),
    RUN_OPTIONS,
  );
});

test('a step lists the columns that its carry passes through', () => {
  const [, step] = solveOperands('add', [4995, 7]);

  expect(step.digitOperations[0].carries).toMatchObject([
    { columnIndex: 1, technique: 'tenComplement' },
    { columnIndex: 2, technique: 'tenComplement' },
    { columnIndex: 3, technique: 'fiveComplement' },
  ]);
});

test('multiplication takes each digit of the second factor against the first', () => {
  expect(solveOperands('mul', [34, 57])).toMatchObject([
    { multiplierDigit: 5, multiplicandDigit: 3, columnIndex: 2 },
    { multiplierDigit: 5, multiplicandDigit: 4, columnIndex: 1 },
    { multiplierDigit: 7, multiplicandDigit: 3, columnIndex: 1 },
    { multiplierDigit: 7, multiplicandDigit: 4, columnIndex: 0 },
  ]);
});

test('a partial product refers to one digit of each factor', () => {
  expect(solveOperands('mul', [34, 57])[1].operandDigits).toEqual([
    { operandIndex: 0, digitIndex: 0 },
    { operandIndex: 1, digitIndex: 1 },
  ]);
});

test.each([
  ['add', [347], [347]],
  ['add', [0, 0], [0]],
  ['add', [5, 302], [5, 305, 307]],
  ['sub', [7, 7], [7, 0]],
  ['sub', [9, 2, 3], [9, 7, 4]],
  ['mul', [0, 5], [0]],
  ['mul', [1, 205], [200, 205]],
  ['div', [0, 5], [0]],
  ['div', [5, 36], [5]],
  ['div', [7, 1], [7, 707, 700]],
  ['div', [17, 5], [17, 317, 302]],
])('%s %j steps through %j', (operation, operands, expected) => {
  expect(
    solveOperands(operation, operands).map(step => step.targetValue),
  ).toEqual(expected);
});

test.each([
  ['sub', [3, 5]],
  ['add', [3, -5, 9]],
  ['div', [3, 0]],
])('%s %j throws a RangeError', (operation, operands) => {
  expect(() => solveOperands(operation, operands)).toThrow(RangeError);
});
