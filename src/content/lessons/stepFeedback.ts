import { findDifferingColumns, getDigit } from '../../domain/abacus/digits';
import { formatNumber } from '../../domain/formatNumber';
import { countMovesTo } from '../../domain/lessons/moveGuide';
import type { LessonStep } from '../../domain/lessons/types';
import { formatProblem } from '../../domain/problems/formatProblem';
import { getRemainder } from '../../domain/problems/operands';
import type { Problem } from '../../domain/problems/types';
import { diagnoseMistake } from '../../domain/solver/diagnoseMistake';
import { solveProblem } from '../../domain/solver/solveProblem';
import { describeActiveBeads } from '../explanations/describeBeadPattern';
import { explainMistake } from '../explanations/explainMistake';
import { explainStep } from '../explanations/explainStep';
import { describeColumn, type Explanation } from '../explanations/phrases';

type Hint = Explanation & { highlightedColumns: number[] };

/** Explains the solver step that `value` is part of, or else the likely mistake. */
function createProblemHint(problem: Problem, value: number): Hint {
  const currentStep = solveProblem(problem).find(
    step =>
      step.kind !== 'setOperand' &&
      step.targetValue !== value &&
      countMovesTo(step, value) >= 0,
  );
  if (currentStep) {
    return {
      heading: 'Keep going',
      text: explainStep(currentStep, problem).text,
      highlightedColumns: currentStep.columnIndexes,
    };
  }
  const diagnosis = diagnoseMistake(problem, value);
  const advice = 'You can restart the step, or tap Show me.';
  return {
    heading: 'Not yet',
    text: `${explainMistake(diagnosis, value)} ${advice}`,
    highlightedColumns: diagnosis.wrongColumnIndexes,
  };
}

/** Describes the beads of the leftmost column that `value` has wrong. */
function createNumberHint(step: LessonStep, value: number): Hint {
  const [columnIndex = 0] = findDifferingColumns(value, step.targetValue);
  const column = describeColumn(columnIndex);
  const beads = describeActiveBeads(getDigit(step.targetValue, columnIndex));
  const wrongNumber = formatNumber(value);
  return {
    heading: 'Look again',
    text:
      step.kind === 'reading'
        ? `It isn’t ${wrongNumber}. Count ${column}: it has **${beads}** at the bar.`
        : `Your beads show ${wrongNumber}. Check ${column}: it needs **${beads}** at the bar.`,
    highlightedColumns: [columnIndex],
  };
}

/** Helps a learner who has answered an exercise or a reading with `wrongValue`. */
export function createHint(step: LessonStep, wrongValue: number): Hint {
  return step.problem
    ? createProblemHint(step.problem, wrongValue)
    : createNumberHint(step, wrongValue);
}

/** Returns the text beside the check of a passed step. */
export function describeSuccess(step: LessonStep): string {
  const { problem, completesProblem, targetValue } = step;
  if (!problem) {
    return `Yes, that’s ${formatNumber(targetValue)}`;
  }
  if (!completesProblem) {
    return 'That’s it';
  }
  const equation = `${formatProblem(problem)} = ${formatNumber(
    problem.answer,
  )}`;
  const remainder = problem.operation === 'div' ? getRemainder(problem) : 0;
  return remainder === 0 ? equation : `${equation}, remainder ${remainder}`;
}
