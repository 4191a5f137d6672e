import type { PhotoPicker } from '@/types/photoPicker';
import { createStore, type StoreApi } from 'zustand';

export type FakePhotoPicker = PhotoPicker & { state: StoreApi<object> };

export function createFakePhotoPicker(): FakePhotoPicker {
  return { state: createStore(() => ({})) };
}
