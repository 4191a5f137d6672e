import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to segmentCount. A fraction fills part of a segment. */
  value: number;
  segmentCount?: number;
  color?: string;
  trackColor?: string;
  height?: number;
}

export function ProgressBar({
  label,
  value,
  segmentCount = 1,
  color,
  trackColor,
  height = 6,
}: ProgressBarProps): ReactElement {
  const theme = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <Bar
          key={index}
          progress={Math.min(Math.max(value - index, 0), 1)}
          animated={false}
          width={null}
          height={height}
          borderWidth={0}
          borderRadius={height / 2}
          color={color ?? theme.primary}
          unfilledColor={trackColor ?? theme.surfaceMuted}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tiny },
  segment: { flex: 1 },
});
