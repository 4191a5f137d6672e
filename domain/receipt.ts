import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { TEXT_LIMITS } from '@/constants/limits';
import { receiptSchema, type Receipt } from '@/types/receipt';
import { quoteText } from '@/utils/text';

import { getLengthError } from './textValidation';

export const RECEIPT_KINDS = receiptSchema.shape.kind.options;
export const NEW_RECEIPT_FORM_ID = 'receipt';

export function getEditFormId(receiptId: string): string {
  return `receipt:${receiptId}`;
}

export function getReceiptTextError(text: string): string | null {
  return text.trim() === '' ? 'Add a few words first.' : getLengthError(text, TEXT_LIMITS.note);
}

/** Quotes a compliment, unless its text already has quotation marks. */
export function formatReceiptText({ kind, text }: Pick<Receipt, 'kind' | 'text'>): string {
  return kind === 'compliment' && !/["“”]/.test(text) ? quoteText(text) : text;
}

/** Returns an index below receiptCount that advances by one at each local midnight. */
export function getDailyReceiptIndex(now: Date, receiptCount: number): number {
  return differenceInCalendarDays(now, new Date(1970, 0, 1)) % receiptCount;
}
