import { buildEntitlement, buildTrialEntitlement } from '@/tests/support/entitlement';

import { listSubscriptionDetails, summarizeSubscription } from './subscriptionSummary';

const NOW = new Date(2027, 0, 10, 10);
const PAST = new Date(2027, 0, 1, 10).toISOString();
const FUTURE = new Date(2028, 0, 8, 10).toISOString();

it.each([
  ['Couldn’t check your plan', null],
  ['Couldn’t check your plan', buildEntitlement({ checkedAt: PAST })],
  ['You’re on the free plan', buildEntitlement({ status: 'none', checkedAt: PAST })],
  ['Free trial ends January 15', buildTrialEntitlement()],
  ['Renews automatically', buildTrialEntitlement({ trialEndsAt: PAST, currentPeriodEnd: PAST })],
  ['Renews January 8, 2028', buildEntitlement({ currentPeriodEnd: FUTURE })],
  ['Yours until January 15', buildTrialEntitlement({ status: 'canceled' })],
  [
    'Yours until this period ends',
    buildEntitlement({ status: 'canceled', currentPeriodEnd: null }),
  ],
  ['Your payment didn’t go through', buildEntitlement({ gracePeriodEnd: FUTURE })],
  ['Your plan has ended', buildEntitlement({ status: 'canceled', currentPeriodEnd: PAST })],
  ['Your plan has ended', buildEntitlement({ status: 'expired', checkedAt: PAST })],
])('summarizes case %# as "%s"', (expected, entitlement) => {
  expect(summarizeSubscription(entitlement, NOW).headline).toBe(expected);
});

it('lists the terms of a trial', () => {
  expect(listSubscriptionDetails(buildTrialEntitlement(), NOW, false)).toEqual([
    { label: 'Plan', value: 'Yearly' },
    { label: 'After the trial', value: '$39.99 a year' },
    { label: 'Cancel by', value: 'January 14 at 10:00 AM' },
  ]);
});

it('omits an unknown price', () => {
  expect(listSubscriptionDetails(buildEntitlement({ price: null }), NOW, false)).toEqual([
    { label: 'Plan', value: 'Yearly' },
  ]);
});
