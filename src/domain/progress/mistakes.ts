import { isSameProblem } from '../problems/isSameProblem';
import type { Problem } from '../problems/types';
import { isFirstAttemptCorrect, type ProblemRecord } from '../sessions/result';

const MAX_MISTAKE_COUNT = 100;

/** A "read the beads" problem has one operand and involves no arithmetic. */
export function isArithmeticRecord({ problem }: ProblemRecord): boolean {
  return problem.operands.length > 1;
}

/**
 * Applies `records`, in order, to `mistakes` (newest first). `fixedCount` is
 * the number of problems that left the list by a correct first attempt.
 */
export function updateMistakes(
  mistakes: Problem[],
  records: ProblemRecord[],
): { mistakes: Problem[]; fixedCount: number } {
  let problems = mistakes;
  let fixedCount = 0;
  for (const record of records.filter(isArithmeticRecord)) {
    const otherProblems = problems.filter(
      problem => !isSameProblem(problem, record.problem),
    );
    if (record.outcome === 'skipped' || record.wrongValues.length > 0) {
      const { operation, operands, answer } = record.problem;
      problems = [{ operation, operands, answer }, ...otherProblems];
    } else if (isFirstAttemptCorrect(record)) {
      fixedCount += problems.length - otherProblems.length;
      problems = otherProblems;
    }
  }
  return { mistakes: problems.slice(0, MAX_MISTAKE_COUNT), fixedCount };
}
