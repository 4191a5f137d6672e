import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { computeStoredPhotoSize } from '@/domain/photoSize';
import type { PhotoPicker, PickedPhoto } from '@/types/photoPicker';

const JPEG_QUALITY = 0.8;

/** Access to the temporary files that the picker and the encoder create. */
interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): Promise<void>;
}

/** The manipulator writes pixels only, which drops the location and all other metadata. */
async function encodeJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker reports a size of 0 when the system gives none, so the decoded image is measured.
  const originalImage = await context.renderAsync();
  const resizedImage = await context.resize(computeStoredPhotoSize(originalImage)).renderAsync();
  const jpeg = await resizedImage.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  [context, originalImage, resizedImage].forEach((nativeObject) => nativeObject.release());
  return jpeg;
}

export function createPhotoPicker({ readBytes, deleteFile }: TemporaryFiles): PhotoPicker {
  async function readResult({ assets }: ImagePickerResult): Promise<PickedPhoto | null> {
    const [asset] = assets ?? [];
    if (asset === undefined) {
      return null;
    }
    const temporaryUris = [asset.uri];
    try {
      const { uri, base64 } = await encodeJpeg(asset.uri);
      temporaryUris.push(uri);
      return { bytes: await readBytes(uri), previewUri: `data:image/jpeg;base64,${base64}` };
    } finally {
      await Promise.allSettled(temporaryUris.map(deleteFile));
    }
  }

  return {
    async pickPhoto() {
      // The system's picker needs no permission as long as allowsEditing is false.
      return readResult(
        await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: false }),
      );
    },
    async takePendingPhoto() {
      const result = await getPendingResultAsync();
      if (result !== null && 'code' in result) {
        throw new Error(`The pending photo failed with code ${result.code}: ${result.message}`);
      }
      return result === null ? null : readResult(result);
    },
  };
}

export const photoPicker = createPhotoPicker({
  readBytes: (uri) => new File(uri).bytes(),
  deleteFile: async (uri) => new File(uri).delete(),
});
