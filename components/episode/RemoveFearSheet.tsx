import type { ReactElement } from 'react';

import { DeleteSheet } from '@/components/ui/DeleteSheet';
import type { Episode } from '@/types/episode';

interface RemoveFearSheetProps {
  episode: Episode;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function RemoveFearSheet({
  episode,
  onConfirm,
  onClose,
}: RemoveFearSheetProps): ReactElement {
  return (
    <DeleteSheet
      title="Remove this fear?"
      message={
        episode.followUpState === 'answered'
          ? 'Its entry in Evidence is deleted too. The episode stays.'
          : 'We won’t ask about it. The episode stays.'
      }
      confirmLabel="Remove"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
