import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const START_SCALE = 0.9;

/** A view that springs to full size on mount. It is usable from the first frame. */
export function Entrance({ style, ...viewProps }: ViewProps) {
  const scale = useSharedValue(START_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 260, dampingRatio: 0.65 }));
  }, [scale]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
