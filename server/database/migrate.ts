import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

import { SECOND_MS } from '../time';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Migrates the connection's schema. Instances that start together wait for one advisory lock. */
export async function runMigrations(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    await runner({
      dbClient: client,
      schema: rows[0]?.schema,
      dir: path.join(__dirname, '..', 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    await client.end();
  }
}
