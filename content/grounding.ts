import type { IconName } from '@/types/icons';

interface GroundingSense {
  count: number;
  name: string;
  title: string;
  hint: string;
  icon: IconName;
  /** The time that the sense gets in SOS. */
  durationMs: number;
}

export const GROUNDING_SENSES: GroundingSense[] = [
  {
    count: 5,
    name: 'See',
    title: 'Find five things you can see',
    hint: 'Any five. Just notice them.',
    icon: 'eye-outline',
    durationMs: 8000,
  },
  {
    count: 4,
    name: 'Touch',
    title: 'Find four things you can touch',
    hint: 'Your sleeve counts. So does the floor.',
    icon: 'hand-left-outline',
    durationMs: 7000,
  },
  {
    count: 3,
    name: 'Hear',
    title: 'Find three things you can hear',
    hint: 'Near or far, loud or faint.',
    icon: 'ear-outline',
    durationMs: 6000,
  },
  {
    count: 2,
    name: 'Smell',
    title: 'Find two things you can smell',
    hint: 'Or imagine two you like.',
    icon: 'flower-outline',
    durationMs: 5000,
  },
  {
    count: 1,
    name: 'Taste',
    title: 'Find one thing you can taste',
    hint: 'Or imagine a favorite.',
    icon: 'cafe-outline',
    durationMs: 4000,
  },
];
