import type { Entitlement } from '@/contract/entitlement';

import type { Queryable } from './database';
import type { Purchase } from '../purchases/purchase';

/** A row of purchases as to_json returns it. */
interface PurchaseRow {
  store: Purchase['store'];
  reference: string;
  environment: Purchase['environment'];
  replaced_reference: string | null;
  status: Entitlement['status'];
  plan: Entitlement['plan'];
  trial_ends_at: string | null;
  current_period_end: string | null;
  checked_at: string;
}

export interface Account {
  id: string;
  purchases: Purchase[];
}

function mapPurchaseRow(row: PurchaseRow): Purchase {
  return {
    store: row.store,
    reference: row.reference,
    environment: row.environment,
    replacedReference: row.replaced_reference,
    entitlement: {
      status: row.status,
      plan: row.plan,
      trialEndsAt: row.trial_ends_at && new Date(row.trial_ends_at).toISOString(),
      currentPeriodEnd: row.current_period_end && new Date(row.current_period_end).toISOString(),
      checkedAt: new Date(row.checked_at).toISOString(),
    },
  };
}

/** Returns the account of an unexpired session, with its purchases, in one query. */
export async function findAccountWithPurchases(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<Account | null> {
  // The driver parses one JSON column faster than nine typed ones.
  const rows = await database.query<{ account_id: string; purchase: PurchaseRow | null }>(
    `SELECT sessions.account_id, to_json(purchases) AS purchase
     FROM sessions
     LEFT JOIN purchases ON purchases.account_id = sessions.account_id AND NOT is_retired
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
    'find_account_with_purchases',
  );
  if (rows[0] === undefined) {
    return null;
  }
  return {
    id: rows[0].account_id,
    purchases: rows.flatMap(({ purchase }) => (purchase === null ? [] : mapPurchaseRow(purchase))),
  };
}

function listPurchaseValues({ store, reference, entitlement }: Purchase): unknown[] {
  const { status, plan, trialEndsAt, currentPeriodEnd, checkedAt } = entitlement;
  return [store, reference, status, plan, trialEndsAt, currentPeriodEnd, checkedAt];
}

/** Returns false, and changes nothing, when another account holds the purchase. */
export async function upsertPurchase(
  database: Queryable,
  accountId: string,
  purchase: Purchase,
): Promise<boolean> {
  const rows = await database.query(
    `INSERT INTO purchases (store, reference, status, plan, trial_ends_at, current_period_end,
       checked_at, account_id, environment, replaced_reference)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (store, reference) DO UPDATE
       SET status = $3, plan = $4, trial_ends_at = $5, current_period_end = $6, checked_at = $7
       WHERE purchases.account_id = $8
     RETURNING reference`,
    [...listPurchaseValues(purchase), accountId, purchase.environment, purchase.replacedReference],
  );
  return rows.length > 0;
}

/** Keeps the stored state when a concurrent request has written a newer one. */
export async function updatePurchase(database: Queryable, purchase: Purchase): Promise<void> {
  await database.query(
    `UPDATE purchases
     SET status = $3, plan = $4, trial_ends_at = $5, current_period_end = $6, checked_at = $7
     WHERE store = $1 AND reference = $2 AND checked_at <= $7`,
    listPurchaseValues(purchase),
  );
}

export async function retireReplacedPurchase(
  database: Queryable,
  purchase: Purchase,
): Promise<void> {
  await database.query(
    'UPDATE purchases SET is_retired = true WHERE store = $1 AND reference = $2',
    [purchase.store, purchase.replacedReference],
  );
}

export async function isPurchaseReplaced(
  database: Queryable,
  purchase: Purchase,
): Promise<boolean> {
  const rows = await database.query(
    'SELECT 1 FROM purchases WHERE store = $1 AND replaced_reference = $2',
    [purchase.store, purchase.reference],
  );
  return rows.length > 0;
}
