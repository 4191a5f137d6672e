import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { TextVariant } from '@/constants/fonts';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Overrides the variant's scale limit, for text in a fixed space. */
  maxScale?: number;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color,
  isMuted = false,
  isCentered = false,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const textStyle = useTextStyle(variant, maxScale);
  const defaultColor = isMuted ? theme.textMuted : theme.text;

  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, { color: color ?? defaultColor }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
