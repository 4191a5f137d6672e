import { Platform } from 'react-native';

it('sets FLAG_SECURE again after Android has recreated the activity', async () => {
  let isWindowSecure = false;
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule').mockReturnValue({
    preventScreenCapture: async () => (isWindowSecure = true),
    allowScreenCapture: async () => (isWindowSecure = false),
  });
  const { appSwitcherCover } = jest.requireActual('./appSwitcherCover');
  await appSwitcherCover.setEnabled(true);
  isWindowSecure = false;

  await appSwitcherCover.setEnabled(true);

  expect(isWindowSecure).toBe(true);
});
