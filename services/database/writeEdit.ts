import type { Database, SqlOperation } from '@/types/database';

type TextEdit = [storedText: string | null, editedText: string | null];

/** Erases only when an edit removes text, because the time of an erase grows with the database. */
export function writeEdit<Result>(
  database: Database,
  textEdits: TextEdit[],
  operation: SqlOperation<Result>,
): Promise<Result> {
  const hasRemovedText = textEdits.some(
    ([storedText, editedText]) => !(editedText ?? '').includes(storedText ?? ''),
  );
  return hasRemovedText ? database.erase(operation) : database.write(operation);
}
