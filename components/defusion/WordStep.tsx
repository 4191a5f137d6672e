import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from '@/components/exercise/StepHeading';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { THOUGHT_PREFIX } from '@/content/defusion';
import { canSplitWords, splitWords } from '@/domain/defusion';

import { DefusionField } from './DefusionField';
import { WordPicker } from './WordPicker';

interface WordStepProps {
  thought: string;
  word: string;
  onChange: (word: string) => void;
}

export function WordStep({ thought, word, onChange }: WordStepProps): ReactElement {
  const [isTyping, setIsTyping] = useState(!canSplitWords(thought));

  return (
    <>
      <StepHeading
        title={'Which word stings\u00A0most?'}
        subtitle={`${isTyping ? 'Type' : 'Tap'} it. We’ll wear it down together.`}
      />
      <View style={styles.content}>
        <AppText variant="quote" maxScale={1.3} isMuted isCentered>
          {THOUGHT_PREFIX}
        </AppText>
        {isTyping ? (
          <>
            <AppText variant="quote" isCentered>
              {thought}
            </AppText>
            <DefusionField
              label="The word that stings"
              value={word}
              onChangeText={onChange}
              autoFocus
            />
          </>
        ) : (
          <>
            <WordPicker words={splitWords(thought)} onSelect={onChange} />
            <Button
              label="Type it instead"
              variant="link"
              isCompact
              onPress={() => setIsTyping(true)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0.6, justifyContent: 'center', gap: SPACING.card },
});
