import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '@/types/photoStorage';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

export const photoStorage: PhotoStorage = {
  getUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },
  async listFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readPhoto: (fileName) => getPhotoFile(fileName).bytes(),
  async writePhoto(fileName, bytes) {
    getPhotoDirectory().create({ idempotent: true });
    getPhotoFile(fileName).write(bytes);
  },
  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
