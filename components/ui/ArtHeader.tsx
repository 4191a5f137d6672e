import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SKY_GRADIENT } from '@/constants/colors';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';

interface ArtHeaderProps {
  art: ReactNode;
  /** The height below the status bar. */
  height: number;
  /** The controls, spread along the top edge. */
  children: ReactNode;
}

export function ArtHeader({ art, height, children }: ArtHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: Math.round(insets.top + height), paddingTop: insets.top }}>
      <LinearGradient colors={SKY_GRADIENT} style={[StyleSheet.absoluteFill, styles.sky]} />
      <View style={StyleSheet.absoluteFill}>{art}</View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The sky ends behind the artwork's last wave, so that no dark seam shows below it.
  sky: { bottom: 2 },
  controls: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.gap,
  },
});
