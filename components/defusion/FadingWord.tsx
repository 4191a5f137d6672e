import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RingedCircle } from '@/components/ui/Circle';
import { RADIUS } from '@/constants/layout';
import { PULSE_INTERVAL_MS, REPETITION_DURATION_MS } from '@/domain/defusion';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import type { StepTimer } from '@/hooks/useStepTimer';
import { useTheme } from '@/hooks/useTheme';

import { SelectedWord } from './SelectedWord';

const PULSE_COUNT = REPETITION_DURATION_MS / PULSE_INTERVAL_MS;

interface FadingWordProps {
  word: string;
  timer: StepTimer;
}

/** The word fades, shrinks and rises in a pulsing ring. Reduce Motion leaves only the fades. */
export function FadingWord({
  word,
  timer: { isRunning, getElapsedMs },
}: FadingWordProps): ReactElement {
  const theme = useTheme();
  const ringSize = useIsCompactLayout() ? 230 : 330;
  const isMotionReduced = useIsMotionReduced();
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
      opacity: interpolate(pulseProgress, [0, 0.15, 1], [0, 0.7, 0]),
      transform: [{ scale: isMotionReduced ? 1 : interpolate(pulseProgress, [0, 1], [0.8, 1]) }],
    };
  });
  const sunStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0, 1, 1]),
  }));
  const wordStyle = useAnimatedStyle(() => {
    const motionProgress = isMotionReduced ? 0 : progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.85, 0.2]),
      transform: [
        { translateY: interpolate(motionProgress, [0, 1], [0, -0.6 * ringSize]) },
        { scale: interpolate(motionProgress, [0, 1], [1, 0.3]) },
      ],
    };
  });
  const ringStyle = { width: ringSize, height: ringSize, borderColor: theme.sos };

  return (
    <View style={[styles.container, { minHeight: ringSize }]}>
      <Animated.View style={[styles.ring, ringStyle, pulseStyle]} />
      <Animated.View style={[styles.sun, sunStyle]}>
        <RingedCircle size={ringSize * 0.7} color={theme.sos} />
      </Animated.View>
      <Animated.View style={wordStyle}>
        <SelectedWord word={word} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 3, borderRadius: RADIUS.full },
  sun: { position: 'absolute' },
});
