import type { TintName } from '@/constants/colors';
import type { IconName } from '@/types/icons';
import type { ReceiptKind } from '@/types/receiptForm';

interface ReceiptKindContent {
  label: string;
  pluralLabel: string;
  question: string;
  placeholder: string;
  icon: IconName;
  tint: TintName;
}

export const RECEIPT_KIND_CONTENT: Record<ReceiptKind, ReceiptKindContent> = {
  compliment: {
    label: 'Compliment',
    pluralLabel: 'Compliments',
    question: 'What did they say?',
    placeholder: 'Their words, as you remember them',
    icon: 'heart',
    tint: 'pink',
  },
  win: {
    label: 'Win',
    pluralLabel: 'Wins',
    question: 'What went well?',
    placeholder: 'Small ones count',
    icon: 'sparkles',
    tint: 'green',
  },
};
