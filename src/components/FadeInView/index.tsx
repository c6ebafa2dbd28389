import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from 'theme';

interface Props extends ViewProps {
  /** The initial vertical offset, in points. */
  offsetY?: number;
}

/** With Reduce Motion on, Reanimated skips the transition. */
export function FadeInView({
  offsetY = 0,
  style,
  ...viewProps
}: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: offsetY * (1 - progress.get())}],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
