import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';
import { MAX_INTENSITY } from '@/constants/limits';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';

const THUMB_SIZE = 32;
const TRACK_HEIGHT = 10;
const TICK_SIZE = 4;
const PAN_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface IntensitySliderProps {
  label: string;
  value: number | null;
  onChange: (value: number) => void;
}

/** Takes a drag, a tap or a screen reader's adjustment. It has no thumb while value is null. */
export function IntensitySlider({ label, value, onChange }: IntensitySliderProps): ReactElement {
  const theme = useTheme();
  const playHaptic = useHaptics();
  const [stepWidth, setStepWidth] = useState(0);

  function selectValue(rawValue: number): void {
    const nextValue = Math.min(Math.max(Math.round(rawValue), 0), MAX_INTENSITY);
    if (nextValue !== value) {
      playHaptic('selection');
      onChange(nextValue);
    }
  }

  function handleTouch({ x }: { x: number }): void {
    selectValue((x - THUMB_SIZE / 2) / stepWidth);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectValue(value === null ? MAX_INTENSITY / 2 : value + step);
  }

  // The pan starts on horizontal movement only, so that a vertical swipe scrolls the form.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .runOnJS(true)
      .onStart(handleTouch)
      .onUpdate(handleTouch),
    Gesture.Tap()
      .maxDistance(2 * PAN_THRESHOLD)
      .runOnJS(true)
      .onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_INTENSITY}
        aria-valuenow={value ?? undefined}
        aria-valuetext={value === null ? 'Not rated' : `${value} out of ${MAX_INTENSITY}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) =>
          setStepWidth((nativeEvent.layout.width - THUMB_SIZE) / MAX_INTENSITY)
        }
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: theme.surfaceMuted }]}>
          {Array.from({ length: MAX_INTENSITY + 1 }, (_, index) => (
            <View key={index} style={[styles.tick, { backgroundColor: theme.textMuted }]} />
          ))}
        </View>
        {value === null ? null : (
          <>
            <LinearGradient
              colors={[theme.tints.green.fill, theme.tints.amber.fill]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[styles.fill, { width: value * stepWidth + THUMB_SIZE / 2 }]}
            />
            <View
              style={[
                styles.thumb,
                {
                  left: value * stepWidth,
                  backgroundColor: theme.surface,
                  borderColor: theme.inverse,
                },
              ]}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: TRACK_HEIGHT,
    paddingHorizontal: (THUMB_SIZE - TICK_SIZE) / 2,
    borderRadius: RADIUS.full,
  },
  tick: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: RADIUS.full, opacity: 0.6 },
  fill: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: RADIUS.full },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.full,
    boxShadow: '0 2px 6px rgba(10, 18, 27, 0.2)',
  },
});
