import type { z } from 'zod';

import type { KeyValueStorage } from '@/types/device';

const KEY_PREFIX = 'leeward.';

interface StoredValue<Value> {
  /** Resolves to null only when the key is absent. A failed read or an invalid value rejects. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const key = KEY_PREFIX + name;
  return {
    async read() {
      const json = await storage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    async write(value) {
      await storage.setItem(key, JSON.stringify(schema.parse(value)));
    },
  };
}

export async function removeAllStoredValues(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
