import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';

import { HttpError } from '../errors';
import { SECOND_MS } from '../time';

const TIMEOUT_MS = 4 * SECOND_MS;
/** SQLSTATE classes: connection, authorization, missing database, resources, shutdown. */
const OUTAGE_CODE_PATTERN = /^(08|28|3D|53|57)/;

export interface Queryable {
  /** PostgreSQL parses and plans a statement with a name once per connection. */
  query<Row extends QueryResultRow>(sql: string, values?: unknown[], name?: string): Promise<Row[]>;
}

export interface Database extends Queryable {
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function rethrowDriverError(error: unknown): never {
  if (error instanceof DatabaseError && !OUTAGE_CODE_PATTERN.test(error.code ?? '')) {
    throw error;
  }
  throw new HttpError('unavailable', 'PostgreSQL is unavailable', { cause: error });
}

function createQueryable(client: Pool | PoolClient): Queryable {
  return {
    query: (text, values, name) =>
      client.query({ text, values, name }).then(({ rows }) => rows, rethrowDriverError),
  };
}

export function createDatabase(connectionString: string): Database {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // A dropped connection emits an error event, which ends the process unless it has a listener.
  // The pool replaces the connection, and a query in progress rejects by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    ...createQueryable(pool),
    close: () => pool.end(),
    async runTransaction(operation) {
      const client = await pool.connect().catch(rethrowDriverError);
      const transaction = createQueryable(client);
      try {
        await transaction.query('BEGIN');
        const result = await operation(transaction);
        await transaction.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        await client.query('ROLLBACK').then(
          () => client.release(),
          (rollbackError: Error) => client.release(rollbackError),
        );
        throw error;
      }
    },
  };
}
