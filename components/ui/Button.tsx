import { createContext, use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Theme } from '@/constants/colors';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The scale limit of a full-size label. A fixed footer lowers it. */
export const ButtonMaxScaleContext = createContext(1.7);

type ButtonVariant = 'primary' | 'secondary' | 'sos' | 'destructive' | 'text' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces label for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

function getButtonColors(theme: Theme, variant: ButtonVariant): { fill: string; content: string } {
  return {
    primary: { fill: theme.primary, content: theme.onPrimary },
    // In the dark themes a border alone does not separate a button from its card.
    secondary: { fill: theme.isDark ? theme.surfaceMuted : theme.surface, content: theme.text },
    sos: { fill: theme.sos, content: theme.onSos },
    destructive: { fill: theme.tints.pink.background, content: theme.tints.pink.text },
    text: { fill: 'transparent', content: theme.textMuted },
    link: { fill: 'transparent', content: theme.primary },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const maxScale = use(ButtonMaxScaleContext);
  const { fill, content } = getButtonColors(theme, variant);
  const isShort = isCompact || fill === 'transparent';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, minHeight: isShort ? MIN_TARGET_SIZE : BUTTON_HEIGHT },
        variant === 'secondary' && { borderWidth: 1, borderColor: theme.border },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? <ActivityIndicator color={content} aria-hidden /> : null}
      {icon && !isLoading ? <Icon name={icon} size={20} color={content} /> : null}
      <AppText
        variant={isCompact ? 'smallStrong' : 'heading'}
        color={content}
        maxScale={isCompact ? 1.5 : maxScale}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon ? <Icon name={trailingIcon} size={18} color={content} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
