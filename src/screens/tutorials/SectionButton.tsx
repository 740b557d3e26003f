import { StyleSheet } from 'react-native';
import { getCardPadding } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { LessonCountRow } from '../../components/LessonCountRow';
import { Touchable } from '../../components/Touchable';
import {
  getSectionName,
  listSectionLessons,
} from '../../content/lessons/lessons';
import { countDoneAmong } from '../../domain/lessons/lessonStatus';
import type { SectionId } from '../../domain/lessons/types';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/lessonsSlice';
import { SECTION_APPEARANCE } from './sectionAppearance';

const DENSE_PADDING = 3;

type SectionButtonProps = {
  sectionId: SectionId;
  isExpanded: boolean;
  trailingIcon: IconName;
  onPress: () => void;
};

export function SectionButton({
  sectionId,
  isExpanded,
  trailingIcon,
  onPress,
}: SectionButtonProps) {
  const { colors } = useTheme();
  const layout = useLayout();
  const padding = getCardPadding(layout);
  // All five sections then fit the height of a phone in landscape.
  const isDense = layout.isCompact && layout.isLandscape;
  const paddingVertical = isDense ? DENSE_PADDING : padding;
  const lessons = listSectionLessons(sectionId);
  const doneCount = countDoneAmong(
    lessons,
    useAppSelector(selectLessonProgress),
  );
  const title = getSectionName(sectionId);

  return (
    <Touchable
      label={title}
      accessibilityHint={`${doneCount} of ${lessons.length} lessons done`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, { paddingLeft: padding, paddingVertical }]}
    >
      <LessonCountRow
        {...SECTION_APPEARANCE[sectionId]}
        title={title}
        doneCount={doneCount}
        lessonCount={lessons.length}
      >
        <Icon name={trailingIcon} color={colors.outline} />
      </LessonCountRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, justifyContent: 'center', paddingRight: 6 },
});
