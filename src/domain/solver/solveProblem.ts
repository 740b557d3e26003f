import { countDigits } from '../abacus/digits';
import { getUnitColumnForDivisor } from '../problems/acceptedValues';
import {
  getOperandPair,
  listRunningTotals,
  listSignedOperands,
} from '../problems/operands';
import type { Problem } from '../problems/types';
import { solveDivision } from './solveDivision';
import { solveMultiplication } from './solveMultiplication';
import { solveSum } from './solveSum';
import type { SolutionStep } from './types';

/**
 * Returns the steps of the standard method, starting from a cleared abacus.
 * There is at least one step; a digit or partial product of 0 gets none.
 * Throws a RangeError for a negative running total or a divisor of 0.
 */
export function solveProblem(problem: Problem): SolutionStep[] {
  switch (problem.operation) {
    case 'add':
    case 'sub':
      return solveSum(listSignedOperands(problem));
    case 'mul':
      return solveMultiplication(...getOperandPair(problem));
    case 'div':
      return solveDivision(...getOperandPair(problem));
  }
}

/** Returns the number of columns that the solution of `problem` occupies. */
export function getRequiredColumnCount(problem: Problem): number {
  switch (problem.operation) {
    case 'add':
    case 'sub':
      return countDigits(Math.max(...listRunningTotals(problem)));
    case 'mul':
      return countDigits(problem.answer);
    case 'div': {
      const [dividend, divisor] = getOperandPair(problem);
      return problem.answer === 0
        ? countDigits(dividend)
        : countDigits(problem.answer) + getUnitColumnForDivisor(divisor);
    }
  }
}
