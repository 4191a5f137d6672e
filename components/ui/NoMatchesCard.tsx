import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface NoMatchesCardProps {
  title: string;
  message: string;
  clearLabel: string;
  onClear: () => void;
}

/** The empty state of a list that has rows outside its search or filter. */
export function NoMatchesCard({
  title,
  message,
  clearLabel,
  onClear,
}: NoMatchesCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="small" isMuted isCentered>
        {message}
      </AppText>
      <Button label={clearLabel} variant="link" isCompact onPress={onClear} />
    </Card>
  );
}
