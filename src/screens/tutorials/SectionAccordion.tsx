import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TitleHeader } from '../../components/TitleHeader';
import {
  type Lesson,
  SECTION_IDS,
  type SectionId,
} from '../../domain/lessons/types';
import { LessonList } from './LessonList';
import { SectionButton } from './SectionButton';
import { useRevealScroll } from './useRevealScroll';

export type SectionsProps = {
  recommendedLesson: Lesson | null;
  /** The lesson that the learner has just returned from. */
  finishedLesson?: Lesson;
};

/** The tutorial list in portrait: each section expands in place. */
export function SectionAccordion({
  recommendedLesson,
  finishedLesson,
}: SectionsProps) {
  const { scrollRef, recommendedRowProps } = useRevealScroll();
  const [expandedIds, setExpandedIds] = useState(() =>
    SECTION_IDS.filter(sectionId =>
      [recommendedLesson, finishedLesson].some(
        lesson => lesson?.sectionId === sectionId,
      ),
    ),
  );

  function toggleSection(sectionId: SectionId) {
    setExpandedIds(ids =>
      ids.includes(sectionId)
        ? ids.filter(id => id !== sectionId)
        : [...ids, sectionId],
    );
  }

  return (
    <ScrollScreen
      header={<TitleHeader title="Tutorials" />}
      scrollRef={scrollRef}
    >
      {SECTION_IDS.map(sectionId => {
        const isExpanded = expandedIds.includes(sectionId);
        return (
          <Card key={sectionId} style={styles.card}>
            <SectionButton
              sectionId={sectionId}
              isExpanded={isExpanded}
              trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
              onPress={() => toggleSection(sectionId)}
            />
            {isExpanded && (
              <LessonList
                sectionId={sectionId}
                recommendedLesson={recommendedLesson}
                recommendedRowProps={recommendedRowProps}
              />
            )}
          </Card>
        );
      })}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
});
