import fc from 'fast-check';
import { generateProblem } from '../src/domain/problems/generateProblem';
import { createProblem } from '../src/domain/problems/operands';
import {
  LEVELS,
  OPERAND_COUNTS,
  OPERATIONS,
} from '../src/domain/problems/types';
import { createRandom } from '../src/domain/random';
import { getRequiredColumnCount } from '../src/domain/solver/solveProblem';

const problemOptions = fc.record({
  operation: fc.constantFrom(...OPERATIONS),
  level: fc.constantFrom(...LEVELS),
  columnCount: fc.constantFrom(7, 9),
  operandCount: fc.constantFrom(...OPERAND_COUNTS),
});

export const generatedProblem = fc
  .tuple(problemOptions, fc.nat())
  .map(([options, seed]) => generateProblem(options, createRandom(seed)));

// Extra zeros and nines make long carries and borrows common.
const typedOperand = fc
  .array(fc.constantFrom(...'00012345678999'), { minLength: 1, maxLength: 9 })
  .map(digits => Number(digits.join('')));

/** Any two-operand problem that fits 9 columns, with zeros and remainders. */
export const typedProblem = fc
  .tuple(fc.constantFrom(...OPERATIONS), typedOperand, typedOperand)
  .map(([operation, ...operands]) => createProblem(operation, operands))
  .filter(({ answer }) => Number.isFinite(answer) && answer >= 0)
  .filter(problem => getRequiredColumnCount(problem) <= 9);

export const anyProblem = fc.oneof(generatedProblem, typedProblem);
