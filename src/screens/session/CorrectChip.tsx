import { useEffect, useState } from 'react';
import { Chip } from '../../components/Chip';
import { Entrance } from '../../components/Entrance';
import { formatNumber } from '../../domain/formatNumber';
import type { ProblemRecord } from '../../domain/sessions/result';
import { getJustSolvedRecord } from '../../domain/sessions/sessionReducer';
import type { Session } from './useSession';

const VISIBLE_DURATION_MS = 1800;

/** Confirms the previous problem's answer briefly, without delaying the next. */
export function CorrectChip({ session }: { session: Session }) {
  const record = getJustSolvedRecord(session);
  const [expiredRecord, setExpiredRecord] = useState<ProblemRecord | null>(
    null,
  );

  useEffect(() => {
    const timeout = setTimeout(
      () => setExpiredRecord(record),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [record]);

  if (!record || record === expiredRecord) {
    return null;
  }
  return (
    <Entrance>
      <Chip
        tone="success"
        icon="check-bold"
        text={`${formatNumber(record.problem.answer)} is right`}
      />
    </Entrance>
  );
}
