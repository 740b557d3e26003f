import type { GenericSchema } from 'valibot';
import type { RootState } from '../rootReducer';
import {
  freeformSchema,
  settingsSchema,
  setupsSchema,
} from '../schemas/preferenceSchemas';
import {
  bestScoresSchema,
  earnedBadgesSchema,
  lessonHistorySchema,
} from '../schemas/achievementSchemas';
import { sessionHistorySchema } from '../schemas/sessionHistorySchema';

export type StorageKey = keyof RootState;

type KeyFormat<Value> = {
  version: number;
  /** Accepts any input, and replaces its invalid parts with defaults. */
  schema: GenericSchema<unknown, Value>;
};

export const KEY_FORMATS: { [Key in StorageKey]: KeyFormat<RootState[Key]> } = {
  settings: { version: 1, schema: settingsSchema },
  progress: { version: 1, schema: lessonHistorySchema },
  sessions: { version: 1, schema: sessionHistorySchema },
  best: { version: 1, schema: bestScoresSchema },
  badges: { version: 1, schema: earnedBadgesSchema },
  freeform: { version: 1, schema: freeformSchema },
  setup: { version: 1, schema: setupsSchema },
};

/** The keys that Reset removes. */
export const PROGRESS_KEYS: StorageKey[] = [
  'progress',
  'sessions',
  'best',
  'badges',
  'freeform',
  'setup',
];

/** In write order: `best` and `badges` follow the keys that they derive from. */
export const STORAGE_KEYS: StorageKey[] = ['settings', ...PROGRESS_KEYS];
