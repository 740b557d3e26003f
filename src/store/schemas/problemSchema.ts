import * as v from 'valibot';
import { COLUMN_COUNTS } from '../../domain/abacus/digits';
import {
  createProblem,
  getRemainder,
  isAdditive,
  listRunningTotals,
} from '../../domain/problems/operands';
import {
  MAX_OPERAND_COUNT,
  OPERATIONS,
  type Problem,
} from '../../domain/problems/types';
import { getRequiredColumnCount } from '../../domain/solver/solveProblem';

function hasValidOperands(problem: Problem): boolean {
  const { operation, operands } = problem;
  if (operands.length < 2 || operands.length > MAX_OPERAND_COUNT) {
    return false;
  }
  if (operation !== 'add' && operands.some(operand => operand <= 0)) {
    return false;
  }
  if (isAdditive(operation)) {
    return listRunningTotals(problem).every(total => total >= 0);
  }
  return (
    operands.length === 2 &&
    (operation === 'mul' || getRemainder(problem) === 0)
  );
}

/** Tests that a session can ask `problem` and accept its answer on any abacus. */
function isSolvable(problem: Problem): boolean {
  return (
    hasValidOperands(problem) &&
    problem.answer > 0 &&
    problem.answer ===
      createProblem(problem.operation, problem.operands).answer &&
    getRequiredColumnCount(problem) <= Math.min(...COLUMN_COUNTS)
  );
}

const integerSchema = v.pipe(v.number(), v.safeInteger());

export const problemSchema = v.pipe(
  v.object({
    operation: v.picklist(OPERATIONS),
    operands: v.array(integerSchema),
    answer: integerSchema,
  }),
  v.check(isSolvable),
);
