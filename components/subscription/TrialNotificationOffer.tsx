import type { ReactElement } from 'react';

import { NotificationOffer } from '@/components/notifications/NotificationOffer';
import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppStore';

export function TrialNotificationOffer(): ReactElement {
  const isDenied = useAppStore('notification', (state) => state.permission === 'denied');
  const isEnabled = useAppStore(
    'preferences',
    (state) => state.preferences.areNotificationsEnabled,
  );

  if (isDenied || !isEnabled) {
    return (
      <Notice
        icon="notifications-off-outline"
        message="Notifications are off, so your reminder shows only on Home, for the last two days of the trial."
      />
    );
  }
  return <NotificationOffer reason="Get a reminder two days before your trial ends." />;
}
