import type { ResilienceTermName } from '@/types/pattern';

interface ResilienceTermContent {
  label: string;
  explanation: string;
  /** Names the data whose absence makes the term an estimate. */
  missingData?: string;
}

export const RESILIENCE_TERM_CONTENT: Record<ResilienceTermName, ResilienceTermContent> = {
  intensityDrop: {
    label: 'Coming down',
    explanation:
      'How far the feeling fell, on average, in episodes you rated before and after. Going from 8 to 4 earns half the points. A rise counts as no drop, never as a minus.',
    missingData: 'episode rated before and after',
  },
  fearOutcomes: {
    label: 'Fears checked',
    explanation:
      'The share of the fears you answered that didn’t come true. “Partly” counts as a half. What other people did is not your fault.',
    missingData: 'answered fear',
  },
  checkIns: {
    label: 'Checking in',
    explanation: 'Each day you check in adds 1.5 points, whatever your mood, up to 20 days.',
  },
};
