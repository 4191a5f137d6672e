import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';
import type { Receipt } from '@/types/receipt';

interface ReceiptLoaderProps {
  children: (receipt: Receipt) => ReactElement;
}

/** Loads the receipt that the route's id parameter names. */
export function ReceiptLoader({ children }: ReceiptLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findReceipt = useAppStore('receipt', (state) => state.findReceipt);

  return (
    <RecordLoader
      id={id}
      findRecord={findReceipt}
      title="Receipt"
      icon="receipts"
      missingTitle="This Receipt isn’t here"
    >
      {children}
    </RecordLoader>
  );
}
