import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Circle } from '@/components/ui/Circle';
import { PULSE_INTERVAL_MS, REPETITION_DURATION_MS } from '@/domain/defusion';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { StepTimer } from '@/hooks/useStepTimer';
import { useTheme } from '@/hooks/useTheme';

import { SelectedWord } from './SelectedWord';

const PULSE_COUNT = REPETITION_DURATION_MS / PULSE_INTERVAL_MS;

interface FadingWordProps {
  word: string;
  timer: StepTimer;
}

/** The word fades, shrinks and rises over a pulsing disc. Reduce Motion leaves only the fades. */
export function FadingWord({
  word,
  timer: { isRunning, getElapsedMs },
}: FadingWordProps): ReactElement {
  const theme = useTheme();
  const discSize = useIsCompactLayout() ? 190 : 300;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const elapsedMs = getElapsedMs();
    progress.set(elapsedMs / REPETITION_DURATION_MS);
    if (isRunning) {
      const duration = REPETITION_DURATION_MS - elapsedMs;
      progress.set(
        withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
    }
    return () => cancelAnimation(progress);
  }, [getElapsedMs, isRunning, progress]);

  const pulseStyle = useAnimatedStyle(() => {
    const pulseProgress = (progress.get() * PULSE_COUNT) % 1;
    return {
      opacity: interpolate(pulseProgress, [0, 0.15, 1], [0, 0.2, 0]),
      transform: [{ scale: isMotionReduced ? 1 : interpolate(pulseProgress, [0, 1], [0.7, 1]) }],
    };
  });
  const discStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, 0.1]),
  }));
  const wordStyle = useAnimatedStyle(() => {
    const motionProgress = isMotionReduced ? 0 : progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 1], [1, 0.25]),
      transform: [
        { translateY: interpolate(motionProgress, [0, 1], [0, -0.45 * discSize]) },
        { scale: interpolate(motionProgress, [0, 1], [1, 0.4]) },
      ],
    };
  });

  return (
    <View style={[styles.container, { minHeight: discSize }]}>
      <Animated.View style={[styles.layer, pulseStyle]}>
        <Circle size={discSize} color={theme.sos} />
      </Animated.View>
      <Animated.View style={[styles.layer, discStyle]}>
        <Circle size={discSize * 0.72} color={theme.onSos} />
      </Animated.View>
      <Animated.View style={wordStyle}>
        <SelectedWord word={word} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
