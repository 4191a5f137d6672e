import type { SlipTotals } from '@/domain/permissionSlip';
import type { SqlConnection } from '@/types/database';
import { permissionSlipSchema, type PermissionSlip } from '@/types/permissionSlip';
import type { PageRequest } from '@/types/resource';

import { countRows, selectNumber, upsertRow } from './rows';

/** Returns one page of slips, newest first. */
export function listSlips(
  connection: SqlConnection,
  { lastItem, limit }: PageRequest<PermissionSlip>,
): Promise<PermissionSlip[]> {
  const keyset = lastItem === null ? [] : [lastItem.createdAt, lastItem.id];
  return connection.getAllAsync<PermissionSlip>(
    `SELECT * FROM permission_slips ${lastItem === null ? '' : 'WHERE (createdAt, id) < (?, ?)'}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...keyset, limit],
  );
}

export async function getSlipTotals(connection: SqlConnection): Promise<SlipTotals> {
  return {
    slipCount: await countRows(connection, 'permission_slips'),
    usedCount: await selectNumber(connection, 'SELECT total(usedCount) FROM permission_slips'),
  };
}

export async function upsertSlip(connection: SqlConnection, slip: PermissionSlip): Promise<void> {
  await upsertRow(connection, 'permission_slips', permissionSlipSchema.parse(slip));
}

export async function incrementUsedCount(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('UPDATE permission_slips SET usedCount = usedCount + 1 WHERE id = ?', [
    id,
  ]);
}
