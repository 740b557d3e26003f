import { useMemo } from 'react';
import {
  diagnoseMistake,
  type Diagnosis,
} from '../../domain/solver/diagnoseMistake';
import type { Session } from './useSession';

/** Compares the submitted beads with the answer; `null` while none are submitted. */
export function useDiagnosis(session: Session): Diagnosis | null {
  const { status, problem, submittedValue } = session;
  const isSubmitted = status === 'accepted' || status === 'rejected';
  return useMemo(
    () => (isSubmitted ? diagnoseMistake(problem, submittedValue) : null),
    [isSubmitted, problem, submittedValue],
  );
}
