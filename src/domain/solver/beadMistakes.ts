import { isHeavenMove } from '../abacus/beadMove';
import { getComplementBase } from './technique';
import type { ColumnChange, MistakeCandidate, SolutionStep } from './types';

function listComplementMistakes(
  { columnIndex, amount, startDigit, technique }: ColumnChange,
  answer: number,
): MistakeCandidate[] {
  if (technique === 'direct') {
    return [];
  }
  const base = getComplementBase(technique);
  const unit = 10 ** columnIndex;
  const omittedValue = answer + (Math.sign(amount) * base - amount) * unit;
  const omitted: MistakeCandidate = {
    kind: 'omittedComplement',
    value: omittedValue,
    columnIndex,
  };
  // Moving the digit instead of its complement needs enough beads for the digit.
  const beadValue = (startDigit % base) - amount;
  if (beadValue < 0 || beadValue >= base) {
    return [omitted];
  }
  const value = omittedValue - amount * unit;
  return [omitted, { kind: 'digitInsteadOfComplement', value, columnIndex }];
}

/** Lists the mistakes in moving beads. Later steps carry each error to the end. */
export function listBeadMistakes(
  steps: SolutionStep[],
  answer: number,
): MistakeCandidate[] {
  const candidates: MistakeCandidate[] = [];
  for (const operation of steps.flatMap(step => step.digitOperations)) {
    candidates.push(...listComplementMistakes(operation, answer));
    for (const carry of operation.carries) {
      const { amount, columnIndex } = carry;
      const kind = amount > 0 ? 'missedCarry' : 'missedBorrow';
      const value = answer - amount * 10 ** columnIndex;
      candidates.push(
        { kind, value, columnIndex },
        ...listComplementMistakes(carry, answer),
      );
    }
    for (const { delta, columnIndex } of operation.moves.filter(isHeavenMove)) {
      const value = answer - delta * 10 ** columnIndex;
      candidates.push({ kind: 'forgottenHeavenBead', value, columnIndex });
    }
  }
  return candidates;
}
