import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { ButtonMaxScaleContext } from './Button';

/** Holds a screen's actions above the home indicator, or above the keyboard while it is open. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ backgroundColor: theme.background, paddingBottom: insets.bottom }}
    >
      <View onLayout={onLayout} style={styles.column}>
        <ButtonMaxScaleContext value={FIXED_BAR_MAX_SCALE}>{children}</ButtonMaxScaleContext>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  column: {
    ...CONTENT_COLUMN,
    gap: SPACING.small,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
});
