import { createStore, type StoreApi } from 'zustand';

import { createStoredValue } from '@/services/storedValue';
import { profileSchema, type Profile, type ProfileAnswers } from '@/types/profile';

import type { StoreDependencies } from './dependencies';

export const EMPTY_ANSWERS: ProfileAnswers = {
  triggers: [],
  usualTime: null,
  reactionStyle: null,
  checkInTime: null,
  crisisRegion: null,
  copingStatement: null,
};

type Dependencies = Pick<StoreDependencies, 'clock' | 'generateId' | 'keyValueStorage'>;

export interface ProfileState {
  profile: Profile | null;
  /** The answers given while no profile exists. */
  onboardingAnswers: ProfileAnswers;
  loadProfile: () => Promise<void>;
  saveProfile: (profile: Profile) => Promise<void>;
  /** Updates the profile, or onboardingAnswers while there is none. */
  updateAnswers: (changes: Partial<ProfileAnswers>) => Promise<void>;
  completeOnboarding: () => Promise<void>;
}

export function selectAnswers(state: ProfileState): ProfileAnswers {
  return state.profile ?? state.onboardingAnswers;
}

export function createProfileStore({
  clock,
  generateId,
  keyValueStorage,
}: Dependencies): StoreApi<ProfileState> {
  const storedProfile = createStoredValue(keyValueStorage, 'profile', profileSchema);

  return createStore<ProfileState>()((set, get) => ({
    profile: null,
    onboardingAnswers: EMPTY_ANSWERS,

    async loadProfile() {
      set({ profile: await storedProfile.read() });
    },

    async saveProfile(profile) {
      await storedProfile.write(profile);
      set({ profile });
    },

    async updateAnswers(changes) {
      const { profile, onboardingAnswers, saveProfile } = get();
      if (profile === null) {
        set({ onboardingAnswers: { ...onboardingAnswers, ...changes } });
      } else {
        await saveProfile({ ...profile, ...changes });
      }
    },

    async completeOnboarding() {
      const timestamp = clock.getNow().toISOString();
      await get().saveProfile({
        ...get().onboardingAnswers,
        id: generateId(),
        onboardedAt: timestamp,
        disclaimerAcceptedAt: timestamp,
      });
    },
  }));
}
