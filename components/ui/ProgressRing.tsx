import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

interface ProgressRingProps {
  /** From 0 to 1. */
  ratio: number;
  size: number;
  color: string;
  children: ReactNode;
}

export function ProgressRing({ ratio, size, color, children }: ProgressRingProps): ReactElement {
  const theme = useTheme();
  const center = size / 2;
  const strokeWidth = size / 10;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...ring} stroke={theme.surfaceMuted} />
        <Circle
          {...ring}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={`${circumference * ratio} ${circumference}`}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
