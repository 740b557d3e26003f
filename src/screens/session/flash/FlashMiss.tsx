import { StyleSheet } from 'react-native';
import { BeadPattern } from '../../../components/abacus/BeadPattern';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ResponsiveColumns } from '../../../components/ResponsiveColumns';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { describeMiss } from '../../../content/sessionText';
import { formatNumber } from '../../../domain/formatNumber';
import { useContentMetrics } from '../../../hooks/useContentMetrics';
import { useLayout } from '../../../hooks/useLayout';
import { MissButtons } from '../MissButtons';
import { SessionHeader } from '../SessionHeader';
import type { Session } from '../useSession';
import { RunningTotals } from './RunningTotals';

export function FlashMiss({ session }: { session: Session }) {
  const { problem, submittedValue } = session;
  const { height } = useLayout();
  const { columnWidth } = useContentMetrics();

  return (
    <ScrollScreen
      header={<SessionHeader session={session} />}
      footer={
        <ButtonRow isDebouncedOnMount>
          <MissButtons
            onSkip={session.advanceProblem}
            onRetry={session.retryProblem}
          />
        </ButtonRow>
      }
    >
      <ResponsiveColumns
        first={
          <Notice
            tone="error"
            title={describeMiss(problem)}
            message={`You typed **${formatNumber(
              submittedValue,
            )}**. Retry shows it all again.`}
          />
        }
        second={
          problem.operands.length === 1 ? (
            <Card style={styles.pattern}>
              <BeadPattern
                value={problem.answer}
                maxWidth={columnWidth * 0.75}
                maxHeight={Math.max(200, height * 0.42)}
              />
            </Card>
          ) : (
            <RunningTotals problem={problem} />
          )
        }
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pattern: { alignItems: 'center' },
});
