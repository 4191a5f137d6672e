import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { BUTTON_HEIGHT, CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** The add button of a list in a tab. */
export function FloatingButton({
  label,
  accessibilityLabel,
  onPress,
}: FloatingButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.button, { backgroundColor: theme.primary }]}
      >
        <Icon name="add" color={theme.onPrimary} />
        <AppText variant="heading" color={theme.onPrimary} maxScale={FIXED_BAR_MAX_SCALE}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: SPACING.card,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: BUTTON_HEIGHT,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.page,
    borderRadius: RADIUS.full,
    boxShadow: '0 4px 12px rgba(10, 18, 27, 0.25)',
  },
});
