import type { Outcome } from '@/types/evidence';
import type { OptionContent } from '@/types/icons';

interface OutcomeContent extends Omit<OptionContent, 'description'> {
  badgeLabel: string;
  /** The heading and message of the screen after this answer. */
  resultTitle: string;
  resultMessage: string;
}

export const OUTCOME_CONTENT: Record<Outcome, OutcomeContent> = {
  happened: {
    label: 'It happened',
    badgeLabel: 'Happened',
    icon: 'rainy-outline',
    tint: 'purple',
    resultTitle: 'That’s a real hurt',
    resultMessage:
      'Sometimes the thing you fear does happen. It makes sense that it stings, and it doesn’t decide what you’re worth.',
  },
  partly: {
    label: 'Partly',
    badgeLabel: 'Partly',
    icon: 'partly-sunny-outline',
    tint: 'amber',
    resultTitle: 'Some of it was real',
    resultMessage:
      'The part that happened is allowed to hurt. You only have to deal with that part, one step at a time.',
  },
  didnt: {
    label: 'It didn’t happen',
    badgeLabel: 'Didn’t happen',
    icon: 'sunny-outline',
    tint: 'green',
    resultTitle: 'This one didn’t come true',
    resultMessage:
      'The fear was real, and things went another way. It’s in your evidence for the next time something feels certain.',
  },
};
