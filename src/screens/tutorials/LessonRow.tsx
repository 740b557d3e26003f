import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describePosition } from '../../content/lessons/describePosition';
import { LESSONS } from '../../content/lessons/lessons';
import { createLessonPlan } from '../../domain/lessons/lessonDrill';
import {
  getLessonStatus,
  type LessonStatus,
} from '../../domain/lessons/lessonStatus';
import type { Lesson } from '../../domain/lessons/types';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/lessonsSlice';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/tokens';

const STATUS_APPEARANCE = {
  done: { icon: 'check-circle', color: 'success' },
  inProgress: { icon: 'play-circle', color: 'primaryText' },
  notStarted: { icon: 'circle-outline', color: 'outline' },
  lockedHint: { icon: 'lock-open-variant-outline', color: 'outline' },
} as const;

function describeStatus(lesson: Lesson, status: LessonStatus): string {
  switch (status.kind) {
    case 'done':
      return 'Done';
    case 'inProgress':
      return describePosition(lesson, status.progress);
    case 'notStarted':
      return 'Not started';
    case 'lockedHint':
      return `Not started · easier after ${status.prerequisite.title}`;
  }
}

type LessonRowProps = { lesson: Lesson; isRecommended: boolean };

export function LessonRow({ lesson, isRecommended }: LessonRowProps) {
  const { colors } = useTheme();
  const { isTablet, hasLargeText } = useLayout();
  const navigation = useStackNavigation();
  const progressById = useAppSelector(selectLessonProgress);
  const status = getLessonStatus(LESSONS, lesson, progressById);
  const caption = describeStatus(lesson, status);
  const { icon, color } = STATUS_APPEARANCE[status.kind];
  const plan = status.kind === 'done' && createLessonPlan(lesson);
  const recommendedStyle = {
    borderColor: colors.primaryText,
    backgroundColor: colors.inset,
  };

  return (
    <View
      style={[
        styles.row,
        hasLargeText && styles.wrapping,
        isRecommended && recommendedStyle,
      ]}
    >
      <Touchable
        testID={`lesson-${lesson.id}`}
        label={lesson.title}
        accessibilityHint={isRecommended ? `Up next. ${caption}` : caption}
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        style={[
          styles.lesson,
          hasLargeText && [styles.wrapping, styles.fullLine],
        ]}
      >
        <Icon name={icon} color={colors[color]} size={30} />
        <View style={[styles.text, hasLargeText && styles.fullLine]}>
          <Text preset="strong">{lesson.title}</Text>
          {isTablet && <Text preset="caption">{lesson.summary}</Text>}
          <Text preset="caption" color="mutedText">
            {caption}
          </Text>
        </View>
        {isRecommended && <Chip tone="primary" text="Up next" />}
      </Touchable>
      {plan && (
        <Touchable
          label={`Practise this: ${lesson.title}`}
          onPress={() => navigation.navigate('Session', { plan })}
          style={styles.practice}
        >
          <Chip text="Practise" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.key,
  },
  lesson: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
  // With large text a chip goes below the title, whose words it would break.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullLine: { minWidth: '80%' },
  practice: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingRight: SPACING.sm,
  },
});
