import { AppText } from '@/components/ui/AppText';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelActions, PanelChoice } from './PanelControls';
import type { FakeNotifier } from '../fakes/notifier';

interface NotificationControlsProps {
  notifier: FakeNotifier;
  onTap: () => void;
}

export function NotificationControls({ notifier, onTap }: NotificationControlsProps): ReactElement {
  const { permission, delivered, scheduled } = useStore(notifier.state);

  const handleTap: FakeNotifier['tapNotification'] = (notification, action) => {
    notifier.tapNotification(notification, action);
    onTap();
  };

  return (
    <>
      <PanelChoice
        label="Notification permission"
        options={['undetermined', 'granted', 'denied'] as const}
        value={permission}
        onChange={(value) => notifier.state.setState({ permission: value })}
      />
      <AppText variant="smallStrong">
        {delivered.length} delivered, {scheduled.length} scheduled
      </AppText>
      {[...delivered, ...scheduled].map((notification) => (
        <PanelActions
          key={notification.id + notification.at}
          label={`${format(notification.at, 'MMM d, HH:mm')} · ${notification.title} · ${notification.body}`}
          actions={{
            Tap: () => handleTap(notification, 'open'),
            'Tap its SOS action': () => handleTap(notification, 'sos'),
          }}
        />
      ))}
    </>
  );
}
