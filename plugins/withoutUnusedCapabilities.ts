import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** expo-notifications and expo-widgets always enable push, but every notification is local. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-widgets always declares Live Activities, and the app has none. */
function withoutLiveActivities(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

export default function withoutUnusedCapabilities(config: ExpoConfig): ExpoConfig {
  return withoutLiveActivities(withoutPushEntitlement(config));
}
