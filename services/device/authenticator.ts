import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '@/types/appLock';

export const authenticator: Authenticator = {
  async authenticate() {
    // isEnrolledAsync covers biometrics only; the enrolled level also covers a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'unavailable';
    }
    const result = await authenticateAsync({ promptMessage: 'Unlock Leeward' });
    return result.success ? 'success' : 'failure';
  },
};
