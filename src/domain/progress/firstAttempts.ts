import { isAdditive } from '../problems/operands';
import type {
  AdditiveOperation,
  Operation,
  Problem,
  Technique,
} from '../problems/types';
import { isFirstAttemptCorrect, type ProblemRecord } from '../sessions/result';
import { listTechniques } from '../solver/classifyProblem';
import { isArithmeticRecord } from './mistakes';

/** `correctCount` of `answerCount` problems were right at the first attempt. */
export type Tally = { answerCount: number; correctCount: number };

export const EMPTY_TALLY: Tally = { answerCount: 0, correctCount: 0 };

export type FirstAttempts = {
  byOperation: Partial<Record<Operation, Tally>>;
  /** × and ÷ are excluded: a miss there may be a times-table error. */
  byTechnique: Record<AdditiveOperation, Partial<Record<Technique, Tally>>>;
};

export function addTallies(first = EMPTY_TALLY, second = EMPTY_TALLY): Tally {
  return {
    answerCount: first.answerCount + second.answerCount,
    correctCount: first.correctCount + second.correctCount,
  };
}

/** A column sum with a negative operand is offered under −, so it counts there. */
function getPractisedOperation({ operation, operands }: Problem): Operation {
  return operands.some(operand => operand < 0) ? 'sub' : operation;
}

/** Counts each record toward its operation and every technique that it needs. */
export function addFirstAttempts(
  firstAttempts: FirstAttempts,
  records: ProblemRecord[],
): FirstAttempts {
  const byOperation = { ...firstAttempts.byOperation };
  const byTechnique = {
    add: { ...firstAttempts.byTechnique.add },
    sub: { ...firstAttempts.byTechnique.sub },
  };
  for (const record of records.filter(isArithmeticRecord)) {
    const operation = getPractisedOperation(record.problem);
    const tally = {
      answerCount: 1,
      correctCount: isFirstAttemptCorrect(record) ? 1 : 0,
    };
    byOperation[operation] = addTallies(byOperation[operation], tally);
    if (isAdditive(operation)) {
      const tallies = byTechnique[operation];
      for (const technique of listTechniques(record.problem)) {
        tallies[technique] = addTallies(tallies[technique], tally);
      }
    }
  }
  return { byOperation, byTechnique };
}
