import {
  buildReceipt,
  failPhotoWrites,
  insertReceiptWithPhoto,
  listPhotoContents,
} from '@/tests/support/receipts';
import { createTestEnvironment, type TestEnvironment } from '@/tests/support/testEnvironment';
import type { Receipt } from '@/types/receipt';

import { createDatabase } from './database/database';
import { createReceiptService, type ReceiptService } from './receiptService';

const NEW_PHOTO = { bytes: new TextEncoder().encode('new'), previewUri: '' };

let environment: TestEnvironment;
let service: ReceiptService;

function saveWithNewPhoto(receipt: Receipt) {
  return service.saveReceipt({ formId: 'receipt', receipt, pickedPhoto: NEW_PHOTO });
}

beforeEach(async () => {
  environment = await createTestEnvironment();
  const { services } = environment;
  service = createReceiptService({ ...services, database: createDatabase(services.openDatabase) });
});

describe('saveReceipt', () => {
  it('stores a file name without a directory in photoUri', async () => {
    await saveWithNewPhoto(buildReceipt());

    expect(environment.listRows('receipts')[0].photoUri).toMatch(/^[\da-f-]{36}\.jpg$/);
  });

  it('deletes the file of a replaced photo', async () => {
    await saveWithNewPhoto(await insertReceiptWithPhoto(environment));

    expect(listPhotoContents(environment)).toEqual(['new']);
  });

  it('deletes the file of a removed photo', async () => {
    const receipt = { ...(await insertReceiptWithPhoto(environment)), photoUri: null };

    await service.saveReceipt({ formId: 'receipt', receipt, pickedPhoto: null });

    expect(listPhotoContents(environment)).toEqual([]);
  });

  it('keeps the photo when only the text changes', async () => {
    const receipt = { ...(await insertReceiptWithPhoto(environment)), text: 'Edited' };

    await service.saveReceipt({ formId: 'receipt', receipt, pickedPhoto: null });

    expect(listPhotoContents(environment)).toEqual(['old']);
  });

  it('saves the text with the previous photo when the new photo cannot be written', async () => {
    const receipt = await insertReceiptWithPhoto(environment);
    failPhotoWrites(environment);

    await saveWithNewPhoto({ ...receipt, text: 'Edited' });

    expect(environment.listRows('receipts')).toMatchObject([
      { text: 'Edited', photoUri: 'old.jpg' },
    ]);
  });

  it('deletes the partial file of a failed photo write', async () => {
    failPhotoWrites(environment);

    await saveWithNewPhoto(buildReceipt());

    expect(listPhotoContents(environment)).toEqual([]);
  });

  it('leaves the files unchanged when the row cannot be written', async () => {
    const receipt = await insertReceiptWithPhoto(environment);
    environment.fakes.faults.setState({ database: 'readOnly' });

    await expect(saveWithNewPhoto(receipt)).rejects.toThrow('Simulated write failure');

    expect(listPhotoContents(environment)).toEqual(['old']);
  });

  it('rejects a text of 2,001 characters', async () => {
    await expect(saveWithNewPhoto(buildReceipt({ text: 'a'.repeat(2001) }))).rejects.toThrow(
      'must be at most 2000 characters',
    );
  });
});

describe('deleteReceipt', () => {
  it('deletes the photo', async () => {
    const { id } = await insertReceiptWithPhoto(environment);

    await service.deleteReceipt(id);

    expect(listPhotoContents(environment)).toEqual([]);
  });

  it('keeps a photo that another receipt references', async () => {
    const { id } = await insertReceiptWithPhoto(environment);
    await insertReceiptWithPhoto(environment);

    await service.deleteReceipt(id);

    expect(listPhotoContents(environment)).toEqual(['old']);
  });

  it('erases an unsaved edit of the receipt', async () => {
    const { id } = await insertReceiptWithPhoto(environment);
    await environment.insertRows('unsaved_forms', [{ id: `receipt:${id}`, json: '{}' }]);

    await service.deleteReceipt(id);

    expect(environment.listRows('unsaved_forms')).toEqual([]);
  });
});

describe('deleteOrphanedPhotos', () => {
  it('deletes only the files that no receipt references', async () => {
    await insertReceiptWithPhoto(environment);
    await environment.fakes.photoStorage.writePhoto('orphan.jpg', NEW_PHOTO.bytes);

    await service.deleteOrphanedPhotos();

    expect(listPhotoContents(environment)).toEqual(['old']);
  });

  it('deletes nothing when the database cannot be read', async () => {
    await insertReceiptWithPhoto(environment);
    environment.fakes.faults.setState({ database: 'failing' });

    await expect(service.deleteOrphanedPhotos()).rejects.toThrow('Simulated read failure');

    expect(listPhotoContents(environment)).toEqual(['old']);
  });
});
