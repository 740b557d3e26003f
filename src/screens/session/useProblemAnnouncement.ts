import { formatProblem } from '../../domain/problems/formatProblem';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Session } from './useSession';

/** Announces each problem as it appears, after the result of the previous one. */
export function useProblemAnnouncement(session: Session): void {
  const { records, problem, isRunning, status } = session;
  const wasCorrect = records[records.length - 1]?.outcome === 'correct';
  const prefix = wasCorrect ? 'Correct. Next: ' : '';
  useAnnouncement(
    isRunning && status === 'answering'
      ? `${prefix}${formatProblem(problem)}`
      : null,
  );
}
