import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import type { Accent } from '../theme/palettes';
import { SPACING } from '../theme/tokens';
import { CardHeading } from './CardHeading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ProgressBar } from './ProgressBar';

type LessonCountRowProps = {
  icon: IconName;
  accent: Accent;
  title: string;
  doneCount: number;
  lessonCount: number;
  /** Shown at the end of the row. */
  children?: ReactNode;
};

/** A group of lessons, and how many of them are done. */
export function LessonCountRow({
  icon,
  accent,
  title,
  doneCount,
  lessonCount,
  children,
}: LessonCountRowProps) {
  const { hasExtraLargeText } = useLayout();
  return (
    <View style={[styles.row, hasExtraLargeText && styles.denseRow]}>
      {!hasExtraLargeText && <IconTile icon={icon} accent={accent} />}
      <View style={styles.progress}>
        <CardHeading title={title} detail={`${doneCount} of ${lessonCount}`} />
        <ProgressBar
          fraction={doneCount / lessonCount}
          color={doneCount === lessonCount ? 'success' : 'primary'}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  denseRow: { gap: SPACING.xs },
  progress: { flex: 1, gap: 6 },
});
