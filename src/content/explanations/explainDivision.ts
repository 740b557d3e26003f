import { formatNumber } from '../../domain/formatNumber';
import { getUnitColumnForDivisor } from '../../domain/problems/acceptedValues';
import { getOperandPair, getRemainder } from '../../domain/problems/operands';
import type { Problem } from '../../domain/problems/types';
import type { StepOfKind } from '../../domain/solver/types';
import {
  describeColumn,
  describeDigitOperations,
  describeTechniqueHint,
  type Explanation,
  formatBold,
  formatProduct,
} from './phrases';

const FREQUENCY_NAMES = [
  'once',
  'twice',
  'three times',
  'four times',
  'five times',
  'six times',
  'seven times',
  'eight times',
  'nine times',
];

/** Spells out `count` (1 to 9), so that it cannot be misread as part of a number beside it. */
function describeFrequency(count: number): string {
  return FREQUENCY_NAMES[count - 1] ?? `${count} times`;
}

function getDivisor(problem: Problem): number {
  const [, divisor] = getOperandPair(problem);
  return divisor;
}

export function explainQuotientDigit(
  step: StepOfKind<'quotientDigit'>,
  problem: Problem,
): Explanation {
  const { trialDigit, estimateDividend, estimateDivisor } = step;
  const divisor = getDivisor(problem);
  const [verb, distance] = step.doesDivisorFit
    ? ['fits', '**two** rods']
    : ['doesn’t fit', '**one** rod'];
  const comparison = `${formatNumber(divisor)} ${verb} into ${formatNumber(
    step.leadingDigits,
  )}`;
  const position = `${comparison}, so the answer digit goes ${distance} to the left.`;
  const frequency = step.isCapped
    ? 'over nine times'
    : describeFrequency(trialDigit);
  const estimate = `${estimateDivisor} goes into ${estimateDividend} ${frequency}`;
  const target = `${formatBold(trialDigit)} on ${describeColumn(
    step.columnIndex,
  )}`;
  // A one-digit divisor gives the exact quotient digit, not an estimate.
  if (divisor === estimateDivisor) {
    return {
      heading: `${divisor} into ${estimateDividend}`,
      text: `${position} As ${estimate}, set ${target}.`,
    };
  }
  return {
    heading: `Try ${trialDigit}`,
    text: `${position} Guess from first digits: ${estimate}. Try ${target}.`,
  };
}

export function explainSubtractProduct(
  step: StepOfKind<'subtractProduct'>,
  problem: Problem,
): Explanation {
  const { multiplierDigit, multiplicandDigit } = step;
  const divisor = getDivisor(problem);
  const factor =
    divisor === multiplicandDigit
      ? divisor
      : `the ${multiplicandDigit} in ${formatNumber(divisor)}`;
  const instruction = describeDigitOperations(step.digitOperations);
  return {
    heading: formatProduct(step),
    text: `Multiply your ${multiplierDigit} by ${factor}. ${instruction}${describeTechniqueHint(
      step,
    )}`,
  };
}

export function explainRevision(
  step: StepOfKind<'reviseQuotient'>,
): Explanation {
  const { multiplierDigit, multiplicandDigit, availableValue } = step;
  const product = `${multiplierDigit} × ${multiplicandDigit} = ${formatBold(
    step.product,
  )}`;
  const shortage =
    availableValue === 0
      ? 'its rods are empty'
      : `its rods hold only ${formatBold(availableValue)}`;
  return {
    heading: `${multiplierDigit} is too big`,
    text: `Next you would take away ${product}, but ${shortage}. Change the ${multiplierDigit} on ${describeColumn(
      step.columnIndex,
    )} to ${formatBold(step.revisedDigit)}.${describeTechniqueHint(step)}`,
  };
}

export function explainAddBack(
  step: StepOfKind<'addBack'>,
  problem: Problem,
): Explanation {
  const { usedDigits, revisedDigit, columnIndex } = step;
  const used = `the ${formatNumber(usedDigits)} in ${formatNumber(
    getDivisor(problem),
  )}`;
  const position = `${usedDigits < 10 ? '' : ', ending'} on ${describeColumn(
    columnIndex,
  )}`;
  return {
    heading: `Add back ${formatNumber(usedDigits)}`,
    text: `You took away ${used} ${describeFrequency(
      revisedDigit + 1,
    )}: once too often. Add ${formatBold(
      usedDigits,
    )} back${position}.${describeTechniqueHint(step)}`,
  };
}

/** Tells the quotient from the remainder, and says where each is read. */
export function explainDivisionResult(problem: Problem): string {
  const divisor = getDivisor(problem);
  const remainder = getRemainder(problem);
  if (problem.answer === 0) {
    return remainder === 0
      ? 'There is nothing to share out, so the answer is **0**.'
      : `${formatNumber(divisor)} doesn’t fit into ${formatNumber(
          remainder,
        )}, so the answer is **0**. The ${formatBold(
          remainder,
        )} on the abacus is the remainder.`;
  }
  const unitColumn = describeColumn(getUnitColumnForDivisor(divisor));
  const quotient = `The answer is ${formatBold(
    problem.answer,
  )}: read from the left and stop at ${unitColumn}.`;
  return remainder === 0
    ? `${quotient} The rods after it are empty, so there is no remainder.`
    : `${quotient} The ${formatBold(remainder)} on the right is the remainder.`;
}
