import type { ReactElement } from 'react';

import type { TintName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';

interface QuoteCardProps {
  caption: string;
  text: string;
  tint: TintName;
  /** When false, only the caption takes the tint. */
  isFilled?: boolean;
}

export function QuoteCard({ caption, text, tint, isFilled = true }: QuoteCardProps): ReactElement {
  const theme = useTheme();
  return (
    <Card tint={isFilled ? tint : undefined}>
      <AppText variant="caption" color={theme.tints[tint].text}>
        {caption}
      </AppText>
      <AppText variant="quote">{text}</AppText>
    </Card>
  );
}
