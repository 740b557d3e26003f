import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MessageCard } from '../../components/MessageCard';
import { MistakesCard } from '../../components/MistakesCard';
import { ResponsiveColumns } from '../../components/ResponsiveColumns';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TitleHeader } from '../../components/TitleHeader';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { useProgressSummary } from '../../hooks/useProgressSummary';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { OperationsCard, TechniquesCard } from './AccuracyCards';
import { PaceCard, WeekCard } from './ChartCards';
import { BestsCard, RecentSessionsCard } from './HistoryCards';
import { StatTiles } from './StatTiles';

function EmptyProgress({ summary }: { summary: ProgressSummary }) {
  const navigation = useStackNavigation();
  return (
    <>
      {summary.currentStreakDays > 0 && <StatTiles summary={summary} />}
      <View style={styles.empty}>
        <MessageCard
          icon="chart-line"
          accent="cyan"
          title="Your progress starts here"
          message="Finish a practice session to see your week, your speed and your strongest techniques."
        >
          <Button
            label="Try Relax"
            icon="leaf"
            onPress={() => navigation.navigate('Setup', { mode: 'relax' })}
          />
        </MessageCard>
      </View>
    </>
  );
}

export function ProgressScreen() {
  const summary = useProgressSummary();
  return (
    <ScrollScreen header={<TitleHeader title="Your progress" />}>
      {summary.totals.sessionCount === 0 ? (
        <EmptyProgress summary={summary} />
      ) : (
        <ResponsiveColumns
          first={
            <>
              <StatTiles summary={summary} />
              <WeekCard week={summary.week} />
              <TechniquesCard summary={summary} />
              <MistakesCard />
              <OperationsCard summary={summary} />
            </>
          }
          second={
            <>
              {summary.recentPaces.length > 0 && (
                <PaceCard paces={summary.recentPaces} />
              )}
              <BestsCard />
              <RecentSessionsCard summary={summary} />
            </>
          }
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
});
