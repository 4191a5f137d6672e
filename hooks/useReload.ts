import { useEffect } from 'react';

import { useStoresContext } from './useAppStore';
import { useIsScreenActive } from './useScreenVisibility';

/**
 * Calls load on focus, on foreground, after each database write and on the minute tick, while the
 * screen is active. load must keep its identity between renders.
 */
export function useReload(load: () => unknown): void {
  const { runtime } = useStoresContext().stores;
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    load();
    return runtime.subscribe(({ appStatus, dataVersion, now }, previous) => {
      if (
        appStatus === 'active' &&
        (dataVersion !== previous.dataVersion || now !== previous.now)
      ) {
        load();
      }
    });
  }, [isActive, load, runtime]);
}
