import type { ReactElement } from 'react';

import { DeleteActions } from '@/components/ui/DeleteSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatRelockMessage } from '@/domain/episodeText';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Episode } from '@/types/episode';
import { goBack } from '@/utils/navigation';

interface DeleteEpisodeSheetProps {
  episode: Episode;
  episodeCount: number;
  onClose: () => void;
}

export function DeleteEpisodeSheet({
  episode,
  episodeCount,
  onClose,
}: DeleteEpisodeSheetProps): ReactElement {
  const deleteEpisode = useAppStore('episode', (state) => state.deleteEpisode);
  const showSnackbar = useSnackbar();
  const relockMessage = useAccess('viewPatterns') ? formatRelockMessage(episodeCount) : null;

  async function handleConfirm(): Promise<void> {
    await deleteEpisode(episode.id);
    onClose();
    showSnackbar(relockMessage === null ? 'Episode deleted' : `Episode deleted. ${relockMessage}`);
    goBack();
  }

  return (
    <Sheet
      title="Delete this episode?"
      subtitle={
        episode.followUpState === 'answered'
          ? 'Its entry in Evidence is deleted too. This can’t be undone.'
          : 'It will be erased from this phone. This can’t be undone.'
      }
      onClose={onClose}
    >
      {relockMessage === null ? null : (
        <Notice message={relockMessage} icon="lock-closed-outline" />
      )}
      <DeleteActions confirmLabel="Delete" onConfirm={handleConfirm} onClose={onClose} />
    </Sheet>
  );
}
