import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useAutoAdvance } from '@/hooks/useAutoAdvance';
import { useProfileAnswerTexts } from '@/hooks/useProfileAnswerTexts';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';

import { SettingsRow, SettingsSwitch } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function SosSection(): ReactElement {
  const { crisisRegion } = useProfileAnswerTexts();
  const isAutoAdvanceOn = useAutoAdvance();
  const areHapticsOn = useAppStore('preferences', (state) => state.preferences.areHapticsEnabled);
  const updatePreferences = useUpdatePreferences();

  return (
    <SettingsSection title="In a hard moment">
      <SettingsRow
        icon="call-outline"
        label="Crisis-line region"
        value={crisisRegion ?? 'Not set'}
        onPress={() => router.navigate('/settings/profile/crisisRegion')}
      />
      <SettingsSwitch
        icon="play-forward-outline"
        label="SOS moves on by itself"
        isOn={isAutoAdvanceOn}
        onChange={(isAutoAdvanceEnabled) => updatePreferences({ isAutoAdvanceEnabled })}
      />
      <SettingsSwitch
        icon="radio-outline"
        label="Gentle vibrations"
        isOn={areHapticsOn}
        onChange={(areHapticsEnabled) => updatePreferences({ areHapticsEnabled })}
      />
    </SettingsSection>
  );
}
