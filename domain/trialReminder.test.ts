import * as fc from 'fast-check';

import { buildEntitlement, buildTrialEntitlement } from '@/tests/support/entitlement';

import { buildTrialReminder, getTrialReminderText } from './trialReminder';

describe('buildTrialReminder', () => {
  it('is due exactly 48 hours before any trial end', () => {
    const range = { min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true };

    fc.assert(
      fc.property(fc.date(range), (trialEnd) => {
        const entitlement = buildTrialEntitlement({ trialEndsAt: trialEnd.toISOString() });

        expect(trialEnd - buildTrialReminder(entitlement, false).at).toBe(172_800_000);
      }),
    );
  });

  it('names the price of the plan that was bought', () => {
    const entitlement = buildTrialEntitlement({ plan: 'monthly', price: '5,99 €' });

    expect(buildTrialReminder(entitlement, false).body).toContain('Then it’s 5,99 € a month.');
  });

  it('follows a 24-hour clock', () => {
    expect(buildTrialReminder(buildTrialEntitlement(), true).body).toContain(
      'January 14 at 10:00.',
    );
  });

  it('says that no charge is coming after a cancellation', () => {
    const entitlement = buildTrialEntitlement({ status: 'canceled' });

    expect(buildTrialReminder(entitlement, false).body).toBe(
      'You’ve canceled, so no charge is coming. Everything you wrote stays yours.',
    );
  });

  it('marks an estimated date', () => {
    const entitlement = buildTrialEntitlement({ areDatesEstimated: true });

    expect(buildTrialReminder(entitlement, false).title).toBe(
      'Your free trial ends around January 15',
    );
  });

  it.each([
    ['an unknown entitlement', null],
    ['a paid period', buildEntitlement()],
    ['a revoked trial', buildTrialEntitlement({ status: 'expired' })],
  ])('is null for %s', (_title, entitlement) => {
    expect(buildTrialReminder(entitlement, false)).toBeNull();
  });
});

describe('getTrialReminderText', () => {
  it.each([
    ['before the last 48 hours', new Date(2027, 0, 13, 9, 59)],
    ['once the trial has ended', new Date(2027, 0, 15, 10)],
  ])('is null %s', (_title, now) => {
    expect(getTrialReminderText(buildTrialEntitlement(), now, false)).toBeNull();
  });

  it('omits a cancellation deadline that has passed', () => {
    const text = getTrialReminderText(buildTrialEntitlement(), new Date(2027, 0, 14, 10), false);

    expect(text.body).toBe(
      'Then it’s $39.99 a year. To cancel, tap here, then Manage subscription.',
    );
  });
});
