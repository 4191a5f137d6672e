import { BILLING_PERIODS } from '@/content/subscription';
import type { BillingPeriod } from '@/contract/entitlement';
import { PRODUCT_IDS } from '@/contract/products';
import type { BillingService } from '@/types/billing';
import type { PlayBillingModule, PlayPurchase } from '@/types/nativeBilling';
import type { Services } from '@/types/services';
import { ignoreRejection } from '@/utils/promises';

import {
  mapPlayEntitlement,
  savedOfferSchema,
  selectPlayOffer,
  type SavedOffer,
} from './playMapping';

const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
// Delete all keeps this key: billing continues, and the trial reminder needs the offer.
const SAVED_OFFER_KEY = 'billing.playOffer';

function hasCompletedPurchase(purchases: PlayPurchase[]): boolean {
  return purchases.some(({ isPurchased }) => isPurchased);
}

export function createPlayBilling(
  play: PlayBillingModule,
  { clock, keyValueStorage }: Pick<Services, 'clock' | 'keyValueStorage'>,
): BillingService {
  async function readSavedOffer(): Promise<SavedOffer | null> {
    const json = await keyValueStorage.getItem(SAVED_OFFER_KEY);
    return json === null ? null : savedOfferSchema.parse(JSON.parse(json));
  }

  /** Play refunds a purchase that stays unacknowledged for 3 days, so every query acknowledges. */
  async function syncPurchases(): Promise<PlayPurchase[]> {
    const purchases = await play.queryPurchases();
    purchases
      .filter(({ isPurchased, isAcknowledged }) => isPurchased && !isAcknowledged)
      .forEach(({ purchaseToken }) => ignoreRejection(play.acknowledgePurchase(purchaseToken)));
    return purchases;
  }

  async function launchPurchase(period: BillingPeriod): Promise<number> {
    const productId = PRODUCT_IDS[period];
    const offer = selectPlayOffer(await play.queryProducts([productId]), period);
    if (offer === null) {
      throw new Error(`Play lists no offer for productId ${productId}`);
    }
    const savedOffer: SavedOffer = { ...offer.plan, savedAtMs: clock.getNow().getTime() };
    await keyValueStorage.setItem(SAVED_OFFER_KEY, JSON.stringify(savedOffer));
    return play.launchPurchase(productId, offer.offerToken);
  }

  return {
    storeId: 'google',

    async getPlans() {
      const products = await play.queryProducts(Object.values(PRODUCT_IDS));
      return BILLING_PERIODS.flatMap((period) => selectPlayOffer(products, period)?.plan ?? []);
    },

    async purchase(period) {
      // The plans are separate products, so Play would sell a second one beside the first.
      const purchases = await syncPurchases();
      if (purchases.length > 0) {
        return hasCompletedPurchase(purchases) ? 'alreadyOwned' : 'pending';
      }
      const responseCode = await launchPurchase(period);
      switch (responseCode) {
        case RESPONSE_CODES.ok:
          return hasCompletedPurchase(await syncPurchases()) ? 'purchased' : 'pending';
        case RESPONSE_CODES.userCanceled:
          return 'cancelled';
        case RESPONSE_CODES.itemAlreadyOwned:
          return 'alreadyOwned';
        default:
          throw new Error(`Play purchase failed with responseCode ${responseCode}`);
      }
    },

    async restore() {
      await syncPurchases();
    },

    async getEntitlement() {
      const purchases = await syncPurchases();
      // The offer only adds dates and a price, so a failed read must not withhold access.
      const [savedOffer] = await Promise.allSettled([readSavedOffer()]);
      return mapPlayEntitlement(
        purchases,
        savedOffer.status === 'fulfilled' ? savedOffer.value : null,
        clock.getNow(),
      );
    },

    subscribeToUpdates(listener) {
      const subscription = play.addListener('onUpdate', listener);
      return () => subscription.remove();
    },
  };
}
