import { useEffect, useRef } from 'react';
import { formatProblem } from '../../domain/problems/formatProblem';
import { getJustSolvedRecord } from '../../domain/sessions/sessionReducer';
import { useServices } from '../../hooks/useServices';
import type { Session } from './useSession';

/**
 * Announces the problem each time that it appears. The first announcement also
 * confirms the previous answer.
 */
export function useProblemAnnouncement(session: Session): void {
  const { problem, problemIndex, isRunning, status, plan } = session;
  const { screenReader } = useServices();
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
      screenReader.announceMessage(`${prefix}${formatProblem(problem)}`);
    }
  }, [screenReader, isAsking, problem, problemIndex, hasConfirmation]);
}
