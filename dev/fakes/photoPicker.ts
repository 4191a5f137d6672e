import type { PhotoPicker, PickedPhoto } from '@/types/photoPicker';
import { createStore } from 'zustand';

import type { Fake } from './fake';

interface FakePhotoPickerState {
  /** The photo that the user picks next. null cancels the picker. */
  nextBase64: string | null;
  /** The photo that was picked after Android destroyed the activity. */
  pendingBase64: string | null;
  isFailing: boolean;
}

export type FakePhotoPicker = Fake<PhotoPicker, FakePhotoPickerState>;

function decodePhoto(base64: string | null): PickedPhoto | null {
  if (base64 === null) {
    return null;
  }
  return {
    bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
    previewUri: `data:image/jpeg;base64,${base64}`,
  };
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const state = createStore<FakePhotoPickerState>()(() => ({
    nextBase64: null,
    pendingBase64: null,
    isFailing: false,
  }));

  return {
    state,
    async pickPhoto() {
      const { nextBase64, isFailing } = state.getState();
      if (isFailing) {
        throw new Error('Simulated picker failure: isFailing is true');
      }
      return decodePhoto(nextBase64);
    },
    async takePendingPhoto() {
      const { pendingBase64 } = state.getState();
      state.setState({ pendingBase64: null });
      return decodePhoto(pendingBase64);
    },
  };
}
