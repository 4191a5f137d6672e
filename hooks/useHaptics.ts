import { useCallback } from 'react';

import type { HapticIntent } from '@/types/device';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

export function useHaptics(): (intent: HapticIntent) => void {
  const { haptics } = useServices();
  const isEnabled = useAppStore('preferences', (state) => state.preferences.areHapticsEnabled);
  return useCallback(
    (intent) => {
      if (isEnabled) {
        haptics.play(intent);
      }
    },
    [haptics, isEnabled],
  );
}
