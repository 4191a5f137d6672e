import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from '@/components/exercise/StepHeading';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import { SelectedWord } from './SelectedWord';

interface MethodStepProps {
  word: string;
  onSelect: (method: 'repetition' | 'reframe') => void;
}

export function MethodStep({ word, onSelect }: MethodStepProps): ReactElement {
  return (
    <>
      <StepHeading title="Loosen its grip" subtitle="Pick whichever suits where you are." />
      <View style={styles.word}>
        <SelectedWord word={word} />
      </View>
      <ListCard>
        <ListRow
          title="Repeat it"
          subtitle="Say it aloud for 30 seconds"
          leading={<IconTile icon="repeat" tint="green" />}
          onPress={() => onSelect('repetition')}
        />
        <ListRow
          title="Reframe it"
          subtitle="Put it in a kinder sentence"
          leading={<IconTile icon="create-outline" tint="purple" />}
          onPress={() => onSelect('reframe')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  word: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
