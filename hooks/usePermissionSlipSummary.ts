import { formatSlipTotals } from '@/domain/permissionSlip';

import { useAppStore } from './useAppStore';
import { useReload } from './useReload';

// States no count, so it also holds while the totals are loading or have failed to load.
const INVITATION = 'Let yourself off the hook';

/** Returns the subtitle of a link to the Permission Slips. */
export function usePermissionSlipSummary(): string {
  const totals = useAppStore('permissionSlip', (state) => state.totals);
  useReload(useAppStore('permissionSlip', (state) => state.loadTotals));

  return totals.status === 'ready' && totals.data.slipCount > 0
    ? formatSlipTotals(totals.data)
    : INVITATION;
}
