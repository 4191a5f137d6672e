import type { FileTransfer } from '@/types/fileTransfer';

import type { FakeFileTransfer, SharedFile } from '../fakes/fileTransfer';

function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** In a browser, sharing downloads the file and picking opens the file chooser. */
export function createPreviewFileTransfer(fake: FakeFileTransfer): FileTransfer {
  fake.state.subscribe(({ sharedFiles }, previousState) => {
    sharedFiles.slice(previousState.sharedFiles.length).forEach(downloadFile);
  });

  return {
    ...fake,
    async pickFile() {
      const file = await chooseFile();
      const fileToPick = file === null ? null : new Uint8Array(await file.arrayBuffer());
      fake.state.setState({ fileToPick });
      return fake.pickFile();
    },
  };
}
