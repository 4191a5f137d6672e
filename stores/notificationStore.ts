import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getResponseKey, getResponseRoute } from '@/domain/notificationRoute';
import { buildNotificationSchedule } from '@/domain/notificationSchedule';
import { getNotificationSources } from '@/services/database/notificationRepository';
import { applySchedule } from '@/services/notificationSync';
import { createStoredValue } from '@/services/storedValue';
import type { Unsubscribe } from '@/types/device';
import type { NotificationPermission, NotificationResponse } from '@/types/notifications';
import { ignoreRejection } from '@/utils/promises';
import { applyTimeout } from '@/utils/timeout';

import type { FeatureDependencies } from './featureDependencies';

// A tap, which may be the SOS action, waits no longer than this for storage.
const RESPONSE_KEY_TIMEOUT_MS = 100;

type Dependencies = Pick<
  FeatureDependencies,
  | 'clock'
  | 'database'
  | 'entitlementStore'
  | 'getSystemSettings'
  | 'keyValueStorage'
  | 'notifier'
  | 'preferencesStore'
  | 'profileStore'
>;

export interface NotificationState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  hasUpcomingFollowUp: boolean;
  /** Makes the notifier match the stored data. Calls it only when the schedule has changed. */
  syncNotifications: () => Promise<void>;
  /** Reads the permission again and submits the whole schedule. For launch and foreground. */
  refreshNotifications: () => Promise<void>;
  requestPermission: () => Promise<void>;
  /** Calls openRoute once for each tap, including the tap that launched the app. */
  subscribeToTaps: (openRoute: (route: string) => void) => Unsubscribe;
}

export function createNotificationStore({
  clock,
  database,
  entitlementStore,
  getSystemSettings,
  keyValueStorage,
  notifier,
  preferencesStore,
  profileStore,
}: Dependencies): StoreApi<NotificationState> {
  const storedResponseKey = createStoredValue(keyValueStorage, 'lastNotificationTap', z.string());
  const handledResponseKeys = new Set<string>();
  let appliedScheduleJson: string | null = null;
  let notifierQueue: Promise<unknown> = Promise.resolve();

  /** Returns true the first time it receives a tap, across restarts too. */
  async function claimResponse(response: NotificationResponse): Promise<boolean> {
    const key = getResponseKey(response);
    if (handledResponseKeys.has(key)) {
      return false;
    }
    handledResponseKeys.add(key);
    const [previousKey] = await Promise.allSettled([
      applyTimeout(storedResponseKey.read(), RESPONSE_KEY_TIMEOUT_MS),
    ]);
    ignoreRejection(storedResponseKey.write(key));
    return previousKey.status === 'rejected' || previousKey.value !== key;
  }

  return createStore<NotificationState>()((set, get) => ({
    permission: null,
    hasUpcomingFollowUp: false,

    async syncNotifications() {
      const sources = await database.read((connection) =>
        getNotificationSources(connection, clock.getNow()),
      );
      set({ hasUpcomingFollowUp: sources.followUps.length > 0 });

      async function updateNotifier(): Promise<void> {
        const now = clock.getNow();
        const { areNotificationsEnabled } = preferencesStore.getState().preferences;
        const schedule = buildNotificationSchedule(
          {
            ...sources,
            uses24HourClock: getSystemSettings().uses24HourClock,
            profile: profileStore.getState().profile,
            entitlement: entitlementStore.getState().entitlement,
            areNotificationsEnabled: areNotificationsEnabled && get().permission === 'granted',
          },
          now,
        );
        const scheduleJson = JSON.stringify(schedule);
        if (scheduleJson !== appliedScheduleJson) {
          appliedScheduleJson = (await applySchedule(notifier, schedule, now))
            ? scheduleJson
            : null;
        }
      }

      // An unknown permission must not cancel the pending requests.
      if (get().permission !== null) {
        notifierQueue = notifierQueue.then(updateNotifier, updateNotifier);
        await notifierQueue;
      }
    },

    async refreshNotifications() {
      set({ permission: await notifier.getPermission() });
      appliedScheduleJson = null;
      await get().syncNotifications();
    },

    async requestPermission() {
      set({ permission: await notifier.requestPermission() });
      await get().syncNotifications();
    },

    subscribeToTaps: (openRoute) =>
      notifier.subscribeToResponses(async (response) => {
        if (await claimResponse(response)) {
          openRoute(getResponseRoute(response));
        }
      }),
  }));
}
