import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProfileAnswerTexts } from '@/hooks/useProfileAnswerTexts';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';

import { SettingsRow, SettingsSwitch } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function ReminderSection(): ReactElement {
  const { linkOpener } = useServices();
  const { permission, requestPermission } = useAppStore('notification', (state) => state);
  const isEnabled = useAppStore(
    'preferences',
    (state) => state.preferences.areNotificationsEnabled,
  );
  const hasCheckInReminders = useAccess('receiveCheckInReminders');
  const { checkInTime } = useProfileAnswerTexts();
  const updatePreferences = useUpdatePreferences();
  const showSnackbar = useSnackbar();

  const enable = useAsyncAction(
    () => (permission === 'denied' ? linkOpener.openSystemSettings() : requestPermission()),
    () => showSnackbar('You can allow notifications in your phone’s settings.'),
  );

  return (
    <SettingsSection title="Reminders">
      <SettingsSwitch
        icon="notifications-outline"
        label="Notifications"
        isOn={isEnabled}
        onChange={(areNotificationsEnabled) => updatePreferences({ areNotificationsEnabled })}
      />
      {isEnabled && permission !== 'granted' ? (
        <SettingsRow
          icon="notifications-off-outline"
          label="Needs your permission"
          description="Follow-ups still appear on Home."
          value="Enable"
          onPress={enable.run}
        />
      ) : null}
      <SettingsRow
        icon="alarm-outline"
        label="Check-in time"
        description={hasCheckInReminders ? undefined : 'Daily reminders are part of Plus.'}
        value={checkInTime ?? 'Not set'}
        onPress={() => router.navigate('/settings/profile/checkInTime')}
      />
    </SettingsSection>
  );
}
