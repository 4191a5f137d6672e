import { useEffect } from 'react';

import type { BillingOutcome } from '@/types/billing';

import { useAppStore } from './useAppStore';
import { useIsScreenVisible } from './useScreenVisibility';

/** Returns the outcome of the latest purchase or restore since the calling screen mounted. */
export function useBillingOutcome(): BillingOutcome | null {
  const { outcome, clearOutcome } = useAppStore('paywall', (state) => state);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    clearOutcome();
    return clearOutcome;
  }, [clearOutcome]);

  // A screen beneath the paywall must not announce the outcome a second time.
  return isVisible ? outcome : null;
}
