import type { ReactElement } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface DeleteActionsProps {
  confirmLabel: string;
  /** Deletes the record and closes the sheet. A rejection is shown in the sheet. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function DeleteActions({
  confirmLabel,
  onConfirm,
  onClose,
}: DeleteActionsProps): ReactElement {
  const deletion = useAsyncAction(onConfirm);
  return (
    <>
      {deletion.hasFailed ? <ErrorNotice message="That didn’t delete. You can try again." /> : null}
      <Button
        label={confirmLabel}
        variant="destructive"
        icon="trash-outline"
        onPress={deletion.run}
        isLoading={deletion.isPending}
      />
      <Button label="Keep it" variant="secondary" onPress={onClose} />
    </>
  );
}

interface DeleteSheetProps extends DeleteActionsProps {
  title: string;
  message: string;
}

export function DeleteSheet({ title, message, ...actionProps }: DeleteSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={message} onClose={actionProps.onClose}>
      <DeleteActions {...actionProps} />
    </Sheet>
  );
}
