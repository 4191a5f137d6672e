import { z } from 'zod';

import type { TokenStorage } from '@/types/account';
import type { KeyValueStorage } from '@/types/device';

import { createStoredValue } from './storedValue';

/**
 * The iOS keychain outlives an uninstall, and keyValueStorage does not. A token without a marker
 * in keyValueStorage belongs to an earlier installation, so reading it removes it.
 */
export function scopeTokenToInstallation(
  keychain: TokenStorage,
  keyValueStorage: KeyValueStorage,
): TokenStorage {
  const marker = createStoredValue(keyValueStorage, 'hasWrittenToken', z.literal(true));
  return {
    async readToken() {
      if (await marker.read()) {
        // Android can never decrypt a value whose key is lost, so an error must allow a new sign-in.
        return keychain.readToken().catch(() => null);
      }
      await keychain.removeToken();
      return null;
    },
    async writeToken(token) {
      // In this order, neither a crash nor a concurrent read pairs the marker with a stale token.
      await keychain.removeToken();
      await marker.write(true);
      await keychain.writeToken(token);
    },
    removeToken: () => keychain.removeToken(),
  };
}
