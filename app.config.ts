import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'app.leeward';
const NAVY = '#24384D';

const config: ExpoConfig = {
  name: 'Leeward',
  slug: 'leeward',
  version: '1.0.0',
  scheme: 'leeward',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true },
  android: { package: BUNDLE_ID },
  plugins: [
    'expo-router',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
  ],
};

export default config;
