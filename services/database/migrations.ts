import type { SqlConnection, SqlOperation } from '@/types/database';

import { insertStarterPlans } from './planRepository';
import { selectNumber } from './rows';
import { SCHEMA_V1 } from './schemaV1';
import { runTransaction } from './transaction';

async function createInitialSchema(connection: SqlConnection): Promise<void> {
  await connection.execAsync(SCHEMA_V1);
  await insertStarterPlans(connection);
}

/** The migration at index n upgrades user_version n to n + 1. A released one never changes. */
const MIGRATIONS: SqlOperation<void>[] = [createInitialSchema];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const storedVersion = await selectNumber(connection, 'PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, got ${storedVersion}`);
  }
  for (const [index, runMigration] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runTransaction(connection, async () => {
        await runMigration(connection);
        await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}
