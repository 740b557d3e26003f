import { HEAVEN_BEAD_VALUE } from '../abacus/beadMove';
import { type Technique, TECHNIQUES } from '../problems/types';
import { getEarthDelta } from './beadMoves';

/** Returns the technique that adds `amount` (−9 to 9) to a column at `startDigit`. */
export function classifyChange(startDigit: number, amount: number): Technique {
  const sum = startDigit + amount;
  const targetDigit = (sum + 10) % 10;
  const earthDelta = getEarthDelta(startDigit, targetDigit);
  // Earth beads move against the column's net change only in a five complement.
  const needsFiveComplement = earthDelta * (targetDigit - startDigit) < 0;
  if (sum === targetDigit) {
    return needsFiveComplement ? 'fiveComplement' : 'direct';
  }
  return needsFiveComplement ? 'combined' : 'tenComplement';
}

export function needsCarry(technique: Technique): boolean {
  return technique === 'tenComplement' || technique === 'combined';
}

/** Returns 5 or 10: the sum of a digit and its complement in `technique`. */
export function getComplementBase(technique: Technique): number {
  return needsCarry(technique) ? 10 : HEAVEN_BEAD_VALUE;
}

/** Tests whether `technique` comes after `other` in teaching order. */
export function isLaterTechnique(
  technique: Technique,
  other: Technique,
): boolean {
  return TECHNIQUES.indexOf(technique) > TECHNIQUES.indexOf(other);
}
