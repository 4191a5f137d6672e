import type { Category } from '@/types/episode';
import type { OptionContent } from '@/types/icons';

interface CategoryContent extends OptionContent {
  /** A statement that holds whether or not the rejection is real. */
  fact: string;
}

export const CATEGORY_CONTENT: Record<Category, CategoryContent> = {
  message_unanswered: {
    label: 'No reply',
    description: 'A message goes unanswered',
    icon: 'chatbubble-ellipses-outline',
    tint: 'blue',
    fact: 'They haven’t replied yet.',
  },
  criticism: {
    label: 'Criticism',
    description: 'Feedback, even the kind sort',
    icon: 'flash-outline',
    tint: 'amber',
    fact: 'Someone gave their view, and it stung.',
  },
  tone: {
    label: 'Their tone',
    description: 'Something sounded off',
    icon: 'pulse-outline',
    tint: 'pink',
    fact: 'You heard a tone. You may not know why yet.',
  },
  exclusion: {
    label: 'Left out',
    description: 'Plans happened without me',
    icon: 'people-outline',
    tint: 'purple',
    fact: 'Something happened without you this time.',
  },
  the_wait: {
    label: 'The wait',
    description: 'Not knowing yet',
    icon: 'hourglass-outline',
    tint: 'green',
    fact: 'You don’t have the answer yet.',
  },
  the_spiral: {
    label: 'The spiral',
    description: 'Replaying it again and again',
    icon: 'sync-outline',
    tint: 'blue',
    fact: 'The same thought keeps coming back.',
  },
  other: {
    label: 'Something else',
    description: 'It doesn’t need a name',
    icon: 'ellipsis-horizontal',
    tint: 'purple',
    fact: 'Something hurt, and you’re feeling it now.',
  },
};
