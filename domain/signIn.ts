import { CODE_LENGTH } from '@/contract/api';
import { ApiError, type ApiErrorKind } from '@/types/account';
import { formatCount } from '@/utils/text';

const ERROR_MESSAGES: Partial<Record<ApiErrorKind, string>> = {
  offline: 'We couldn’t reach Leeward. Check your connection and try again.',
  invalidRequest: 'We couldn’t send to that email. Check it and try again.',
  invalidCode: 'That code didn’t work. Check the newest email, or ask for a new code.',
};
const DEFAULT_ERROR_MESSAGE = 'Sign-in isn’t working right now. Try again in a few minutes.';

/** Rounds up, so that a retry after the stated delay is accepted. */
export function formatDelay(delaySeconds: number): string {
  if (delaySeconds <= 60) {
    return formatCount(delaySeconds, 'second');
  }
  const minuteCount = Math.ceil(delaySeconds / 60);
  return minuteCount <= 60
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / 60), 'hour');
}

export function formatSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return DEFAULT_ERROR_MESSAGE;
  }
  if (error.retryAfterSeconds !== null) {
    return `Sign-in is paused for a little while. Try again in ${formatDelay(error.retryAfterSeconds)}.`;
  }
  return ERROR_MESSAGES[error.kind] ?? DEFAULT_ERROR_MESSAGE;
}

/** Returns the digits of text. A whole code pasted after previousCode replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
