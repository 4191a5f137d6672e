import { findCrisisRegion } from '@/domain/crisisLines';
import { selectAnswers } from '@/stores/profileStore';
import type { CrisisRegion } from '@/types/crisis';

import { useAppStore } from './useAppStore';

export function useCrisisRegion(): CrisisRegion | null {
  const profileRegionCode = useAppStore('profile', (state) => selectAnswers(state).crisisRegion);
  const deviceRegionCode = useAppStore('runtime', (state) => state.systemSettings.regionCode);
  return findCrisisRegion(profileRegionCode, deviceRegionCode);
}
