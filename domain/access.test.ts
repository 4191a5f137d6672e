import * as fc from 'fast-check';

import { buildEntitlement } from '@/tests/support/entitlement';

import { hasAccess, isSubscribed } from './access';

const NOW = new Date('2027-01-08T10:00:00.000Z');

describe.each([
  { feature: 'viewPatterns', isAllowedAfterExpiry: true },
  { feature: 'editCollectionItem', isAllowedAfterExpiry: true },
  { feature: 'createCollectionItem', isAllowedAfterExpiry: false },
  { feature: 'editPlans', isAllowedAfterExpiry: false },
  { feature: 'readPlusArticles', isAllowedAfterExpiry: false },
  { feature: 'receiveCheckInReminders', isAllowedAfterExpiry: false },
])('hasAccess($feature)', ({ feature, isAllowedAfterExpiry }) => {
  it.each([
    ['none', false],
    ['trialing', true],
    ['active', true],
    ['canceled', true],
    ['expired', isAllowedAfterExpiry],
  ])('with status %s is %s', (status, expected) => {
    expect(hasAccess(feature, buildEntitlement({ status }), NOW)).toBe(expected);
  });

  it('is false while the entitlement is unknown', () => {
    expect(hasAccess(feature, null, NOW)).toBe(false);
  });

  it('treats a stale cache as expired', () => {
    const now = new Date('2027-02-01T10:00:00.000Z');

    expect(hasAccess(feature, buildEntitlement(), now)).toBe(isAllowedAfterExpiry);
  });
});

describe('isSubscribed', () => {
  it.each([
    ['2027-01-15T10:00:00.000Z', true],
    ['2027-01-15T10:00:00.001Z', false],
  ])('trusts the cache for exactly 7 days: at %s it is %s', (now, expected) => {
    expect(isSubscribed(buildEntitlement(), new Date(now))).toBe(expected);
  });

  it.each([
    ['2027-01-08T10:00:00.001Z', true],
    ['2027-01-08T10:00:00.000Z', false],
    [null, true],
  ])('for a canceled plan with currentPeriodEnd %s is %s', (currentPeriodEnd, expected) => {
    const entitlement = buildEntitlement({ status: 'canceled', currentPeriodEnd });

    expect(isSubscribed(entitlement, NOW)).toBe(expected);
  });

  it('keeps a renewing plan past the end of its period', () => {
    const entitlement = buildEntitlement({ currentPeriodEnd: '2027-01-07T10:00:00.000Z' });

    expect(isSubscribed(entitlement, NOW)).toBe(true);
  });

  it('never becomes true through time passing', () => {
    const statusArbitrary = fc.constantFrom('none', 'trialing', 'active', 'canceled', 'expired');
    const dateArbitrary = fc.date({ min: NOW, max: new Date('2027-02-01'), noInvalidDate: true });

    fc.assert(
      fc.property(
        statusArbitrary,
        dateArbitrary,
        dateArbitrary,
        dateArbitrary,
        (status, end, ...dates) => {
          const entitlement = buildEntitlement({ status, currentPeriodEnd: end.toISOString() });
          const results = dates.sort((a, b) => a - b).map((now) => isSubscribed(entitlement, now));

          expect(results).not.toEqual([false, true]);
        },
      ),
    );
  });
});
