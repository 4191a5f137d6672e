import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getTrialReminderText } from '@/domain/trialReminder';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useIsLargeText } from '@/hooks/useTextStyle';

export function TrialReminderCard(): ReactElement | null {
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);
  const now = useNow();
  const isLargeText = useIsLargeText();
  const text = entitlement && getTrialReminderText(entitlement, now, uses24HourClock);

  if (text === null) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={text.title}
        subtitle={text.body}
        leading={isLargeText ? null : <IconTile icon="calendar-outline" tint="amber" />}
        onPress={() => router.navigate('/settings/subscription')}
      />
    </ListCard>
  );
}
