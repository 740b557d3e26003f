import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { Medal } from '../../components/Medal';
import { Numeral } from '../../components/Numeral';
import { Text } from '../../components/Text';
import { listBadges } from '../../content/badges';
import {
  describeChoices,
  formatAccuracy,
  formatSeconds,
  MODE_NAMES,
} from '../../content/sessionText';
import { createStoredSession } from '../../domain/progress/storedSession';
import { getAccuracy, type SessionResult } from '../../domain/sessions/result';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTheme } from '../../hooks/useTheme';
import type { SessionAwards } from '../../store/finishSession';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Headline } from './getHeadline';
import { StatRow } from './StatRow';
import { useCountUp } from './useCountUp';

const MEDAL_BORDER_WIDTH = 5;

type ScoreProps = { correctCount: number; suffix: string; label: string };

function Score({ correctCount, suffix, label }: ScoreProps) {
  const { isCompact, scale } = useLayout();
  const count = useCountUp(correctCount);
  return (
    <Numeral
      testID="summary-score"
      aria-label={label}
      size={(isCompact ? 46 : 58) * scale}
      color="primaryText"
    >
      {`${count}${suffix}`}
    </Numeral>
  );
}

type ResultCardProps = {
  result: SessionResult;
  awards: SessionAwards;
  headline: Headline;
};

export function ResultCard({ result, awards, headline }: ResultCardProps) {
  const { colors } = useTheme();
  const { isCompact, scale } = useLayout();
  const { hasTwoColumns } = useContentMetrics();
  const navigation = useStackNavigation();
  const session = createStoredSession(result);
  const { correctCount, totalCount, solvingTimeMs } = session;
  const isChallenge = session.mode === 'challenge';
  const scoreLabel = isChallenge
    ? `${correctCount} solved`
    : `${correctCount} of ${totalCount} correct`;
  const medalSize = isCompact ? 64 : 88;
  const medalOverlap = (medalSize * scale) / 2 + MEDAL_BORDER_WIDTH;
  const medalStyle = { top: -medalOverlap, backgroundColor: colors.card };
  const badgeTexts = listBadges(awards.newBadgeIds).map(
    badge => `New badge: ${badge.title}`,
  );
  useAnnouncement([headline.title, scoreLabel, ...badgeTexts].join('\n'));

  return (
    <Card
      style={[{ marginTop: medalOverlap }, hasTwoColumns && styles.wideCard]}
    >
      <View style={[styles.score, hasTwoColumns && styles.half]}>
        <View style={{ height: medalOverlap - SPACING.gap }} />
        <Text preset="heading" role="heading" isCentered>
          {headline.title}
        </Text>
        <Text preset="caption" color="mutedText" isCentered>
          {`${MODE_NAMES[session.mode]} · ${describeChoices(session)}`}
        </Text>
        <Score
          correctCount={correctCount}
          suffix={isChallenge ? ' solved' : ` / ${totalCount}`}
          label={scoreLabel}
        />
        {correctCount === 0 && (
          <Text preset="bodySmall" color="mutedText" isCentered>
            Everyone starts somewhere. A lesson will get you going.
          </Text>
        )}
      </View>
      <View style={[styles.stats, hasTwoColumns && styles.half]}>
        {isChallenge && (
          <StatRow
            icon="trophy-outline"
            label="Previous best"
            value={String(awards.previousBest?.solvedCount ?? '—')}
          />
        )}
        <StatRow
          icon="bullseye-arrow"
          label="Accuracy"
          value={formatAccuracy(getAccuracy(session))}
        />
        {totalCount > 0 && (
          <>
            <StatRow
              icon="clock-outline"
              label="Time per problem"
              value={formatSeconds(solvingTimeMs / totalCount)}
            />
            <StatRow
              icon="format-list-checks"
              label="Review answers"
              onPress={() => navigation.navigate('Review', { result })}
            />
          </>
        )}
      </View>
      <View style={[styles.medalAnchor, hasTwoColumns && styles.halfWidth]}>
        <Entrance style={[styles.medal, medalStyle]}>
          <Medal
            icon={headline.icon}
            accent={headline.accent}
            size={medalSize}
          />
        </Entrance>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  score: { alignItems: 'center' },
  stats: { gap: SPACING.sm },
  medalAnchor: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  halfWidth: { right: '50%' },
  medal: { padding: MEDAL_BORDER_WIDTH, borderRadius: RADIUS.pill },
});
