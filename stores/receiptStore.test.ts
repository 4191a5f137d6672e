import { buildReceipt } from '@/tests/support/receipts';
import { createTestEnvironment } from '@/tests/support/testEnvironment';
import type { Receipt } from '@/types/receipt';

import { createReceiptStore } from './receiptStore';

async function createStoreWithReceipts(receipts: Receipt[]) {
  const { services, database, insertRows } = await createTestEnvironment();
  await insertRows('receipts', receipts);
  return createReceiptStore({ ...services, database });
}

function buildReceipts(count: number, overrides?: Partial<Receipt>) {
  return Array.from({ length: count }, () => buildReceipt(overrides));
}

async function pickRandomIds(receiptCount: number, pickCount: number) {
  const store = await createStoreWithReceipts(buildReceipts(receiptCount));
  const picks = await Promise.all(
    Array.from({ length: pickCount }, () => store.getState().pickRandomReceipt()),
  );
  return picks.map(({ receipt }) => receipt?.id);
}

it.each([2, 3, 10])('never picks the same one of %d receipts twice running', async (count) => {
  const ids = await pickRandomIds(count, 200);

  expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
});

it('picks each of 4 receipts within 200 picks', async () => {
  expect(new Set(await pickRandomIds(4, 200)).size).toBe(4);
});

it('picks the only receipt again', async () => {
  const store = await createStoreWithReceipts([buildReceipt({ text: 'Only' })]);
  await store.getState().pickRandomReceipt();

  expect(await store.getState().pickRandomReceipt()).toMatchObject({
    receipt: { text: 'Only' },
    hasOthers: false,
  });
});

it('pages a filtered list with equal timestamps without losing a receipt', async () => {
  const store = await createStoreWithReceipts([
    ...buildReceipts(10, { kind: 'compliment' }),
    ...buildReceipts(45, { kind: 'win' }),
  ]);

  await store.getState().setKindFilter('win');
  await store.getState().loadNextPage();

  const ids = store.getState().receipts.data.items.map(({ id }) => id);
  expect(new Set(ids).size).toBe(45);
});

it('lists the newest receipt first', async () => {
  const store = await createStoreWithReceipts([
    buildReceipt({ text: 'Newer', createdAt: '2027-01-02T10:00:00.000Z' }),
    buildReceipt({ text: 'Older', createdAt: '2027-01-01T10:00:00.000Z' }),
  ]);

  await store.getState().loadReceipts();

  expect(store.getState().receipts).toMatchObject({
    data: { items: [{ text: 'Newer' }, { text: 'Older' }] },
  });
});
