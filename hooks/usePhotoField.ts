import { useEffect, useState } from 'react';

import type { PickedPhoto } from '@/types/photoPicker';
import { ignoreRejection } from '@/utils/promises';

import { useAppStore } from './useAppStore';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { usePhotoUri } from './usePhotoUri';

export interface PhotoFieldState {
  /** The stored photo, or null when there is none or the user removed it. */
  storedFileName: string | null;
  pickedPhoto: PickedPhoto | null;
  previewUri: string | null;
  hasChanges: boolean;
  picking: AsyncAction;
  removePhoto: () => void;
}

/** Holds a form's photo in memory, so that an abandoned form leaves no file. */
export function usePhotoField(formId: string, initialFileName: string | null): PhotoFieldState {
  const pickPhoto = useAppStore('receipt', (state) => state.pickPhoto);
  const takePendingPhoto = useAppStore('receipt', (state) => state.takePendingPhoto);
  const [storedFileName, setStoredFileName] = useState(initialFileName);
  const [pickedPhoto, setPickedPhoto] = useState<PickedPhoto | null>(null);
  const storedUri = usePhotoUri(storedFileName);

  const picking = useAsyncAction(async () => {
    const photo = await pickPhoto(formId);
    if (photo !== null) {
      setPickedPhoto(photo);
    }
  });

  useEffect(() => {
    async function restorePendingPhoto(): Promise<void> {
      const pendingPhoto = await takePendingPhoto(formId);
      setPickedPhoto((photo) => photo ?? pendingPhoto);
    }
    // After a failure the field is visibly empty, and the user can pick again.
    ignoreRejection(restorePendingPhoto());
  }, [formId, takePendingPhoto]);

  return {
    storedFileName,
    pickedPhoto,
    previewUri: pickedPhoto?.previewUri ?? storedUri,
    hasChanges: pickedPhoto !== null || storedFileName !== initialFileName,
    picking,
    removePhoto() {
      setStoredFileName(null);
      setPickedPhoto(null);
    },
  };
}
