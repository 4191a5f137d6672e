export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs operations one at a time. An operation must not call Database again: it would deadlock. */
export interface Database {
  read<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs operation in a transaction and notifies subscribers after the commit. */
  write<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Like write, without notifying. For data that no list or total shows. */
  writeSilently<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Rewrites the file without deleted or replaced text. Its time grows with the file's size. */
  vacuum(): Promise<void>;
  subscribe(listener: () => void): () => void;
  /** Abandons the connection, even when an operation hangs. The next operation opens a new one. */
  disconnect(): void;
}
