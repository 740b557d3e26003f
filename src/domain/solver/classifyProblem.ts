import { type Problem, type Technique, TECHNIQUES } from '../problems/types';
import { solveProblem } from './solveProblem';
import type { DigitOperation, SolutionStep } from './types';

/** Returns the digit operations of `steps`, except those that set the first operand. */
export function listArithmeticOperations(
  steps: SolutionStep[],
): DigitOperation[] {
  return steps
    .filter(step => step.kind !== 'setOperand')
    .flatMap(step => step.digitOperations);
}

/**
 * Returns the distinct techniques that `problem` needs, in teaching order.
 *
 * Every digit that is added or subtracted counts, except those that set the
 * first operand. A carry or borrow counts only if it needs a complement itself:
 * 9 + 1 needs a ten complement, and 49 + 1 needs a five complement as well.
 */
export function listTechniques(problem: Problem): Technique[] {
  const usedTechniques = new Set<Technique>();
  const operations = listArithmeticOperations(solveProblem(problem));
  for (const { technique, carries } of operations) {
    usedTechniques.add(technique);
    carries
      .filter(carry => carry.technique !== 'direct')
      .forEach(carry => usedTechniques.add(carry.technique));
  }
  return TECHNIQUES.filter(technique => usedTechniques.has(technique));
}
