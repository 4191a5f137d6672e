import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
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
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.page,
    bottom: SPACING.card,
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
