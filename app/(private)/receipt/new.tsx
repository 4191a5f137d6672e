import { useState, type ReactElement } from 'react';

import { ReceiptForm } from '@/components/receipts/ReceiptForm';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { Receipt } from '@/types/receipt';

export default function NewReceiptScreen(): ReactElement {
  const { clock, generateId } = useServices();
  const kindFilter = useAppStore('receipt', (state) => state.kindFilter);
  const [receipt] = useState<Receipt>(() => ({
    id: generateId(),
    text: '',
    kind: kindFilter ?? 'compliment',
    photoUri: null,
    createdAt: clock.getNow().toISOString(),
  }));

  return <ReceiptForm receipt={receipt} isNew />;
}
