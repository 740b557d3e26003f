import type { BeadMove } from '../abacus/beadMove';
import type { Operation, Technique } from '../problems/types';

/** The change of one column by a digit, a carry or a borrow. */
export type ColumnChange = {
  columnIndex: number;
  /** ±1 to ±9. A carry is +1 and a borrow is −1. */
  amount: number;
  /** The column's digit before the change. */
  startDigit: number;
  technique: Technique;
};

/** The addition or subtraction of one digit, with all that it causes. */
export type DigitOperation = ColumnChange & {
  /** The carries, or the borrows if `amount` is negative, from right to left. */
  carries: ColumnChange[];
  moves: BeadMove[];
};

/** One digit of one operand. As for columns, `digitIndex` 0 is the rightmost. */
export type OperandDigit = { operandIndex: number; digitIndex: number };

/** What a step does, and the values that explain why. */
export type StepDetail =
  /** Sets the first operand, or the dividend, on the cleared abacus. */
  | { kind: 'setOperand'; operand: number }
  /** Adds or subtracts one digit. `operand` and `amount` are negative if subtracted. */
  | { kind: 'operandDigit'; operand: number; amount: number }
  /** Adds the product of a digit of the second factor and a digit of the first. */
  | ({ kind: 'addProduct' } & PartialProduct)
  /** The only step of a multiplication by 0. */
  | { kind: 'zeroProduct' }
  /** Sets a trial quotient digit. */
  | {
      kind: 'quotientDigit';
      trialDigit: number;
      /** The remainder's first digits, as many as the divisor has. */
      leadingDigits: number;
      /** True if the divisor fits `leadingDigits`: the digit goes two columns left, not one. */
      doesDivisorFit: boolean;
      /** `trialDigit` is `estimateDividend` ÷ `estimateDivisor`, capped at 9. */
      estimateDividend: number;
      estimateDivisor: number;
      isCapped: boolean;
    }
  /** Subtracts the product of the trial digit and a digit of the divisor. */
  | ({ kind: 'subtractProduct' } & PartialProduct)
  /** Lowers the trial digit by 1, because its next product exceeds `availableValue`. */
  | ({
      kind: 'reviseQuotient';
      revisedDigit: number;
      /** The remainder, read down to the column on which the product would end. */
      availableValue: number;
    } & PartialProduct)
  /** After a revision, adds back the divisor's leading digits that were already used. */
  | { kind: 'addBack'; usedDigits: number; revisedDigit: number };

export type PartialProduct = {
  /** A digit of the second factor, or the trial quotient digit. */
  multiplierDigit: number;
  /** A digit of the first factor, or of the divisor. */
  multiplicandDigit: number;
  product: number;
};

export type SolutionStep = StepDetail & {
  startValue: number;
  targetValue: number;
  /** Empty only when the first operand or a factor is 0. */
  moves: BeadMove[];
  /** The column on which the last digit of the step's number goes. */
  columnIndex: number;
  /** `columnIndex` and every column on which a bead moves, left to right. */
  columnIndexes: number[];
  /** The digits of the problem that the step uses. */
  operandDigits: OperandDigit[];
  /** The latest technique, in teaching order, that the step needs. */
  technique: Technique;
  /** One for each non-zero digit of the step's number, left to right. */
  digitOperations: DigitOperation[];
};

export type StepOfKind<Kind extends SolutionStep['kind']> = Extract<
  SolutionStep,
  { kind: Kind }
>;

export type MistakeKind =
  | 'missedCarry'
  | 'missedBorrow'
  | 'digitInsteadOfComplement'
  | 'omittedComplement'
  | 'forgottenHeavenBead'
  | 'wrongColumn'
  | 'wrongOperation'
  | 'skippedOperand'
  | 'transposedDigits'
  | 'skippedProduct'
  | 'shiftedProduct'
  | 'shiftedQuotient'
  | 'leftoverRemainder';

/** A single mistake, and the abacus value that it leads to. */
export type MistakeCandidate = {
  kind: MistakeKind;
  value: number;
  columnIndex?: number;
  /** For 'skippedOperand': the operand's magnitude. */
  operand?: number;
  /** For 'wrongOperation': the operation that was applied. */
  operation?: Operation;
};
