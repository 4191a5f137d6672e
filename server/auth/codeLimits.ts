import { CODE_LIFETIME_MINUTES, CODE_RESEND_INTERVAL_SECONDS } from '@/contract/api';

import type { StoredCode } from '../database/codeRepository';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 15;
const MAX_CODES_PER_HOUR = 5;
const MAX_CODES_PER_DAY = 15;

/** The longest window of any limit. */
export const CODE_RETENTION_MS = DAY_MS;

/** Returns the time until code leaves the window, or 0 when there is no such code. */
function computeRemainingMs(code: StoredCode | undefined, windowMs: number, now: Date): number {
  return code === undefined ? 0 : Math.max(0, code.createdAt.getTime() + windowMs - now.getTime());
}

export function isCodeUsable(code: StoredCode, now: Date): boolean {
  const expiresAt = addMilliseconds(code.createdAt, CODE_LIFETIME_MINUTES * MINUTE_MS);
  return !code.isConsumed && code.failureCount < MAX_FAILURES_PER_CODE && now < expiresAt;
}

/** Returns the time until an address may try a code. codes is sorted newest first. */
export function computeAttemptDelayMs(codes: StoredCode[], now: Date): number {
  const codesByFailure = codes.flatMap((code) => Array<StoredCode>(code.failureCount).fill(code));
  return computeRemainingMs(codesByFailure[MAX_FAILURES_PER_DAY - 1], DAY_MS, now);
}

/** Returns the time until an address may request a code. codes is sorted newest first. */
export function computeRequestDelayMs(codes: StoredCode[], now: Date): number {
  return Math.max(
    computeRemainingMs(codes[0], CODE_RESEND_INTERVAL_SECONDS * SECOND_MS, now),
    computeRemainingMs(codes[MAX_CODES_PER_HOUR - 1], HOUR_MS, now),
    computeRemainingMs(codes[MAX_CODES_PER_DAY - 1], DAY_MS, now),
    computeAttemptDelayMs(codes, now),
  );
}
