import type { SqlConnection } from '@/types/database';

/**
 * Returns an openDatabase whose callers share one connection that stays open. In a browser,
 * expo-sqlite has no file locks, so a read on one connection can break a transaction on another.
 */
export function shareConnection(
  openDatabase: () => Promise<SqlConnection>,
): () => Promise<SqlConnection> {
  let connectionPromise: Promise<SqlConnection> | undefined;
  return async () => {
    connectionPromise ??= openDatabase();
    const connection = await connectionPromise;
    return {
      execAsync: (sql) => connection.execAsync(sql),
      runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
      getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
      getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
      closeAsync: async () => undefined,
    };
  };
}
