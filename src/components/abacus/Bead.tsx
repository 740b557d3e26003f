import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getBeadTop, HEAVEN_BEAD_INDEX } from '../../domain/abacus/geometry';
import type { MoveStyle } from '../../domain/settings';
import { BeadContent, type BeadContentProps } from './BeadContent';
import { BeadTouchTarget } from './BeadTouchTarget';
import type { ColumnMotion } from './useColumnMotion';

type BeadProps = ColumnMotion & BeadContentProps & { moveStyle: MoveStyle };

/** The moving view of one bead. */
export const Bead = memo(function BeadView({
  moveStyle,
  offsets,
  dispatchEvent,
  ...contentProps
}: BeadProps) {
  const { controller, columnIndex, beadIndex, geometry } = contentProps;
  const testID =
    beadIndex === HEAVEN_BEAD_INDEX
      ? `bead-${columnIndex}-heaven`
      : `bead-${columnIndex}-earth-${beadIndex - 1}`;
  const { travel, columnWidth, beadHeight } = geometry;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (offsets.get()[beadIndex] ?? 0) * travel }],
  }));
  const frameStyle = {
    top: getBeadTop(geometry, beadIndex, 0),
    width: columnWidth,
    height: beadHeight,
  };

  return (
    <Animated.View
      testID={testID}
      style={[styles.bead, frameStyle, animatedStyle]}
    >
      <BeadContent {...contentProps} />
      <BeadTouchTarget
        controller={controller}
        columnIndex={columnIndex}
        beadIndex={beadIndex}
        geometry={geometry}
        testID={testID}
        moveStyle={moveStyle}
        dispatchEvent={dispatchEvent}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  bead: { position: 'absolute' },
});
