import { generateSequentialId } from '@/dev/scenarios/builders';
import type { Receipt } from '@/types/receipt';

import type { TestEnvironment } from './testEnvironment';

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    id: generateSequentialId(),
    text: 'Sent the proposal',
    kind: 'win',
    photoUri: null,
    createdAt: '2027-01-08T10:00:00.000Z',
    ...overrides,
  };
}

/** Inserts a receipt whose photo, old.jpg, holds the text "old". */
export async function insertReceiptWithPhoto({ fakes, insertRows }: TestEnvironment) {
  const receipt = buildReceipt({ photoUri: 'old.jpg' });
  await insertRows('receipts', [receipt]);
  fakes.photoStorage.state.setState({ base64ByFileName: { 'old.jpg': btoa('old') } });
  return receipt;
}

export function listPhotoContents({ fakes }: TestEnvironment) {
  const { base64ByFileName } = fakes.photoStorage.state.getState();
  return Object.values(base64ByFileName).map((base64) => atob(base64));
}

/** Makes each photo write leave a partial file and reject, as a full disk does. */
export function failPhotoWrites({ fakes }: TestEnvironment) {
  const { writePhoto } = fakes.photoStorage;
  fakes.photoStorage.writePhoto = async (fileName, bytes) => {
    await writePhoto(fileName, bytes.slice(0, 1));
    throw new Error(`Simulated write failure: no space for fileName ${fileName}`);
  };
}
