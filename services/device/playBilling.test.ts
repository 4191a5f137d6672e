import { DAY_MS } from '@/constants/time';
import { createFakeClock } from '@/dev/fakes/clock';
import { createMemoryKeyValueStorage } from '@/dev/fakes/keyValueStorage';
import { removeAllStoredValues } from '@/services/storedValue';

import { createPlayBilling } from './playBilling';

const NOW_MS = Date.parse('2027-01-08T10:00:00Z');
const YEARLY_ID = 'app.leeward.plus.yearly';
const RECURRING_PHASE = {
  formattedPrice: '$39.99',
  priceAmountMicros: 39_990_000,
  billingPeriod: 'P1Y',
};
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P1W' };
const BASE_OFFER = { basePlanId: 'yearly', offerToken: 'base', pricingPhases: [RECURRING_PHASE] };
const TRIAL_OFFER = {
  ...BASE_OFFER,
  offerToken: 'trial',
  pricingPhases: [FREE_PHASE, RECURRING_PHASE],
};
const PURCHASE = {
  productIds: [YEARLY_ID],
  purchaseToken: 'purchase-token',
  purchaseTimeMs: NOW_MS,
  isPurchased: true,
  isAcknowledged: false,
  isAutoRenewing: true,
  isSuspended: false,
};

/** A purchase sheet that closes with responseCode 0 adds newPurchase to purchases. */
function createFixture({
  offers = [BASE_OFFER, TRIAL_OFFER],
  purchases = [],
  responseCode = 0,
  newPurchase = PURCHASE,
} = {}) {
  jest.useFakeTimers({ now: NOW_MS });
  const play = {
    queryProducts: async () => [{ productId: YEARLY_ID, offers }],
    queryPurchases: async () => purchases,
    acknowledgePurchase: jest.fn(async () => undefined),
    launchPurchase: jest.fn(async () => {
      if (responseCode === 0) {
        purchases.push(newPurchase);
      }
      return responseCode;
    }),
  };
  const dependencies = { clock: createFakeClock(), keyValueStorage: createMemoryKeyValueStorage() };
  return { ...dependencies, play, billing: createPlayBilling(play, dependencies) };
}

describe('getPlans', () => {
  it.each([
    ['after the base plan', [BASE_OFFER, TRIAL_OFFER]],
    ['before the base plan', [TRIAL_OFFER, BASE_OFFER]],
  ])('shows the recurring price of a trial listed %s', async (_title, offers) => {
    expect(await createFixture({ offers }).billing.getPlans()).toEqual([
      { period: 'yearly', price: '$39.99', trialDays: 7 },
    ]);
  });

  it.each([
    ['a trial of another base plan', { ...TRIAL_OFFER, basePlanId: 'prepaid' }],
    [
      'a paid first period',
      {
        ...TRIAL_OFFER,
        pricingPhases: [{ ...FREE_PHASE, priceAmountMicros: 990_000 }, RECURRING_PHASE],
      },
    ],
  ])('promises no trial for %s', async (_title, offer) => {
    expect(await createFixture({ offers: [offer, BASE_OFFER] }).billing.getPlans()).toEqual([
      { period: 'yearly', price: '$39.99', trialDays: null },
    ]);
  });
});

describe('purchase', () => {
  it('buys with the token of the trial offer', async () => {
    const { billing, play } = createFixture();

    await billing.purchase('yearly');

    expect(play.launchPurchase).toHaveBeenCalledWith('app.leeward.plus.yearly', 'trial');
  });

  it.each([
    ['purchased', {}],
    ['pending', { newPurchase: { ...PURCHASE, isPurchased: false } }],
    ['cancelled', { responseCode: 1 }],
    ['alreadyOwned', { responseCode: 7 }],
  ])('resolves to %s', async (expected, options) => {
    expect(await createFixture(options).billing.purchase('yearly')).toBe(expected);
  });

  it('rejects for any other response code', async () => {
    const { billing } = createFixture({ responseCode: 3 });

    await expect(billing.purchase('yearly')).rejects.toThrow('responseCode 3');
  });

  it('rejects for a plan that Play does not list', async () => {
    await expect(createFixture().billing.purchase('monthly')).rejects.toThrow('no offer');
  });

  it.each([
    [{}, 'alreadyOwned'],
    [{ isSuspended: true }, 'alreadyOwned'],
    [{ isPurchased: false }, 'pending'],
  ])('sells no second plan beside a purchase with %j', async (overrides, expected) => {
    const { billing } = createFixture({ purchases: [{ ...PURCHASE, ...overrides }] });

    expect(await billing.purchase('monthly')).toBe(expected);
  });
});

