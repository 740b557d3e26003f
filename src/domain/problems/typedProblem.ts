import { COLUMN_COUNTS, countDigits } from '../abacus/digits';
import { formatNumber } from '../formatNumber';
import { getRequiredColumnCount } from '../solver/solveProblem';
import { OPERATION_SYMBOLS } from './formatProblem';
import { createProblem, isAdditive, listRunningTotals } from './operands';
import { MAX_OPERAND_COUNT, type Operation, type Problem } from './types';

export const MAX_TYPED_DIGIT_COUNT = Math.max(...COLUMN_COUNTS);

/** A number is a digit key, 0 to 9. */
export type TypedKey = number | Operation | 'backspace' | 'clear';

export type InputLimit = 'digitCount' | 'operandCount';

type TypedInput = {
  operands: number[];
  /** The operator after each operand. The last operand may have none yet. */
  operators: Operation[];
  /** The limit that rejected the most recent key, if any. */
  exceededLimit: InputLimit | null;
};

export const EMPTY_TYPED_INPUT: TypedInput = {
  operands: [],
  operators: [],
  exceededLimit: null,
};

export type Refusal =
  | { kind: 'incomplete' }
  | { kind: 'chainedOperator' }
  | { kind: 'divisionByZero' }
  | { kind: 'negativeResult' }
  /** A total before the last one is negative, after subtracting `operand`. */
  | { kind: 'negativeRunningTotal'; operand: number }
  | {
      kind: 'tooManyColumns';
      requiredColumnCount: number;
      columnCount: number;
    };

type ParseResult =
  | { problem: Problem; refusal: null }
  | { problem: null; refusal: Refusal };

function createInput(operands: number[], operators: Operation[]): TypedInput {
  return { operands, operators, exceededLimit: null };
}

/** Returns the operand being typed, or `undefined` if the input is empty or ends in an operator. */
function getOpenOperand({ operands, operators }: TypedInput) {
  return operands[operators.length];
}

function appendDigit(input: TypedInput, digit: number): TypedInput {
  const { operands, operators } = input;
  const operand = (getOpenOperand(input) ?? 0) * 10 + digit;
  if (countDigits(operand) > MAX_TYPED_DIGIT_COUNT) {
    return { ...input, exceededLimit: 'digitCount' };
  }
  return createInput(
    [...operands.slice(0, operators.length), operand],
    operators,
  );
}

function appendOperator(input: TypedInput, operator: Operation): TypedInput {
  if (input.operands.length === MAX_OPERAND_COUNT) {
    return { ...input, exceededLimit: 'operandCount' };
  }
  // A leading operator applies to 0. Ignoring it would turn −5 + 8 into 5 + 8.
  const operands = input.operands.length === 0 ? [0] : input.operands;
  const earlierOperators = input.operators.slice(0, operands.length - 1);
  return createInput(operands, [...earlierOperators, operator]);
}

function deleteLastKey(input: TypedInput): TypedInput {
  const { operands, operators } = input;
  const operand = getOpenOperand(input);
  if (operand === undefined) {
    return createInput(operands, operators.slice(0, -1));
  }
  const shortened = operand < 10 ? [] : [Math.floor(operand / 10)];
  return createInput([...operands.slice(0, -1), ...shortened], operators);
}

/** Applies one key. Leading zeros are dropped, and an operator replaces a trailing one. */
export function reduceTypedInput(input: TypedInput, key: TypedKey): TypedInput {
  if (typeof key === 'number') {
    return appendDigit(input, key);
  }
  switch (key) {
    case 'clear':
      return EMPTY_TYPED_INPUT;
    case 'backspace':
      return deleteLastKey(input);
    default:
      return appendOperator(input, key);
  }
}

/** Formats `input` for display, such as "1,200 −". Empty input gives "". */
export function formatTypedInput({ operands, operators }: TypedInput): string {
  return operands
    .map((operand, index) => {
      const operator = operators[index];
      const suffix = operator ? ` ${OPERATION_SYMBOLS[operator]}` : '';
      return `${formatNumber(operand)}${suffix}`;
    })
    .join(' ');
}

function findSyntaxRefusal(input: TypedInput): Refusal | null {
  const { operands, operators } = input;
  if (getOpenOperand(input) === undefined) {
    return { kind: 'incomplete' };
  }
  if (operators.length > 1 && !operators.every(isAdditive)) {
    return { kind: 'chainedOperator' };
  }
  if (operators[0] === 'div' && operands[1] === 0) {
    return { kind: 'divisionByZero' };
  }
  return null;
}

function findRangeRefusal(
  problem: Problem,
  columnCount: number,
): Refusal | null {
  if (problem.answer < 0) {
    return { kind: 'negativeResult' };
  }
  const negativeIndex = listRunningTotals(problem).findIndex(
    total => total < 0,
  );
  const operand = problem.operands[negativeIndex];
  if (operand !== undefined) {
    return { kind: 'negativeRunningTotal', operand: Math.abs(operand) };
  }
  const requiredColumnCount = getRequiredColumnCount(problem);
  return requiredColumnCount > columnCount
    ? { kind: 'tooManyColumns', requiredColumnCount, columnCount }
    : null;
}

function buildProblem({ operands, operators }: TypedInput): Problem {
  const [firstOperator] = operators;
  if (firstOperator && operators.length === 1) {
    return createProblem(firstOperator, operands);
  }
  const signedOperands = operands.map((operand, index) =>
    operators[index - 1] === 'sub' ? -operand : operand,
  );
  return createProblem('add', signedOperands);
}

/**
 * Converts `input` to a problem that fits `columnCount` columns, or says why not.
 * A single number, or a chain of + and −, becomes an 'add' problem. The answer of
 * a division is its integer quotient.
 */
export function parseTypedProblem(
  input: TypedInput,
  columnCount: number,
): ParseResult {
  const syntaxRefusal = findSyntaxRefusal(input);
  if (syntaxRefusal) {
    return { problem: null, refusal: syntaxRefusal };
  }
  const problem = buildProblem(input);
  const refusal = findRangeRefusal(problem, columnCount);
  return refusal ? { problem: null, refusal } : { problem, refusal: null };
}
