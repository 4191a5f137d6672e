import {
  buildEmptyEntitlement,
  hasSubscribedStatus,
  type Entitlement,
} from '@/contract/entitlement';
import type { PurchaseProof } from '@/contract/products';
import type { FastifyBaseLogger } from 'fastify';

import {
  isPurchaseReplaced,
  retireReplacedPurchase,
  updatePurchase,
  upsertPurchase,
} from '../database/purchaseRepository';
import type { ServerDependencies } from '../dependencies';
import { describeError, HttpError } from '../errors';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../time';
import { awaitUpstream } from '../upstream';
import type { Purchase, PurchaseVerifier } from './purchase';

const MAX_AGE_MS = HOUR_MS;
const STORE_TIMEOUT_MS = 6 * SECOND_MS;
const STORE_NAMES = { apple: 'The App Store', google: 'Google Play' };

type Dependencies = Pick<ServerDependencies, 'database' | 'getNow' | 'verifiers'>;

function getPeriodEndMs({ currentPeriodEnd }: Entitlement): number {
  return currentPeriodEnd === null ? 0 : Date.parse(currentPeriodEnd);
}

function isStale(entitlement: Entitlement, now: Date): boolean {
  const hasPeriodEnded =
    hasSubscribedStatus(entitlement) && getPeriodEndMs(entitlement) <= now.getTime();
  return hasPeriodEnded || addMilliseconds(new Date(entitlement.checkedAt), MAX_AGE_MS) <= now;
}

function getVerifier({ verifiers }: Dependencies, store: Purchase['store']): PurchaseVerifier {
  const verifier = verifiers[store];
  if (verifier === null) {
    throw new HttpError('unavailable', `No credentials are configured for the store ${store}`);
  }
  return verifier;
}

/** Prefers a purchase that grants access, then the one whose period ends last. */
export function selectEntitlement(purchases: Purchase[], now: Date): Entitlement {
  const entitlements = purchases
    .map((purchase) => purchase.entitlement)
    .sort((first, second) => getPeriodEndMs(second) - getPeriodEndMs(first));
  return entitlements.find(hasSubscribedStatus) ?? entitlements[0] ?? buildEmptyEntitlement(now);
}

/** Asks the store about a stale purchase. In an outage it keeps its state and its checkedAt. */
export async function refreshPurchase(
  dependencies: Dependencies,
  purchase: Purchase,
  logger: FastifyBaseLogger,
): Promise<Purchase> {
  const now = dependencies.getNow();
  if (!isStale(purchase.entitlement, now)) {
    return purchase;
  }
  try {
    const query = getVerifier(dependencies, purchase.store).fetchEntitlement(purchase, now);
    const entitlement = await awaitUpstream(STORE_NAMES[purchase.store], query, STORE_TIMEOUT_MS);
    const refreshedPurchase: Purchase = {
      ...purchase,
      entitlement: entitlement ?? {
        ...purchase.entitlement,
        status: 'expired',
        checkedAt: now.toISOString(),
      },
    };
    await updatePurchase(dependencies.database, refreshedPurchase);
    return refreshedPurchase;
  } catch (error) {
    logger.error(
      { store: purchase.store, cause: describeError(error) },
      'Failed to refresh a purchase',
    );
    return purchase;
  }
}

/** Verifies proof with its store, and saves the purchase for accountId. */
export async function linkPurchase(
  dependencies: Dependencies,
  accountId: string,
  proof: PurchaseProof,
): Promise<void> {
  const proofText = proof.store === 'apple' ? proof.signedTransaction : proof.purchaseToken;
  const query = getVerifier(dependencies, proof.store).verifyProof(
    proofText,
    dependencies.getNow(),
  );
  const purchase = await awaitUpstream(STORE_NAMES[proof.store], query, STORE_TIMEOUT_MS);
  if (purchase === null) {
    throw new HttpError('invalidProof', 'The store did not confirm the purchase');
  }
  await dependencies.database.runTransaction(async (transaction) => {
    if (await isPurchaseReplaced(transaction, purchase)) {
      throw new HttpError('invalidProof', 'A newer purchase has replaced this purchase');
    }
    if (!(await upsertPurchase(transaction, accountId, purchase))) {
      throw new HttpError('conflict', 'The purchase is linked to another account');
    }
    await retireReplacedPurchase(transaction, purchase);
  });
}
