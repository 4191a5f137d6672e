import { assert, date, property, record, uniqueArray, uuid } from 'fast-check';

import { HOUR_MS } from '@/constants/time';
import { setTimeZone } from '@/tests/support/timeZone';
import { addDuration } from '@/utils/dates';

import { buildNotificationSchedule } from './notificationSchedule';

const NOW = new Date('2027-03-12T15:00:00.000Z');
const ACTIVE_ENTITLEMENT = {
  status: 'active',
  plan: 'yearly',
  trialEndsAt: null,
  currentPeriodEnd: '2028-01-01T00:00:00.000Z',
  checkedAt: NOW.toISOString(),
};
const SUBSCRIBER = { profile: { checkInTime: '20:00' }, entitlement: ACTIVE_ENTITLEMENT };

function buildSchedule(overrides) {
  const state = {
    profile: { checkInTime: null },
    areNotificationsEnabled: true,
    entitlement: null,
    followUps: [],
    parkedDrafts: [],
    checkInDates: [],
    ...overrides,
  };
  return buildNotificationSchedule(state, NOW);
}

function listTimes(overrides) {
  return buildSchedule(overrides).map(({ at }) => at.toISOString());
}

beforeEach(() => setTimeZone('UTC'));

describe('quiet hours', () => {
  it.each([
    ['2027-03-13T21:59:00.000Z', '2027-03-13T21:59:00.000Z'],
    ['2027-03-13T22:00:00.000Z', '2027-03-14T08:00:00.000Z'],
    ['2027-03-14T02:00:00.000Z', '2027-03-14T08:00:00.000Z'],
    ['2027-03-14T08:01:00.000Z', '2027-03-14T08:01:00.000Z'],
  ])('delivers a follow-up due at %s at %s', (dueAt, expected) => {
    expect(listTimes({ followUps: [{ id: 'a', dueAt }] })).toEqual([expected]);
  });

  it.each([
    [24, '2027-03-13T08:00:00.000Z'],
    [1, '2027-03-12T23:00:00.000Z'],
  ])('delivers a %i-hour draft timer that ends at 23:00 at %s', (hourCount, expected) => {
    const releaseAt = '2027-03-12T23:00:00.000Z';
    const draft = { id: 'a', parkedAt: addDuration(releaseAt, -hourCount * HOUR_MS), releaseAt };

    expect(listTimes({ parkedDrafts: [draft] })).toEqual([expected]);
  });
});

describe('check-in reminders', () => {
  it('covers 14 days', () => {
    expect(listTimes(SUBSCRIBER)).toHaveLength(14);
  });

  it('stays at 20:00 in New York across the daylight saving transition', () => {
    setTimeZone('America/New_York');

    expect(listTimes(SUBSCRIBER).slice(1, 4)).toEqual([
      '2027-03-14T01:00:00.000Z',
      '2027-03-15T00:00:00.000Z',
      '2027-03-16T00:00:00.000Z',
    ]);
  });

  it('omits a date that has a check-in', () => {
    expect(listTimes({ ...SUBSCRIBER, checkInDates: ['2027-03-12'] })[0]).toBe(
      '2027-03-13T20:00:00.000Z',
    );
  });

  it('stops at the end of a canceled plan', () => {
    const entitlement = {
      ...ACTIVE_ENTITLEMENT,
      status: 'canceled',
      currentPeriodEnd: '2027-03-13T12:00:00.000Z',
    };

    expect(listTimes({ ...SUBSCRIBER, entitlement })).toEqual(['2027-03-12T20:00:00.000Z']);
  });

  it('requires a subscription', () => {
    expect(listTimes({ ...SUBSCRIBER, entitlement: null })).toEqual([]);
  });
});

it.each([{ profile: null }, { areNotificationsEnabled: false }])('is empty for %j', (overrides) => {
  expect(
    listTimes({ followUps: [{ id: 'a', dueAt: '2027-03-14T12:00:00.000Z' }], ...overrides }),
  ).toEqual([]);
});

describe('for any stored records', () => {
  const timestamps = date({
    min: new Date('2027-03-11T00:00Z'),
    max: new Date('2027-03-16T00:00Z'),
    noInvalidDate: true,
  }).map((value) => value.toISOString());
  const listOptions = { selector: ({ id }) => id, maxLength: 70, size: 'max' };
  const sources = record({
    followUps: uniqueArray(record({ id: uuid(), dueAt: timestamps }), listOptions),
    parkedDrafts: uniqueArray(
      record({ id: uuid(), parkedAt: timestamps, releaseAt: timestamps }),
      listOptions,
    ),
  });
  const trialEndsAt = '2027-03-19T15:00:00.000Z';
  const entitlement = {
    ...ACTIVE_ENTITLEMENT,
    status: 'trialing',
    trialEndsAt,
    currentPeriodEnd: trialEndsAt,
  };

  function checkSchedules(checkSchedule) {
    assert(
      property(sources, (records) =>
        checkSchedule(buildSchedule({ ...SUBSCRIBER, entitlement, ...records })),
      ),
    );
  }

  it('holds at most 60 requests', () => {
    checkSchedules((schedule) => expect(schedule.length).toBeLessThanOrEqual(60));
  });

  it('holds no request in the past', () => {
    checkSchedules((schedule) => expect(schedule.filter(({ at }) => at <= NOW)).toEqual([]));
  });

  it('holds no id twice', () => {
    checkSchedules((schedule) =>
      expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length),
    );
  });

  it('keeps the trial reminder', () => {
    checkSchedules((schedule) => expect(schedule[0].route).toBe('/settings/subscription'));
  });
});
