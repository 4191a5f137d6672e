import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { appSwitcherCover } from './appSwitcherCover';

it('sets FLAG_SECURE again after Android has recreated the activity', async () => {
  let isWindowSecure = false;
  jest.replaceProperty(Platform, 'OS', 'android');
  Object.assign(requireNativeModule('ExpoScreenCapture'), {
    preventScreenCapture: async () => (isWindowSecure = true),
    allowScreenCapture: async () => (isWindowSecure = false),
  });
  await appSwitcherCover.setEnabled(true);
  isWindowSecure = false;

  await appSwitcherCover.setEnabled(true);

  expect(isWindowSecure).toBe(true);
});
