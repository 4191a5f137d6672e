import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ErrorNotice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReload } from '@/hooks/useReload';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { ignoreRejection } from '@/utils/promises';

export function BackupOfferCard(): ReactElement | null {
  const { isOfferDue, loadOffer, snoozeOffer } = useAppStore('backup', (state) => state);
  const dismissal = useAsyncAction(snoozeOffer);
  const isLargeText = useIsLargeText();
  useReload(loadOffer);

  function handleAccept(): void {
    router.navigate('/settings/export');
    ignoreRejection(snoozeOffer());
  }

  if (isOfferDue.status !== 'ready' || !isOfferDue.data) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {isLargeText ? null : <IconTile icon="archive-outline" tint="blue" />}
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            Keep a copy somewhere safe
          </AppText>
          <AppText variant="small" isMuted>
            Your entries live only on this phone.
          </AppText>
        </View>
      </View>
      {dismissal.hasFailed ? <ErrorNotice message="That didn’t save. You can try again." /> : null}
      <ButtonRow>
        <Button label="Maybe later" variant="text" isCompact onPress={dismissal.run} />
        <Button label="Back up" variant="secondary" isCompact onPress={handleAccept} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
