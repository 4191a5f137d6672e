import type { FileTransfer } from '@/types/fileTransfer';
import { createStore, type StoreApi } from 'zustand';

export type FakeFileTransfer = FileTransfer & { state: StoreApi<object> };

export function createFakeFileTransfer(): FakeFileTransfer {
  return { state: createStore(() => ({})) };
}
