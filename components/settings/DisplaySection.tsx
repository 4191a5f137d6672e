import { useState, type ReactElement } from 'react';

import { OptionCard } from '@/components/ui/OptionCard';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { Sheet } from '@/components/ui/Sheet';
import { useAppStore } from '@/hooks/useAppStore';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { APPEARANCES, TEXT_SIZES } from '@/types/preferences';

import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

const TEXT_SIZE_LABELS = { small: 'Small', medium: 'Medium', large: 'Large' };

const APPEARANCE_CONTENT = {
  system: { label: 'System', icon: 'phone-portrait-outline', tint: 'blue' },
  light: { label: 'Light', icon: 'sunny-outline', tint: 'amber' },
  dark: { label: 'Dark', icon: 'moon-outline', tint: 'purple' },
} as const;

export function DisplaySection(): ReactElement {
  const preferences = useAppStore('preferences', (state) => state.preferences);
  const updatePreferences = useUpdatePreferences();
  const [openSheet, setOpenSheet] = useState<'textSize' | 'appearance' | null>(null);

  return (
    <>
      <SettingsSection title="Display">
        <SettingsRow
          icon="text-outline"
          label="Text size"
          value={TEXT_SIZE_LABELS[preferences.textSize]}
          onPress={() => setOpenSheet('textSize')}
        />
        <SettingsRow
          icon="moon-outline"
          label="Appearance"
          value={APPEARANCE_CONTENT[preferences.appearance].label}
          onPress={() => setOpenSheet('appearance')}
        />
      </SettingsSection>
      {openSheet === 'textSize' ? (
        <Sheet
          title="Text size"
          subtitle="This adds to your phone’s own text size."
          onClose={() => setOpenSheet(null)}
        >
          <QuoteCard
            caption="Preview"
            text="You don’t have to solve anything right now."
            tint="green"
          />
          {TEXT_SIZES.map((textSize) => (
            <OptionCard
              key={textSize}
              label={TEXT_SIZE_LABELS[textSize]}
              isSelected={preferences.textSize === textSize}
              onPress={() => updatePreferences({ textSize })}
            />
          ))}
        </Sheet>
      ) : null}
      {openSheet === 'appearance' ? (
        <Sheet
          title="Appearance"
          subtitle="Exercises are always dark."
          onClose={() => setOpenSheet(null)}
        >
          {APPEARANCES.map((appearance) => (
            <OptionCard
              key={appearance}
              {...APPEARANCE_CONTENT[appearance]}
              isSelected={preferences.appearance === appearance}
              onPress={() => updatePreferences({ appearance })}
            />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
