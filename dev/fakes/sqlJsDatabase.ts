import type { SqlConnection, SqlValue } from '@/types/database';
import initSqlJs from 'sql.js';

interface SqlJsDatabase {
  /** Every connection shares one in-memory file, which outlives closeAsync. */
  openDatabase(): Promise<SqlConnection>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Returns the file's bytes. sql.js reopens the file for this, which resets every pragma. */
  exportBytes(): Uint8Array;
}

/** Real SQLite under Node, for tests and benchmarks. */
export async function createSqlJsDatabase(): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = database.prepare(sql, parameters);
    const rows: Row[] = [];
    try {
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
    } finally {
      statement.free();
    }
    return rows;
  }

  const connection: SqlConnection = {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows<Row>(sql, parameters)[0] ?? null,
    closeAsync: async () => undefined,
  };

  return { openDatabase: async () => connection, selectRows, exportBytes: () => database.export() };
}
