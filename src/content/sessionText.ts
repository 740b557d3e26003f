import { formatNumber } from '../domain/formatNumber';
import { getQuotientUnitColumn } from '../domain/problems/acceptedValues';
import type { Problem } from '../domain/problems/types';
import type { StoredSession } from '../domain/progress/storedSession';
import type { AnzanVariant, SessionMode } from '../domain/sessions/setup';
import { OPERATION_NAMES } from './explanations/names';

export const MODE_NAMES: Record<SessionMode, string> = {
  relax: 'Relax',
  challenge: 'Challenge',
  anzan: 'Anzan',
};

export const VARIANT_NAMES: Record<AnzanVariant, string> = {
  flash: 'Flash',
  hiddenBeads: 'Hidden beads',
  faintBeads: 'Faint beads',
  readBeads: 'Read the beads',
};

type SessionChoices = Pick<
  StoredSession,
  'operation' | 'level' | 'durationSec'
> &
  Partial<Pick<StoredSession, 'variant' | 'originKind'>>;

/** Such as "Addition · Level 2 · 60 s". */
export function describeChoices(choices: SessionChoices): string {
  const { operation, level, durationSec, variant, originKind } = choices;
  if (originKind === 'mistakes') {
    return 'My mistakes';
  }
  return [
    variant && VARIANT_NAMES[variant],
    variant !== 'readBeads' && OPERATION_NAMES[operation],
    originKind === 'lesson' ? 'Lesson practice' : `Level ${level}`,
    durationSec && `${durationSec} s`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatAccuracy(accuracy: number | null): string {
  return accuracy === null ? '—' : `${accuracy}%`;
}

export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

export function describeMiss(problem: Problem): string {
  return `Not quite. It’s ${formatNumber(problem.answer)}`;
}

/** Says where a quotient may stand; `null` unless `problem` is a division. */
export function describeQuotientPosition(problem: Problem): string | null {
  return getQuotientUnitColumn(problem) === null
    ? null
    : 'End the answer on the marked rod, or on the last rod.';
}
