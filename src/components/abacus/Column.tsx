import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { getColumnName } from '../../content/explanations/columnNames';
import { replaceDigit } from '../../domain/abacus/digits';
import { BEAD_INDEXES } from '../../domain/abacus/geometry';
import { useFeedback } from '../../hooks/useFeedback';
import { useSetting } from '../../hooks/useSetting';
import { Bead } from './Bead';
import type { BeadContentProps } from './BeadContent';
import { useColumnDigit } from './useAbacus';
import { useColumnMotion } from './useColumnMotion';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ColumnProps = Omit<BeadContentProps, 'beadIndex'> & {
  unitColumnIndex: number;
  isInteractive: boolean;
};

/** Presents a column to screen readers as one adjustable control. */
function AdjustableColumn({
  controller,
  columnIndex,
  unitColumnIndex,
  geometry,
  visibility,
  isInteractive,
  children,
}: ColumnProps & { children: ReactNode }) {
  const feedback = useFeedback();
  const digit = useColumnDigit(controller, columnIndex);
  const name = getColumnName(columnIndex - unitColumnIndex);
  const isDigitHidden = visibility === 'hidden';

  function adjustDigit({ nativeEvent }: AccessibilityActionEvent) {
    const newDigit = digit + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (isInteractive && newDigit >= 0 && newDigit <= 9) {
      feedback.playClick();
      controller.enterValue(
        replaceDigit(controller.getValue(), columnIndex, newDigit),
      );
    }
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not give the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={name.charAt(0).toUpperCase() + name.slice(1)}
      aria-valuenow={isDigitHidden ? undefined : digit}
      aria-valuetext={isDigitHidden ? 'hidden' : String(digit)}
      aria-disabled={!isInteractive}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustDigit}
      style={{ width: geometry.columnWidth }}
    >
      {children}
    </View>
  );
}

export const Column = memo(function ColumnView(props: ColumnProps) {
  const { controller, columnIndex, geometry, visibility, targetDigit } = props;
  const moveStyle = useSetting('moveStyle');
  const motion = useColumnMotion(controller, columnIndex, geometry);

  return (
    <AdjustableColumn {...props}>
      {BEAD_INDEXES.map(beadIndex => (
        <Bead
          key={beadIndex}
          controller={controller}
          columnIndex={columnIndex}
          beadIndex={beadIndex}
          geometry={geometry}
          visibility={visibility}
          targetDigit={targetDigit}
          moveStyle={moveStyle}
          {...motion}
        />
      ))}
    </AdjustableColumn>
  );
});
