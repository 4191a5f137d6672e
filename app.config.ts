import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BUNDLE_ID = 'app.leeward';
const NAVY = '#24384D';
const APRICOT = '#FFC48C';
const GREEN = '#1E7560';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

const FACE_ID_TEXT = 'Leeward uses Face ID to unlock your entries when app lock is on.';
const WIDGET_DESCRIPTION = 'Opens SOS in one tap.';

// Added by the template or by a library's manifest, and unused. DETECT_SCREEN_CAPTURE must stay:
// expo-screen-capture registers a callback that needs it at startup on Android 14 and later.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// The reasons that the libraries declare, since Apple does not always find their manifests, and
// 1C8F.1 for the App Group that holds the widget's layout.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};
// The server receives these only after the optional sign-in.
const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'PurchaseHistory'];

/** An unset apiUrl is valid, and disables sign-in. */
function validateApiUrl(apiUrl: string | undefined): void {
  if (apiUrl && !(/^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl))) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL or unset, got "${apiUrl}"`);
  }
}

validateApiUrl(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Leeward',
  slug: 'leeward',
  version,
  scheme: 'leeward',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a debug build reach Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: BUILD_NUMBER,
    // False would also stop device transfer before Android 12. withBackupRules excludes the cloud.
    allowBackup: true,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    // Listed first because mods run in reverse order, and this one undoes the work of others.
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withBackupRules.ts',
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    ['expo-file-system', { enableFileSharing: false, supportsOpeningDocumentsInPlace: false }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_TEXT }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_TEXT, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Leeward saves the photo you choose with a Receipt, on this phone only.',
        // Apple's upload scan can require a text for the camera API that the library links.
        cameraPermission:
          'Leeward doesn’t take photos. It only saves ones you choose for a Receipt.',
        microphonePermission: false,
      },
    ],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_sos: { foregroundImage: './assets/shortcut-icon.png', backgroundColor: APRICOT },
        },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_ID}.widgets`,
        groupIdentifier: `group.${BUNDLE_ID}`,
        widgets: [
          {
            name: 'SosWidget',
            displayName: 'SOS',
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: ['systemSmall', 'accessoryCircular', 'accessoryRectangular'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: ['./node_modules/@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'],
        widgets: [
          {
            name: 'SosWidget',
            label: 'SOS',
            description: WIDGET_DESCRIPTION,
            previewImage: './assets/widget-preview.png',
            minWidth: '110dp',
            minHeight: '40dp',
            targetCellWidth: 2,
            targetCellHeight: 1,
            resizeMode: 'horizontal|vertical',
          },
        ],
      },
    ],
  ],
};

export default config;
