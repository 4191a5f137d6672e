import type { SqlConnection, SqlValue } from '@/types/database';

const INSERT_BATCH_SIZE = 200;

export const TABLE_NAMES = [
  'episodes',
  'custom_triggers',
  'evidence',
  'drafts',
  'receipts',
  'permission_slips',
  'plans',
  'check_ins',
  'safety_plan_items',
  'article_reads',
  'unsaved_forms',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export type SqlRow = { id: string } & Record<string, SqlValue>;

/** The keys of row become column names, so pass the output of the entity's schema. */
export async function upsertRow(
  connection: SqlConnection,
  table: TableName,
  row: SqlRow,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}

export function findRow<Row>(
  connection: SqlConnection,
  table: TableName,
  id: string,
): Promise<Row | null> {
  return connection.getFirstAsync<Row>(`SELECT * FROM ${table} WHERE id = ?`, [id]);
}

export async function deleteRow(
  connection: SqlConnection,
  table: TableName,
  id: string,
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

/** Runs a query that returns exactly one numeric value. */
export async function selectNumber(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const row = await connection.getFirstAsync<Record<string, SqlValue>>(sql, parameters);
  const [value] = Object.values(row ?? {});
  if (typeof value !== 'number') {
    throw new TypeError(`sql must return a number, got ${typeof value}: ${sql}`);
  }
  return value;
}

export function countRows(connection: SqlConnection, table: TableName): Promise<number> {
  return selectNumber(connection, `SELECT count(*) FROM ${table}`);
}

/**
 * Inserts the rows that conflict with no stored row, and returns their count. Every row must have
 * the keys of the first.
 */
export async function insertMissingRows(
  connection: SqlConnection,
  table: TableName,
  rows: SqlRow[],
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  let insertedCount = 0;
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    const { changes } = await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ON CONFLICT DO NOTHING`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
    insertedCount += changes;
  }
  return insertedCount;
}

/**
 * Moves the rows of table to new pages, so that secure_delete overwrites the old pages and any stale
 * row copies in them. No foreign key may reference table.
 */
export function rewriteTable(connection: SqlConnection, table: TableName): Promise<void> {
  return connection.execAsync(`
    CREATE TEMP TABLE retained_rows AS SELECT * FROM ${table};
    DELETE FROM ${table};
    INSERT INTO ${table} SELECT * FROM retained_rows;
    DROP TABLE retained_rows;
  `);
}
