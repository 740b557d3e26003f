import * as v from 'valibot';
import { COLUMN_COUNTS, getCapacity } from '../../domain/abacus/digits';
import {
  LEVELS,
  OPERAND_COUNTS,
  OPERATION_CHOICES,
  TECHNIQUES,
} from '../../domain/problems/types';
import {
  ANZAN_VARIANTS,
  DEFAULT_SETUPS,
  DISPLAY_TIMES_MS,
  DURATIONS_SEC,
  PROBLEM_COUNTS,
  type SessionMode,
  type SessionSetup,
} from '../../domain/sessions/setup';
import {
  DECIMAL_COUNTS,
  DEFAULT_SETTINGS,
  MOVE_STYLES,
  THEME_IDS,
  type Settings,
} from '../../domain/settings';
import { freeformSlice, type FreeformState } from '../freeformSlice';
import { countSchema, createObjectSchema } from './schemaParts';

export const settingsSchema = createObjectSchema<Settings>(
  {
    columnCount: v.picklist(COLUMN_COUNTS),
    themeId: v.picklist(THEME_IDS),
    moveStyle: v.picklist(MOVE_STYLES),
    isSoundEnabled: v.boolean(),
    isVibrationEnabled: v.boolean(),
    isValueVisible: v.boolean(),
    areUnitMarksVisible: v.boolean(),
    isLeftHanded: v.boolean(),
    isSwipeClearEnabled: v.boolean(),
  },
  DEFAULT_SETTINGS,
);

export const freeformSchema = createObjectSchema<FreeformState>(
  {
    value: v.pipe(
      countSchema,
      v.maxValue(getCapacity(Math.max(...COLUMN_COUNTS))),
    ),
    decimalCount: v.picklist(DECIMAL_COUNTS),
  },
  freeformSlice.getInitialState(),
);

function createSetupSchema(mode: SessionMode) {
  return createObjectSchema<SessionSetup>(
    {
      operation: v.picklist(OPERATION_CHOICES),
      level: v.picklist(LEVELS),
      problemCount: v.picklist(PROBLEM_COUNTS),
      operandCount: v.picklist(OPERAND_COUNTS),
      technique: v.nullable(v.picklist(TECHNIQUES)),
      durationSec: v.picklist(DURATIONS_SEC),
      variant: v.picklist(ANZAN_VARIANTS),
      displayTimeMs: v.picklist(DISPLAY_TIMES_MS),
      hasExpertSpeeds: v.boolean(),
    },
    DEFAULT_SETUPS[mode],
  );
}

export const setupsSchema = createObjectSchema(
  {
    relax: createSetupSchema('relax'),
    challenge: createSetupSchema('challenge'),
    anzan: createSetupSchema('anzan'),
  },
  DEFAULT_SETUPS,
);
