import { z } from 'zod';

import { DAY_MS } from '@/constants/time';
import {
  buildEmptyEntitlement,
  getSubscribedStatus,
  type BillingPeriod,
} from '@/contract/entitlement';
import { findBillingPeriod, PRODUCT_IDS } from '@/contract/products';
import { getNextRenewal, parseTrialDays } from '@/domain/billingPeriod';
import { toCachedEntitlement } from '@/domain/entitlement';
import {
  billingPlanSchema,
  type BillingPlan,
  type CachedEntitlement,
  type StoreEntitlement,
} from '@/types/billing';
import type { PlayOffer, PlayProduct, PlayPurchase } from '@/types/nativeBilling';

// A pending payment can complete days after the purchase sheet closed.
const OFFER_MATCH_WINDOW_MS = 3 * DAY_MS;

/** The terms last shown in the purchase sheet. A Play purchase has no price, trial or end date. */
export const savedOfferSchema = billingPlanSchema.extend({ savedAtMs: z.number() });
export type SavedOffer = z.infer<typeof savedOfferSchema>;

interface PurchasableOffer {
  plan: BillingPlan;
  offerToken: string;
}

/** Returns null for an offer that the paywall cannot describe, such as a discounted first period. */
function mapOffer(
  { offerToken, pricingPhases }: PlayOffer,
  period: BillingPeriod,
): PurchasableOffer | null {
  const [firstPhase, secondPhase] = pricingPhases;
  if (firstPhase === undefined || pricingPhases.length > 2) {
    return null;
  }
  if (secondPhase === undefined) {
    return { offerToken, plan: { period, price: firstPhase.formattedPrice, trialDays: null } };
  }
  const trialDays = parseTrialDays(firstPhase.billingPeriod);
  if (firstPhase.priceAmountMicros > 0 || trialDays === null) {
    return null;
  }
  return { offerToken, plan: { period, price: secondPhase.formattedPrice, trialDays } };
}

/** Prefers the free trial to the base plan. The id of each base plan equals its period. */
export function selectPlayOffer(
  products: PlayProduct[],
  period: BillingPeriod,
): PurchasableOffer | null {
  const product = products.find(({ productId }) => productId === PRODUCT_IDS[period]);
  const offers = (product?.offers ?? [])
    .filter(({ basePlanId }) => basePlanId === period)
    .map((offer) => mapOffer(offer, period))
    .filter((offer) => offer !== null);
  return offers.find(({ plan }) => plan.trialDays !== null) ?? offers[0] ?? null;
}

function mapPurchase(
  { productIds, purchaseTimeMs, isAutoRenewing, isSuspended }: PlayPurchase,
  savedOffer: SavedOffer | null,
  now: Date,
): Partial<CachedEntitlement> {
  const plan = productIds.map(findBillingPeriod).find((period) => period !== null) ?? null;
  if (isSuspended) {
    return { status: 'expired', plan };
  }
  if (
    savedOffer?.period !== plan ||
    Math.abs(purchaseTimeMs - savedOffer.savedAtMs) > OFFER_MATCH_WINDOW_MS
  ) {
    // The purchase was made elsewhere. With its trial unknown, any date could be a week off.
    const status = getSubscribedStatus({ isFreeTrial: false, willRenew: isAutoRenewing });
    return { status, plan, areDatesEstimated: true };
  }

  const { period, price, trialDays } = savedOffer;
  const firstBillingDate = new Date(purchaseTimeMs + (trialDays ?? 0) * DAY_MS);
  // The device's clock can be behind Play's.
  const storeNow = new Date(Math.max(now.getTime(), purchaseTimeMs));
  const isFreeTrial = storeNow < firstBillingDate;
  return {
    status: getSubscribedStatus({ isFreeTrial, willRenew: isAutoRenewing }),
    plan,
    trialEndsAt: isFreeTrial ? firstBillingDate.toISOString() : null,
    currentPeriodEnd: getNextRenewal(firstBillingDate, period, storeNow).toISOString(),
    price,
    areDatesEstimated: true,
  };
}

export function mapPlayEntitlement(
  purchases: PlayPurchase[],
  savedOffer: SavedOffer | null,
  now: Date,
): StoreEntitlement {
  const emptyEntitlement = toCachedEntitlement(buildEmptyEntitlement(now), 'store');
  const completedPurchases = purchases.filter(({ isPurchased }) => isPurchased);
  const purchase =
    completedPurchases.find(({ isSuspended }) => !isSuspended) ?? completedPurchases[0];
  if (purchase === undefined) {
    return { entitlement: emptyEntitlement, proof: null };
  }
  return {
    entitlement: { ...emptyEntitlement, ...mapPurchase(purchase, savedOffer, now) },
    proof: { store: 'google', purchaseToken: purchase.purchaseToken },
  };
}
