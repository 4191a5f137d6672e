import type { PhotoStorage } from '@/types/photoStorage';
import { createStore } from 'zustand';

import type { Fake } from './fake';

interface FakePhotoState {
  base64ByFileName: Record<string, string>;
}

export type FakePhotoStorage = Fake<PhotoStorage, FakePhotoState>;

export function createFakePhotoStorage(): FakePhotoStorage {
  const state = createStore<FakePhotoState>()(() => ({ base64ByFileName: {} }));
  const getFiles = (): Record<string, string> => state.getState().base64ByFileName;

  return {
    state,
    getUri: (fileName) =>
      fileName in getFiles() ? `data:image/jpeg;base64,${getFiles()[fileName]}` : null,
    listFileNames: async () => Object.keys(getFiles()),
    async readPhoto(fileName) {
      const base64 = getFiles()[fileName];
      if (base64 === undefined) {
        throw new Error(`fileName ${fileName} does not exist`);
      }
      return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    },
    async writePhoto(fileName, bytes) {
      const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      state.setState({ base64ByFileName: { ...getFiles(), [fileName]: base64 } });
    },
    async deletePhoto(fileName) {
      const remainingFiles = Object.entries(getFiles()).filter(([name]) => name !== fileName);
      state.setState({ base64ByFileName: Object.fromEntries(remainingFiles) });
    },
  };
}
