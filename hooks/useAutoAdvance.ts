import { shouldAutoAdvance } from '@/domain/autoAdvance';

import { useAppStore } from './useAppStore';

export function useAutoAdvance(): boolean {
  const preference = useAppStore('preferences', (state) => state.preferences.isAutoAdvanceEnabled);
  return useAppStore('runtime', ({ isScreenReaderEnabled, systemSettings }) =>
    shouldAutoAdvance({ preference, isScreenReaderEnabled, fontScale: systemSettings.fontScale }),
  );
}
