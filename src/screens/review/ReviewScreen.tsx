import type { StaticScreenProps } from '@react-navigation/native';
import { Grid } from '../../components/Grid';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TitleHeader } from '../../components/TitleHeader';
import type { SessionResult } from '../../domain/sessions/result';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { ReviewCard } from './ReviewCard';

export function ReviewScreen({
  route,
}: StaticScreenProps<{ result: SessionResult }>) {
  const { hasTwoColumns } = useContentMetrics();
  return (
    <ScrollScreen header={<TitleHeader title="Review" />}>
      <Grid columnCount={hasTwoColumns ? 2 : 1}>
        {route.params.result.records.map((record, recordIndex) => (
          <ReviewCard key={recordIndex} record={record} />
        ))}
      </Grid>
    </ScrollScreen>
  );
}
