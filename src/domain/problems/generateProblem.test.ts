import fc from 'fast-check';
import { generatedProblem } from '../../../test/problemArbitraries';
import { countDigits } from '../abacus/digits';
import { createRandom } from '../random';
import { generateProblem } from './generateProblem';
import { listRunningTotals } from './operands';
import { LEVELS, OPERATIONS } from './types';

const RUN_OPTIONS = { numRuns: 2000 };

function generateProblems(options, problemCount = 300) {
  const getRandom = createRandom(1);
  return Array.from({ length: problemCount }, () =>
    generateProblem({ columnCount: 7, ...options }, getRandom),
  );
}

function countOccurrences(keys) {
  const counts = {};
  keys.forEach(key => (counts[key] = (counts[key] ?? 0) + 1));
  return Object.values(counts);
}

test.each([
  ['add', ['1,1', '2,2', '3,3', '4,4', '5,5']],
  ['sub', ['1,1', '2,2', '3,3', '4,4', '5,5']],
  ['mul', ['1,1', '2,1', '2,2', '3,2', '3,3']],
  ['div', ['2,1', '3,1', '4,2', '5,2', '6,3']],
])(
  '%s operands have the digit counts %j at levels 1 to 5',
  (operation, expected) => {
    const digitCounts = LEVELS.flatMap(level => [
      ...new Set(
        generateProblems({ operation, level }).map(({ operands }) =>
          operands.map(countDigits).join(),
        ),
      ),
    ]);

    expect(digitCounts).toEqual(expected);
  },
);

test('the answer follows from the operands exactly', () => {
  const operators = {
    add: (a, b) => a + b,
    sub: (a, b) => a - b,
    mul: (a, b) => a * b,
    div: (a, b) => a / b,
  };
  fc.assert(
    fc.property(
      generatedProblem,
      ({ operation, operands, answer }) =>
        operands.reduce(operators[operation]) === answer,
    ),
    RUN_OPTIONS,
  );
});

test('every running total is positive and fits 7 columns', () => {
  fc.assert(
    fc.property(generatedProblem, problem =>
      listRunningTotals(problem).every(total => total > 0 && total <= 9999999),
    ),
    RUN_OPTIONS,
  );
});

test.each(['mul', 'div'])('no %s operand is 0 or 1', operation => {
  const operands = generateProblems({ operation, level: 1 }).flatMap(
    problem => problem.operands,
  );

  expect(Math.min(...operands)).toBeGreaterThan(1);
});

test('a level 5 quotient has 3 digits', () => {
  const problems = generateProblems({ operation: 'div', level: 5 }, 5000);

  expect(new Set(problems.map(({ answer }) => countDigits(answer)))).toEqual(
    new Set([3]),
  );
});

test.each([3, 5, 10, 15])(
  'sub with %d operands is an add problem with a negative operand',
  operandCount => {
    for (const problem of generateProblems({
      operation: 'sub',
      level: 1,
      operandCount,
    })) {
      expect(problem.operation).toBe('add');
      expect(problem.operands).toHaveLength(operandCount);
      expect(Math.min(...problem.operands)).toBeLessThan(0);
    }
  },
);

test.each(OPERATIONS)(
  '%s gives a positive answer at both ends of the random range',
  operation => {
    for (const level of LEVELS) {
      for (const randomValue of [0, 1 - Number.EPSILON]) {
        const { answer } = generateProblem(
          { operation, level, columnCount: 7 },
          () => randomValue,
        );
        expect(answer).toBeGreaterThan(0);
      }
    }
  },
);

test.each([0, 2.5, 16])(
  'an operandCount of %d throws a RangeError',
  operandCount => {
    expect(() =>
      generateProblems({ operation: 'add', level: 1, operandCount }),
    ).toThrow(RangeError);
  },
);

describe('1,000 level 1 rounds of 10 numbers', () => {
  const rounds = generateProblems(
    { operation: 'add', level: 1, operandCount: 10 },
    1000,
  ).map(problem => problem.operands);

  test('the 9 digits are evenly spread', () => {
    const counts = countOccurrences(rounds.flat());

    expect(counts).toHaveLength(9);
    expect(Math.min(...counts) / Math.max(...counts)).toBeGreaterThan(0.85);
  });

  test('the 81 adjacent pairs, repeats included, are evenly spread', () => {
    const counts = countOccurrences(
      rounds.flatMap(digits =>
        digits.slice(1).map((digit, index) => `${digits[index]}${digit}`),
      ),
    );

    expect(counts).toHaveLength(81);
    expect(Math.min(...counts) / Math.max(...counts)).toBeGreaterThan(0.5);
  });
});
