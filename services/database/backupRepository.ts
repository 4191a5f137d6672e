import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordCount,
  type StoredCollections,
} from '@/types/backup';
import type { SqlConnection } from '@/types/database';
import type { Receipt } from '@/types/receipt';
import { getItemAt } from '@/utils/arrays';

import { insertStarterPlans, parsePlanRow, upsertPlan, type PlanRow } from './planRepository';
import { insertMissingRows, selectNumber, TABLE_NAMES, type TableName } from './rows';

const SOURCES: Record<CollectionName, { table: TableName; whereClause?: string }> = {
  episodes: { table: 'episodes' },
  evidence: { table: 'evidence' },
  receipts: { table: 'receipts' },
  checkIns: { table: 'check_ins' },
  drafts: { table: 'drafts', whereClause: `WHERE state != 'deleted'` },
  permissionSlips: { table: 'permission_slips' },
  plans: { table: 'plans', whereClause: 'WHERE NOT isStarter OR updatedAt IS NOT NULL' },
  safetyPlanItems: { table: 'safety_plan_items' },
  customTriggers: { table: 'custom_triggers' },
  articleReads: { table: 'article_reads' },
};

function getFromClause(name: CollectionName): string {
  const { table, whereClause = '' } = SOURCES[name];
  return `FROM ${table} ${whereClause}`;
}

/** Each count stops at maxCount. SQLite treats -1 as no limit. */
export async function countStoredRecords(
  connection: SqlConnection,
  maxCount: number = -1,
): Promise<RecordCount[]> {
  const counts: RecordCount[] = [];
  for (const name of COLLECTION_NAMES) {
    const count = await selectNumber(
      connection,
      `SELECT count(*) FROM (SELECT 1 ${getFromClause(name)} LIMIT ?)`,
      [maxCount],
    );
    counts.push({ name, count });
  }
  return counts;
}

/** SQLite returns the rows as one JSON array, which is faster than fetching each value. */
async function listRows<Row>(connection: SqlConnection, name: CollectionName): Promise<Row[]> {
  const columns = await connection.getAllAsync<{ name: string }>(
    'SELECT name FROM pragma_table_info(?)',
    [SOURCES[name].table],
  );
  const keyValuePairs = columns.map((column) => `'${column.name}', ${column.name}`);
  const results = await connection.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${keyValuePairs.join(', ')})) AS json
     FROM (SELECT * ${getFromClause(name)} ORDER BY rowid)`,
    [],
  );
  return JSON.parse(getItemAt(results, 0).json) as Row[];
}

export async function listCollections(connection: SqlConnection): Promise<Collections> {
  return {
    episodes: await listRows(connection, 'episodes'),
    evidence: await listRows(connection, 'evidence'),
    receipts: await listRows(connection, 'receipts'),
    checkIns: await listRows(connection, 'checkIns'),
    drafts: await listRows(connection, 'drafts'),
    permissionSlips: await listRows(connection, 'permissionSlips'),
    plans: (await listRows<PlanRow>(connection, 'plans')).map(parsePlanRow),
    safetyPlanItems: await listRows(connection, 'safetyPlanItems'),
    customTriggers: await listRows(connection, 'customTriggers'),
    articleReads: await listRows(connection, 'articleReads'),
  };
}

export async function listStoredCollections(connection: SqlConnection): Promise<StoredCollections> {
  const collections = await listCollections(connection);
  const deletedDrafts = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM drafts WHERE state = 'deleted'`,
    [],
  );
  return { ...collections, deletedDraftIds: deletedDrafts.map(({ id }) => id) };
}

export function listReceiptPhotos(
  connection: SqlConnection,
): Promise<Pick<Receipt, 'id' | 'photoUri'>[]> {
  return connection.getAllAsync('SELECT id, photoUri FROM receipts', []);
}

/** Takes the additions of planMerge. A plan replaces the unedited starter that has its id. */
export async function insertCollections(
  connection: SqlConnection,
  additions: Collections,
): Promise<void> {
  // COLLECTION_NAMES lists episodes before the evidence that references them.
  for (const name of COLLECTION_NAMES) {
    if (name !== 'plans') {
      await insertMissingRows(connection, SOURCES[name].table, additions[name]);
    }
  }
  for (const plan of additions.plans) {
    await upsertPlan(connection, plan);
  }
}

/** Leaves the tables as a new install has them. */
export async function resetTables(connection: SqlConnection): Promise<void> {
  for (const table of TABLE_NAMES) {
    await connection.runAsync(`DELETE FROM ${table}`, []);
  }
  await insertStarterPlans(connection);
}
