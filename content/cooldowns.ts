import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { OptionContent } from '@/types/icons';

export interface Cooldown extends OptionContent {
  durationMs: number;
}

export const COOLDOWNS: Cooldown[] = [
  {
    durationMs: 20 * MINUTE_MS,
    label: '20 minutes',
    description: 'Time for a few breaths',
    icon: 'timer-outline',
    tint: 'green',
  },
  {
    durationMs: HOUR_MS,
    label: '1 hour',
    description: 'Time for a walk or a meal',
    icon: 'walk-outline',
    tint: 'blue',
  },
  {
    durationMs: DAY_MS,
    label: '24 hours',
    description: 'Time to sleep on it',
    icon: 'moon-outline',
    tint: 'purple',
  },
];
