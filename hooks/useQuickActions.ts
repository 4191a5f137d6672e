import { router } from 'expo-router';
import { useEffect } from 'react';

import { ignoreRejection } from '@/utils/promises';
import { buildSosPath } from '@/utils/sosLink';

import { useServices } from './useServices';

export function useQuickActions(): void {
  const { clock, quickActions } = useServices();

  useEffect(() => {
    // The system keeps a registered action, and each launch registers it again.
    ignoreRejection(quickActions.registerSosAction());
    return quickActions.subscribeToSosAction(() =>
      router.navigate(buildSosPath(clock.getNow().getTime())),
    );
  }, [clock, quickActions]);
}
