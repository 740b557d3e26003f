import type { AdditiveOperation, Technique } from '../problems/types';
import { DEFAULT_SETUPS, type SessionPlan } from './setup';

/** Level 2 is the lowest at which every technique occurs in both operations. */
const DRILL_LEVEL = 2;

/** Returns a Relax session that is focused on one technique. */
export function createDrillPlan(focus: {
  operation: AdditiveOperation;
  technique: Technique;
}): SessionPlan {
  const { operation, technique } = focus;
  return {
    mode: 'relax',
    setup: {
      ...DEFAULT_SETUPS.relax,
      operation,
      technique,
      level: DRILL_LEVEL,
    },
    origin: { kind: 'setup' },
  };
}
