import type { Problem } from './types';

/** Compares the operation and the operands, in order. */
export function isSameProblem(first: Problem, second: Problem): boolean {
  return (
    first.operation === second.operation &&
    first.operands.length === second.operands.length &&
    first.operands.every((operand, index) => operand === second.operands[index])
  );
}
