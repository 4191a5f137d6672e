import type { Queryable } from './database';

interface NewSession {
  email: string;
  tokenHash: Buffer;
  createdAt: Date;
  expiresAt: Date;
}

/** Also creates the account, when email has none. */
export async function insertSession(database: Queryable, session: NewSession): Promise<void> {
  await database.query(
    `WITH account AS (
       INSERT INTO accounts (email, created_at) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id
     )
     INSERT INTO sessions (token_hash, account_id, expires_at) SELECT $3, id, $4 FROM account`,
    [session.email, session.createdAt, session.tokenHash, session.expiresAt],
  );
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

/** Cascades to the account's sessions and purchases. */
export async function deleteAccountById(database: Queryable, id: string): Promise<void> {
  await database.query('DELETE FROM accounts WHERE id = $1', [id]);
}

export async function deleteAccountByEmail(database: Queryable, email: string): Promise<void> {
  await database.query('DELETE FROM accounts WHERE email = $1', [email]);
}
