import { useEffect } from 'react';

import { ignoreRejection } from '@/utils/promises';

import { useAppStore } from './useAppStore';

export function useOrphanedPhotoCleanup(): void {
  const isReady = useAppStore('startup', (state) => state.status === 'ready');
  const deleteOrphanedPhotos = useAppStore('receipt', (state) => state.deleteOrphanedPhotos);

  useEffect(() => {
    if (isReady) {
      ignoreRejection(deleteOrphanedPhotos());
    }
  }, [deleteOrphanedPhotos, isReady]);
}
