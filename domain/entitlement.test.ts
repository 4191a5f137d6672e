import { buildEntitlement, buildTrialEntitlement } from '@/tests/support/entitlement';

import { isRefreshDue, resolveEntitlement } from './entitlement';

const NOW = new Date('2027-01-08T10:00:00.000Z');
const STORE_ACTIVE = buildEntitlement();
const STORE_NONE = buildEntitlement({ status: 'none', plan: null });
const STORE_EXPIRED = buildEntitlement({ status: 'expired' });
const ACCOUNT_ACTIVE = buildEntitlement({ source: 'account' });
const ACCOUNT_NONE = buildEntitlement({ status: 'none', plan: null, source: 'account' });

function resolveSources(sources) {
  return resolveEntitlement({ cached: null, store: null, account: null, ...sources }, NOW);
}

describe('resolveEntitlement', () => {
  it.each([
    [
      'prefers the store to the account',
      { store: STORE_ACTIVE, account: ACCOUNT_ACTIVE },
      STORE_ACTIVE,
    ],
    [
      'never lets an account "none" override the store',
      { store: STORE_ACTIVE, account: ACCOUNT_NONE },
      STORE_ACTIVE,
    ],
    [
      'grants from the account where the store has no purchase',
      { store: STORE_NONE, account: ACCOUNT_ACTIVE },
      ACCOUNT_ACTIVE,
    ],
    [
      'grants from the account where the store is unavailable',
      { account: ACCOUNT_ACTIVE },
      ACCOUNT_ACTIVE,
    ],
    [
      'keeps a store grant while the store is unknown',
      { cached: STORE_ACTIVE, account: ACCOUNT_NONE },
      STORE_ACTIVE,
    ],
    [
      'keeps an account grant while the account is unknown',
      { cached: ACCOUNT_ACTIVE, store: STORE_NONE },
      ACCOUNT_ACTIVE,
    ],
    [
      'applies an expiry without waiting for the account',
      { cached: STORE_ACTIVE, store: STORE_EXPIRED },
      STORE_EXPIRED,
    ],
    [
      'reports "none" for a user who never subscribed',
      { cached: STORE_NONE, store: STORE_NONE },
      STORE_NONE,
    ],
    ['stays unknown when the first store query fails', { account: ACCOUNT_NONE }, null],
  ])('%s', (_title, sources, expected) => {
    expect(resolveSources(sources)).toEqual(expected);
  });

  it.each([STORE_ACTIVE, STORE_EXPIRED, ACCOUNT_ACTIVE])(
    'reports an $status plan from the $source as expired once it is no longer listed',
    (cached) => {
      const entitlement = resolveSources({ cached, store: STORE_NONE, account: ACCOUNT_NONE });

      expect(entitlement).toMatchObject({ status: 'expired', plan: 'yearly' });
    },
  );

  describe('with estimated dates', () => {
    const store = buildEntitlement({ currentPeriodEnd: null, areDatesEstimated: true });
    const verified = buildTrialEntitlement({ trialEndsAt: '2027-01-15T10:00:00.000Z' });

    it.each(['account', 'cached'])('takes verified dates from the %s entitlement', (name) => {
      expect(resolveSources({ store, [name]: verified })).toMatchObject({
        trialEndsAt: '2027-01-15T10:00:00.000Z',
        areDatesEstimated: false,
      });
    });

    it.each([
      { plan: 'monthly' },
      { status: 'expired' },
      { currentPeriodEnd: '2027-01-07T10:00:00.000Z' },
    ])('ignores the dates of an account with %j', (overrides) => {
      expect(resolveSources({ store, account: { ...verified, ...overrides } })).toEqual(store);
    });
  });
});

describe('isRefreshDue', () => {
  it.each([
    ['2027-01-09T09:59:00.000Z', null, false],
    ['2027-01-09T10:00:00.000Z', null, true],
    ['2027-01-08T11:00:00.000Z', '2027-01-08T11:00:00.000Z', true],
    ['2027-01-08T11:00:00.000Z', '2027-01-08T09:00:00.000Z', false],
  ])('at %s with currentPeriodEnd %s is %s', (now, currentPeriodEnd, expected) => {
    expect(isRefreshDue(buildEntitlement({ currentPeriodEnd }), new Date(now))).toBe(expected);
  });
});
