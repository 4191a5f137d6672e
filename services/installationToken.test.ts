import { createMemoryKeyValueStorage } from '@/dev/fakes/keyValueStorage';
import { createFakeTokenStorage } from '@/dev/fakes/tokenStorage';

import { scopeTokenToInstallation } from './installationToken';

async function createSignedInDevice() {
  const keychain = createFakeTokenStorage();
  const keyValueStorage = createMemoryKeyValueStorage();
  await scopeTokenToInstallation(keychain, keyValueStorage).writeToken('token-1');
  return { keychain, keyValueStorage };
}

describe('scopeTokenToInstallation', () => {
  it('returns the token after a restart', async () => {
    const { keychain, keyValueStorage } = await createSignedInDevice();

    expect(await scopeTokenToInstallation(keychain, keyValueStorage).readToken()).toBe('token-1');
  });

  it('discards a token that outlived an uninstall', async () => {
    const { keychain } = await createSignedInDevice();

    const token = await scopeTokenToInstallation(
      keychain,
      createMemoryKeyValueStorage(),
    ).readToken();

    expect(token).toBeNull();
    expect(await keychain.readToken()).toBeNull();
  });

  it('reads as signed out when the token cannot be decrypted', async () => {
    const { keychain, keyValueStorage } = await createSignedInDevice();
    jest.spyOn(keychain, 'readToken').mockRejectedValue(new Error('Decryption failure'));

    expect(await scopeTokenToInstallation(keychain, keyValueStorage).readToken()).toBeNull();
  });

  it('keeps the token when the marker cannot be read', async () => {
    const { keychain, keyValueStorage } = await createSignedInDevice();
    jest.spyOn(keyValueStorage, 'getItem').mockRejectedValue(new Error('Read failure'));

    await expect(scopeTokenToInstallation(keychain, keyValueStorage).readToken()).rejects.toThrow(
      'Read failure',
    );
    expect(await keychain.readToken()).toBe('token-1');
  });
});
