import { StyleSheet, View } from 'react-native';
import { listSectionLessons } from '../../content/lessons/lessons';
import type { Lesson, SectionId } from '../../domain/lessons/types';
import { SPACING } from '../../theme/tokens';
import { LessonRow } from './LessonRow';
import type { RecommendedRowProps } from './useRevealScroll';

type LessonListProps = {
  sectionId: SectionId;
  recommendedLesson: Lesson | null;
  recommendedRowProps: RecommendedRowProps;
};

export function LessonList({
  sectionId,
  recommendedLesson,
  recommendedRowProps,
}: LessonListProps) {
  return (
    <View style={styles.list}>
      {listSectionLessons(sectionId).map(lesson => {
        const isRecommended = lesson === recommendedLesson;
        return (
          <View key={lesson.id} {...(isRecommended && recommendedRowProps)}>
            <LessonRow lesson={lesson} isRecommended={isRecommended} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
