import { useEffect } from 'react';

import { isRefreshDue } from '@/domain/entitlement';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Refreshes the entitlement while the app stays open: on a store event, and as it ages. */
export function useBillingUpdates(): void {
  const { billing } = useServices();
  const isReady = useAppStore('startup', (state) => state.status === 'ready');
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const refreshEntitlement = useAppStore('entitlement', (state) => state.refreshEntitlement);
  const isDue = useAppStore(
    'runtime',
    (state) => entitlement !== null && isRefreshDue(entitlement, state.now),
  );

  // Startup ends with a refresh, which covers any earlier event.
  useEffect(
    () => (isReady ? billing.subscribeToUpdates(refreshEntitlement) : undefined),
    [billing, isReady, refreshEntitlement],
  );

  useEffect(() => {
    if (isDue) {
      void refreshEntitlement();
    }
  }, [isDue, refreshEntitlement]);
}
