import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { type Direction, UP } from '../../domain/abacus/beads';
import { useTheme } from '../../hooks/useTheme';

const UP_ARROW = 'M12 18V7M7 11.5L12 6.5L17 11.5';
const DOWN_ARROW = 'M12 6V17M7 12.5L12 17.5L17 12.5';

type TargetArrowProps = { direction: Direction; size: number };

/** Marks the bead to push, centered in its parent. */
export function TargetArrow({ direction, size }: TargetArrowProps) {
  const { marker, onMarker } = useTheme().abacus;
  return (
    <View testID="target-arrow" style={styles.container}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={marker} />
        <Path
          d={direction === UP ? UP_ARROW : DOWN_ARROW}
          fill="none"
          stroke={onMarker}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
