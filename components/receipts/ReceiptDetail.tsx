import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DeleteSheet } from '@/components/ui/DeleteSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Receipt } from '@/types/receipt';
import { goBack } from '@/utils/navigation';

import { ReceiptCard } from './ReceiptCard';

interface ReceiptDetailProps {
  receipt: Receipt;
}

export function ReceiptDetail({ receipt }: ReceiptDetailProps): ReactElement {
  const canEdit = useAccess('editCollectionItem');
  const deleteReceipt = useAppStore('receipt', (state) => state.deleteReceipt);
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleDelete(): Promise<void> {
    await deleteReceipt(receipt.id);
    goBack();
    showSnackbar('Receipt deleted');
  }

  return (
    <Screen
      header={<Header title="Receipt" />}
      footer={
        <ButtonRow>
          <Button
            label="Delete"
            variant="secondary"
            icon="trash-outline"
            onPress={() => setIsDeleting(true)}
          />
          {canEdit ? (
            <Button
              label="Edit"
              icon="create-outline"
              onPress={() => router.navigate(`/receipt/${receipt.id}/edit`)}
            />
          ) : null}
        </ButtonRow>
      }
    >
      <ReceiptCard receipt={receipt} />
      {isDeleting ? (
        <DeleteSheet
          title="Delete this Receipt?"
          message={
            receipt.photoUri === null
              ? 'It will be erased from this phone.'
              : 'The words and Leeward’s copy of the photo will be erased. Your photo library won’t change.'
          }
          confirmLabel="Delete Receipt"
          onConfirm={handleDelete}
          onClose={() => setIsDeleting(false)}
        />
      ) : null}
    </Screen>
  );
}
