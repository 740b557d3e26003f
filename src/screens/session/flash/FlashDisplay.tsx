import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { getJustSolvedRecord } from '../../../domain/sessions/sessionReducer';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { SPACING } from '../../../theme/tokens';
import { CorrectChip } from '../CorrectChip';
import { PausedMessage } from '../PausedMessage';
import { SessionHeader } from '../SessionHeader';
import type { Session } from '../useSession';
import { FlashSequence } from './FlashSequence';

type FlashDisplayProps = { session: Session; onFinish: () => void };

/** The dark screen. An interruption unmounts the sequence, so it starts again. */
export function FlashDisplay({ session, onFinish }: FlashDisplayProps) {
  const { spacing } = useLayout();
  useAnnouncement(
    getJustSolvedRecord(session) ? 'Correct. Get ready' : 'Get ready',
  );
  return (
    <Screen variant="inverse">
      <View style={[styles.header, { paddingTop: spacing }]}>
        <SessionHeader session={session} isInverse />
        <View style={[styles.chip, { top: spacing }]}>
          <CorrectChip session={session} />
        </View>
      </View>
      {session.isInterrupted ? (
        <View style={styles.paused}>
          <PausedMessage message="The numbers will start again." isInverse />
        </View>
      ) : (
        <FlashSequence
          problem={session.problem}
          displayTimeMs={session.plan.setup.displayTimeMs}
          onFinish={onFinish}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter },
  chip: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  paused: { flex: 1, justifyContent: 'center' },
});
