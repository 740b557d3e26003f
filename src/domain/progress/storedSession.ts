import type { Level, OperationChoice } from '../problems/types';
import {
  countOutcomes,
  type SessionCounts,
  type SessionResult,
} from '../sessions/result';
import type {
  AnzanVariant,
  DurationSec,
  ProblemOrigin,
  SessionMode,
} from '../sessions/setup';

/** A finished session without its problem records. */
export type StoredSession = SessionCounts & {
  id: string;
  mode: SessionMode;
  originKind: ProblemOrigin['kind'];
  operation: OperationChoice;
  level: Level;
  /** `null` unless `mode` is 'challenge'. */
  durationSec: DurationSec | null;
  /** `null` unless `mode` is 'anzan'. */
  variant: AnzanVariant | null;
  startedAt: string;
  finishedAt: string;
  localDate: string;
  /** The sum of the problems' durations, which excludes pauses. */
  solvingTimeMs: number;
};

export function createStoredSession(result: SessionResult): StoredSession {
  const { mode, setup, origin } = result.plan;
  return {
    id: result.id,
    mode,
    originKind: origin.kind,
    operation: setup.operation,
    level: setup.level,
    durationSec: mode === 'challenge' ? setup.durationSec : null,
    variant: mode === 'anzan' ? setup.variant : null,
    startedAt: result.startedAt,
    finishedAt: result.finishedAt,
    localDate: result.localDate,
    solvingTimeMs: Math.round(
      result.records.reduce((sum, record) => sum + record.durationMs, 0),
    ),
    ...countOutcomes(result),
  };
}
