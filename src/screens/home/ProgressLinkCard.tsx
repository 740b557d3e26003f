import { LinkCard } from '../../components/LinkCard';
import { formatCount } from '../../content/formatCount';
import { useProgressSummary } from '../../hooks/useProgressSummary';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function ProgressLinkCard() {
  const navigation = useStackNavigation();
  const { currentStreakDays, accuracy } = useProgressSummary();
  const figures = [
    currentStreakDays > 0 &&
      `${formatCount(currentStreakDays, 'day')} in a row`,
    accuracy !== null && `${accuracy}% right`,
  ];
  return (
    <LinkCard
      testID="home-card-progress"
      icon="chart-line"
      accent="cyan"
      title="Your progress"
      caption={figures.filter(Boolean).join(' · ') || 'Grows as you practise'}
      onPress={() => navigation.navigate('Progress')}
    />
  );
}
