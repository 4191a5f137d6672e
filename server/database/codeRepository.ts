import type { Queryable } from './database';

export interface StoredCode {
  id: string;
  codeHash: Buffer;
  createdAt: Date;
  failureCount: number;
  isConsumed: boolean;
}

/**
 * Returns an address's codes, newest first. Until the transaction ends, the same call blocks on
 * every instance, so that concurrent requests cannot exceed a limit or share a code.
 */
export async function lockCodes(transaction: Queryable, emailHash: Buffer): Promise<StoredCode[]> {
  await transaction.query('SELECT pg_advisory_xact_lock($1)', [emailHash.readBigInt64BE()]);
  return transaction.query<StoredCode>(
    `SELECT id, code_hash AS "codeHash", created_at AS "createdAt",
       failure_count AS "failureCount", is_consumed AS "isConsumed"
     FROM sign_in_codes WHERE email_hash = $1 ORDER BY id DESC`,
    [emailHash],
  );
}

interface NewCode {
  emailHash: Buffer;
  codeHash: Buffer;
  createdAt: Date;
}

export async function insertCode(database: Queryable, code: NewCode): Promise<void> {
  await database.query(
    'INSERT INTO sign_in_codes (email_hash, code_hash, created_at) VALUES ($1, $2, $3)',
    [code.emailHash, code.codeHash, code.createdAt],
  );
}

/** Keeps a code with failures, because deleting it would lower the daily failure count. */
export async function deleteUnattemptedCode(database: Queryable, code: NewCode): Promise<void> {
  await database.query(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND created_at = $2 AND failure_count = 0',
    [code.emailHash, code.createdAt],
  );
}

export async function incrementFailureCount(database: Queryable, id: string): Promise<void> {
  await database.query('UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = $1', [
    id,
  ]);
}

export async function markCodeConsumed(database: Queryable, id: string): Promise<void> {
  await database.query('UPDATE sign_in_codes SET is_consumed = true WHERE id = $1', [id]);
}

export async function deleteCodesCreatedBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE created_at < $1', [cutoff]);
}
