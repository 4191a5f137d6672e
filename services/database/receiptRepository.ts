import { getDailyReceiptIndex } from '@/domain/receipt';
import type { SqlConnection } from '@/types/database';
import { receiptSchema, type Receipt } from '@/types/receipt';
import type { ReceiptKind } from '@/types/receiptForm';
import type { PageRequest } from '@/types/resource';

import { countRows, findRow, upsertRow } from './rows';

/** Returns one page of receipts, newest first. A null kind selects every kind. */
export function listReceipts(
  connection: SqlConnection,
  kind: ReceiptKind | null,
  { lastItem, limit }: PageRequest<Receipt>,
): Promise<Receipt[]> {
  const keyset = lastItem === null ? [] : [lastItem.createdAt, lastItem.id];
  return connection.getAllAsync<Receipt>(
    `SELECT * FROM receipts
     WHERE kind = coalesce(?, kind) ${lastItem === null ? '' : 'AND (createdAt, id) < (?, ?)'}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [kind, ...keyset, limit],
  );
}

export function findReceipt(connection: SqlConnection, id: string): Promise<Receipt | null> {
  return findRow<Receipt>(connection, 'receipts', id);
}

/** Returns the receipt with previousId only when there is no other. */
export function findRandomReceipt(
  connection: SqlConnection,
  previousId: string | null,
): Promise<Receipt | null> {
  return connection.getFirstAsync<Receipt>(
    'SELECT * FROM receipts ORDER BY id IS ?, random() LIMIT 1',
    [previousId],
  );
}

export async function findDailyReceipt(
  connection: SqlConnection,
  now: Date,
): Promise<Receipt | null> {
  const receiptCount = await countRows(connection, 'receipts');
  if (receiptCount === 0) {
    return null;
  }
  return connection.getFirstAsync<Receipt>(
    'SELECT * FROM receipts ORDER BY createdAt, id LIMIT 1 OFFSET ?',
    [getDailyReceiptIndex(now, receiptCount)],
  );
}

export async function upsertReceipt(connection: SqlConnection, receipt: Receipt): Promise<void> {
  await upsertRow(connection, 'receipts', receiptSchema.parse(receipt));
}

export async function listPhotoFileNames(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ photoUri: string }>(
    'SELECT photoUri FROM receipts WHERE photoUri IS NOT NULL',
    [],
  );
  return rows.map(({ photoUri }) => photoUri);
}
