import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createRandom } from '../domain/random';
import { CANDY_COLORS } from '../theme/palettes';
import { BEAD_POLYGONS, createBeadPath } from './abacus/beadPaths';

const PIECE_COUNT = 24;
const PIECE_BOX = { left: 0, top: 0, width: 16, height: 11 };
const PIECE_PATH = createBeadPath(BEAD_POLYGONS.outline, [PIECE_BOX]);
const FALL_DURATION_MS = 1400;

const getRandom = createRandom(PIECE_COUNT);
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  left: `${((index + getRandom() * 0.6) / PIECE_COUNT) * 98}%` as const,
  depthFraction: 0.15 + getRandom() * 0.75,
  rotationDeg: (getRandom() - 0.5) * 900,
  color: CANDY_COLORS[index % CANDY_COLORS.length],
}));

type PieceProps = (typeof PIECES)[number] & {
  progress: SharedValue<number>;
  height: number;
};

function Piece({
  left,
  depthFraction,
  rotationDeg,
  color,
  progress,
  height,
}: PieceProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * depthFraction * height },
      { rotate: `${progress.get() * rotationDeg}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.piece, { left }, animatedStyle]}>
      <Svg width={PIECE_BOX.width} height={PIECE_BOX.height}>
        <Path d={PIECE_PATH} fill={color} />
      </Svg>
    </Animated.View>
  );
}

/** Beads that fall once from the top of the parent and settle within `height`. */
export function Confetti({ height }: { height: number }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing }));
  }, [progress]);

  return (
    <View testID="confetti" aria-hidden style={styles.container}>
      {PIECES.map(piece => (
        <Piece
          key={piece.left}
          {...piece}
          progress={progress}
          height={height}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', top: -PIECE_BOX.width },
});
