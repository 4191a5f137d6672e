import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { RECEIPT_KIND_CONTENT } from '@/content/receipts';
import type { Receipt } from '@/types/receipt';
import { formatRelativeDay } from '@/utils/dates';

import { ReceiptExcerpt } from './ReceiptExcerpt';

interface ReceiptRowProps {
  receipt: Receipt;
  now: Date;
}

export function ReceiptRow({ receipt, now }: ReceiptRowProps): ReactElement {
  const { label, icon, tint } = RECEIPT_KIND_CONTENT[receipt.kind];
  return (
    <Touchable onPress={() => router.navigate(`/receipt/${receipt.id}`)} style={styles.row}>
      <Card>
        <View style={styles.caption}>
          <Badge label={label} icon={icon} tint={tint} />
          <AppText variant="small" isMuted maxScale={1.5}>
            {formatRelativeDay(new Date(receipt.createdAt), now)}
          </AppText>
        </View>
        <ReceiptExcerpt receipt={receipt} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.gap },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
});
