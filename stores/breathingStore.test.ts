import { createFaultStore, injectKeyValueFaults } from '@/dev/fakes/faults';
import { createMemoryKeyValueStorage } from '@/dev/fakes/keyValueStorage';

import { createBreathingStore } from './breathingStore';

const STORED_JSON = '{"paceId":"4-4","sessionMinutes":5}';

function createTestStore() {
  const entries = new Map([['leeward.breathing', STORED_JSON]]);
  const faults = createFaultStore();
  const keyValueStorage = injectKeyValueFaults(createMemoryKeyValueStorage(entries), faults);
  return { entries, faults, store: createBreathingStore({ keyValueStorage }) };
}

it('writes nothing after a failed read', async () => {
  const { entries, faults, store } = createTestStore();
  faults.setState({ keyValueStorage: 'failing' });
  await expect(store.getState().loadSettings()).rejects.toThrow();
  faults.setState({ keyValueStorage: 'ok' });

  await store.getState().updateSettings({ sessionMinutes: 3 });

  expect(entries.get('leeward.breathing')).toBe(STORED_JSON);
});

it('keeps a choice made while the read is pending', async () => {
  const { store } = createTestStore();
  const pendingLoad = store.getState().loadSettings();

  await store.getState().updateSettings({ paceId: '4-7-8' });
  await pendingLoad;

  expect(store.getState().settings.paceId).toBe('4-7-8');
});
