import { countDigits, getDigit } from '../../domain/abacus/digits';
import type { AbacusMarks, BeamLabel } from '../../domain/lessons/types';
import { getUnitColumnForDivisor } from '../../domain/problems/acceptedValues';
import { getOperandPair } from '../../domain/problems/operands';
import type { Problem } from '../../domain/problems/types';
import type { SolutionStep, StepOfKind } from '../../domain/solver/types';

/** The word "answer" does not fit over a single column. */
const MIN_QUOTIENT_LABEL_COLUMN_COUNT = 2;

/** Splits the beam at `quotientColumn`, the lowest column of the quotient in `value`. */
function listDivisionLabels(
  value: number,
  quotientColumn: number,
): BeamLabel[] {
  const columnCount = Math.max(
    countDigits(value) - quotientColumn,
    MIN_QUOTIENT_LABEL_COLUMN_COUNT,
  );
  return [
    { text: 'answer', columnIndex: quotientColumn, columnCount },
    {
      text: 'remainder',
      columnIndex: 0,
      columnCount: quotientColumn,
      isSecondary: true,
    },
  ];
}

/** Shows the product as two digits, each over the column that it goes to. */
function getProductMarks(step: StepOfKind<'addProduct'>): AbacusMarks {
  const beamLabels = [1, 0].map(digitIndex => ({
    text: String(getDigit(step.product, digitIndex)),
    columnIndex: step.columnIndex + digitIndex,
  }));
  const highlightedColumns = beamLabels.map(label => label.columnIndex);
  return { beamLabels, highlightedColumns };
}

export function getStepMarks(
  step: SolutionStep,
  earlierSteps: SolutionStep[],
): AbacusMarks {
  if (step.kind === 'addProduct') {
    return getProductMarks(step);
  }
  const quotientStep = [...earlierSteps, step]
    .filter(({ kind }) => kind === 'quotientDigit')
    .pop();
  return {
    highlightedColumns: step.columnIndexes,
    beamLabels:
      quotientStep &&
      listDivisionLabels(step.targetValue, quotientStep.columnIndex),
  };
}

/** Marks the quotient and the remainder of the finished division `problem`. */
export function getResultMarks(problem: Problem): AbacusMarks {
  const [, divisor] = getOperandPair(problem);
  const unitColumn = getUnitColumnForDivisor(divisor);
  return {
    highlightedColumns: Array.from(
      { length: countDigits(problem.answer) },
      (_, digitIndex) => unitColumn + digitIndex,
    ),
    beamLabels: listDivisionLabels(
      problem.answer * 10 ** unitColumn,
      unitColumn,
    ),
  };
}
