import type { Unsubscribe } from '@/types/device';
import { ignoreRejection } from '@/utils/promises';

import type { Stores } from './createStores';

/** Loads the stored state and connects the stores to each other and to the device. */
export function startStores(stores: Stores): Unsubscribe {
  // Before startup succeeds, a missing profile or entitlement means "unknown", not "none".
  function isReady(): boolean {
    return stores.startup.getState().status === 'ready';
  }

  // A failed sync repeats on the next write or foreground, and Home shows what is due regardless.
  function syncNotifications(): void {
    if (isReady()) {
      ignoreRejection(stores.notification.getState().syncNotifications());
    }
  }

  function handleForeground(): void {
    stores.sos.getState().retryFailedSave();
    if (isReady()) {
      void stores.entitlement.getState().refreshEntitlement();
      ignoreRejection(stores.notification.getState().refreshNotifications());
    }
  }

  const subscriptions = [
    stores.runtime.getState().subscribeToDevice(),
    stores.runtime.subscribe(({ appStatus, dataVersion }, previous) => {
      if (dataVersion !== previous.dataVersion) {
        syncNotifications();
      }
      if (appStatus !== previous.appStatus) {
        stores.lock.getState().handleAppStatus(appStatus);
        if (appStatus === 'active') {
          handleForeground();
        } else if (appStatus === 'background' && isReady()) {
          // No screen waits for the database now. A failed vacuum repeats the next time.
          ignoreRejection(stores.runtime.getState().vacuumDatabase());
        }
      }
    }),
    stores.startup.subscribe(handleForeground),
    stores.profile.subscribe(syncNotifications),
    stores.preferences.subscribe(syncNotifications),
    stores.entitlement.subscribe(syncNotifications),
  ];
  void stores.startup.getState().loadApp();

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
