import type { PaceId } from '@/types/breathing';

export const PACE_TEXTS: Record<PaceId, { title: string; description: string }> = {
  '4-4': { title: '4-4 · Even', description: 'In for 4, out for 4' },
  '4-6': { title: '4-6 · Settling', description: 'In for 4, out for 6' },
  '4-7-8': { title: '4-7-8 · With a hold', description: 'In 4, hold 7, out 8' },
};

export const BREATH_HOLD_CAUTION =
  'Four breaths only, sitting down. Choose another pace if you’re pregnant, prone to panic, or have a heart or lung condition. If you feel dizzy, breathe normally.';
