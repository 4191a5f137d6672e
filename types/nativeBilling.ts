import type { PurchaseResult } from './billing';

// The interfaces of modules/store-billing. Dates and durations are ISO 8601 strings.

interface UpdateEmitter {
  addListener(eventName: 'onUpdate', listener: () => void): { remove(): void };
}

export interface StoreKitProduct {
  productId: string;
  displayPrice: string;
  /** Can be true for a product that has no introductory offer. */
  isEligibleForIntroOffer: boolean;
  freeTrialPeriod: string | null;
}

interface StoreKitRenewal {
  willAutoRenew: boolean;
  /** The product and price of the next period. */
  productId: string | null;
  displayPrice: string | null;
  gracePeriodExpirationDate: string | null;
}

export interface StoreKitTransaction {
  productId: string;
  signedTransaction: string;
  /** True while subscribed or in the grace period, and false after a refund. */
  isEntitled: boolean;
  isFreeTrial: boolean;
  purchaseDate: string;
  expirationDate: string | null;
  revocationDate: string | null;
  /** Null when StoreKit could not read the subscription status. */
  renewal: StoreKitRenewal | null;
}

export interface StoreKitModule extends UpdateEmitter {
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  getLatestTransactions(productIds: string[]): Promise<StoreKitTransaction[]>;
  purchaseProduct(productId: string): Promise<Exclude<PurchaseResult, 'alreadyOwned'>>;
  syncTransactions(): Promise<void>;
}

export interface PlayOffer {
  basePlanId: string;
  offerToken: string;
  /** In chronological order. The last phase recurs. */
  pricingPhases: { formattedPrice: string; priceAmountMicros: number; billingPeriod: string }[];
}

export interface PlayProduct {
  productId: string;
  /** Each base plan, and each offer for which the user is eligible. */
  offers: PlayOffer[];
}

export interface PlayPurchase {
  productIds: string[];
  purchaseToken: string;
  /** The time of the first purchase. A renewal does not change it. */
  purchaseTimeMs: number;
  /** False while the payment is pending. */
  isPurchased: boolean;
  isAcknowledged: boolean;
  isAutoRenewing: boolean;
  /** True while paused or on hold. */
  isSuspended: boolean;
}

export interface PlayBillingModule extends UpdateEmitter {
  queryProducts(productIds: string[]): Promise<PlayProduct[]>;
  queryPurchases(): Promise<PlayPurchase[]>;
  /** Resolves to a BillingResponseCode once the purchase sheet closes. */
  launchPurchase(productId: string, offerToken: string): Promise<number>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}
