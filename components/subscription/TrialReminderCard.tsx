import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { getTrialReminderText } from '@/domain/trialReminder';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';

export function TrialReminderCard(): ReactElement | null {
  const iconColor = useTheme().tints.amber.text;
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);
  const now = useNow();
  const text = entitlement && getTrialReminderText(entitlement, now, uses24HourClock);

  if (text === null) {
    return null;
  }
  return (
    <Touchable onPress={() => router.navigate('/settings/subscription')}>
      <Card tint="amber">
        <View style={styles.titleRow}>
          <Icon name="calendar-outline" size={20} color={iconColor} />
          <AppText variant="heading" style={styles.title}>
            {text.title}
          </AppText>
          <Icon name="chevron-forward" size={20} color={iconColor} />
        </View>
        <AppText variant="small">{text.body}</AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
