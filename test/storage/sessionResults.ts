import { createProblem } from '../../src/domain/problems/operands';
import { addDays } from '../../src/domain/progress/localDate';
import type {
  ProblemRecord,
  SessionResult,
} from '../../src/domain/sessions/result';
import {
  DEFAULT_SETUPS,
  type SessionMode,
  type SessionSetup,
} from '../../src/domain/sessions/setup';

export const TODAY = '2027-01-10';

export function createRecord(
  problem = createProblem('add', [1, 2]),
  overrides: Partial<ProblemRecord> = {},
): ProblemRecord {
  return {
    problem,
    outcome: 'correct',
    wrongValues: [],
    wasSolutionShown: false,
    durationMs: 4000,
    ...overrides,
  };
}

/** A problem that is answered correctly after one wrong attempt. */
export function createMissedRecord(problem = createProblem('add', [7, 6])) {
  return createRecord(problem, { wrongValues: [problem.answer + 1] });
}

export function createSkippedRecord(problem = createProblem('add', [8, 9])) {
  return createRecord(problem, { outcome: 'skipped' });
}

export function repeatRecord(count: number, record = createRecord()) {
  return Array.from({ length: count }, () => record);
}

type ResultOptions = {
  id?: string;
  mode?: SessionMode;
  setup?: Partial<SessionSetup>;
  localDate?: string;
  records?: ProblemRecord[];
};

let nextIdNumber = 0;

/** The default `id` is unique and has the length of a UUID. */
export function createResult({
  id = String(nextIdNumber++).padStart(36, '0'),
  mode = 'relax',
  setup,
  localDate = TODAY,
  records = repeatRecord(5),
}: ResultOptions = {}): SessionResult {
  return {
    id,
    plan: {
      mode,
      setup: { ...DEFAULT_SETUPS[mode], ...setup },
      origin: { kind: 'setup' },
    },
    startedAt: `${localDate}T11:58:00.000Z`,
    finishedAt: `${localDate}T12:00:00.000Z`,
    localDate,
    records,
  };
}

export function createChallengeResult(solvedCount: number, skippedCount = 0) {
  return createResult({
    mode: 'challenge',
    records: [
      ...repeatRecord(solvedCount),
      ...repeatRecord(skippedCount, createSkippedRecord()),
    ],
  });
}

/**
 * Returns ten sessions a day, ending today, in alternating modes. Each has two
 * correct answers, one wrong attempt and one new mistake.
 */
export function createDailyResults(sessionCount: number): SessionResult[] {
  const modes: SessionMode[] = ['relax', 'challenge', 'anzan'];
  return Array.from({ length: sessionCount }, (_, index) =>
    createResult({
      mode: modes[index % modes.length],
      localDate: addDays(TODAY, -Math.floor((sessionCount - 1 - index) / 10)),
      records: [
        createRecord(),
        createMissedRecord(createProblem('add', [10000 + index, 58])),
      ],
    }),
  );
}
