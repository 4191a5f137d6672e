import { z } from 'zod';

import type { PickedPhoto } from './photoPicker';
import { receiptSchema, type Receipt } from './receipt';

export type ReceiptKind = Receipt['kind'];

export const receiptFormSchema = z.object({ text: z.string(), kind: receiptSchema.shape.kind });

export interface ReceiptSubmission {
  /** Identifies the unsaved values that the save erases. */
  formId: string;
  receipt: Receipt;
  /** Replaces receipt.photoUri when it can be stored. */
  pickedPhoto: PickedPhoto | null;
}

export type ReceiptSaveResult = 'saved' | 'savedWithoutPhoto';
