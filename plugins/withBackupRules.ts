import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

// AsyncStorage is in the domain "database". SecureStore is in "sharedpref", which never moves.
const TRANSFERRED_PATHS = [
  { domain: 'file', path: 'SQLite' },
  { domain: 'file', path: 'photos' },
  { domain: 'database', path: '.' },
];
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** XML documents by their path in the Android resource directory. */
export const BACKUP_RULE_FILES = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': EXCLUDE_ALL,
      'device-transfer': { include: TRANSFERRED_PATHS.map((attributes) => ({ $: attributes })) },
    },
  },
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': {
    'full-backup-content': {
      include: TRANSFERRED_PATHS.map((attributes) => ({
        $: { ...attributes, requireFlags: 'deviceToDeviceTransfer' },
      })),
    },
  },
  // Android 7 and 8 have no rule for device transfer alone.
  'xml/backup_rules.xml': { 'full-backup-content': EXCLUDE_ALL },
};

function withRuleFiles(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const [relativePath, xml] of Object.entries(BACKUP_RULE_FILES)) {
        await XML.writeXMLAsync({ path: `${resourceDirectory}/${relativePath}`, xml });
      }
      return modConfig;
    },
  ]);
}

/** Keeps all data out of Android's cloud backup, and lets device transfer carry the entries. */
export default function withBackupRules(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}
