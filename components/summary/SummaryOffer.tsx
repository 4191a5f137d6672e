import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function SummaryOffer(): ReactElement {
  return (
    <EmptyState
      icon="patterns"
      title="Bring your weeks along"
      message="Leeward Plus puts your episodes, fears and moods on one page, so you don’t have to remember it all at your appointment."
      action={<Button label="See Leeward Plus" onPress={() => router.navigate('/paywall')} />}
    />
  );
}
