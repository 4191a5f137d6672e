import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button } from './Button';
import { Card } from './Card';

interface PlusOfferProps {
  title: string;
  message: string;
}

/** Promises no trial: only the paywall knows whether the user is eligible. */
export function PlusOffer({ title, message }: PlusOfferProps): ReactElement {
  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <Badge label="Plus" tint="amber" />
      </View>
      <AppText variant="small" isMuted>
        {message}
      </AppText>
      <Button
        label="See Leeward Plus"
        variant="secondary"
        isCompact
        onPress={() => router.navigate('/paywall')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
