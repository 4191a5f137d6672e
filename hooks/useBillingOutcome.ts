import { useEffect } from 'react';

import type { BillingOutcome } from '@/types/billing';

import { useAppStore } from './useAppStore';

/** Returns the outcome of the latest purchase or restore since the calling screen mounted. */
export function useBillingOutcome(): BillingOutcome | null {
  const clearOutcome = useAppStore('paywall', (state) => state.clearOutcome);

  useEffect(() => {
    clearOutcome();
    return clearOutcome;
  }, [clearOutcome]);

  return useAppStore('paywall', (state) => state.outcome);
}
