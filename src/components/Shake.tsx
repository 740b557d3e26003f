import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const KEYFRAME_OFFSETS = [-8, 7, -4, 0];
const KEYFRAME_DURATION_MS = 60;

/** A view that shakes once on mount. */
export function Shake({ children }: { children: ReactNode }) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    const keyframes = KEYFRAME_OFFSETS.map(keyframeOffset =>
      withTiming(keyframeOffset, { duration: KEYFRAME_DURATION_MS }),
    );
    offset.set(withSequence(...keyframes));
  }, [offset]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
