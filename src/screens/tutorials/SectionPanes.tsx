import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';
import { SECTION_IDS } from '../../domain/lessons/types';
import { useContentMetrics } from '../../hooks/useContentMetrics';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';
import { LessonList } from './LessonList';
import type { SectionsProps } from './SectionAccordion';
import { SectionButton } from './SectionButton';
import { useRevealScroll } from './useRevealScroll';

const PANE_PADDING = SPACING.gap / 2;

/** The tutorial list in landscape: the sections, and the lessons of one beside them. */
export function SectionPanes({
  recommendedLesson,
  finishedLesson,
}: SectionsProps) {
  const { colors } = useTheme();
  const { spacing } = useLayout();
  const { sideMargin } = useContentMetrics();
  const { scrollRef, recommendedRowProps } = useRevealScroll();
  const [selectedId, setSelectedId] = useState(
    (finishedLesson ?? recommendedLesson)?.sectionId ?? 'read',
  );
  const paneStyle = [styles.paneContent, { gap: spacing }];

  return (
    <Screen>
      <View style={{ paddingHorizontal: sideMargin, paddingVertical: spacing }}>
        <TitleHeader title="Tutorials" />
      </View>
      <View
        style={[styles.panes, { marginHorizontal: sideMargin - PANE_PADDING }]}
      >
        <ScrollView
          style={styles.sectionPane}
          contentContainerStyle={paneStyle}
        >
          {SECTION_IDS.map(sectionId => {
            const isSelected = sectionId === selectedId;
            const borderColor = isSelected ? colors.primaryText : colors.card;
            return (
              <Card key={sectionId} style={[styles.section, { borderColor }]}>
                <SectionButton
                  sectionId={sectionId}
                  isExpanded={isSelected}
                  trailingIcon="chevron-right"
                  onPress={() => setSelectedId(sectionId)}
                />
              </Card>
            );
          })}
        </ScrollView>
        <ScrollView
          key={selectedId}
          ref={scrollRef}
          style={styles.lessonPane}
          contentContainerStyle={paneStyle}
        >
          <Card style={styles.lessons}>
            <LessonList
              sectionId={selectedId}
              recommendedLesson={recommendedLesson}
              recommendedRowProps={recommendedRowProps}
            />
          </Card>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sectionPane: { flexGrow: 4, flexBasis: 0 },
  lessonPane: { flexGrow: 5, flexBasis: 0 },
  paneContent: {
    flexGrow: 1,
    paddingHorizontal: PANE_PADDING,
    paddingBottom: SPACING.gutter,
  },
  section: {
    flexGrow: 1,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 2,
  },
  lessons: {
    flexGrow: 1,
    paddingHorizontal: 0,
    paddingVertical: 0,
    paddingTop: SPACING.sm,
  },
});
