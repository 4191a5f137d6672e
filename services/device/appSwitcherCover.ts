import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherCover } from '@/types/appLock';

const FULL_BLUR_INTENSITY = 1;

export const appSwitcherCover: AppSwitcherCover = {
  async setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android hides the preview only through FLAG_SECURE, which also blocks screenshots.
    // A recreated activity loses the flag, and the library ignores a repeated prevent call.
    await allowScreenCaptureAsync();
    if (isEnabled) {
      await preventScreenCaptureAsync();
    }
  },
};
