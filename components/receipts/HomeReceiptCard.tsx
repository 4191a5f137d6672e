import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import { useTheme } from '@/hooks/useTheme';

import { ReceiptExcerpt } from './ReceiptExcerpt';

/** Shows a different receipt each day. The Journal, not Home, reports a failed read. */
export function HomeReceiptCard(): ReactElement | null {
  const theme = useTheme();
  const dailyReceipt = useAppStore('receipt', (state) => state.dailyReceipt);
  useReload(useAppStore('receipt', (state) => state.loadDailyReceipt));

  if (dailyReceipt.status !== 'ready' || dailyReceipt.data === null) {
    return null;
  }
  const receipt = dailyReceipt.data;

  return (
    <Touchable onPress={() => router.navigate(`/receipt/${receipt.id}`)}>
      <Card tint="blue">
        <AppText variant="caption" color={theme.tints.blue.text}>
          From your Receipts
        </AppText>
        <ReceiptExcerpt receipt={receipt} />
      </Card>
    </Touchable>
  );
}
