import type { KeyValueStorage } from '@/types/device';

export function createMemoryKeyValueStorage(
  entries: Map<string, string> = new Map(),
): KeyValueStorage {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    getAllKeys: async () => [...entries.keys()],
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
