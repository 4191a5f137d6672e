import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { TEXT_LIMITS } from '@/constants/limits';

const QUESTION = 'What are you afraid will happen next?';

interface FearQuestionProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function FearQuestion({ text, onChangeText }: FearQuestionProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="quote">{QUESTION}</AppText>
      <TextField
        label={QUESTION}
        isLabelHidden
        placeholder="Only if you want to say."
        multiline
        limit={TEXT_LIMITS.note}
        value={text}
        onChangeText={onChangeText}
      />
      <AppText variant="small" isMuted>
        In two days we’ll ask what actually happened.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, marginTop: SPACING.card },
});
