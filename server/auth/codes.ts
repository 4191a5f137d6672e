import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_LENGTH } from '@/contract/api';

import {
  deleteUnattemptedCode,
  incrementFailureCount,
  insertCode,
  lockCodes,
  markCodeConsumed,
} from '../database/codeRepository';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../errors';
import { SECOND_MS } from '../time';
import { computeAttemptDelayMs, computeRequestDelayMs, isCodeUsable } from './codeLimits';

type Dependencies = Pick<ServerDependencies, 'codeSecret' | 'database' | 'getNow' | 'mailer'>;

function computeHmac(secret: string, ...values: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest();
}

function assertNoDelay(delayMs: number): void {
  if (delayMs > 0) {
    throw new HttpError('rateLimited', 'Too many requests for this email address', {
      retryAfterSeconds: Math.ceil(delayMs / SECOND_MS),
    });
  }
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Reads no account, so that neither the response nor its timing reveals whether one exists. */
export async function issueCode(
  { codeSecret, database, getNow, mailer }: Dependencies,
  email: string,
): Promise<void> {
  const code = generateCode();
  const newCode = {
    emailHash: computeHmac(codeSecret, email),
    codeHash: computeHmac(codeSecret, email, code),
    createdAt: getNow(),
  };
  await database.runTransaction(async (transaction) => {
    const codes = await lockCodes(transaction, newCode.emailHash);
    assertNoDelay(computeRequestDelayMs(codes, newCode.createdAt));
    await insertCode(transaction, newCode);
  });
  try {
    await mailer.sendCode(email, code);
  } catch (error) {
    // An undelivered code must not delay the retry or supersede the previous code.
    await deleteUnattemptedCode(database, newCode);
    throw error;
  }
}

/** Rejects unless code is the usable code of email. At most one call succeeds per code. */
export async function consumeCode(
  { codeSecret, database, getNow }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const isConsumed = await database.runTransaction(async (transaction) => {
    const codes = await lockCodes(transaction, computeHmac(codeSecret, email));
    assertNoDelay(computeAttemptDelayMs(codes, getNow()));
    const [latestCode] = codes;
    if (latestCode === undefined || !isCodeUsable(latestCode, getNow())) {
      return false;
    }
    if (!timingSafeEqual(latestCode.codeHash, computeHmac(codeSecret, email, code))) {
      await incrementFailureCount(transaction, latestCode.id);
      return false;
    }
    await markCodeConsumed(transaction, latestCode.id);
    return true;
  });
  // Thrown after the commit, because a rollback would discard the failure count.
  if (!isConsumed) {
    throw new HttpError('invalidCode', 'body.code is incorrect, expired or already used');
  }
}
