import type { SqlConnection } from '@/types/database';
import { safetyPlanItemSchema, type SafetyPlanItem, type SafetyPlanPart } from '@/types/safetyPlan';

import { upsertRow } from './rows';

export function listSafetyPlanItems(connection: SqlConnection): Promise<SafetyPlanItem[]> {
  return connection.getAllAsync<SafetyPlanItem>(
    'SELECT * FROM safety_plan_items ORDER BY sortIndex, id',
    [],
  );
}

export async function replacePartItems(
  connection: SqlConnection,
  part: SafetyPlanPart,
  items: SafetyPlanItem[],
): Promise<void> {
  await connection.runAsync('DELETE FROM safety_plan_items WHERE part = ?', [part]);
  for (const item of items) {
    await upsertRow(connection, 'safety_plan_items', safetyPlanItemSchema.parse(item));
  }
}
