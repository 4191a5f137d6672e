import { createHash, randomBytes } from 'node:crypto';

import { SESSION_LIFETIME_DAYS, type Session } from '@/contract/api';
import type { FastifyRequest } from 'fastify';

import { insertSession } from '../database/accountRepository';
import { findAccountWithPurchases, type Account } from '../database/purchaseRepository';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../errors';
import { addMilliseconds, DAY_MS } from '../time';

const TOKEN_BYTE_COUNT = 32;

type Dependencies = Pick<ServerDependencies, 'database' | 'getNow'>;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function createSession(
  { database, getNow }: Dependencies,
  email: string,
): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const createdAt = getNow();
  const expiresAt = addMilliseconds(createdAt, SESSION_LIFETIME_DAYS * DAY_MS);
  await insertSession(database, { email, tokenHash: hashToken(token), createdAt, expiresAt });
  return { token, email };
}

export function getTokenHash(request: FastifyRequest): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new HttpError('unauthorized', 'The Authorization header must hold a Bearer token');
  }
  return hashToken(token);
}

export async function authenticateRequest(
  { database, getNow }: Dependencies,
  request: FastifyRequest,
): Promise<Account> {
  const account = await findAccountWithPurchases(database, getTokenHash(request), getNow());
  if (account === null) {
    throw new HttpError('unauthorized', 'The token is unknown, expired or revoked');
  }
  return account;
}
