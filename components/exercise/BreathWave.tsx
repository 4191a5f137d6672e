import { useEffect, useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { RingedCircle } from '@/components/ui/Circle';
import { getBreathDurationMs, getBreathState, type BreathPace } from '@/domain/breath';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { StepTimer } from '@/hooks/useStepTimer';
import { useTheme } from '@/hooks/useTheme';

const BALL_SIZE = 92;
const BALL_X_RATIO = 0.25;
// One breath is narrower than the space right of the ball, so the next breath is always visible.
const BREATH_WIDTH_RATIO = 0.62;
const MAX_BREATH_WIDTH = 340;
const SAMPLES_PER_BREATH = 96;

interface BreathWaveProps {
  pace: BreathPace;
  timer: StepTimer;
}

/** Returns the SVG points of a wave whose first inhale starts at startX. */
function buildWavePoints(
  pace: BreathPace,
  width: number,
  breathWidth: number,
  startX: number,
  amplitude: number,
): string {
  const points = [];
  for (let x = 0; x <= width; x += breathWidth / SAMPLES_PER_BREATH) {
    const { level } = getBreathState(
      pace,
      ((x - startX) / breathWidth) * getBreathDurationMs(pace),
    );
    points.push(`${x.toFixed(1)} ${(BALL_SIZE / 2 + (1 - level) * amplitude).toFixed(1)}`);
  }
  return points.join('L');
}

/** One static path and a ball, both translated on the UI thread. */
export function BreathWave({
  pace,
  timer: { isRunning, getElapsedMs },
}: BreathWaveProps): ReactElement {
  const theme = useTheme();
  const gradientId = useId();
  const { width } = useWindowDimensions();
  const amplitude = useIsShortScreen() ? 90 : 165;
  const height = BALL_SIZE / 2 + amplitude * 1.7;
  const ballX = width * BALL_X_RATIO;
  const breathWidth = Math.min(width * BREATH_WIDTH_RATIO, MAX_BREATH_WIDTH);
  const waveWidth = width + breathWidth + BALL_SIZE;
  const durationMs = getBreathDurationMs(pace);
  const points = useMemo(
    () => buildWavePoints(pace, waveWidth, breathWidth, ballX, amplitude),
    [amplitude, ballX, breathWidth, pace, waveWidth],
  );
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    const startMs = getElapsedMs();
    elapsedMs.set(startMs);
    if (isRunning) {
      // The wave sets the pace, so Reduce Motion must not end the animation early.
      const oneBreath = withTiming(startMs + durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      });
      elapsedMs.set(withRepeat(oneBreath, -1, false, undefined, ReduceMotion.Never));
    }
    return () => cancelAnimation(elapsedMs);
  }, [durationMs, elapsedMs, getElapsedMs, isRunning]);

  const waveStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -((elapsedMs.get() % durationMs) / durationMs) * breathWidth }],
  }));
  const ballStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - getBreathState(pace, elapsedMs.get()).level) * amplitude }],
  }));

  return (
    <View aria-hidden style={[styles.viewport, { width, height }]}>
      <Animated.View style={[{ width: waveWidth }, waveStyle]}>
        <Svg width={waveWidth} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={theme.primary} stopOpacity={0.38} />
              <Stop offset={1} stopColor={theme.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`M${points}V${height}H0Z`} fill={`url(#${gradientId})`} />
          <Path
            d={`M${points}`}
            fill="none"
            stroke={theme.primary}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.ball, { left: ballX - BALL_SIZE / 2 }, ballStyle]}>
        <RingedCircle size={BALL_SIZE} color={theme.sos} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'center', overflow: 'hidden' },
  ball: { position: 'absolute', top: 0 },
});
