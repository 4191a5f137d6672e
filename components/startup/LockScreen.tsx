import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { BlockingScreen } from './BlockingScreen';

/** Never prompts by itself: the system prompt would cover the SOS button. */
export function LockScreen(): ReactElement {
  const unlock = useAsyncAction(useAppStore('lock', (state) => state.unlockApp));
  return (
    <BlockingScreen
      title="Leeward is locked"
      message={
        unlock.hasFailed
          ? 'Your phone couldn’t check that it’s you. Try again.'
          : 'Your entries are hidden. SOS and Breathing work without unlocking.'
      }
      actions={
        <ButtonRow>
          <Button
            label="Breathing"
            variant="secondary"
            onPress={() => router.navigate('/breathing')}
          />
          <Button
            label="Unlock"
            icon="lock-open-outline"
            onPress={unlock.run}
            isLoading={unlock.isPending}
          />
        </ButtonRow>
      }
    />
  );
}
