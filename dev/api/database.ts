import { randomBytes } from 'node:crypto';

import { loadEnvironment } from '@/server/config';
import { createDatabase } from '@/server/database/database';
import { runMigrations } from '@/server/database/migrate';

interface DatabaseSchema {
  /** A connection string whose search path is this schema. */
  url: string;
  drop(): Promise<void>;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  await database.query(sql).finally(database.close);
}

/** Returns DATABASE_URL, or rejects with a one-line message when it is unset or unreachable. */
export async function getDatabaseUrl(): Promise<string> {
  const databaseUrl = loadEnvironment().DATABASE_URL;
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is not set. Set it to a PostgreSQL URL, as in .env.example.');
  }
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    throw new Error(
      'Cannot connect to DATABASE_URL. Check that PostgreSQL is running, and that the user, password and database are correct.',
      { cause: error },
    );
  }
  return databaseUrl;
}

/** Creates and migrates a schema, which keeps fake purchases out of the real server's tables. */
export async function createSchema(name: string): Promise<DatabaseSchema> {
  const databaseUrl = await getDatabaseUrl();
  await runStatement(databaseUrl, `CREATE SCHEMA IF NOT EXISTS ${name}`);
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `--search_path=${name}`);
  await runMigrations(url.href);
  return { url: url.href, drop: () => runStatement(databaseUrl, `DROP SCHEMA ${name} CASCADE`) };
}

export function createTemporarySchema(): Promise<DatabaseSchema> {
  return createSchema(`leeward_test_${randomBytes(8).toString('hex')}`);
}
