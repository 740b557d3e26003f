import { EARTH_BEAD_COUNT, HEAVEN_BEAD_VALUE } from '../abacus/beadMove';
import { getDigit, listColumnIndexes } from '../abacus/digits';
import { deriveRandom, pickItem, type RandomSource } from '../random';
import {
  classifyChange,
  isLaterTechnique,
  needsCarry,
} from '../solver/technique';
import { isAdditive } from './operands';
import {
  type AdditiveOperation,
  type Level,
  type OperationChoice,
  type Technique,
  TECHNIQUES,
} from './types';

type Focus = {
  operation: AdditiveOperation;
  level: Level;
  operandCount: number;
  technique: Technique;
};

type BuildState = { total: number; sign: number; operandIndex: number };

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
/** The chance that a column which allows the focus technique is made to use it. */
const FOCUS_PROBABILITY = 0.5;
/** The hardest focus succeeds in about 1 attempt of 10, so this limit has odds near 10^-23. */
const MAX_ATTEMPT_COUNT = 500;

/** Counts the non-zero digits that can still be added to a column at `digit`. */
function countPossibleAdditions(digit: number, technique: Technique): number {
  if (needsCarry(technique)) {
    return Infinity;
  }
  if (technique === 'fiveComplement') {
    return 9 - digit;
  }
  const inactiveEarthCount = EARTH_BEAD_COUNT - (digit % HEAVEN_BEAD_VALUE);
  return inactiveEarthCount + (digit < HEAVEN_BEAD_VALUE ? 1 : 0);
}

/** Returns the focus techniques that have problems. Only 'add' and 'sub' have any. */
export function listAvailableTechniques({
  operation,
  level,
  operandCount = 2,
}: {
  operation: OperationChoice;
  level: Level;
  operandCount?: number;
}): Technique[] {
  if (!isAdditive(operation) || operandCount < 2) {
    return [];
  }
  if (operation === 'add') {
    // Every operand adds at least 1 to the leading column.
    return TECHNIQUES.filter(
      technique => operandCount <= countPossibleAdditions(0, technique),
    );
  }
  const canCarry = level > 1 || operandCount > 2;
  return TECHNIQUES.filter(technique => canCarry || !needsCarry(technique));
}

/**
 * Builds the operand at `operandIndex` digit by digit, so that it needs no
 * technique after the focus and leaves `total` positive. Returns `null` if no
 * operand with this `sign` does.
 */
function buildOperand(
  { operation, level, operandCount, technique }: Focus,
  { total, sign, operandIndex }: BuildState,
  getRandom: RandomSource,
): { operand: number; usesFocus: boolean } | null {
  const laterAdditionCount =
    operation === 'add' ? operandCount - operandIndex - 1 : 0;
  let operand = 0;
  let usesFocus = false;
  for (const columnIndex of listColumnIndexes(level)) {
    const startDigit = getDigit(total, columnIndex);
    const isLeading = columnIndex === level - 1;
    const classifyDigit = (digit: number) =>
      classifyChange(startDigit, sign * digit);
    // Later operands need the leading column. Reserving half as much on the
    // other columns keeps those operands from all ending in zeros.
    const reservedCount = isLeading
      ? laterAdditionCount
      : Math.floor(laterAdditionCount / 2);
    const leavesCapacity = (digit: number) =>
      sign < 0 ||
      countPossibleAdditions(startDigit + digit, technique) >= reservedCount;
    const allowedDigits = DIGITS.filter(
      digit =>
        (digit === 0 ? !isLeading : leavesCapacity(digit)) &&
        total + operand + sign * digit * 10 ** columnIndex > 0 &&
        !isLaterTechnique(classifyDigit(digit), technique),
    );
    if (allowedDigits.length === 0) {
      return null;
    }
    const focusDigits = allowedDigits.filter(
      digit => digit > 0 && classifyDigit(digit) === technique,
    );
    const prefersFocus =
      focusDigits.length > 0 && getRandom() < FOCUS_PROBABILITY;
    const digit = pickItem(
      prefersFocus ? focusDigits : allowedDigits,
      getRandom,
    );
    usesFocus ||= focusDigits.includes(digit);
    operand += sign * digit * 10 ** columnIndex;
  }
  return { operand, usesFocus };
}

/** Returns the signs to try for an operand after the first, in order. */
function listSigns(
  { operation, operandCount }: Focus,
  getRandom: RandomSource,
): number[] {
  if (operation === 'add') {
    return [1];
  }
  if (operandCount === 2) {
    return [-1];
  }
  return getRandom() < 0.5 ? [1, -1] : [-1, 1];
}

/** Makes one attempt. Returns `null` if the focus or a required subtraction is missing. */
function buildOperands(focus: Focus, getRandom: RandomSource): number[] | null {
  const operands: number[] = [];
  let total = 0;
  let usesFocus = false;
  for (
    let operandIndex = 0;
    operandIndex < focus.operandCount;
    operandIndex++
  ) {
    let built = null;
    for (const sign of operandIndex === 0 ? [1] : listSigns(focus, getRandom)) {
      built ??= buildOperand(focus, { total, sign, operandIndex }, getRandom);
    }
    if (built === null) {
      return null;
    }
    operands.push(built.operand);
    total += built.operand;
    usesFocus ||= built.usesFocus && operandIndex > 0;
  }
  const lacksSubtraction =
    focus.operation === 'sub' && operands.every(operand => operand > 0);
  return usesFocus && !lacksSubtraction ? operands : null;
}

/**
 * Returns signed operands that need `focus.technique` at least once and no later
 * technique. Throws a RangeError if there are none.
 */
export function pickFocusedOperands(
  focus: Focus,
  getRandom: RandomSource,
): number[] {
  if (listAvailableTechniques(focus).includes(focus.technique)) {
    const getAttemptRandom = deriveRandom(getRandom);
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const operands = buildOperands(focus, getAttemptRandom);
      if (operands !== null) {
        return operands;
      }
    }
  }
  throw new RangeError(`No problem matches ${JSON.stringify(focus)}`);
}
