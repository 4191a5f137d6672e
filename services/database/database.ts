import type { Database, SqlConnection, SqlOperation } from '@/types/database';

import { migrateDatabase } from './migrations';
import { runTransaction } from './transaction';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 2000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

interface OperationQueue {
  enqueue<Result>(operation: SqlOperation<Result>): Promise<Result>;
  closeWhenIdle(): void;
}

function createOperationQueue(openDatabase: () => Promise<SqlConnection>): OperationQueue {
  let connection: SqlConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    if (connection === null) {
      connection = await openDatabase();
      await connection.execAsync(CONNECTION_PRAGMAS);
      await migrateDatabase(connection);
    }
    return connection;
  }

  async function closeConnection(): Promise<void> {
    // An invalid native handle also rejects closeAsync.
    await Promise.allSettled([connection?.closeAsync()]);
    connection = null;
  }

  return {
    enqueue(operation) {
      const result = queueTail.then(getConnection).then(operation);
      // Android can invalidate the native handle, so the operation after a failure reconnects.
      queueTail = result.catch(closeConnection);
      return result;
    },
    closeWhenIdle() {
      queueTail = queueTail.then(closeConnection);
    },
  };
}

export function createDatabase(openDatabase: () => Promise<SqlConnection>): Database {
  const listeners = new Set<() => void>();
  let queue = createOperationQueue(openDatabase);
  // Initially false, because the previous process may have ended before its vacuum.
  let isVacuumed = false;

  function writeSilently<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return queue.enqueue((connection) => {
      isVacuumed = false;
      return runTransaction(connection, operation);
    });
  }

  async function write<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const result = await writeSilently(operation);
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    read: (operation) => queue.enqueue(operation),
    write,
    writeSilently,
    vacuum: () =>
      queue.enqueue(async (connection) => {
        if (!isVacuumed) {
          // secure_delete misses the stale copies of a row that a page split leaves behind.
          await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
          isVacuumed = true;
        }
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    disconnect() {
      queue.closeWhenIdle();
      queue = createOperationQueue(openDatabase);
    },
  };
}
