import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { useIsScreenVisible } from '@/hooks/useScreenVisibility';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { FocusedHeading } from './FocusedHeading';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open while mounted. iOS presents one Modal at a time, so a flow with several
 * steps changes the content of one Sheet.
 */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // A Modal draws above every screen, so it must hide under SOS and the lock screen.
  const isVisible = useIsScreenVisible();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.fill, { minHeight: insets.top + SPACING.section }]}
          />
          <FadeIn
            offsetY={80}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { backgroundColor: theme.sheet }]}
          >
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: theme.textMuted }]} />
                <View style={styles.titleRow}>
                  <FocusedHeading variant="title" maxScale={1.2} style={styles.fill}>
                    {title}
                  </FocusedHeading>
                  <IconButton label="Close sheet" icon="close" variant="plain" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              key={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.page },
              ]}
            >
              {subtitle ? (
                <AppText isMuted maxScale={1.6}>
                  {subtitle}
                </AppText>
              ) : null}
              {children}
            </ScrollView>
          </FadeIn>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    paddingHorizontal: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    borderRadius: RADIUS.full,
    opacity: 0.3,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.tiny,
    paddingLeft: SPACING.page,
    paddingRight: SPACING.small,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
});
