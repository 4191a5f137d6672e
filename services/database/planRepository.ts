import { STARTER_PLANS } from '@/content/starterPlans';
import { getNextUpdatedAt, listRestorableStarters, type PlanDetail } from '@/domain/plan';
import type { SqlConnection } from '@/types/database';
import type { Category } from '@/types/episode';
import { planSchema, type Plan } from '@/types/plan';

import { findRow, upsertRow } from './rows';

// SQLite sorts NULL last here, so a starter that was never edited follows every edited plan.
const LATEST_EDIT_FIRST = 'ORDER BY updatedAt DESC, id';

export type PlanRow = Omit<Plan, 'steps' | 'isStarter'> & { steps: string; isStarter: number };

function toPlanRow(plan: Plan): PlanRow {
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
    `SELECT * FROM plans WHERE triggerCategory = ? ${LATEST_EDIT_FIRST} LIMIT 1`,
    [category],
  );
  return row === null ? STARTER_PLANS[category] : parsePlanRow(row);
}

/** Returns every plan. The first one of each category is the one that SOS shows. */
export async function listPlans(connection: SqlConnection): Promise<Plan[]> {
  const rows = await connection.getAllAsync<PlanRow>(
    `SELECT * FROM plans ${LATEST_EDIT_FIRST}`,
    [],
  );
  return rows.map(parsePlanRow);
}

export async function findPlanDetail(
  connection: SqlConnection,
  id: string,
): Promise<PlanDetail | null> {
  const row = await findRow<PlanRow>(connection, 'plans', id);
  if (row === null) {
    return null;
  }
  const sosPlan = await getSosPlan(connection, row.triggerCategory);
  return { plan: parsePlanRow(row), isShownInSos: sosPlan.id === id };
}

/** Stores plan as the most recently edited one of its category. */
export async function upsertSosPlan(
  connection: SqlConnection,
  plan: Plan,
  now: Date,
): Promise<void> {
  const latestPlan = await getSosPlan(connection, plan.triggerCategory);
  await upsertPlan(connection, { ...plan, updatedAt: getNextUpdatedAt(latestPlan.updatedAt, now) });
}

/** Restores each deleted or edited starter. An edited one is first kept as the user's own plan. */
export async function restoreStarterPlans(
  connection: SqlConnection,
  generateId: () => string,
): Promise<void> {
  const plans = await listPlans(connection);
  for (const starter of listRestorableStarters(plans)) {
    const editedPlan = plans.find((plan) => plan.id === starter.id);
    if (editedPlan !== undefined) {
      await upsertPlan(connection, { ...editedPlan, id: generateId(), isStarter: false });
    }
    await upsertPlan(connection, starter);
  }
}
