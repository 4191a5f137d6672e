import { useServices } from './useServices';

/** Returns null when fileName is null or its file is missing. */
export function usePhotoUri(fileName: string | null): string | null {
  const { photoStorage } = useServices();
  return fileName === null ? null : photoStorage.getUri(fileName);
}
