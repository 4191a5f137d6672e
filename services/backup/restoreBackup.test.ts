import * as fc from 'fast-check';

import { STARTER_PLANS } from '@/content/starterPlans';
import { buildEpisode } from '@/dev/scenarios/builders';
import { insertCollections, listCollections } from '@/services/database/backupRepository';
import { getSosPlan, upsertPlan } from '@/services/database/planRepository';
import { deleteRow } from '@/services/database/rows';
import { eraseStoredData } from '@/services/eraseStoredData';
import {
  buildBackupBytes,
  buildPhotoReceipt,
  exportBytes,
  getDependencies,
  importBytes,
  TIMESTAMP,
} from '@/tests/support/backup';
import { collectionsArbitrary } from '@/tests/support/backupArbitraries';
import { createTestEnvironment, type TestEnvironment } from '@/tests/support/testEnvironment';

const PHOTO = Uint8Array.from(Buffer.from('pixels of the first photo'));
const SECOND_PHOTO = Uint8Array.from(Buffer.from('pixels of the second photo'));

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

async function savePhotoReceipt(fileName: string, bytes: Uint8Array) {
  await environment.insertRows('receipts', [buildPhotoReceipt(fileName)]);
  await environment.services.photoStorage.writePhoto(fileName, bytes);
}

async function exportAndErase(format: 'json' | 'zip') {
  const bytes = await exportBytes(environment, format);
  await eraseStoredData(getDependencies(environment));
  return bytes;
}

function ignoreOrder(collections: object) {
  return Object.fromEntries(
    Object.entries(collections).map(([name, records]) => [name, new Set(records)]),
  );
}

describe('export, delete all, import', () => {
  it.each(['json', 'zip'])('gives the same records through a %s file', async (format) => {
    const { database } = environment;
    await fc.assert(
      fc.asyncProperty(collectionsArbitrary, async (collections) => {
        await eraseStoredData(getDependencies(environment));
        await database.write((connection) => insertCollections(connection, collections));

        await importBytes(environment, await exportAndErase(format));

        expect(ignoreOrder(await database.read(listCollections))).toEqual(ignoreOrder(collections));
      }),
      { numRuns: 30 },
    );
  });

  it('gives the same photos, even when they contain ZIP signatures', async () => {
    const { photoStorage } = environment.services;
    const photo = Uint8Array.from(
      Buffer.from('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06'),
    );
    await savePhotoReceipt('a.jpg', photo);
    await savePhotoReceipt('b.jpg', SECOND_PHOTO);

    await importBytes(environment, await exportAndErase('zip'));

    expect(await Promise.all(['a.jpg', 'b.jpg'].map(photoStorage.readPhoto))).toEqual([
      photo,
      SECOND_PHOTO,
    ]);
  });

  it('gives each record once after importing twice', async () => {
    const episode = buildEpisode({ note: 'She said "fine".\nThen nothing 😶‍🌫️' });
    await environment.insertRows('episodes', [episode]);
    const bytes = await exportAndErase('json');

    await importBytes(environment, bytes);
    await importBytes(environment, bytes);

    expect(environment.listRows('episodes')).toEqual([episode]);
  });
});

describe('plans', () => {
  const importedPlan = { ...STARTER_PLANS.tone, steps: ['From the file'], updatedAt: TIMESTAMP };
  const getTonePlan = () =>
    environment.database.read((connection) => getSosPlan(connection, 'tone'));

  it('replaces an unedited starter', async () => {
    await importBytes(environment, buildBackupBytes({ plans: [importedPlan] }));

    expect((await getTonePlan()).steps).toEqual(['From the file']);
  });

  it('keeps an edited starter', async () => {
    const editedPlan = { ...importedPlan, steps: ['From the phone'] };
    await environment.database.write((connection) => upsertPlan(connection, editedPlan));

    await importBytes(environment, buildBackupBytes({ plans: [importedPlan] }));

    expect((await getTonePlan()).steps).toEqual(['From the phone']);
  });

  it('leaves a starter deleted when it was unedited at the export', async () => {
    const bytes = await exportBytes(environment, 'json');
    await environment.database.write((connection) =>
      deleteRow(connection, 'plans', importedPlan.id),
    );

    await importBytes(environment, bytes);

    expect(environment.listRows('plans')).toHaveLength(6);
  });
});

it('does not bring back the text of a draft that was deleted on the phone', async () => {
  environment = await createTestEnvironment('sample');
  const bytes = await exportBytes(environment, 'json');
  await environment.database.write((connection) =>
    connection.execAsync(`UPDATE drafts SET state = 'deleted', body = NULL, label = NULL`),
  );

  await importBytes(environment, bytes);

  expect(environment.listRows('drafts').map(({ body }) => body)).toEqual([null, null, null]);
});

describe('photos', () => {
  it('adds the photo of a Receipt that was restored from JSON earlier', async () => {
    await savePhotoReceipt('a.jpg', PHOTO);
    const archive = await exportBytes(environment, 'zip');
    await importBytes(environment, await exportAndErase('json'));

    await importBytes(environment, archive);

    expect(await environment.services.photoStorage.readPhoto('a.jpg')).toEqual(PHOTO);
  });

  it('does not bring back a photo that was removed from its Receipt', async () => {
    await savePhotoReceipt('a.jpg', PHOTO);
    const [receipt] = environment.listRows('receipts');
    const archive = await exportAndErase('zip');
    await environment.insertRows('receipts', [{ ...receipt, photoUri: null }]);

    await importBytes(environment, archive);

    expect(await environment.services.photoStorage.listFileNames()).toEqual([]);
  });

  it('keeps a stored photo that has the same name', async () => {
    await savePhotoReceipt('a.jpg', PHOTO);
    const archive = await exportBytes(environment, 'zip');
    await environment.services.photoStorage.writePhoto('a.jpg', SECOND_PHOTO);

    await importBytes(environment, archive);

    expect(await environment.services.photoStorage.readPhoto('a.jpg')).toEqual(SECOND_PHOTO);
  });
});

describe('a failed restore', () => {
  let archive: Uint8Array;

  beforeEach(async () => {
    await savePhotoReceipt('a.jpg', PHOTO);
    await savePhotoReceipt('b.jpg', SECOND_PHOTO);
    archive = await exportAndErase('zip');
  });

  async function listStoredItems() {
    const photoNames = await environment.services.photoStorage.listFileNames();
    return [...environment.listRows('receipts'), ...photoNames];
  }

  it('changes nothing when the second photo is corrupt', async () => {
    archive[Buffer.from(archive).indexOf('second photo')] = 0;

    await expect(importBytes(environment, archive)).rejects.toThrow('photos/b.jpg');

    expect(await listStoredItems()).toEqual([]);
  });

  it('changes nothing when the last step of the transaction fails', async () => {
    const beforeCommit = () => Promise.reject(new Error('ENOSPC'));

    await expect(importBytes(environment, archive, { beforeCommit })).rejects.toThrow('ENOSPC');

    expect(await listStoredItems()).toEqual([]);
  });
});
