import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { countCharacters, formatNumber } from '@/utils/text';

import { AppText } from './AppText';
import { Icon } from './Icon';

const COUNTER_THRESHOLD_RATIO = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onBlur' | 'onFocus'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Text past the limit is kept and counted. The caller blocks Save with isWithinLimit. */
  limit?: number;
  error?: string | null;
  icon?: IconName;
  /** Hides label visually, where a heading already names the field. */
  isLabelHidden?: boolean;
  isCounterAlwaysVisible?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  limit,
  error,
  icon,
  isLabelHidden = false,
  isCounterAlwaysVisible = false,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);

  const characterCount = countCharacters(inputProps.value.trim());
  const isOverLimit = limit !== undefined && characterCount > limit;
  const hasCounter =
    limit !== undefined &&
    (isCounterAlwaysVisible || characterCount >= limit * COUNTER_THRESHOLD_RATIO);
  const errorColor = theme.tints.amber.text;
  const validBorderColor = isFocused ? theme.primary : theme.border;

  return (
    <View style={[styles.container, containerStyle]}>
      {isLabelHidden ? null : (
        <AppText variant="smallStrong" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: theme.surface,
            borderColor: isOverLimit || error ? errorColor : validBorderColor,
          },
        ]}
      >
        {icon ? (
          <View style={styles.icon}>
            <Icon name={icon} size={20} />
          </View>
        ) : null}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          placeholderTextColor={theme.textMuted}
          cursorColor={theme.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { fontFamily, fontSize, color: theme.text },
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...inputProps}
        />
      </View>
      {error ? (
        <AppText variant="small" color={errorColor} role="alert">
          {error}
        </AppText>
      ) : null}
      {hasCounter && !error ? (
        <AppText
          variant="caption"
          color={isOverLimit ? errorColor : theme.textMuted}
          style={styles.counter}
        >
          {isOverLimit ? 'Too long to save · ' : ''}
          {formatNumber(characterCount)} / {formatNumber(limit)}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  icon: { justifyContent: 'center', marginLeft: 14, marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, maxHeight: 220, paddingTop: 14, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
