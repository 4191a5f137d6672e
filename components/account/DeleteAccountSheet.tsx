import type { ReactElement } from 'react';

import { BILLING_CONTINUES_NOTICE } from '@/contract/legal';
import { useAppStore } from '@/hooks/useAppStore';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import { useSnackbar } from '@/hooks/useSnackbar';

import { Button } from '../ui/Button';
import { DeleteActions } from '../ui/DeleteSheet';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const RESULT_MESSAGES = {
  deleted: 'Your account is deleted.',
  unauthorized: 'Your sign-in has ended. Sign in again to delete your account.',
};

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactElement {
  const deleteAccount = useAppStore('account', (state) => state.deleteAccount);
  const manageSubscription = useManageSubscription();
  const showSnackbar = useSnackbar();

  async function handleConfirm(): Promise<void> {
    showSnackbar(RESULT_MESSAGES[await deleteAccount()]);
  }

  return (
    <Sheet
      title="Delete your account?"
      subtitle="This erases your email and linked plan from our server, and signs you out everywhere. Your entries stay on this phone."
      onClose={onClose}
    >
      <Notice tint="amber" icon="card-outline" message={BILLING_CONTINUES_NOTICE} />
      <Button label="Manage subscription" variant="link" onPress={manageSubscription} />
      <DeleteActions confirmLabel="Delete my account" onConfirm={handleConfirm} onClose={onClose} />
    </Sheet>
  );
}
