import { createPhotoPicker } from '@/services/device/photoPicker';
import type { PhotoPicker } from '@/types/photoPicker';

import type { FakePhotoPicker } from '../fakes/photoPicker';

/** The real adapter on the browser's file chooser, with object URLs as its temporary files. */
export function createPreviewPhotoPicker(fake: FakePhotoPicker): PhotoPicker {
  const browserPicker = createPhotoPicker({
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    deleteFile: async (uri) => URL.revokeObjectURL(uri),
  });
  // Only Android has a pending result.
  return { ...browserPicker, takePendingPhoto: fake.takePendingPhoto };
}
