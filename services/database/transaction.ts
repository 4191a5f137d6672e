import type { SqlConnection, SqlOperation } from '@/types/database';

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK rejects when SQLite has already rolled back, which must not replace the cause.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
