import { useEffect, useState } from 'react';
import { Chip } from '../../components/Chip';
import { Entrance } from '../../components/Entrance';
import { formatNumber } from '../../domain/formatNumber';
import type { ProblemRecord } from '../../domain/sessions/result';

const VISIBLE_DURATION_MS = 1800;

/** Confirms the previous problem's answer briefly, without delaying the next. */
export function CorrectChip({ records }: { records: ProblemRecord[] }) {
  const record = records[records.length - 1];
  const [expiredRecord, setExpiredRecord] = useState<ProblemRecord>();

  useEffect(() => {
    const timeout = setTimeout(
      () => setExpiredRecord(record),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [record]);

  if (record?.outcome !== 'correct' || record === expiredRecord) {
    return null;
  }
  return (
    <Entrance key={records.length}>
      <Chip
        tone="success"
        icon="check-bold"
        text={`${formatNumber(record.problem.answer)} is right`}
      />
    </Entrance>
  );
}
