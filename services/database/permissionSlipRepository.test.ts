import { generateSequentialId } from '@/dev/scenarios/builders';
import { createTestEnvironment } from '@/tests/support/testEnvironment';

import { getSlipTotals, listSlips } from './permissionSlipRepository';

it.each([
  ['onboarded', { slipCount: 0, usedCount: 0 }],
  ['sample', { slipCount: 3, usedCount: 11 }],
])('totals the slips of the %s scenario', async (scenario, expectedTotals) => {
  const { database } = await createTestEnvironment(scenario);

  expect(await database.read(getSlipTotals)).toEqual(expectedTotals);
});

it('continues after lastItem among slips that share one createdAt', async () => {
  const { database, insertRows } = await createTestEnvironment();
  const slips = ['first', 'second', 'third'].map((text) => ({
    id: generateSequentialId(),
    text,
    usedCount: 0,
    createdAt: '2027-01-08T10:00:00.000Z',
  }));
  await insertRows('permission_slips', slips);

  const page = await database.read((connection) =>
    listSlips(connection, { lastItem: slips[2], limit: 5 }),
  );

  expect(page.map(({ text }) => text)).toEqual(['second', 'first']);
});
