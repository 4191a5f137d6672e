import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';

import { SettingsRow, SettingsSwitch } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function DataSection(): ReactElement {
  const preferences = useAppStore('preferences', (state) => state.preferences);
  const setLockEnabled = useAppStore('lock', (state) => state.setLockEnabled);
  const updatePreferences = useUpdatePreferences();
  const showSnackbar = useSnackbar();

  const lockChange = useAsyncAction(
    async (isEnabled: boolean) => {
      const result = await setLockEnabled(isEnabled);
      if (isEnabled && result === 'unavailable') {
        showSnackbar('Set a passcode on your phone first. App lock uses it.');
      }
    },
    () => showSnackbar('App lock didn’t change. Try again.'),
  );

  return (
    <SettingsSection title="Your entries">
      <SettingsSwitch
        icon="lock-closed-outline"
        label="App lock"
        isOn={preferences.isAppLockEnabled}
        onChange={lockChange.run}
      />
      {/* Only Android's cover has a cost, so only Android offers to turn it off. */}
      {Platform.OS === 'android' && !preferences.isAppLockEnabled ? (
        <SettingsSwitch
          icon="eye-off-outline"
          label="Hide in recent apps"
          description="This also blocks screenshots."
          isOn={preferences.isAppSwitcherCoverEnabled}
          onChange={(isAppSwitcherCoverEnabled) => updatePreferences({ isAppSwitcherCoverEnabled })}
        />
      ) : null}
      <SettingsRow
        icon="document-text-outline"
        label="Summary for my therapist"
        onPress={() => router.navigate('/summary')}
      />
      <SettingsRow
        icon="share-outline"
        label="Export and back up"
        onPress={() => router.navigate('/settings/export')}
      />
      <SettingsRow
        icon="download-outline"
        label="Restore from a file"
        description="A backup file is how entries move to a new phone."
        onPress={() => router.navigate('/settings/restore')}
      />
      <SettingsRow
        icon="trash-outline"
        label="Delete all data"
        onPress={() => router.navigate('/settings/delete-all')}
      />
    </SettingsSection>
  );
}
