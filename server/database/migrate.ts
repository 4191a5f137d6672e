import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { SECOND_MS } from '../time';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Applies pending migrations. Instances that start together wait for one advisory lock. */
export async function runMigrations(connectionString: string, schema = 'public'): Promise<void> {
  await runner({
    databaseUrl: { connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: path.join(__dirname, '..', 'migrations'),
    direction: 'up',
    schema,
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}
