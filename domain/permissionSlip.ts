import { TEXT_LIMITS } from '@/constants/limits';
import { formatCount } from '@/utils/text';

import { getLengthError } from './textValidation';

const SLIP_PREFIX_PATTERN = /^I give myself permission to(?:[\s.…:]+|$)/i;

export interface SlipTotals {
  slipCount: number;
  usedCount: number;
}

/** Removes a typed "I give myself permission to", which every card already prints. */
export function normalizeSlipText(text: string): string {
  return text.trim().replace(SLIP_PREFIX_PATTERN, '');
}

/** Returns a message for the user when text cannot be saved, or else null. */
export function getSlipTextError(text: string): string | null {
  return normalizeSlipText(text) === ''
    ? 'Finish the sentence first. A few words will do.'
    : getLengthError(text, TEXT_LIMITS.line);
}

export function formatUsedCount(usedCount: number): string {
  if (usedCount === 0) {
    return 'Ready when you are';
  }
  return usedCount === 1 ? 'Used once' : `Used ${formatCount(usedCount, 'time')}`;
}

/** Returns, for example, "3 slips, used 11 times". A usedCount of 0 is omitted. */
export function formatSlipTotals({ slipCount, usedCount }: SlipTotals): string {
  const slipText = formatCount(slipCount, 'slip');
  return usedCount === 0 ? slipText : `${slipText}, ${formatUsedCount(usedCount).toLowerCase()}`;
}
