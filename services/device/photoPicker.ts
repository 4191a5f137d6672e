import type { PhotoPicker } from '@/types/photoPicker';

export const photoPicker: PhotoPicker = {};
