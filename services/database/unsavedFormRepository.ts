import type { z } from 'zod';

import type { SqlConnection } from '@/types/database';

import { deleteRow, findRow, upsertRow } from './rows';

export async function findUnsavedForm<Values>(
  connection: SqlConnection,
  formId: string,
  schema: z.ZodType<Values>,
): Promise<Values | null> {
  const row = await findRow<{ json: string }>(connection, 'unsaved_forms', formId);
  return row === null ? null : schema.parse(JSON.parse(row.json));
}

export function upsertUnsavedForm(
  connection: SqlConnection,
  formId: string,
  values: unknown,
): Promise<void> {
  return upsertRow(connection, 'unsaved_forms', { id: formId, json: JSON.stringify(values) });
}

export function deleteUnsavedForm(connection: SqlConnection, formId: string): Promise<void> {
  return deleteRow(connection, 'unsaved_forms', formId);
}
