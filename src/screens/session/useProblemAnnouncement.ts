import { useEffect, useRef } from 'react';
import { formatProblem } from '../../domain/problems/formatProblem';
import { getJustSolvedRecord } from '../../domain/sessions/sessionReducer';
import { announceMessage } from '../../hooks/useAnnouncement';
import type { Session } from './useSession';

/**
 * Announces the problem each time that it appears. The first announcement also
 * confirms the previous answer, since a second one would cut off the first.
 */
export function useProblemAnnouncement(session: Session): void {
  const { problem, problemIndex, isRunning, status, plan } = session;
  const announcedIndex = useRef<number | null>(null);
  const isAsking = isRunning && status === 'answering';
  // Reveal has already announced its verdict.
  const hasConfirmation =
    plan.mode !== 'anzan' && getJustSolvedRecord(session) !== null;

  useEffect(() => {
    if (isAsking) {
      const isFirst = announcedIndex.current !== problemIndex;
      announcedIndex.current = problemIndex;
      const prefix = isFirst && hasConfirmation ? 'Correct. Next: ' : '';
      announceMessage(`${prefix}${formatProblem(problem)}`);
    }
  }, [isAsking, problem, problemIndex, hasConfirmation]);
}
