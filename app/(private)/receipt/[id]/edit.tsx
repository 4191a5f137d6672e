import type { ReactElement } from 'react';

import { ReceiptForm } from '@/components/receipts/ReceiptForm';
import { ReceiptLoader } from '@/components/receipts/ReceiptLoader';

export default function EditReceiptScreen(): ReactElement {
  return <ReceiptLoader>{(receipt) => <ReceiptForm receipt={receipt} />}</ReceiptLoader>;
}
