import * as v from 'valibot';
import { LEVELS, OPERATION_CHOICES } from '../../domain/problems/types';
import {
  LESSON_STATUSES,
  type LessonHistory,
} from '../../domain/progress/lessonProgress';
import { DURATIONS_SEC } from '../../domain/sessions/setup';
import { lessonsSlice } from '../lessonsSlice';
import {
  countSchema,
  createListSchema,
  createObjectSchema,
  createRecordSchema,
  localDateSchema,
  timestampSchema,
} from './schemaParts';

export const lessonHistorySchema = createObjectSchema<LessonHistory>(
  {
    lessons: createRecordSchema(
      v.string(),
      v.object({
        status: v.picklist(LESSON_STATUSES),
        lastStepIndex: v.fallback(countSchema, 0),
        updatedAt: timestampSchema,
      }),
    ),
    practiceDates: createListSchema(localDateSchema),
  },
  lessonsSlice.getInitialState(),
);

export const earnedBadgesSchema = createRecordSchema(
  v.string(),
  v.object({ earnedAt: timestampSchema }),
);

export const bestScoresSchema = createRecordSchema(
  v.string(),
  v.object({
    operation: v.picklist(OPERATION_CHOICES),
    level: v.picklist(LEVELS),
    durationSec: v.picklist(DURATIONS_SEC),
    solvedCount: countSchema,
    accuracy: v.nullable(v.pipe(countSchema, v.maxValue(100))),
    achievedAt: timestampSchema,
  }),
);
