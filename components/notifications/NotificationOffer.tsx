import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTheme } from '@/hooks/useTheme';

interface NotificationOfferProps {
  /** Says why a notification would help here. */
  reason: string;
  onDismiss?: () => void;
}

/** Asks for the notification permission in context. Renders nothing once it has been answered. */
export function NotificationOffer({
  reason,
  onDismiss,
}: NotificationOfferProps): ReactElement | null {
  const theme = useTheme();
  const canAsk = useAppStore('notification', (state) => state.permission === 'undetermined');
  const isEnabled = useAppStore(
    'preferences',
    (state) => state.preferences.areNotificationsEnabled,
  );
  const request = useAsyncAction(useAppStore('notification', (state) => state.requestPermission));

  if (!canAsk || !isEnabled) {
    return null;
  }
  return (
    <Card tint="blue" style={styles.card}>
      <View style={styles.row}>
        <Icon name="notifications-outline" color={theme.tints.blue.text} />
        <AppText variant="small" style={styles.reason}>
          {reason} Notifications never show what you wrote.
        </AppText>
      </View>
      {request.hasFailed ? (
        <ErrorNotice message="Notifications didn’t turn on. You can try again." />
      ) : null}
      <ButtonRow>
        {onDismiss ? (
          <Button label="No thanks" variant="text" isCompact onPress={onDismiss} />
        ) : null}
        <Button
          label="Notify me"
          variant="secondary"
          isCompact
          onPress={request.run}
          isLoading={request.isPending}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', gap: SPACING.gap },
  reason: { flex: 1 },
});
