import { createFakes } from '@/dev/fakes/createFakes';
import { FakeDateTimeInput } from '@/dev/fakes/FakeDateTimeInput';
import { FakeWebPageView } from '@/dev/fakes/FakeWebPageView';
import { injectDatabaseFaults, injectKeyValueFaults } from '@/dev/fakes/faults';
import { createMemoryKeyValueStorage } from '@/dev/fakes/keyValueStorage';
import { createSqlJsDatabase } from '@/dev/fakes/sqlJsDatabase';
import { applyScenario, type ScenarioName } from '@/dev/scenarios/applyScenario';
import { generateSequentialId } from '@/dev/scenarios/builders';
import { createDatabase } from '@/services/database/database';
import { insertMissingRows, type SqlRow, type TableName } from '@/services/database/rows';
import type { Services } from '@/types/services';

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

/**
 * Builds the storage and fakes of one device and starts fake timers. now defaults to Friday
 * 8 January 2027 at 10:00 local time.
 */
export async function createTestEnvironment(
  scenario: ScenarioName = 'onboarded',
  now = new Date(2027, 0, 8, 10),
) {
  jest.useRealTimers();
  const sqlite = await createSqlJsDatabase();
  jest.useFakeTimers({ now });

  const fakes = createFakes();
  const keyValueEntries = new Map<string, string>();
  const { faults, device, ...fakeServices } = fakes;
  const services: Services = {
    ...fakeServices,
    ...device.adapters,
    generateId: generateSequentialId,
    openDatabase: injectDatabaseFaults(sqlite.openDatabase, faults),
    keyValueStorage: injectKeyValueFaults(createMemoryKeyValueStorage(keyValueEntries), faults),
    DateTimeInput: FakeDateTimeInput,
    WebPageView: FakeWebPageView,
  };
  await applyScenario(scenario, services, fakes);
  // Injected faults do not affect this connection.
  const database = createDatabase(sqlite.openDatabase);

  return {
    services,
    fakes,
    sqlite,
    database,
    keyValueEntries,
    listRows: (table: TableName) =>
      sqlite.selectRows<SqlRow>(`SELECT * FROM ${table} ORDER BY rowid`),
    insertRows: (table: TableName, rows: SqlRow[]) =>
      database.write((connection) => insertMissingRows(connection, table, rows)),
  };
}
