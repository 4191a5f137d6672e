import type { Entitlement } from '@/contract/entitlement';
import { BUNDLE_ID, findBillingPeriod } from '@/contract/products';
import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';

import type { AppleConfig } from '../config';
import { buildEntitlement, type Purchase, type PurchaseVerifier } from './purchase';

const ENVIRONMENTS = ['production', 'sandbox'] as const;
const IS_REVOCATION_CHECK_ENABLED = true;

interface AppleClient {
  verifier: SignedDataVerifier;
  api: Pick<AppStoreServerAPIClient, 'getAllSubscriptionStatuses'>;
}

type AppleClients = Record<Purchase['environment'], AppleClient>;

/** Only these two environments: for Xcode and LocalTesting the library checks no signature. */
export function createAppleClients(config: AppleConfig): AppleClients {
  const createClient = (environment: Environment): AppleClient => ({
    verifier: new SignedDataVerifier(
      config.rootCertificates,
      IS_REVOCATION_CHECK_ENABLED,
      environment,
      BUNDLE_ID,
      config.appId,
    ),
    api: new AppStoreServerAPIClient(
      config.privateKey,
      config.keyId,
      config.issuerId,
      BUNDLE_ID,
      environment,
    ),
  });
  return {
    production: createClient(Environment.PRODUCTION),
    sandbox: createClient(Environment.SANDBOX),
  };
}

/** Returns null for a forged transaction, or one of another app or environment. */
async function decodeProof(
  { verifier }: AppleClient,
  signedTransaction: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    if (
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ) {
      return null;
    }
    throw error;
  }
}

async function fetchLastTransaction(
  { api }: AppleClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) {
      return undefined;
    }
    throw error;
  }
}

function mapSubscription(
  status: LastTransactionsItem['status'],
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
  now: Date,
): Entitlement | null {
  const plan = findBillingPeriod(transaction.productId);
  if (plan === null) {
    return null;
  }
  const isInGrace = status === Status.BILLING_GRACE_PERIOD;
  const periodEndMs = isInGrace
    ? renewal.gracePeriodExpiresDate
    : (transaction.revocationDate ?? transaction.expiresDate);
  const state = {
    plan,
    hasAccess: status === Status.ACTIVE || isInGrace,
    isFreeTrial:
      status === Status.ACTIVE && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    periodEnd: periodEndMs === undefined ? null : new Date(periodEndMs),
  };
  return buildEntitlement(state, now);
}

async function fetchEntitlement(
  client: AppleClient,
  originalTransactionId: string,
  now: Date,
): Promise<Entitlement | null> {
  const item = await fetchLastTransaction(client, originalTransactionId);
  if (item === undefined) {
    return null;
  }
  const [transaction, renewal] = await Promise.all([
    client.verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? ''),
    client.verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? ''),
  ]);
  return mapSubscription(item.status, transaction, renewal, now);
}

export function createAppleVerifier(clients: AppleClients): PurchaseVerifier {
  return {
    async verifyProof(signedTransaction, now) {
      for (const environment of ENVIRONMENTS) {
        const transaction = await decodeProof(clients[environment], signedTransaction);
        const reference = transaction?.originalTransactionId;
        if (reference !== undefined && findBillingPeriod(transaction?.productId) !== null) {
          // A signature stays valid after a refund or expiry, so only the API gives the state.
          const entitlement = await fetchEntitlement(clients[environment], reference, now);
          return entitlement === null
            ? null
            : { store: 'apple', reference, environment, replacedReference: null, entitlement };
        }
      }
      return null;
    },
    fetchEntitlement: ({ environment, reference }, now) =>
      fetchEntitlement(clients[environment], reference, now),
  };
}
