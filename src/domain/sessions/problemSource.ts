import type { ColumnCount } from '../abacus/digits';
import { generateProblem } from '../problems/generateProblem';
import { isSameProblem } from '../problems/isSameProblem';
import { OPERATIONS, type Problem } from '../problems/types';
import { pickItem, type RandomSource } from '../random';
import type { SessionMode, SessionSetup } from './setup';
import { getTimeLimitMs, isReadingDrill } from './setupRules';

/** In a Challenge, the value must equal the answer for this long. */
export const AUTO_CHECK_DELAY_MS = 300;

/** A Challenge gets more problems than can be answered before it expires. */
export function getProblemCount(
  mode: SessionMode,
  setup: SessionSetup,
): number {
  return mode === 'challenge'
    ? getTimeLimitMs(mode, setup) / AUTO_CHECK_DELAY_MS + 1
    : setup.problemCount;
}

/** `setup` must come from `resolveSetup`. */
export function generateSetupProblem(
  mode: SessionMode,
  setup: SessionSetup,
  columnCount: ColumnCount,
  getRandom: RandomSource,
): Problem {
  const { operation, level, operandCount, technique } = setup;
  if (isReadingDrill(mode, setup)) {
    return generateProblem(
      { operation: 'add', level, columnCount, operandCount: 1 },
      getRandom,
    );
  }
  return generateProblem(
    {
      operation:
        operation === 'mixed' ? pickItem(OPERATIONS, getRandom) : operation,
      level,
      columnCount,
      operandCount,
      technique: technique ?? undefined,
    },
    getRandom,
  );
}

/**
 * Collects `problemCount` problems, none equal to its predecessor.
 * `createProblem` must be able to return at least two different problems.
 */
export function collectProblems(
  problemCount: number,
  createProblem: () => Problem,
): Problem[] {
  const problems: Problem[] = [];
  while (problems.length < problemCount) {
    const problem = createProblem();
    const previous = problems[problems.length - 1];
    if (!previous || !isSameProblem(previous, problem)) {
      problems.push(problem);
    }
  }
  return problems;
}
