import { TEXT_LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { isWithinLimit } from '@/utils/text';

export const REPETITION_DURATION_MS = 30 * SECOND_MS;
export const PULSE_INTERVAL_MS = SECOND_MS;

// Whitespace and punctuation end a word, except inside "can’t", "self-pity", "f**k" or "3:30".
const WORD_PATTERN = /[^\s\p{P}]+(?:(?:['’-]|\*+|[.,:](?=\d))[^\s\p{P}]+)*/gu;
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

/** Returns the words of thought in order, without the punctuation around them. */
export function splitWords(thought: string): string[] {
  return thought.match(WORD_PATTERN) ?? [];
}

/** Returns false when splitWords cannot isolate the words of thought, so the user must type one. */
export function canSplitWords(thought: string): boolean {
  return splitWords(thought).length > 0 && !UNSPACED_SCRIPT_PATTERN.test(thought);
}

export function isValidDefusionText(text: string): boolean {
  return text.trim() !== '' && isWithinLimit(text, TEXT_LIMITS.line);
}
