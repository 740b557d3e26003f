import { describeBeadPattern } from '../../content/explanations/describeBeadPattern';
import { describeMove } from '../../content/explanations/describeMove';
import { describeSuccess } from '../../content/lessons/stepFeedback';
import { getDigit } from '../../domain/abacus/digits';
import type { MoveGuide } from '../../domain/lessons/moveGuide';
import type { LessonStep } from '../../domain/lessons/types';
import { formatProblem } from '../../domain/problems/formatProblem';
import { countSimultaneousMoves } from '../../domain/solver/simultaneousMoves';
import type { LessonPlayer } from './useLessonPlayer';

/** A screen reader adjusts a column by its digit, so the move ends with that digit. */
function describeGuide({ moves, moveIndex, nextValue }: MoveGuide): string {
  const endIndex = moveIndex + countSimultaneousMoves(moves, moveIndex);
  const currentMoves = moves.slice(moveIndex, endIndex);
  const [firstMove] = currentMoves;
  if (!firstMove) {
    return '';
  }
  const actions = currentMoves.map(move => describeMove(move).spokenLabel);
  const digit = getDigit(nextValue, firstMove.columnIndex);
  return `${actions.join('. ')}. The rod will show ${digit}.`;
}

function describeStep(step: LessonStep): string {
  if (step.kind === 'reading') {
    return `${step.text} ${describeBeadPattern(step.targetValue)}`;
  }
  return step.problem
    ? `${formatProblem(step.problem)}. ${step.text}`
    : step.text;
}

/**
 * Returns what the screen reader says for the current state. It is one message,
 * because on iOS a second announcement interrupts the first.
 */
export function getAnnouncement(player: LessonPlayer): string {
  const { step, guide, hint } = player;
  if (player.isPassed) {
    return `Correct. ${describeSuccess(step)}.`;
  }
  if (!guide) {
    return hint?.text ?? describeStep(step);
  }
  const isAtStart =
    player.phase === 'active' && player.value === step.startValue;
  return isAtStart
    ? `${describeStep(step)} ${describeGuide(guide)}`
    : describeGuide(guide);
}
