import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/types/account';

import { scopeTokenToInstallation } from '../installationToken';

const TOKEN_KEY = 'sessionToken';

const keychain: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

export const tokenStorage = scopeTokenToInstallation(keychain, AsyncStorage);
