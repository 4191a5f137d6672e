import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StormCloudArt } from '@/components/art/StormCloudArt';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { countCharacters } from '@/utils/text';

const MAX_HERO_LENGTH = 8;

interface SelectedWordProps {
  word: string;
}

export function SelectedWord({ word }: SelectedWordProps): ReactElement {
  const variant = countCharacters(word) > MAX_HERO_LENGTH ? 'title' : 'hero';
  return (
    <View style={styles.cloud}>
      <View style={StyleSheet.absoluteFill}>
        <StormCloudArt />
      </View>
      <AppText variant={variant} maxScale={1} numberOfLines={3} isCentered>
        {word}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cloud: {
    width: 280,
    height: 168,
    justifyContent: 'center',
    paddingTop: 46,
    paddingHorizontal: SPACING.card,
  },
});
