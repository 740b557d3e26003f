import {
  type AdditiveOperation,
  type Operation,
  OPERATIONS,
  type Technique,
  TECHNIQUES,
} from '../problems/types';
import { getAccuracy } from '../sessions/result';
import {
  addTallies,
  EMPTY_TALLY,
  type FirstAttempts,
  type Tally,
} from './firstAttempts';

/** A technique with fewer answers is never reported as the weakest. */
export const MIN_TECHNIQUE_ANSWER_COUNT = 10;

/** `accuracy` is a rounded percentage, or `null` if `answerCount` is 0. */
export type AccuracyStat = Tally & { accuracy: number | null };
export type OperationStat = AccuracyStat & { operation: Operation };
export type TechniqueStat = AccuracyStat & { technique: Technique };

/** `operation` is the one in which the technique is less accurate. */
export type WeakestTechnique = TechniqueStat & { operation: AdditiveOperation };

function createStat(tally = EMPTY_TALLY): AccuracyStat {
  const { answerCount, correctCount } = tally;
  const wrongAttemptCount = answerCount - correctCount;
  return {
    ...tally,
    accuracy: getAccuracy({ correctCount, wrongAttemptCount }),
  };
}

/** A tally with no answers gives Infinity, so that it is never the lowest. */
function getCorrectRatio({ answerCount, correctCount } = EMPTY_TALLY): number {
  return answerCount === 0 ? Infinity : correctCount / answerCount;
}

export function listOperationStats({
  byOperation,
}: FirstAttempts): OperationStat[] {
  return OPERATIONS.map(operation => ({
    operation,
    ...createStat(byOperation[operation]),
  }));
}

export function listTechniqueStats({
  byTechnique: { add, sub },
}: FirstAttempts): TechniqueStat[] {
  return TECHNIQUES.map(technique => ({
    technique,
    ...createStat(addTallies(add[technique], sub[technique])),
  }));
}

/**
 * Returns the least accurate technique that has enough answers. A tie goes to
 * the technique taught later, whose problems also use the earlier ones.
 */
export function findWeakestTechnique(
  firstAttempts: FirstAttempts,
): WeakestTechnique | null {
  const stats = listTechniqueStats(firstAttempts).filter(
    stat => stat.answerCount >= MIN_TECHNIQUE_ANSWER_COUNT,
  );
  if (stats.length === 0) {
    return null;
  }
  const weakestStat = stats.reduce((weakest, stat) =>
    getCorrectRatio(stat) <= getCorrectRatio(weakest) ? stat : weakest,
  );
  const { add, sub } = firstAttempts.byTechnique;
  const isSubtractionWeaker =
    getCorrectRatio(sub[weakestStat.technique]) <
    getCorrectRatio(add[weakestStat.technique]);
  return { ...weakestStat, operation: isSubtractionWeaker ? 'sub' : 'add' };
}
