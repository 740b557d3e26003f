import { StyleSheet, View } from 'react-native';
import { BannerScreen } from '../../components/BannerScreen';
import { Chip } from '../../components/Chip';
import { Grid } from '../../components/Grid';
import { MODE_APPEARANCE } from '../../components/modeAppearance';
import { Text } from '../../components/Text';
import { formatCount } from '../../content/formatCount';
import { MODE_NAMES } from '../../content/sessionText';
import { SESSION_MODES } from '../../domain/sessions/setup';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { selectEarnedBadgeCount } from '../../store/badgesSlice';
import { selectHighestBest } from '../../store/bestSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { ModeCard } from './ModeCard';
import { NextLessonCard } from './NextLessonCard';
import { ProgressLinkCard } from './ProgressLinkCard';
import { TutorialsCard } from './TutorialsCard';

export function HomeScreen() {
  const navigation = useStackNavigation();
  const { isLandscape } = useLayout();
  const { hasTwoColumns } = useContentMetrics();
  const isWide = hasTwoColumns && isLandscape;
  const badgeCount = useAppSelector(selectEarnedBadgeCount);
  const bestCount = useAppSelector(selectHighestBest)?.solvedCount;
  const modeCaptions = {
    relax: 'No clock, no rush',
    challenge: bestCount ? `Beat your best: ${bestCount}` : 'Race the clock',
    anzan: 'Beads in your mind',
  };

  return (
    <BannerScreen
      banner={
        <>
          <View style={styles.titleRow}>
            <Text
              preset="heading"
              role="heading"
              color="onHeader"
              style={styles.title}
            >
              Pachi
            </Text>
            <Chip
              tone="header"
              icon="medal"
              text={formatCount(badgeCount, 'badge')}
            />
            <Chip
              tone="header"
              icon="lightning-bolt"
              text={`Best ${bestCount ?? '—'}`}
              label={`Best Challenge score: ${bestCount ?? 'none yet'}`}
            />
          </View>
          <NextLessonCard />
        </>
      }
    >
      {isWide ? (
        <Grid columnCount={2}>
          <TutorialsCard />
          <ProgressLinkCard />
        </Grid>
      ) : (
        <TutorialsCard />
      )}
      <Grid columnCount={isWide ? 4 : 2}>
        <ModeCard
          testID="home-card-freeform"
          icon="abacus"
          accent="amber"
          title="Freeform"
          caption="An open abacus"
          onPress={() => navigation.navigate('Freeform')}
        />
        {SESSION_MODES.map(mode => (
          <ModeCard
            key={mode}
            testID={`home-card-${mode}`}
            {...MODE_APPEARANCE[mode]}
            title={MODE_NAMES[mode]}
            caption={modeCaptions[mode]}
            onPress={() => navigation.navigate('Setup', { mode })}
          />
        ))}
      </Grid>
      {!isWide && <ProgressLinkCard />}
    </BannerScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flexGrow: 1, paddingLeft: SPACING.xs },
});
