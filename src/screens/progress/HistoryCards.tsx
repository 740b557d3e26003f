import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { MODE_APPEARANCE } from '../../components/modeAppearance';
import { Text } from '../../components/Text';
import { formatCount } from '../../content/formatCount';
import { formatDay } from '../../content/formatDay';
import {
  describeChoices,
  formatAccuracy,
  MODE_NAMES,
} from '../../content/sessionText';
import { getBestKey } from '../../domain/progress/bestScores';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { selectAllBests } from '../../store/bestSlice';
import { useAppSelector } from '../../store/hooks';
import type { Accent } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';

type HistoryRowProps = {
  icon: IconName;
  accent: Accent;
  title: string;
  caption: string;
  score: string;
};

function HistoryRow({ icon, accent, title, caption, score }: HistoryRowProps) {
  const { hasExtraLargeText } = useLayout();
  return (
    <View accessible style={!hasExtraLargeText && styles.row}>
      {!hasExtraLargeText && <IconTile icon={icon} accent={accent} size={38} />}
      <View style={!hasExtraLargeText && styles.text}>
        <Text preset="strong">{title}</Text>
        <Text preset="caption" color="mutedText">
          {caption}
        </Text>
      </View>
      <Text preset="title">{score}</Text>
    </View>
  );
}

export function BestsCard() {
  const bests = useAppSelector(selectAllBests);
  const today = useToday();
  return (
    <Card>
      <CardHeading title="Challenge bests" />
      {bests.length === 0 && (
        <Text preset="bodySmall" color="mutedText">
          Finish a Challenge, and your best score appears here.
        </Text>
      )}
      {bests.map(best => (
        <HistoryRow
          key={getBestKey(best)}
          icon="trophy"
          accent="amber"
          title={describeChoices(best)}
          caption={`${formatDay(
            best.achievedAt,
            today,
          )} · Accuracy ${formatAccuracy(best.accuracy)}`}
          score={String(best.solvedCount)}
        />
      ))}
    </Card>
  );
}

export function RecentSessionsCard({ summary }: { summary: ProgressSummary }) {
  const today = useToday();
  return (
    <Card>
      <CardHeading
        title="Recent sessions"
        detail={`${formatCount(summary.totals.sessionCount, 'session')} in all`}
      />
      {summary.recentSessions.map(session => {
        const { mode, localDate, correctCount, totalCount } = session;
        const day = localDate === today ? 'Today' : formatDay(localDate, today);
        return (
          <HistoryRow
            key={session.id}
            {...MODE_APPEARANCE[mode]}
            title={`${MODE_NAMES[mode]} · ${day}`}
            caption={describeChoices(session)}
            score={
              mode === 'challenge'
                ? String(correctCount)
                : `${correctCount} / ${totalCount}`
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
