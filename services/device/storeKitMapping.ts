import { BILLING_PERIODS } from '@/content/subscription';
import { buildEmptyEntitlement, getSubscribedStatus } from '@/contract/entitlement';
import { findBillingPeriod, PRODUCT_IDS } from '@/contract/products';
import { parseTrialDays } from '@/domain/billingPeriod';
import { toCachedEntitlement } from '@/domain/entitlement';
import type { BillingPlan, CachedEntitlement, StoreEntitlement } from '@/types/billing';
import type { StoreKitProduct, StoreKitTransaction } from '@/types/nativeBilling';

export function mapStoreKitPlans(products: StoreKitProduct[]): BillingPlan[] {
  return BILLING_PERIODS.flatMap((period) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[period]);
    if (product === undefined) {
      return [];
    }
    const { displayPrice, isEligibleForIntroOffer, freeTrialPeriod } = product;
    const hasTrial = isEligibleForIntroOffer && freeTrialPeriod !== null;
    return [
      { period, price: displayPrice, trialDays: hasTrial ? parseTrialDays(freeTrialPeriod) : null },
    ];
  });
}

function mapTransaction(transaction: StoreKitTransaction): Partial<CachedEntitlement> {
  const { productId, isEntitled, isFreeTrial, expirationDate, revocationDate, renewal } =
    transaction;
  const plan = findBillingPeriod(productId);
  if (isEntitled) {
    return {
      // An unknown renewal counts as renewing, so that the reminder never denies a coming charge.
      status: getSubscribedStatus({ isFreeTrial, willRenew: renewal?.willAutoRenew ?? true }),
      plan,
      trialEndsAt: isFreeTrial ? expirationDate : null,
      currentPeriodEnd: expirationDate,
      // After a plan change, the renewal price belongs to the other plan.
      price: renewal?.productId === productId ? renewal.displayPrice : null,
      gracePeriodEnd: renewal?.gracePeriodExpirationDate ?? null,
    };
  }
  // Offline, a renewal that the device has not received looks like an expiry.
  if (renewal === null && revocationDate === null) {
    throw new Error(`StoreKit returned no subscription status for productId ${productId}`);
  }
  return { status: 'expired', plan, currentPeriodEnd: revocationDate ?? expirationDate };
}

export function mapStoreKitEntitlement(
  transactions: StoreKitTransaction[],
  now: Date,
): StoreEntitlement {
  const emptyEntitlement = toCachedEntitlement(buildEmptyEntitlement(now), 'store');
  const [newestTransaction] = [...transactions].sort(
    (first, second) => Date.parse(second.purchaseDate) - Date.parse(first.purchaseDate),
  );
  const transaction = transactions.find(({ isEntitled }) => isEntitled) ?? newestTransaction;
  if (transaction === undefined) {
    return { entitlement: emptyEntitlement, proof: null };
  }
  return {
    entitlement: { ...emptyEntitlement, ...mapTransaction(transaction) },
    proof: { store: 'apple', signedTransaction: transaction.signedTransaction },
  };
}
