import type { StaticScreenProps } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Confetti } from '../../components/Confetti';
import { NarrowContent } from '../../components/NarrowContent';
import { NewBadges } from '../../components/NewBadges';
import { PressDebounce } from '../../components/PressDebounce';
import { Screen } from '../../components/Screen';
import type { SessionResult } from '../../domain/sessions/result';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTheme } from '../../hooks/useTheme';
import type { SessionAwards } from '../../store/finishSession';
import { useAppSelector } from '../../store/hooks';
import { selectMistakes } from '../../store/sessionsSlice';
import { SPACING } from '../../theme/tokens';
import { getHeadline } from './getHeadline';
import { ResultCard } from './ResultCard';

/** How far the indigo band extends below the top of the medal, in dp. */
const BAND_DEPTH = 140;

type SummaryProps = { result: SessionResult; awards: SessionAwards };

function Summary({ result, awards }: SummaryProps) {
  const { plan } = result;
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const { insets, height, isCompact, scale, spacing, bottomSpacing } =
    useLayout();
  const { edgePadding } = useContentMetrics();
  const hasMistakes = useAppSelector(state => selectMistakes(state).length > 0);
  const canRepeat = plan.origin.kind !== 'mistakes' || hasMistakes;
  const headline = getHeadline(result, awards);
  const topSpace = isCompact ? SPACING.sm : height * 0.06;
  const bandHeight = topSpace + BAND_DEPTH * scale;

  return (
    <Screen variant="banner">
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingTop: topSpace }]}
      >
        <View
          style={[
            styles.band,
            { height: bandHeight, backgroundColor: colors.header },
          ]}
        >
          {headline.isCelebration && <Confetti height={bandHeight - 70} />}
        </View>
        <View style={[styles.cards, edgePadding]}>
          {/* A learner can still be tapping beads when a Challenge expires. */}
          <PressDebounce isDebouncedOnMount>
            <ResultCard result={result} awards={awards} headline={headline} />
          </PressDebounce>
          <NewBadges badgeIds={awards.newBadgeIds} />
        </View>
      </ScrollView>
      <View
        style={[
          edgePadding,
          {
            paddingTop: spacing,
            paddingBottom: insets.bottom + bottomSpacing,
          },
        ]}
      >
        <ButtonRow isDebouncedOnMount>
          <Button
            label="Home"
            variant={canRepeat ? 'secondary' : 'primary'}
            isWide={!canRepeat}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
          {canRepeat && (
            <Button
              label="Go again"
              isWide
              onPress={() => navigation.replace('Session', { plan })}
            />
          )}
        </ButtonRow>
      </View>
    </Screen>
  );
}

export function SummaryScreen({ route }: StaticScreenProps<SummaryProps>) {
  return (
    <NarrowContent>
      <Summary {...route.params} />
    </NarrowContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.gap },
  band: { position: 'absolute', top: 0, left: 0, right: 0 },
  cards: { gap: SPACING.gap },
});
