import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { DeleteSheet } from '@/components/ui/DeleteSheet';
import { useAppStore } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';

interface DeletePredictionButtonProps {
  evidenceId: string;
  onDeleted: () => void;
}

export function DeletePredictionButton({
  evidenceId,
  onDeleted,
}: DeletePredictionButtonProps): ReactElement {
  const deletePrediction = useAppStore('evidence', (state) => state.deletePrediction);
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    await deletePrediction(evidenceId);
    setIsConfirming(false);
    showSnackbar('Prediction deleted');
    onDeleted();
  }

  return (
    <>
      <Button
        label="Delete prediction"
        variant="text"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <DeleteSheet
          title="Delete this prediction?"
          message="It won’t count toward Fear Accuracy. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
