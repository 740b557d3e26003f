import { formatNumber } from '../formatNumber';
import type { Operation, Problem } from './types';

export const OPERATION_SYMBOLS = {
  add: '+',
  sub: '−',
  mul: '×',
  div: '÷',
} as const satisfies Record<Operation, string>;

export type Term = {
  /** Empty for the first operand. */
  symbol: '' | (typeof OPERATION_SYMBOLS)[Operation];
  magnitude: number;
};

export function listTerms({ operation, operands }: Problem): Term[] {
  return operands.map((operand, operandIndex) => {
    // A typed column sum can subtract 0, which is stored as -0.
    const isNegative = operand < 0 || Object.is(operand, -0);
    const symbol = OPERATION_SYMBOLS[isNegative ? 'sub' : operation];
    return {
      symbol: operandIndex === 0 ? '' : symbol,
      magnitude: Math.abs(operand),
    };
  });
}

/** Formats `problem` on one line, such as "1,200 − 5 + 3". */
export function formatProblem(problem: Problem): string {
  return listTerms(problem)
    .map(({ symbol, magnitude }) => `${symbol} ${formatNumber(magnitude)}`)
    .join(' ')
    .trim();
}
