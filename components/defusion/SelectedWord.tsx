import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';
import { countCharacters } from '@/utils/text';

const MAX_HERO_LENGTH = 10;

interface SelectedWordProps {
  word: string;
}

export function SelectedWord({ word }: SelectedWordProps): ReactElement {
  const theme = useTheme();
  return (
    <AppText
      variant={countCharacters(word) > MAX_HERO_LENGTH ? 'title' : 'hero'}
      color={theme.sos}
      maxScale={1.1}
      numberOfLines={4}
      isCentered
    >
      {word}
    </AppText>
  );
}
