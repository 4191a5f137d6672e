import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Stores, StoreStates } from '@/stores/createStores';

interface StoresContextValue {
  stores: Stores;
  /** Discards all in-memory state and runs startup again. Only Delete all calls it. */
  rebuildStores: () => void;
}

export const StoresContext = createContext<StoresContextValue | null>(null);

export function useStoresContext(): StoresContextValue {
  const value = use(StoresContext);
  if (value === null) {
    throw new Error('useStoresContext must be called inside StoresContext');
  }
  return value;
}

export function useAppStore<Name extends keyof StoreStates, Selected>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selected,
): Selected {
  return useStore(useStoresContext().stores[name], selector);
}
