import { createStore, type StoreApi } from 'zustand';

import { createStoredValue } from '@/services/storedValue';
import { breathingSettingsSchema, type BreathingSettings } from '@/types/breathing';

import type { StoreDependencies } from './dependencies';

const DEFAULT_SETTINGS: BreathingSettings = { paceId: '4-6', sessionMinutes: 1 };

export interface BreathingState {
  settings: BreathingSettings;
  /** Never replaces a choice that the user has made since launch. */
  loadSettings: () => Promise<void>;
  /** Applies changes at once, and stores them only after a successful loadSettings. */
  updateSettings: (changes: Partial<BreathingSettings>) => Promise<void>;
}

export function createBreathingStore({
  keyValueStorage,
}: Pick<StoreDependencies, 'keyValueStorage'>): StoreApi<BreathingState> {
  const storedSettings = createStoredValue(keyValueStorage, 'breathing', breathingSettingsSchema);
  let isLoaded = false;
  let hasChanges = false;

  return createStore<BreathingState>()((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      const settings = await storedSettings.read();
      isLoaded = true;
      if (settings !== null && !hasChanges) {
        set({ settings });
      }
    },

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      hasChanges = true;
      set({ settings });
      if (isLoaded) {
        await storedSettings.write(settings);
      }
    },
  }));
}
