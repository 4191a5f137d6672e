import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function HeaderFrame({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { backgroundColor: theme.header, paddingTop: insets.top }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  column: {
    ...CONTENT_COLUMN,
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.card,
  },
});
