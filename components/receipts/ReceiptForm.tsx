import { useState, type ReactElement } from 'react';

import { PlusOfferScreen } from '@/components/subscription/PlusOffer';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { RECEIPT_KIND_CONTENT } from '@/content/receipts';
import {
  getEditFormId,
  getReceiptTextError,
  NEW_RECEIPT_FORM_ID,
  RECEIPT_KINDS,
} from '@/domain/receipt';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePhotoField } from '@/hooks/usePhotoField';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useUnsavedForm } from '@/hooks/useUnsavedForm';
import type { Receipt } from '@/types/receipt';
import { receiptFormSchema, type ReceiptSaveResult } from '@/types/receiptForm';
import { goBack } from '@/utils/navigation';

import { PhotoField } from './PhotoField';

const SAVE_MESSAGES: Record<ReceiptSaveResult, string> = {
  saved: 'Receipt saved',
  savedWithoutPhoto: 'Your words are saved, but the photo couldn’t be added.',
};

interface ReceiptFormProps {
  receipt: Receipt;
  isNew?: boolean;
}

export function ReceiptForm({ receipt, isNew = false }: ReceiptFormProps): ReactElement {
  const { fontFamily, fontSize } = useTextStyle('quote');
  const hasAccess = useAccess(isNew ? 'createCollectionItem' : 'editCollectionItem');
  const saveReceipt = useAppStore('receipt', (state) => state.saveReceipt);
  const showSnackbar = useSnackbar();
  const playHaptic = useHaptics();
  const [form] = useState(() => ({
    id: isNew ? NEW_RECEIPT_FORM_ID : getEditFormId(receipt.id),
    schema: receiptFormSchema,
    initialValues: { text: receipt.text, kind: receipt.kind },
  }));
  const { values, updateValues, deleteStoredValues } = useUnsavedForm(form);
  const photoField = usePhotoField(form.id, receipt.photoUri);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const hasChanges =
    values.text !== receipt.text ||
    photoField.hasChanges ||
    (!isNew && values.kind !== receipt.kind);
  const guard = useLeaveGuard(hasChanges);
  const error = getReceiptTextError(values.text);
  const { question, placeholder } = RECEIPT_KIND_CONTENT[values.kind];

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (error !== null) {
      return;
    }
    const result = await saveReceipt({
      formId: form.id,
      receipt: { ...receipt, ...values, photoUri: photoField.storedFileName },
      pickedPhoto: photoField.pickedPhoto,
    });
    playHaptic('success');
    guard.allowLeave();
    goBack();
    showSnackbar(SAVE_MESSAGES[result]);
  });

  const header = <Header title={isNew ? 'New Receipt' : 'Edit Receipt'} leading="close" />;

  // Input that began with access can be saved without it.
  if (!hasAccess && !hasChanges) {
    return <PlusOfferScreen name="receipts" header={header} />;
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {save.hasFailed ? <ErrorNotice /> : null}
          <Button
            label="Save Receipt"
            onPress={save.run}
            isLoading={save.isPending}
            isDisabled={photoField.picking.isPending}
          />
        </>
      }
    >
      <ChipGroup label="Kind of Receipt">
        {RECEIPT_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={RECEIPT_KIND_CONTENT[kind].label}
            isSelected={kind === values.kind}
            onPress={() => updateValues({ kind })}
          />
        ))}
      </ChipGroup>
      <TextField
        label={question}
        placeholder={placeholder}
        multiline
        value={values.text}
        onChangeText={(text) => updateValues({ text })}
        limit={TEXT_LIMITS.note}
        error={hasSubmitted ? error : null}
        style={{ fontFamily, fontSize }}
      />
      <PhotoField field={photoField} />
      <DiscardSheet guard={guard} onDiscard={deleteStoredValues} />
    </Screen>
  );
}
