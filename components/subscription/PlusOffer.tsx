import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { PLUS_OFFERS, type PlusOfferName } from '@/content/plusOffers';

const BUTTON_LABEL = 'See Leeward Plus';

function openPaywall(): void {
  router.navigate('/paywall');
}

interface PlusOfferProps {
  name: PlusOfferName;
}

export function PlusOffer({ name }: PlusOfferProps): ReactElement {
  const { title, message } = PLUS_OFFERS[name];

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
      <Button label={BUTTON_LABEL} isCompact onPress={openPaywall} />
    </Card>
  );
}

interface PlusOfferScreenProps extends PlusOfferProps {
  header: ReactNode;
}

/** Replaces a screen that has no content without Plus. */
export function PlusOfferScreen({ name, header }: PlusOfferScreenProps): ReactElement {
  return (
    <Screen header={header}>
      <EmptyState
        {...PLUS_OFFERS[name]}
        action={<Button label={BUTTON_LABEL} onPress={openPaywall} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
