import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { formatCount } from '../../content/formatCount';
import { formatWeekday } from '../../content/formatDay';
import { describeChoices, formatSeconds } from '../../content/sessionText';
import { formatNumber } from '../../domain/formatNumber';
import type {
  DaySummary,
  SessionPace,
} from '../../domain/progress/progressSummary';
import { OPERATION_SYMBOLS } from '../../domain/problems/formatProblem';
import type { StoredSession } from '../../domain/progress/storedSession';
import { type Bar, BarChart } from './BarChart';

function createDayBar({ localDate, solvedCount }: DaySummary): Bar {
  const weekday = formatWeekday(localDate);
  return {
    value: solvedCount,
    valueText: solvedCount > 0 ? formatNumber(solvedCount) : '',
    axisText: weekday.charAt(0),
    label: `${weekday}: ${solvedCount} solved`,
  };
}

function getSessionSymbol({ operation, variant }: StoredSession): string {
  if (variant === 'readBeads') {
    return '·';
  }
  return operation === 'mixed' ? '±' : OPERATION_SYMBOLS[operation];
}

function createPaceBar({ session, timePerProblemMs }: SessionPace): Bar {
  const seconds = timePerProblemMs / 1000;
  return {
    value: seconds,
    valueText: seconds < 9.95 ? seconds.toFixed(1) : seconds.toFixed(0),
    axisText: getSessionSymbol(session),
    label: `${describeChoices(session)}: ${formatSeconds(timePerProblemMs)}`,
  };
}

export function WeekCard({ week }: { week: DaySummary[] }) {
  const solvedCount = week.reduce((sum, day) => sum + day.solvedCount, 0);
  return (
    <Card>
      <CardHeading
        title="Solved this week"
        detail={formatNumber(solvedCount)}
      />
      <BarChart bars={week.map(createDayBar)} />
    </Card>
  );
}

export function PaceCard({ paces }: { paces: SessionPace[] }) {
  return (
    <Card>
      <CardHeading
        title="Seconds per problem"
        detail={`Last ${formatCount(paces.length, 'session')}`}
      />
      <BarChart bars={paces.map(createPaceBar)} />
    </Card>
  );
}
