import { countCharacters, formatCount } from '@/utils/text';

/** Returns a message for the user when the trimmed text exceeds maxLength, or else null. */
export function getLengthError(text: string, maxLength: number): string | null {
  const excessCount = countCharacters(text.trim()) - maxLength;
  return excessCount > 0 ? `This is ${formatCount(excessCount, 'character')} too long.` : null;
}
