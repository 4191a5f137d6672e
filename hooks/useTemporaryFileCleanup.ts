import { useEffect } from 'react';

import { ignoreRejection } from '@/utils/promises';

import { useServices } from './useServices';

/** Runs at launch, because a receiving app may read a shared file after the share sheet closes. */
export function useTemporaryFileCleanup(): void {
  const { fileTransfer } = useServices();
  useEffect(() => ignoreRejection(fileTransfer.deleteTemporaryFiles()), [fileTransfer]);
}
