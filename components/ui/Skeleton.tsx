import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const SKELETON_DELAY_MS = 150;
const BLOCK_HEIGHTS = [120, 72, 96];

/** Renders nothing at first, so that a fast load does not flicker. */
export function Skeleton(): ReactElement | null {
  const theme = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {BLOCK_HEIGHTS.map((height) => (
        <View
          key={height}
          style={[styles.block, { height, backgroundColor: theme.surfaceMuted }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  block: { borderRadius: RADIUS.card },
});
