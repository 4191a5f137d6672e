import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';

import { NotificationOffer } from './NotificationOffer';

export function FollowUpNotificationOffer(): ReactElement | null {
  const hasUpcomingFollowUp = useAppStore('notification', (state) => state.hasUpcomingFollowUp);
  const isDismissed = useAppStore(
    'preferences',
    (state) => state.preferences.isNotificationOfferDismissed,
  );
  const updatePreferences = useUpdatePreferences();

  if (!hasUpcomingFollowUp || isDismissed) {
    return null;
  }
  return (
    <NotificationOffer
      reason="Want a reminder when it’s time to check what actually happened?"
      onDismiss={() => updatePreferences({ isNotificationOfferDismissed: true })}
    />
  );
}
