import * as v from 'valibot';
import {
  LEVELS,
  OPERATION_CHOICES,
  OPERATIONS,
  TECHNIQUES,
} from '../../domain/problems/types';
import type { FirstAttempts } from '../../domain/progress/firstAttempts';
import {
  EMPTY_HISTORY,
  type SessionHistory,
  type SessionTotals,
} from '../../domain/progress/sessionHistory';
import {
  ANZAN_VARIANTS,
  DURATIONS_SEC,
  SESSION_MODES,
} from '../../domain/sessions/setup';
import { problemSchema } from './problemSchema';
import {
  countSchema,
  createListSchema,
  createObjectSchema,
  createRecordSchema,
  localDateSchema,
  timestampSchema,
} from './schemaParts';

const sharedCountSchemas = {
  totalCount: countSchema,
  correctCount: countSchema,
  wrongAttemptCount: countSchema,
  skippedCount: countSchema,
  solvingTimeMs: countSchema,
};

const sessionSchema = v.object({
  id: v.string(),
  mode: v.picklist(SESSION_MODES),
  originKind: v.picklist(['setup', 'lesson', 'mistakes']),
  operation: v.picklist(OPERATION_CHOICES),
  level: v.picklist(LEVELS),
  durationSec: v.nullable(v.picklist(DURATIONS_SEC)),
  variant: v.nullable(v.picklist(ANZAN_VARIANTS)),
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
  localDate: localDateSchema,
  ...sharedCountSchemas,
});

const totalsSchema = createObjectSchema<SessionTotals>(
  {
    ...sharedCountSchemas,
    sessionCount: countSchema,
    anzanCorrectCount: countSchema,
    fixedMistakeCount: countSchema,
    maxPerfectProblemCount: countSchema,
    maxCorrectOperandCount: countSchema,
  },
  EMPTY_HISTORY.totals,
);

const tallySchema = v.pipe(
  v.object({ answerCount: countSchema, correctCount: countSchema }),
  v.check(tally => tally.correctCount <= tally.answerCount),
);

const techniqueTalliesSchema = createRecordSchema(
  v.picklist(TECHNIQUES),
  tallySchema,
);

const firstAttemptsSchema = createObjectSchema<FirstAttempts>(
  {
    byOperation: createRecordSchema(v.picklist(OPERATIONS), tallySchema),
    byTechnique: createObjectSchema<FirstAttempts['byTechnique']>(
      { add: techniqueTalliesSchema, sub: techniqueTalliesSchema },
      EMPTY_HISTORY.firstAttempts.byTechnique,
    ),
  },
  EMPTY_HISTORY.firstAttempts,
);

export const sessionHistorySchema = createObjectSchema<SessionHistory>(
  {
    sessions: createListSchema(sessionSchema),
    totals: totalsSchema,
    solvedCountByDate: createRecordSchema(localDateSchema, countSchema),
    firstAttempts: firstAttemptsSchema,
    mistakes: createListSchema(problemSchema),
  },
  EMPTY_HISTORY,
);
