import { countDigits } from '../abacus/digits';
import { createRandom } from '../random';
import { listTechniques } from '../solver/classifyProblem';
import { formatProblem } from './formatProblem';
import { generateProblem } from './generateProblem';
import { listRunningTotals } from './operands';
import { listAvailableTechniques } from './techniqueFocus';
import { LEVELS, OPERAND_COUNTS, TECHNIQUES } from './types';

const ALL_OPTIONS = ['add', 'sub'].flatMap(operation =>
  LEVELS.flatMap(level =>
    OPERAND_COUNTS.flatMap(operandCount =>
      TECHNIQUES.map(technique => ({
        operation,
        level,
        operandCount,
        technique,
        columnCount: 7,
      })),
    ),
  ),
);

function isAvailable(options) {
  return listAvailableTechniques(options).includes(options.technique);
}

describe('every available focus', () => {
  const getRandom = createRandom(1);
  const drills = ALL_OPTIONS.filter(isAvailable).map(options => ({
    options,
    problems: Array.from({ length: 30 }, () =>
      generateProblem(options, getRandom),
    ),
  }));
  const samples = drills.flatMap(({ options, problems }) =>
    problems.map(problem => ({ ...options, problem })),
  );

  test('needs its technique and no later one', () => {
    const failures = samples.filter(
      ({ problem, technique }) => listTechniques(problem).at(-1) !== technique,
    );

    expect(failures).toEqual([]);
  });

  test('keeps the operand count and the digit count of the level', () => {
    for (const { problem, level, operandCount } of samples) {
      expect(problem.operands.map(countDigits)).toEqual(
        Array(operandCount).fill(level),
      );
    }
  });

  test('keeps every running total positive', () => {
    const totals = samples.map(({ problem }) =>
      Math.min(...listRunningTotals(problem)),
    );

    expect(Math.min(...totals)).toBeGreaterThan(0);
  });

  test('subtracts if and only if the operation is sub', () => {
    const failures = samples.filter(
      ({ problem, operation }) =>
        formatProblem(problem).includes('−') !== (operation === 'sub'),
    );

    expect(failures).toEqual([]);
  });

  test('has at least 5 different problems', () => {
    const failures = drills.filter(
      ({ problems }) => new Set(problems.map(formatProblem)).size < 5,
    );

    expect(failures).toEqual([]);
  });

  test('finishes with a constant random source', () => {
    for (const { options } of drills) {
      expect(generateProblem(options, () => 0).answer).toBeGreaterThan(0);
    }
  });
});

test('every unavailable focus throws a RangeError', () => {
  for (const options of ALL_OPTIONS.filter(item => !isAvailable(item))) {
    expect(() => generateProblem(options, createRandom(1))).toThrow(RangeError);
  }
});

test.each([
  ['add', 1, 2, TECHNIQUES],
  ['add', 1, 5, TECHNIQUES],
  ['add', 3, 10, ['tenComplement', 'combined']],
  ['sub', 1, 2, ['direct', 'fiveComplement']],
  ['sub', 1, 3, TECHNIQUES],
  ['sub', 2, 2, TECHNIQUES],
  ['mul', 2, 2, []],
  ['mixed', 2, 2, []],
])(
  '%s at level %d with %d operands offers %j',
  (operation, level, operandCount, expected) => {
    expect(listAvailableTechniques({ operation, level, operandCount })).toEqual(
      expected,
    );
  },
);
