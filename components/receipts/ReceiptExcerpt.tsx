import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { formatReceiptText } from '@/domain/receipt';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import type { Receipt } from '@/types/receipt';

import { ReceiptPhoto } from './ReceiptPhoto';

const MAX_LINE_COUNT = 5;

interface ReceiptExcerptProps {
  receipt: Receipt;
}

export function ReceiptExcerpt({ receipt }: ReceiptExcerptProps): ReactElement {
  const photoUri = usePhotoUri(receipt.photoUri);
  return (
    <View style={styles.row}>
      <AppText variant="quote" numberOfLines={MAX_LINE_COUNT} style={styles.text}>
        {formatReceiptText(receipt)}
      </AppText>
      {photoUri ? <ReceiptPhoto uri={photoUri} variant="thumbnail" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
