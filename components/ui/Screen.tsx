import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  /** Drawn behind everything else. */
  backdrop?: ReactNode;
  /** A change remounts the content, scrolled to the top. */
  contentKey?: string | number;
  children: ReactNode;
}

/** A fixed header, scrolling content that avoids the keyboard, and a fixed footer. */
export function Screen({
  header,
  footer,
  backdrop,
  contentKey,
  children,
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = footer ? SPACING.small : insets.bottom + SPACING.section;

  return (
    <View style={[styles.screen, { backgroundColor: theme.background }]}>
      {backdrop}
      {header}
      <KeyboardAwareScrollView
        key={contentKey}
        bottomOffset={footerHeight + SPACING.section}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.column, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.card },
});
