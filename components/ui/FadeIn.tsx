import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '@/constants/layout';

interface FadeInProps extends ViewProps {
  /** The distance that the view slides up. Reduce Motion leaves only the fade. */
  offsetY?: number;
}

export function FadeIn({ offsetY = 8, style, ...viewProps }: FadeInProps): ReactElement {
  const opacity = useSharedValue(0);
  const translateY = useSharedValue(offsetY);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: translateY.get() }],
  }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: TRANSITION_MS, reduceMotion: ReduceMotion.Never }));
    translateY.set(withTiming(0, { duration: TRANSITION_MS, reduceMotion: ReduceMotion.System }));
  }, [opacity, translateY]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
