import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountRow } from '@/components/account/AccountRow';
import { DataSection } from '@/components/settings/DataSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SosSection } from '@/components/settings/SosSection';
import { SubscriptionCard } from '@/components/subscription/SubscriptionCard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen header={<Header title="Settings" />}>
      <SubscriptionCard />
      <ReminderSection />
      <SosSection />
      <DataSection />
      <DisplaySection />
      <SettingsSection title="You and Leeward">
        <SettingsRow
          icon="happy-outline"
          label="Your profile"
          onPress={() => router.navigate('/settings/profile')}
        />
        <AccountRow />
        <SettingsRow
          icon="information-circle-outline"
          label="About"
          onPress={() => router.navigate('/settings/about')}
        />
      </SettingsSection>
    </Screen>
  );
}
