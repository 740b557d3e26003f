import { View } from 'react-native';
import { BannerScreen } from '../../components/BannerScreen';
import { Grid } from '../../components/Grid';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useToday } from '../../hooks/useToday';
import { selectBadges, selectEarnedBadgeCount } from '../../store/badgesSlice';
import { useAppSelector } from '../../store/hooks';
import { BadgeCard } from './BadgeCard';

export function BadgesScreen() {
  const { hasTwoColumns } = useContentMetrics();
  const today = useToday();
  const badges = useAppSelector(selectBadges);
  const earnedCount = useAppSelector(selectEarnedBadgeCount);

  return (
    <BannerScreen
      banner={
        <>
          <View>
            <Text preset="heading" role="heading" color="onHeader">
              Badges
            </Text>
            <Text color="onHeaderMuted">
              {`${earnedCount} of ${badges.length} earned`}
              {earnedCount === 0 && '. One lesson earns the first.'}
            </Text>
          </View>
          <ProgressBar
            fraction={earnedCount / badges.length}
            color="highlight"
            trackColor="headerTint"
          />
        </>
      }
    >
      <Grid columnCount={hasTwoColumns ? 4 : 2}>
        {badges.map(status => (
          <BadgeCard key={status.badge.id} {...status} today={today} />
        ))}
      </Grid>
    </BannerScreen>
  );
}
