import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderRow } from '../../../components/HeaderRow';
import { Icon } from '../../../components/Icon';
import { Numeral } from '../../../components/Numeral';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatCount } from '../../../content/formatCount';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import type { Session } from '../useSession';
import { useRemainingSeconds } from './useRemainingSeconds';

const WARNING_SEC = 10;

function formatClock(totalSec: number): string {
  const seconds = String(totalSec % 60).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}

type ChallengeHeaderProps = {
  session: Session;
  onExpire: () => void;
  /** Elements, so that a tick does not re-render them. */
  closeButton: ReactNode;
  pauseButton: ReactNode;
};

/** The timer pill and bar. It is the only component that a tick re-renders. */
export function ChallengeHeader({
  session,
  onExpire,
  closeButton,
  pauseButton,
}: ChallengeHeaderProps) {
  const { colors, accents } = useTheme();
  const { isCompact, scale } = useLayout();
  const remainingSec = useRemainingSeconds(session, onExpire);
  const isEnding = remainingSec <= WARNING_SEC;
  const color = isEnding ? 'errorText' : 'timerText';
  const backgroundColor = isEnding ? accents.red.tint : colors.timerTint;
  useAnnouncement(isEnding ? `${WARNING_SEC} seconds left` : null);

  return (
    <View style={{ gap: isCompact ? SPACING.xs : SPACING.gap }}>
      <HeaderRow>
        {closeButton}
        <View
          accessible
          role="timer"
          aria-label={`${formatCount(remainingSec, 'second')} left`}
          style={[styles.pill, { backgroundColor }]}
        >
          <Icon
            name={isEnding ? 'timer-alert-outline' : 'timer-outline'}
            color={colors[color]}
          />
          <Numeral size={26 * scale} color={color}>
            {formatClock(remainingSec)}
          </Numeral>
        </View>
        {pauseButton}
      </HeaderRow>
      <ProgressBar
        fraction={remainingSec / session.plan.setup.durationSec}
        color={isEnding ? 'errorText' : 'warning'}
        style={isCompact && styles.thinBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  thinBar: { height: 6 },
});
