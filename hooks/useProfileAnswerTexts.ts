import { formatProfileAnswers } from '@/domain/profileSummary';
import { selectAnswers } from '@/stores/profileStore';
import type { ProfileAnswers } from '@/types/profile';

import { useAppStore } from './useAppStore';

/** An unanswered crisisRegion is shown as the device's region, which is the one in effect. */
export function useProfileAnswerTexts(): Record<keyof ProfileAnswers, string | null> {
  const answers = useAppStore('profile', selectAnswers);
  const { regionCode, uses24HourClock } = useAppStore('runtime', (state) => state.systemSettings);
  return formatProfileAnswers(
    { ...answers, crisisRegion: answers.crisisRegion ?? regionCode },
    uses24HourClock,
  );
}
