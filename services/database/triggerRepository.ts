import { BUILT_IN_TRIGGERS } from '@/content/triggers';
import type { SqlConnection } from '@/types/database';
import { customTriggerSchema, type CustomTrigger, type Trigger } from '@/types/trigger';

import { deleteRow, upsertRow } from './rows';

export function listCustomTriggers(connection: SqlConnection): Promise<Trigger[]> {
  return connection.getAllAsync('SELECT id, label FROM custom_triggers ORDER BY createdAt, id', []);
}

/** Returns the label of every built-in and custom trigger by its id. */
export async function getTriggerLabels(connection: SqlConnection): Promise<Map<string, string>> {
  const triggers = [...BUILT_IN_TRIGGERS, ...(await listCustomTriggers(connection))];
  return new Map(triggers.map(({ id, label }) => [id, label]));
}

/** Returns the id of the trigger that has this label in any case, and inserts trigger if none has. */
export async function findOrInsertTrigger(
  connection: SqlConnection,
  trigger: CustomTrigger,
): Promise<string> {
  const row = customTriggerSchema.parse(trigger);
  for (const [id, label] of await getTriggerLabels(connection)) {
    if (label.toLowerCase() === row.label.toLowerCase()) {
      return id;
    }
  }
  await upsertRow(connection, 'custom_triggers', row);
  return row.id;
}

/** The episodes that used the trigger remain, with no trigger. */
export async function deleteCustomTrigger(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('UPDATE episodes SET triggerId = NULL WHERE triggerId = ?', [id]);
  await deleteRow(connection, 'custom_triggers', id);
}
