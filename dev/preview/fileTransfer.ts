import type { FileTransfer } from '@/types/fileTransfer';

import type { FakeFileTransfer } from '../fakes/fileTransfer';

export function createPreviewFileTransfer(fake: FakeFileTransfer): FileTransfer {
  return fake;
}
