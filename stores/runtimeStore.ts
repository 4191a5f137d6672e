import { createStore, type StoreApi } from 'zustand';

import type { AppStatus, SystemSettings, Unsubscribe } from '@/types/device';

import type { StoreDependencies } from './dependencies';

type Dependencies = Pick<
  StoreDependencies,
  'appLifecycle' | 'clock' | 'database' | 'getSystemSettings' | 'screenReader'
>;

export interface RuntimeState {
  appStatus: AppStatus;
  /** Increments after each committed database write. */
  dataVersion: number;
  /** The time of the latest minute tick, write or change of appStatus. */
  now: Date;
  systemSettings: SystemSettings;
  isScreenReaderEnabled: boolean;
  vacuumDatabase: () => Promise<void>;
  subscribeToDevice: () => Unsubscribe;
}

export function createRuntimeStore({
  appLifecycle,
  clock,
  database,
  getSystemSettings,
  screenReader,
}: Dependencies): StoreApi<RuntimeState> {
  return createStore<RuntimeState>()((set, get) => ({
    appStatus: 'active',
    dataVersion: 0,
    now: clock.getNow(),
    systemSettings: getSystemSettings(),
    isScreenReaderEnabled: false,
    vacuumDatabase: database.vacuum,

    subscribeToDevice() {
      const subscriptions = [
        appLifecycle.subscribeToStatus((appStatus) =>
          set({ appStatus, now: clock.getNow(), systemSettings: getSystemSettings() }),
        ),
        clock.subscribeToMinuteTick(() => set({ now: clock.getNow() })),
        database.subscribe(() => set({ dataVersion: get().dataVersion + 1, now: clock.getNow() })),
        screenReader.subscribe((isScreenReaderEnabled) => set({ isScreenReaderEnabled })),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        database.disconnect();
      };
    },
  }));
}
