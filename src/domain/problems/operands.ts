import type { AdditiveOperation, Operation, Problem } from './types';

export function isAdditive(operation: string): operation is AdditiveOperation {
  return operation === 'add' || operation === 'sub';
}

/** Returns the operands of an 'add' or 'sub' problem, negative where subtracted. */
export function listSignedOperands({ operation, operands }: Problem): number[] {
  return operands.map((operand, operandIndex) =>
    operation === 'sub' && operandIndex > 0 ? -operand : operand,
  );
}

/** Returns the first two operands. Throws a RangeError if there are fewer. */
export function getOperandPair({ operands }: Problem): [number, number] {
  const [firstOperand, secondOperand] = operands;
  if (firstOperand === undefined || secondOperand === undefined) {
    throw new RangeError(`Expected 2 operands, got ${operands.length}`);
  }
  return [firstOperand, secondOperand];
}

/** Applies `operation`. Division returns the integer quotient. */
export function applyOperation(
  operation: Operation,
  left: number,
  right: number,
): number {
  switch (operation) {
    case 'add':
      return left + right;
    case 'sub':
      return left - right;
    case 'mul':
      return left * right;
    case 'div':
      return Math.floor(left / right);
  }
}

/** Creates a problem from one or more `operands` and computes its answer. */
export function createProblem(
  operation: Operation,
  operands: number[],
): Problem {
  const answer = operands.reduce((total, operand) =>
    applyOperation(operation, total, operand),
  );
  return { operation, operands, answer };
}

/** Returns the remainder of a 'div' problem. */
export function getRemainder(problem: Problem): number {
  const [dividend, divisor] = getOperandPair(problem);
  return dividend % divisor;
}

/** Returns the total after each operand. The last total is the answer. */
export function listRunningTotals({ operation, operands }: Problem): number[] {
  let total = 0;
  return operands.map((operand, operandIndex) => {
    total =
      operandIndex === 0 ? operand : applyOperation(operation, total, operand);
    return total;
  });
}
