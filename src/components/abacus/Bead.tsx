import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getBeadTop, HEAVEN_BEAD_INDEX } from '../../domain/abacus/geometry';
import type { MoveStyle } from '../../domain/settings';
import { BeadContent, type BeadContentProps } from './BeadContent';
import { useBeadGesture } from './useBeadGesture';
import type { ColumnMotion } from './useColumnMotion';

type BeadProps = ColumnMotion & BeadContentProps & { moveStyle: MoveStyle };

/**
 * The moving view of one bead. Its props do not depend on the digit, so a
 * committed move does not reconfigure its gesture handlers.
 */
export const Bead = memo(function BeadView({
  moveStyle,
  offsets,
  dispatchEvent,
  ...contentProps
}: BeadProps) {
  const { columnIndex, beadIndex, geometry } = contentProps;
  const testID =
    beadIndex === HEAVEN_BEAD_INDEX
      ? `bead-${columnIndex}-heaven`
      : `bead-${columnIndex}-earth-${beadIndex - 1}`;
  const gesture = useBeadGesture({
    beadIndex,
    testID,
    moveStyle,
    dispatchEvent,
  });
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
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={testID}
        style={[styles.bead, frameStyle, animatedStyle]}
      >
        <BeadContent {...contentProps} />
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  bead: { position: 'absolute' },
});
