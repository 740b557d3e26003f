import {
  type BeadMove,
  getMoveDirection,
  isHeavenMove,
} from '../../domain/abacus/beadMove';
import { formatNumber } from '../../domain/formatNumber';
import type {
  DigitOperation,
  PartialProduct,
  SolutionStep,
} from '../../domain/solver/types';
import { formatCount } from '../formatCount';
import { getColumnName } from './columnNames';
import { TECHNIQUE_NAMES } from './names';

/** In `text`, `**` marks the start and end of bold type. */
export type Explanation = { heading: string; text: string };

/** Formats the magnitude of `value` in bold. */
export function formatBold(value: number): string {
  return `**${formatNumber(Math.abs(value))}**`;
}

export function formatSigned(value: number): string {
  return `${value > 0 ? '+' : ''}${formatNumber(value)}`;
}

export function formatProduct({
  multiplierDigit,
  multiplicandDigit,
  product,
}: PartialProduct): string {
  return `${multiplierDigit} × ${multiplicandDigit} = ${product}`;
}

export function describeColumn(columnIndex: number): string {
  return `the ${getColumnName(columnIndex)} rod`;
}

/** Describes `move` as an action, such as "raise 2 earth beads". */
export function describeBeadAction(move: BeadMove): string {
  const verb = getMoveDirection(move) === 'up' ? 'raise' : 'lower';
  const beads = isHeavenMove(move)
    ? 'the heaven bead'
    : formatCount(Math.abs(move.delta), 'earth bead');
  return `${verb} ${beads}`;
}

/** Gives the instruction for `operations`, such as "Add **1** on the tens rod and **5** on the ones rod." */
export function describeDigitOperations(operations: DigitOperation[]): string {
  const isAddition = operations.every(({ amount }) => amount > 0);
  const parts = operations.map(
    ({ amount, columnIndex }) =>
      `${formatBold(amount)} ${isAddition ? 'on' : 'from'} ${describeColumn(
        columnIndex,
      )}`,
  );
  return `${isAddition ? 'Add' : 'Take'} ${parts.join(' and ')}.`;
}

/** Returns a sentence, with a leading space, on the complements of `step`; or "" if it has none. */
export function describeTechniqueHint({
  digitOperations,
}: SolutionStep): string {
  const names = digitOperations
    .filter(({ technique }) => technique !== 'direct')
    .map(({ technique }) => TECHNIQUE_NAMES[technique].toLowerCase());
  return names.length === 0
    ? ''
    : ` Use ${Array.from(new Set(names)).join(', then ')}.`;
}
