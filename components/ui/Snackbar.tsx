import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;
// Clears the tab bar with a floating button, or a footer with two rows.
const BOTTOM_OFFSET = 140;

export function Snackbar(): ReactElement | null {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const { message, hideSnackbar } = useAppStore('snackbar', (state) => state);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    screenReader.announce(message.text);
    const durationMs = Math.max(MIN_DURATION_MS, message.text.length * DURATION_PER_CHARACTER_MS);
    const timeoutId = setTimeout(hideSnackbar, durationMs);
    return () => clearTimeout(timeoutId);
  }, [hideSnackbar, message, screenReader]);

  if (message === null) {
    return null;
  }
  return (
    <View testID="snackbar" style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <FadeIn style={[styles.snackbar, { backgroundColor: theme.inverse }]}>
        <AppText variant="smallStrong" color={theme.onInverse} maxScale={1.5}>
          {message.text}
        </AppText>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  snackbar: {
    maxWidth: 560,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.control,
  },
});
