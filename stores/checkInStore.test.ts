import * as fc from 'fast-check';

import { HOUR_MS } from '@/constants/time';
import { buildCheckIn, buildCheckIns } from '@/tests/support/checkIns';
import { readDatabaseFileText } from '@/tests/support/databaseFile';
import { createEnvironmentWithRows } from '@/tests/support/patterns';
import { setTimeZone } from '@/tests/support/timeZone';
import type { CheckIn } from '@/types/checkIn';

import { createCheckInStore } from './checkInStore';

async function createTestStore(checkIns: CheckIn[] = [], now?: Date) {
  const environment = await createEnvironmentWithRows({ check_ins: checkIns }, 'onboarded', now);
  const store = createCheckInStore({ ...environment.services, database: environment.database });

  async function readTotalDayCount() {
    await store.getState().loadStreak(1);
    return store.getState().streak.data.totalDayCount;
  }

  return { ...environment, ...store.getState(), readTotalDayCount };
}

it('dates an evening check-in by the local day', async () => {
  setTimeZone('America/Los_Angeles');
  const { saveTodayMood, listRows } = await createTestStore([], new Date('2027-01-12T04:25Z'));

  await saveTodayMood(4);

  expect(listRows('check_ins')).toMatchObject([{ date: '2027-01-11' }]);
});

it('keeps both days around a clock change in the total', async () => {
  setTimeZone('Europe/Berlin');
  const { saveTodayMood, readTotalDayCount } = await createTestStore(
    [],
    new Date(2027, 2, 27, 23, 30),
  );
  await saveTodayMood(3);
  jest.setSystemTime(new Date(2027, 2, 28, 23, 30));
  await saveTodayMood(3);

  jest.setSystemTime(new Date(2027, 2, 29, 0, 30));

  expect(await readTotalDayCount()).toBe(2);
});

it('replaces only the mood on a second check-in of the day', async () => {
  const checkIn = buildCheckIn({ mood: 2, note: 'Slept badly' });
  const { saveTodayMood, listRows } = await createTestStore([checkIn]);

  await saveTodayMood(5);

  expect(listRows('check_ins')).toEqual([
    { id: checkIn.id, date: '2027-01-08', mood: 5, note: 'Slept badly' },
  ]);
});

it('lists only the check-ins of the requested month', async () => {
  setTimeZone('America/Los_Angeles');
  const { listMonthCheckIns } = await createTestStore(
    buildCheckIns(['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']),
  );

  expect(await listMonthCheckIns('2026-12-01')).toMatchObject([
    { date: '2026-12-01' },
    { date: '2026-12-31' },
  ]);
});

describe.each([
  ['mood', 6],
  ['note', 'x'.repeat(201)],
])('an out-of-range %s', (field, value) => {
  const checkIn = buildCheckIn({ [field]: value });

  it('is refused by the store', async () => {
    const { updateCheckIn } = await createTestStore();

    await expect(updateCheckIn(checkIn)).rejects.toMatchObject({ issues: [{ path: [field] }] });
  });

  it('is refused by the database', async () => {
    const { insertRows } = await createTestStore();

    await expect(insertRows('check_ins', [checkIn])).rejects.toThrow('CHECK constraint failed');
  });
});

it('leaves no byte of a deleted note in the database', async () => {
  const checkIn = buildCheckIn({ note: 'marker-7f3a' });
  const { deleteCheckIn, sqlite } = await createTestStore([checkIn]);

  await deleteCheckIn(checkIn.id);

  expect(readDatabaseFileText({ sqlite })).not.toContain('marker-7f3a');
});

it('never lowers the total as time passes', async () => {
  const step = fc.record({
    hourCount: fc.oneof(fc.nat(48), fc.nat(24 * 800)),
    timeZone: fc.constantFrom('Asia/Tokyo', 'Europe/Berlin', 'America/Los_Angeles'),
    hasCheckIn: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2 }), async (steps) => {
      const { fakes, saveTodayMood, readTotalDayCount } = await createTestStore();
      for (const { hourCount, timeZone, hasCheckIn } of steps) {
        if (hasCheckIn) {
          await saveTodayMood(3);
        }
        const previousTotal = await readTotalDayCount();

        setTimeZone(timeZone);
        fakes.clock.advanceBy(hourCount * HOUR_MS);

        expect(await readTotalDayCount()).toBe(previousTotal);
      }
    }),
    { numRuns: 25 },
  );
});
