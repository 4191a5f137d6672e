import type { PhotoPicker } from '@/types/photoPicker';

import type { FakePhotoPicker } from '../fakes/photoPicker';

export function createPreviewPhotoPicker(fake: FakePhotoPicker): PhotoPicker {
  return fake;
}
