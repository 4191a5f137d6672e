import { spawnSync } from 'node:child_process';

import { BUNDLE_ID } from '@/contract/products';
import { BACKUP_RULE_FILES } from '@/plugins/withBackupRules';

function runExpoConfig(type: string, apiUrl: string) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
}

const config = JSON.parse(runExpoConfig('introspect', '').stdout);
const { entitlements, infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

function listPermissions(mergeRule?: string) {
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('EXPO_PUBLIC_API_URL', () => {
  it.each(['', 'https://api.example.com/v1'])('accepts "%s"', (apiUrl) => {
    expect(runExpoConfig('public', apiUrl).status).toBe(0);
  });

  it.each(['http://api.example.com', 'api.example.com', 'https://:443'])(
    'rejects "%s"',
    (apiUrl) => {
      expect(runExpoConfig('public', apiUrl)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(
          `EXPO_PUBLIC_API_URL must be an https URL or unset, got "${apiUrl}"`,
        ),
      });
    },
  );
});

it('uses the bundle id that the server verifies', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([BUNDLE_ID, BUNDLE_ID]);
});

it('disables the sitemap route', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

describe('iOS', () => {
  it('has no entitlement but the App Group of the widget', () => {
    expect(entitlements).toEqual({
      'com.apple.security.application-groups': ['group.app.leeward'],
    });
  });

  it('has a purpose text of its own for each permission', () => {
    const purposeTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposeTexts)).toEqual({
      NSCameraUsageDescription:
        'Leeward doesn’t take photos. It only saves ones you choose for a Receipt.',
      NSFaceIDUsageDescription: 'Leeward uses Face ID to unlock your entries when app lock is on.',
      NSPhotoLibraryUsageDescription:
        'Leeward saves the photo you choose with a Receipt, on this phone only.',
    });
  });

  it('adopts the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  it.each(['UIBackgroundModes', 'NSSupportsLiveActivities'])('does not declare %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  it('hides the documents directory from the Files app', () => {
    expect(infoPlist.UIFileSharingEnabled).toBe(false);
  });

  it('refuses plain HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declares only account data in the privacy manifest', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress' },
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeUserID' },
        { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePurchaseHistory' },
      ],
    });
  });
});

describe('Android', () => {
  const extractionRules =
    BACKUP_RULE_FILES['xml/data_extraction_rules.xml']['data-extraction-rules'];

  it('requests only the permissions that it uses', () => {
    expect(listPermissions()).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  });

  it('removes the unused permissions of libraries', () => {
    expect(listPermissions('remove')).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('references the backup rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
  });

  it.each([
    ['12 and later', extractionRules['cloud-backup']],
    ['7 and 8', BACKUP_RULE_FILES['xml/backup_rules.xml']['full-backup-content']],
  ])('excludes every domain from cloud backup on Android %s', (_, rules) => {
    expect(rules).toEqual({
      exclude: [
        { $: { domain: 'root', path: '.' } },
        { $: { domain: 'file', path: '.' } },
        { $: { domain: 'database', path: '.' } },
        { $: { domain: 'sharedpref', path: '.' } },
        { $: { domain: 'external', path: '.' } },
      ],
    });
  });

  it('transfers the entries without SecureStore', () => {
    expect(extractionRules['device-transfer'].include).toEqual([
      { $: { domain: 'file', path: 'SQLite' } },
      { $: { domain: 'file', path: 'photos' } },
      { $: { domain: 'database', path: '.' } },
    ]);
  });

  it('limits every path to device transfer on Android 9 to 11', () => {
    const { include } = BACKUP_RULE_FILES['xml-v28/backup_rules.xml']['full-backup-content'];

    expect(include.map(({ $ }) => $.requireFlags)).toEqual(Array(3).fill('deviceToDeviceTransfer'));
  });

  it('declares the SOS widget', () => {
    expect(application.receiver).toMatchObject([{ $: { 'android:name': '.widget.SosWidget' } }]);
  });
});
