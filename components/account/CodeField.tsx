import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { CODE_LENGTH } from '@/contract/api';
import { parseCodeInput } from '@/domain/signIn';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { TextField } from '../ui/TextField';

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over a box per digit, so that paste and autofill work as usual. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const theme = useTheme();
  const borderColor = isInvalid ? theme.tints.amber.text : theme.border;

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" aria-hidden>
        {LABEL}
      </AppText>
      <View>
        <View style={styles.boxes} aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: theme.surface, borderColor },
                index === code.length && { borderWidth: 2, borderColor: theme.primary },
              ]}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextField
          label={LABEL}
          isLabelHidden
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          containerStyle={styles.inputContainer}
          style={styles.input}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: SPACING.small },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  inputContainer: { ...StyleSheet.absoluteFill, opacity: 0.015 },
  // The text takes almost no width, so a tap on any box puts the caret after the last digit.
  input: { color: 'transparent', fontSize: 1, paddingHorizontal: 0 },
});
