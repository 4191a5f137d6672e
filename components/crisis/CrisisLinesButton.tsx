import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

export function CrisisLinesButton(): ReactElement {
  return (
    <IconButton
      label="Crisis lines"
      icon="call-outline"
      onPress={() => router.navigate('/crisis')}
    />
  );
}
