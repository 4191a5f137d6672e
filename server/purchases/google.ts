import type { Entitlement } from '@/contract/entitlement';
import { BUNDLE_ID, findBillingPeriod } from '@/contract/products';
import { gaxios, JWT, type AuthClient } from 'google-auth-library';
import { z } from 'zod';

import type { GoogleConfig } from '../config';
import { buildEntitlement, type PurchaseVerifier } from './purchase';

/** Google answers 410 from 60 days after a subscription has expired. */
const GONE_STATUS = 410;
const INVALID_TOKEN_STATUSES = [400, 404, GONE_STATUS];
const ACCESS_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().nullish(),
  testPurchase: z.object({}).nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().nullish(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).nullish(),
      offerPhase: z.object({ freeTrial: z.object({}).nullish() }).nullish(),
    }),
  ),
});
type Subscription = z.infer<typeof subscriptionSchema>;

interface GoogleClient {
  auth: AuthClient;
  apiUrl: string;
}

export function createGoogleClient({ clientEmail, privateKey }: GoogleConfig): GoogleClient {
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  return {
    auth: new JWT({ email: clientEmail, key: privateKey, scopes }),
    apiUrl: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
  };
}

/** Calls purchases.subscriptionsv2.get. Resolves to null on one of missingStatuses. */
async function fetchSubscription(
  { auth, apiUrl }: GoogleClient,
  purchaseToken: string,
  missingStatuses: number[],
): Promise<Subscription | null> {
  const tokensUrl = `${apiUrl}/applications/${BUNDLE_ID}/purchases/subscriptionsv2/tokens`;
  // Outside the try block, because rejected credentials also give the status 400.
  await auth.getAccessToken();
  try {
    const { data } = await auth.request({
      url: `${tokensUrl}/${encodeURIComponent(purchaseToken)}`,
    });
    return subscriptionSchema.parse(data);
  } catch (error) {
    if (error instanceof gaxios.GaxiosError && missingStatuses.includes(error.status ?? 0)) {
      return null;
    }
    throw error;
  }
}

function mapSubscription(
  { subscriptionState, lineItems }: Subscription,
  now: Date,
): Entitlement | null {
  // A deferred plan change lists both plans. The one in effect has the latest expiryTime.
  const [item] = lineItems.toSorted(
    (first, second) => (second.expiryTime?.getTime() ?? 0) - (first.expiryTime?.getTime() ?? 0),
  );
  const plan = findBillingPeriod(item?.productId);
  if (item === undefined || plan === null || UNPAID_STATES.includes(subscriptionState)) {
    return null;
  }
  const periodEnd = item.expiryTime ?? null;
  const isCanceledBeforeExpiry =
    subscriptionState === 'SUBSCRIPTION_STATE_CANCELED' && periodEnd !== null && now < periodEnd;
  const state = {
    plan,
    hasAccess: ACCESS_STATES.includes(subscriptionState) || isCanceledBeforeExpiry,
    isFreeTrial: Boolean(item.offerPhase?.freeTrial),
    willRenew: item.autoRenewingPlan?.autoRenewEnabled === true,
    periodEnd,
  };
  return buildEntitlement(state, now);
}

export function createGoogleVerifier(client: GoogleClient): PurchaseVerifier {
  return {
    async verifyProof(purchaseToken, now) {
      const subscription = await fetchSubscription(client, purchaseToken, INVALID_TOKEN_STATUSES);
      const entitlement = subscription && mapSubscription(subscription, now);
      if (subscription === null || entitlement === null) {
        return null;
      }
      return {
        store: 'google',
        reference: purchaseToken,
        environment: subscription.testPurchase ? 'sandbox' : 'production',
        replacedReference: subscription.linkedPurchaseToken ?? null,
        entitlement,
      };
    },
    async fetchEntitlement({ reference }, now) {
      const subscription = await fetchSubscription(client, reference, [GONE_STATUS]);
      return subscription && mapSubscription(subscription, now);
    },
  };
}
