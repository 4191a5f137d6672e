import * as fc from 'fast-check';

import { HOUR_MS } from '@/constants/time';
import { DRAFT_FORM } from '@/domain/draftForm';
import { readDatabaseFileText } from '@/tests/support/databaseFile';
import { createTestEnvironment } from '@/tests/support/testEnvironment';

import { createDrawerStore } from './drawerStore';
import { createUnsavedFormStore } from './unsavedFormStore';

// Releasing these splits a page, which leaves a copy of the first body that secure_delete misses.
const PAGE_SPLIT_DRAFTS = [15, 33, 434, 29].map((wordCount, index) => ({
  wordCount,
  isDeleted: index === 0,
}));

async function createFixture() {
  const environment = await createTestEnvironment();
  const dependencies = { ...environment.services, database: environment.database };
  const store = createDrawerStore(dependencies);
  const { writeValues } = createUnsavedFormStore(dependencies).getState();

  async function parkBody(body, cooldownMs = HOUR_MS) {
    const id = dependencies.generateId();
    await writeValues(DRAFT_FORM.id, { label: '', body });
    await store.getState().parkDraft(id, { label: '', body }, cooldownMs);
    return id;
  }

  async function loadDrafts() {
    await store.getState().loadDrafts();
    return store.getState().drafts.data.items;
  }

  return { environment, actions: store.getState(), parkBody, loadDrafts };
}

it('rejects copying a draft whose timer is running', async () => {
  const { actions, parkBody, loadDrafts } = await createFixture();
  await parkBody('running');
  const [draft] = await loadDrafts();

  await expect(actions.copyDraft(draft)).rejects.toThrow('releaseAt must not be in the future');
});

it('orders drafts as finished, running, released', async () => {
  const { environment, actions, parkBody, loadDrafts } = await createFixture();
  await parkBody('running', 24 * HOUR_MS);
  await parkBody('released', HOUR_MS);
  await parkBody('finished', 2 * HOUR_MS);
  environment.fakes.clock.advanceBy(3 * HOUR_MS);
  await actions.copyDraft((await loadDrafts())[0]);

  const drafts = await loadDrafts();

  expect(drafts.map(({ body }) => body)).toEqual(['finished', 'running', 'released']);
});

it('pages through drafts that share one releaseAt', async () => {
  const { actions, parkBody, loadDrafts } = await createFixture();
  for (let index = 0; index < 45; index += 1) {
    await parkBody(`Draft ${index}`);
  }
  await loadDrafts();

  await actions.loadNextPage();

  expect(await loadDrafts()).toHaveLength(45);
});

it('leaves no deleted text in the file, for any mix of draft lengths', async () => {
  const draftArbitrary = fc.record({
    wordCount: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 700 })),
    isDeleted: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(draftArbitrary, { maxLength: 60, size: 'max' }), async (drafts) => {
      const { environment, actions, parkBody, loadDrafts } = await createFixture();
      const deletedIds = [];
      for (const { wordCount, isDeleted } of drafts) {
        const id = await parkBody((isDeleted ? 'SECRET ' : 'public ').repeat(wordCount));
        if (isDeleted) {
          deletedIds.push(id);
        }
      }
      // The state "released" lengthens a row, which can move it to another page.
      environment.fakes.clock.advanceBy(HOUR_MS);
      for (const draft of await loadDrafts()) {
        await actions.copyDraft(draft);
      }

      for (const id of deletedIds) {
        await actions.deleteDraft(id);
      }

      expect(readDatabaseFileText(environment).includes('SECRET')).toBe(false);
    }),
    { numRuns: 20, examples: [[PAGE_SPLIT_DRAFTS]] },
  );
});
