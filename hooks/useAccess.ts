import { hasAccess, type Feature } from '@/domain/access';

import { useAppStore } from './useAppStore';

export function useAccess(feature: Feature): boolean {
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  return useAppStore('runtime', (state) => hasAccess(feature, entitlement, state.now));
}
