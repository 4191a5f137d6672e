import { CATEGORY_CONTENT } from '@/content/categories';
import { REACTION_STYLE_CONTENT, USUAL_TIME_CONTENT } from '@/content/profileQuestions';
import type { ProfileAnswers } from '@/types/profile';
import { formatTimeOfDay } from '@/utils/dates';
import { quoteText } from '@/utils/text';

import { findCrisisRegion } from './crisisLines';

/** Returns the display text of each answer, or null for a skipped question. */
export function formatProfileAnswers(
  {
    triggers,
    usualTime,
    reactionStyle,
    checkInTime,
    crisisRegion,
    copingStatement,
  }: ProfileAnswers,
  uses24HourClock: boolean,
): Record<keyof ProfileAnswers, string | null> {
  const triggerLabels = triggers.map((category) => CATEGORY_CONTENT[category].label);
  return {
    triggers: triggerLabels.length === 0 ? null : triggerLabels.join(', '),
    usualTime: usualTime && USUAL_TIME_CONTENT[usualTime].label,
    reactionStyle: reactionStyle && REACTION_STYLE_CONTENT[reactionStyle].label,
    checkInTime: checkInTime && formatTimeOfDay(checkInTime, uses24HourClock),
    crisisRegion: crisisRegion && (findCrisisRegion(crisisRegion, null)?.name ?? 'Somewhere else'),
    copingStatement: copingStatement && quoteText(copingStatement),
  };
}
