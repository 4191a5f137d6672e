import type { ReactElement } from 'react';

import { ReceiptDetail } from '@/components/receipts/ReceiptDetail';
import { ReceiptLoader } from '@/components/receipts/ReceiptLoader';

export default function ReceiptScreen(): ReactElement {
  return <ReceiptLoader>{(receipt) => <ReceiptDetail receipt={receipt} />}</ReceiptLoader>;
}
