import { createStore, type StoreApi } from 'zustand';

import { createStoredValue } from '@/services/storedValue';
import { preferencesSchema, type Preferences } from '@/types/preferences';

import type { StoreDependencies } from './dependencies';

export interface PreferencesState {
  preferences: Preferences;
  isLoaded: boolean;
  loadPreferences: () => Promise<void>;
  /** Applies changes at once. When the write fails, reverts them and rejects. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function createPreferencesStore({
  keyValueStorage,
}: Pick<StoreDependencies, 'keyValueStorage'>): StoreApi<PreferencesState> {
  const storedPreferences = createStoredValue(keyValueStorage, 'preferences', preferencesSchema);
  const defaultPreferences = preferencesSchema.parse({});

  return createStore<PreferencesState>()((set, get) => ({
    preferences: defaultPreferences,
    isLoaded: false,

    async loadPreferences() {
      set({ preferences: (await storedPreferences.read()) ?? defaultPreferences, isLoaded: true });
    },

    async updatePreferences(changes) {
      const { preferences: previousPreferences, isLoaded } = get();
      if (!isLoaded) {
        throw new Error('updatePreferences requires a successful loadPreferences');
      }
      const preferences = { ...previousPreferences, ...changes };
      set({ preferences });
      try {
        await storedPreferences.write(preferences);
      } catch (error) {
        set({ preferences: previousPreferences });
        throw error;
      }
    },
  }));
}
