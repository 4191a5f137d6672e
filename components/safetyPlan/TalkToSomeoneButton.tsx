import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

export function TalkToSomeoneButton(): ReactElement {
  return (
    <Button
      label="Talk to someone now"
      icon="call-outline"
      variant="sos"
      onPress={() => router.navigate('/crisis')}
    />
  );
}
