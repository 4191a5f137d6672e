import { createSqlJsDatabase } from '@/dev/fakes/sqlJsDatabase';
import { buildEpisode } from '@/dev/scenarios/builders';

import { createDatabase } from './database';
import { upsertEpisode } from './episodeRepository';
import { countRows } from './rows';

async function createTestDatabase() {
  const sqlite = await createSqlJsDatabase();
  const openDatabase = jest.fn(sqlite.openDatabase);
  const database = createDatabase(openDatabase);
  return {
    sqlite,
    openDatabase,
    database,
    countTableRows: (table) => database.read((connection) => countRows(connection, table)),
  };
}

async function insertEpisode(connection) {
  await upsertEpisode(connection, buildEpisode());
}

async function failAfterInsert(connection) {
  await insertEpisode(connection);
  throw new Error('Simulated failure');
}

it('creates the seven starter plans in a new database', async () => {
  const { countTableRows } = await createTestDatabase();

  expect(await countTableRows('plans')).toBe(7);
});

it('runs no migration twice', async () => {
  const { database, countTableRows } = await createTestDatabase();
  await database.write((connection) => connection.execAsync('DELETE FROM plans'));

  database.disconnect();

  expect(await countTableRows('plans')).toBe(0);
});

it('refuses a database from a newer version', async () => {
  const { sqlite, countTableRows } = await createTestDatabase();
  sqlite.selectRows('PRAGMA user_version = 99');

  await expect(countTableRows('plans')).rejects.toThrow('user_version must be at most 1, got 99');
});

it('rolls back only the failed one of two concurrent writes', async () => {
  const { database, countTableRows } = await createTestDatabase();

  await Promise.allSettled([database.write(failAfterInsert), database.write(insertEpisode)]);

  expect(await countTableRows('episodes')).toBe(1);
});

it('notifies subscribers only of committed writes', async () => {
  const { database } = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await Promise.allSettled([database.write(failAfterInsert), database.write(insertEpisode)]);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('opens one connection for concurrent operations', async () => {
  const { openDatabase, countTableRows } = await createTestDatabase();

  await Promise.all([countTableRows('plans'), countTableRows('episodes')]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

it('reconnects after a failed operation', async () => {
  const { database, openDatabase, countTableRows } = await createTestDatabase();

  await Promise.allSettled([database.write(failAfterInsert), countTableRows('episodes')]);

  expect(openDatabase).toHaveBeenCalledTimes(2);
});

describe('vacuum', () => {
  async function createVacuumedDatabase() {
    const { database, sqlite } = await createTestDatabase();
    await database.vacuum();
    return { database, execAsync: jest.spyOn(await sqlite.openDatabase(), 'execAsync') };
  }

  it('does nothing without a write since the previous one', async () => {
    const { database, execAsync } = await createVacuumedDatabase();

    await database.vacuum();

    expect(execAsync).not.toHaveBeenCalled();
  });

  it.each(['write', 'writeSilently'])('runs again after %s', async (method) => {
    const { database, execAsync } = await createVacuumedDatabase();
    await database[method](insertEpisode);

    await database.vacuum();

    expect(execAsync).toHaveBeenLastCalledWith(expect.stringContaining('VACUUM'));
  });

  it('runs again after a failure', async () => {
    const { database, execAsync } = await createVacuumedDatabase();
    await database.write(insertEpisode);
    execAsync.mockClear().mockRejectedValueOnce(new Error('Simulated failure'));

    await Promise.allSettled([database.vacuum(), database.vacuum()]);

    expect(execAsync.mock.calls.filter(([sql]) => sql.includes('VACUUM'))).toHaveLength(2);
  });
});
