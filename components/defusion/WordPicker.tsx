import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Selectable } from '@/components/ui/Selectable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';

const MAX_LARGE_WORD_COUNT = 12;

interface WordPickerProps {
  words: string[];
  onSelect: (word: string) => void;
}

export function WordPicker({ words, onSelect }: WordPickerProps): ReactElement {
  const theme = useTheme();
  const isDense = useIsCompactLayout() || words.length > MAX_LARGE_WORD_COUNT;
  // An index, because a sentence can hold the same word twice.
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function handleSelect(word: string, index: number): void {
    setSelectedIndex(index);
    onSelect(word);
  }

  return (
    <View role="radiogroup" aria-label="Words in your thought" style={styles.words}>
      {words.map((word, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Selectable
            key={index}
            label={word}
            isSelected={isSelected}
            onPress={() => handleSelect(word, index)}
            style={[
              styles.word,
              !isDense && styles.largeWord,
              {
                backgroundColor: isSelected ? theme.sos : theme.surface,
                borderColor: theme.border,
              },
            ]}
          >
            <AppText
              variant={isDense ? 'quote' : 'title'}
              color={isSelected ? theme.onSos : theme.text}
              isCentered
            >
              {word}
            </AppText>
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.small },
  word: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  largeWord: { paddingHorizontal: SPACING.page, paddingVertical: 13 },
});