describe('acknowledgement', () => {
  it.each([
    [{}, [['purchase-token']]],
    [{ isAcknowledged: true }, []],
    [{ isPurchased: false }, []],
  ])('for a purchase with %j makes the calls %j', async (overrides, expected) => {
    const { billing, play } = createFixture({ purchases: [{ ...PURCHASE, ...overrides }] });

    await billing.getEntitlement();

    expect(play.acknowledgePurchase.mock.calls).toEqual(expected);
  });

  it('does not withhold access when it fails', async () => {
    const { billing, play } = createFixture({ purchases: [PURCHASE] });
    play.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect((await billing.getEntitlement()).entitlement.status).toBe('active');
  });
});

describe('getEntitlement', () => {
  it('estimates the trial from the saved offer', async () => {
    const { billing } = createFixture();
    await billing.purchase('yearly');

    expect(await billing.getEntitlement()).toMatchObject({
      entitlement: {
        status: 'trialing',
        plan: 'yearly',
        trialEndsAt: '2027-01-15T10:00:00.000Z',
        price: '$39.99',
        areDatesEstimated: true,
      },
      proof: { store: 'google', purchaseToken: 'purchase-token' },
    });
  });

  it('estimates the renewal once the trial has ended', async () => {
    const { billing, clock } = createFixture();
    await billing.purchase('yearly');

    clock.advanceBy(7 * DAY_MS);

    expect((await billing.getEntitlement()).entitlement).toMatchObject({
      status: 'active',
      trialEndsAt: null,
      currentPeriodEnd: '2028-01-15T10:00:00.000Z',
    });
  });

  it('reports no trial for a paid plan when the device clock is behind', async () => {
    const { billing, clock } = createFixture({ offers: [BASE_OFFER] });
    clock.advanceBy(-60_000);
    await billing.purchase('yearly');

    expect((await billing.getEntitlement()).entitlement.status).toBe('active');
  });

  it('still knows the trial after Delete all', async () => {
    const { billing, keyValueStorage } = createFixture();
    await billing.purchase('yearly');

    await removeAllStoredValues(keyValueStorage);

    expect((await billing.getEntitlement()).entitlement.status).toBe('trialing');
  });

  it('ignores an offer that was saved for another purchase', async () => {
    const newPurchase = { ...PURCHASE, purchaseTimeMs: NOW_MS + 30 * DAY_MS };
    const { billing } = createFixture({ newPurchase });
    await billing.purchase('yearly');

    expect((await billing.getEntitlement()).entitlement.trialEndsAt).toBeNull();
  });

  it('grants access when the saved offer is unreadable', async () => {
    const { billing, keyValueStorage } = createFixture({ purchases: [PURCHASE] });
    await keyValueStorage.setItem('billing.playOffer', '{');

    expect((await billing.getEntitlement()).entitlement.status).toBe('active');
  });

  it.each([
    [{}, 'active'],
    [{ isAutoRenewing: false }, 'canceled'],
    [{ isSuspended: true }, 'expired'],
    [{ isPurchased: false }, 'none'],
  ])(
    'maps a purchase from another device with %j to %s, without dates',
    async (overrides, status) => {
      const { billing } = createFixture({ purchases: [{ ...PURCHASE, ...overrides }] });

      expect((await billing.getEntitlement()).entitlement).toMatchObject({
        status,
        currentPeriodEnd: null,
      });
    },
  );
});
