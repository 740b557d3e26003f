import { subDays } from 'date-fns/subDays';
import { LESSONS } from '../src/content/lessons/lessons';
import type { Problem } from '../src/domain/problems/types';
import { formatLocalDate } from '../src/domain/progress/localDate';
import {
  createRandom,
  pickItem,
  type RandomSource,
} from '../src/domain/random';
import { generateSetupProblem } from '../src/domain/sessions/problemSource';
import type {
  ProblemRecord,
  SessionResult,
} from '../src/domain/sessions/result';
import {
  DEFAULT_SETUPS,
  type SessionMode,
  type SessionPlan,
  type SessionSetup,
} from '../src/domain/sessions/setup';
import { getTimeLimitMs } from '../src/domain/sessions/setupRules';
import { listTechniques } from '../src/domain/solver/classifyProblem';
import type { Store } from '../src/services/types';
import { createAppStore } from '../src/store/createAppStore';
import { finishSession } from '../src/store/finishSession';
import { finishLesson, saveLessonStep } from '../src/store/lessonsSlice';
import { createFakeStore } from '../test/fakes/fakeStore';

const SEED = 7;
const DAY_COUNT = 24;
/** The days without practice, counted back from today. */
const INACTIVE_DAYS_AGO = [4, 13, 14, 20];
const SKIP_PROBABILITY = 0.03;
const MISS_PROBABILITIES = {
  direct: 0.02,
  fiveComplement: 0.06,
  tenComplement: 0.12,
  combined: 0.35,
};

function createPlan(
  mode: SessionMode,
  setup: Partial<SessionSetup>,
): SessionPlan {
  return {
    mode,
    setup: { ...DEFAULT_SETUPS[mode], ...setup },
    origin: { kind: 'setup' },
  };
}

/** In the order in which a learner would reach them. */
const PLANS = [
  createPlan('relax', { operation: 'add' }),
  createPlan('relax', { operation: 'sub' }),
  createPlan('challenge', { operation: 'add' }),
  createPlan('relax', { operation: 'add', level: 2 }),
  createPlan('anzan', { operation: 'add', problemCount: 5 }),
  createPlan('relax', { operation: 'sub', level: 2 }),
  createPlan('challenge', { operation: 'add', level: 2 }),
  createPlan('relax', { operation: 'mul', level: 2, problemCount: 5 }),
  createPlan('anzan', { operation: 'sub', problemCount: 5 }),
  createPlan('challenge', { operation: 'sub', level: 2, durationSec: 120 }),
  createPlan('relax', { operation: 'add', operandCount: 5, problemCount: 5 }),
  createPlan('relax', { operation: 'mixed', level: 2 }),
];

function simulateAnswer(
  problem: Problem,
  { mode, setup }: SessionPlan,
  durationFactor: number,
  getRandom: RandomSource,
): ProblemRecord {
  const technique = listTechniques(problem).pop() ?? 'direct';
  const isMissed = getRandom() < MISS_PROBABILITIES[technique];
  const isSkipped =
    mode === 'challenge' ? isMissed : getRandom() < SKIP_PROBABILITY;
  const baseMs = 2500 + 750 * setup.level * problem.operands.length;
  return {
    problem,
    outcome: isSkipped ? 'skipped' : 'correct',
    wrongValues: isMissed && !isSkipped ? [problem.answer + 10] : [],
    wasSolutionShown: false,
    durationMs: Math.round(baseMs * durationFactor * (0.7 + 0.6 * getRandom())),
  };
}

function simulateSession(
  plan: SessionPlan,
  finishDate: Date,
  durationFactor: number,
  getRandom: RandomSource,
): SessionResult {
  const { mode, setup } = plan;
  const records: ProblemRecord[] = [];
  let elapsedMs = 0;
  while (mode === 'challenge' || records.length < setup.problemCount) {
    const problem = generateSetupProblem(mode, setup, 9, getRandom);
    const record = simulateAnswer(problem, plan, durationFactor, getRandom);
    elapsedMs += record.durationMs;
    if (elapsedMs > getTimeLimitMs(mode, setup)) {
      break;
    }
    records.push(record);
  }
  return {
    id: `sample-${finishDate.getTime()}`,
    plan,
    startedAt: new Date(finishDate.getTime() - elapsedMs).toISOString(),
    finishedAt: finishDate.toISOString(),
    localDate: formatLocalDate(finishDate),
    records,
  };
}

/** Replaces the lessons, sessions, bests and badges in `store` with weeks that end at `now`. */
export async function writeSampleProgress(
  store: Store,
  now: Date,
  doneLessonCount: number,
) {
  const memoryStore = createFakeStore();
  const appStore = await createAppStore({
    store: memoryStore,
    clock: { getDate: () => now, getMonotonicMs: () => 0 },
    onSaveFailure: () => console.error('The sample progress was not saved'),
  });
  const getRandom = createRandom(SEED);

  LESSONS.slice(0, doneLessonCount + 1).forEach(({ id }, lessonIndex) => {
    if (lessonIndex < doneLessonCount) {
      appStore.dispatch(finishLesson(id));
    } else {
      appStore.dispatch(saveLessonStep({ lessonId: id, stepIndex: 2 }));
    }
  });

  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const elapsedFraction = 1 - daysAgo / DAY_COUNT;
    const plans = PLANS.slice(
      0,
      Math.ceil(elapsedFraction * PLANS.length),
    ).slice(-7);
    const sessionCount = INACTIVE_DAYS_AGO.includes(daysAgo)
      ? 0
      : pickItem([1, 2, 2, 3], getRandom);
    for (let laterCount = sessionCount - 1; laterCount >= 0; laterCount--) {
      const finishMs = subDays(now, daysAgo).getTime() - laterCount * 300000;
      const result = simulateSession(
        pickItem(plans, getRandom),
        new Date(finishMs),
        1.5 - 0.6 * elapsedFraction,
        getRandom,
      );
      appStore.dispatch(finishSession(result));
    }
  }

  // The in-memory writes settle in microtasks, so they precede any timeout.
  await new Promise(resolve => setTimeout(resolve));
  for (const [key, text] of memoryStore.entries) {
    await store.set(key, text);
  }
}
