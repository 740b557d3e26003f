import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getTouchMargins } from '../../domain/abacus/beads';
import type { Geometry } from '../../domain/abacus/geometry';
import type { AbacusController } from './abacusController';
import { useColumnDigit } from './useAbacus';
import { type BeadGestureOptions, useBeadGesture } from './useBeadGesture';

type TouchAreaProps = {
  controller: AbacusController;
  columnIndex: number;
  beadIndex: number;
  geometry: Geometry;
};

function TouchArea({
  controller,
  columnIndex,
  beadIndex,
  geometry,
}: TouchAreaProps) {
  const digit = useColumnDigit(controller, columnIndex);
  const { above, below } = getTouchMargins(digit, beadIndex);
  const areaStyle = {
    top: -above * geometry.travel,
    bottom: -below * geometry.travel,
  };
  return <View collapsable={false} style={[styles.area, areaStyle]} />;
}

/**
 * Covers a bead and its share of the adjacent gap. Only `TouchArea` depends on
 * the digit, so a committed move does not reconfigure the gesture handlers.
 */
export const BeadTouchTarget = memo(function BeadTouchTargetView(
  props: TouchAreaProps & BeadGestureOptions,
) {
  return (
    <GestureDetector gesture={useBeadGesture(props)}>
      <TouchArea {...props} />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0 },
});
