import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSnackbar } from '@/hooks/useSnackbar';

interface RestoreStartersSheetProps {
  onClose: () => void;
}

export function RestoreStartersSheet({ onClose }: RestoreStartersSheetProps): ReactElement {
  const restoreStarters = useAppStore('plan', (state) => state.restoreStarters);
  const showSnackbar = useSnackbar();
  const restore = useAsyncAction(async () => {
    await restoreStarters();
    onClose();
    showSnackbar('Starter plans restored');
  });

  return (
    <Sheet
      title="Restore starter plans?"
      subtitle="The original of each starter you deleted or edited comes back. Your edited versions stay as your own plans, and SOS keeps showing what it shows now."
      onClose={onClose}
    >
      {restore.hasFailed ? <ErrorNotice message="That didn’t restore. You can try again." /> : null}
      <Button label="Restore them" onPress={restore.run} isLoading={restore.isPending} />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
