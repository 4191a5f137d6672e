import { cachedEntitlementSchema } from '@/types/billing';

import { createStoreKitBilling } from './storeKitBilling';

const YEARLY_ID = 'app.leeward.plus.yearly';
const MONTHLY_ID = 'app.leeward.plus.monthly';
const PRODUCT = {
  productId: YEARLY_ID,
  displayPrice: '$39.99',
  isEligibleForIntroOffer: true,
  freeTrialPeriod: 'P1W',
};
const RENEWAL = {
  willAutoRenew: true,
  productId: YEARLY_ID,
  displayPrice: '$39.99',
  gracePeriodExpirationDate: null,
};
const TRIAL_TRANSACTION = {
  productId: YEARLY_ID,
  signedTransaction: 'header.payload.signature',
  isEntitled: true,
  isFreeTrial: true,
  purchaseDate: '2027-01-08T09:00:00Z',
  expirationDate: '2027-01-15T09:00:00Z',
  revocationDate: null,
  renewal: RENEWAL,
};

function createBilling(storeKit) {
  return createStoreKitBilling(storeKit, { getNow: () => new Date('2027-01-08T10:00:00Z') });
}

function getEntitlement(...overridesList) {
  const transactions = overridesList.map((overrides) => ({ ...TRIAL_TRANSACTION, ...overrides }));
  return createBilling({ getLatestTransactions: async () => transactions }).getEntitlement();
}

describe('getPlans', () => {
  it('lists the yearly plan first, whatever order StoreKit uses', async () => {
    const products = [{ ...PRODUCT, productId: MONTHLY_ID, displayPrice: '$5.99' }, PRODUCT];

    expect(await createBilling({ getProducts: async () => products }).getPlans()).toEqual([
      { period: 'yearly', price: '$39.99', trialDays: 7 },
      { period: 'monthly', price: '$5.99', trialDays: 7 },
    ]);
  });

  it.each([{ isEligibleForIntroOffer: false }, { freeTrialPeriod: null }])(
    'promises no trial with %j',
    async (overrides) => {
      const billing = createBilling({ getProducts: async () => [{ ...PRODUCT, ...overrides }] });

      expect(await billing.getPlans()).toEqual([
        { period: 'yearly', price: '$39.99', trialDays: null },
      ]);
    },
  );
});

it('purchases the product of the chosen period', async () => {
  const purchaseProduct = jest.fn();

  await createBilling({ purchaseProduct }).purchase('monthly');

  expect(purchaseProduct).toHaveBeenCalledWith('app.leeward.plus.monthly');
});

describe('getEntitlement', () => {
  it('is "none" without a transaction', async () => {
    expect(await getEntitlement()).toMatchObject({ entitlement: { status: 'none' }, proof: null });
  });

  it('maps a trial to an entitlement that the cache accepts', async () => {
    const { entitlement } = await getEntitlement({});

    expect(cachedEntitlementSchema.parse(entitlement)).toEqual({
      status: 'trialing',
      plan: 'yearly',
      trialEndsAt: '2027-01-15T09:00:00Z',
      currentPeriodEnd: '2027-01-15T09:00:00Z',
      checkedAt: '2027-01-08T10:00:00.000Z',
      source: 'store',
      price: '$39.99',
      areDatesEstimated: false,
      gracePeriodEnd: null,
    });
  });

  it('gives the signed transaction as proof', async () => {
    const { proof } = await getEntitlement({});

    expect(proof).toEqual({ store: 'apple', signedTransaction: 'header.payload.signature' });
  });

  it.each([
    ['a paid period', { isFreeTrial: false }, { status: 'active', trialEndsAt: null }],
    [
      'a canceled trial',
      { renewal: { ...RENEWAL, willAutoRenew: false } },
      { status: 'canceled', trialEndsAt: '2027-01-15T09:00:00Z' },
    ],
    ['an unknown renewal', { renewal: null }, { status: 'trialing', price: null }],
    ['a coming plan change', { renewal: { ...RENEWAL, productId: MONTHLY_ID } }, { price: null }],
    [
      'a grace period',
      {
        isFreeTrial: false,
        renewal: { ...RENEWAL, gracePeriodExpirationDate: '2027-01-20T09:00:00Z' },
      },
      { status: 'active', gracePeriodEnd: '2027-01-20T09:00:00Z' },
    ],
    ['an expiry', { isEntitled: false }, { status: 'expired', trialEndsAt: null }],
    [
      'a refund',
      { isEntitled: false, revocationDate: '2027-01-08T09:30:00Z', renewal: null },
      { status: 'expired', currentPeriodEnd: '2027-01-08T09:30:00Z' },
    ],
  ])('maps %s', async (_title, overrides, expected) => {
    expect((await getEntitlement(overrides)).entitlement).toMatchObject(expected);
  });

  it('rejects an expiry that the subscription status does not confirm', async () => {
    await expect(getEntitlement({ isEntitled: false, renewal: null })).rejects.toThrow(
      'no subscription status',
    );
  });

  it('prefers the entitled transaction', async () => {
    const { entitlement } = await getEntitlement({ isEntitled: false }, { productId: MONTHLY_ID });

    expect(entitlement.plan).toBe('monthly');
  });

  it('prefers the newest of several ended transactions', async () => {
    const { entitlement } = await getEntitlement(
      { isEntitled: false, purchaseDate: '2025-01-08T09:00:00Z' },
      { isEntitled: false, productId: MONTHLY_ID },
    );

    expect(entitlement.plan).toBe('monthly');
  });
});
