import { StyleSheet } from 'react-native';
import { TouchableCard } from '../../components/Card';
import { LessonCountRow } from '../../components/LessonCountRow';
import { LESSONS } from '../../content/lessons/lessons';
import { countDoneAmong } from '../../domain/lessons/lessonStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/lessonsSlice';
import { SPACING } from '../../theme/tokens';

export function TutorialsCard() {
  const navigation = useStackNavigation();
  const progressById = useAppSelector(selectLessonProgress);
  const doneCount = countDoneAmong(LESSONS, progressById);
  return (
    <TouchableCard
      testID="home-card-tutorials"
      label="Tutorials"
      accessibilityHint={`${doneCount} of ${LESSONS.length} lessons done`}
      onPress={() => navigation.navigate('Tutorials')}
      style={styles.card}
    >
      <LessonCountRow
        icon="school"
        accent="indigo"
        title="Tutorials"
        doneCount={doneCount}
        lessonCount={LESSONS.length}
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.gap },
});
