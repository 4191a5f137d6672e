import { useAppStore } from './useAppStore';

/** A screen outside app/(private) shows personal data only while this returns true. */
export function useIsUnlocked(): boolean {
  return useAppStore('lock', (state) => state.lockState === 'unlocked');
}
