import { STARTER_PLANS } from '@/content/starterPlans';
import type { SqlConnection } from '@/types/database';
import type { Category } from '@/types/episode';
import { planSchema, type Plan } from '@/types/plan';

import { upsertRow } from './rows';

export type PlanRow = Omit<Plan, 'steps' | 'isStarter'> & { steps: string; isStarter: number };

export function toPlanRow(plan: Plan): PlanRow {
  return { ...plan, steps: JSON.stringify(plan.steps), isStarter: Number(plan.isStarter) };
}

export function parsePlanRow(row: PlanRow): Plan {
  return planSchema.parse({ ...row, steps: JSON.parse(row.steps), isStarter: row.isStarter === 1 });
}

export async function upsertPlan(connection: SqlConnection, plan: Plan): Promise<void> {
  await upsertRow(connection, 'plans', toPlanRow(planSchema.parse(plan)));
}

export async function insertStarterPlans(connection: SqlConnection): Promise<void> {
  for (const plan of Object.values(STARTER_PLANS)) {
    await upsertPlan(connection, plan);
  }
}

/** Returns the most recently edited plan of category, or else its bundled starter. */
export async function getSosPlan(connection: SqlConnection, category: Category): Promise<Plan> {
  const row = await connection.getFirstAsync<PlanRow>(
    'SELECT * FROM plans WHERE triggerCategory = ? ORDER BY updatedAt DESC, id LIMIT 1',
    [category],
  );
  return row === null ? STARTER_PLANS[category] : parsePlanRow(row);
}
