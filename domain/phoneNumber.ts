const MIN_DIGIT_COUNT = 3;
// The limit of E.164.
const MAX_DIGIT_COUNT = 15;
const LOCAL_NUMBER_DIGIT_COUNT = 7;

// Contacts apps wrap a copied number in invisible direction marks.
const INVISIBLE_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// Arabic-Indic and Persian digits, whose code points are their value modulo 16.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
// A leading "Mobile:" or "tel:", or a trailing "(work)".
const LABEL_PATTERN = /^[a-z. ]+:|\s\([a-z ]+\)$/gi;
// The "(0)" of "+44 (0)20" is dialed only without the country code.
const TRUNK_PREFIX_PATTERN = /^(\s*(?:\+|00)\d{1,3})\s*\(0\)/;
const EXTENSION_PATTERN = /(?:,?\s*(?:extension|ext\.?|x|#)|[,;])\s*(\d{1,6})$/i;
const LIST_SEPARATOR_PATTERN = /[/,;\n]|\bor\b/i;
const PUNCTUATION_PATTERN = /[\s()./\u2010-\u2015\u2212-]/g;

export type PhoneNumberProblem = 'multipleNumbers' | 'invalidCharacters' | 'tooShort' | 'tooLong';

type ParsedPhoneNumber =
  { isValid: true; url: string } | { isValid: false; problem: PhoneNumberProblem };

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function normalizePhoneText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .trim()
    .replace(LABEL_PATTERN, '')
    .replace(TRUNK_PREFIX_PATTERN, '$1');
}

/** Converts a typed or pasted number to a tel: URL. An extension is dialed after a pause. */
export function parsePhoneNumber(text: string): ParsedPhoneNumber {
  const [numberText = '', extension] = normalizePhoneText(text).split(EXTENSION_PATTERN);
  const listedNumbers = numberText
    .split(LIST_SEPARATOR_PATTERN)
    .filter((segment) => countDigits(segment) >= LOCAL_NUMBER_DIGIT_COUNT);
  const dialString = numberText.replace(PUNCTUATION_PATTERN, '');

  if (listedNumbers.length > 1) {
    return { isValid: false, problem: 'multipleNumbers' };
  }
  if (!/^[+*]?\d*$/.test(dialString)) {
    return { isValid: false, problem: 'invalidCharacters' };
  }
  if (countDigits(dialString) < MIN_DIGIT_COUNT) {
    return { isValid: false, problem: 'tooShort' };
  }
  if (countDigits(dialString) > MAX_DIGIT_COUNT) {
    return { isValid: false, problem: 'tooLong' };
  }
  return { isValid: true, url: `tel:${dialString}${extension ? `,${extension}` : ''}` };
}
