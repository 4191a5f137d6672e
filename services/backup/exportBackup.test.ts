import { strFromU8, unzipSync } from 'fflate';

import {
  buildPhotoReceipt,
  exportBytes,
  listSharedFiles,
  runExport,
  TIMESTAMP,
} from '@/tests/support/backup';
import { createTestEnvironment } from '@/tests/support/testEnvironment';

async function createEnvironmentWithPhotos() {
  const environment = await createTestEnvironment();
  await environment.insertRows('receipts', ['a.jpg', 'b.jpg'].map(buildPhotoReceipt));
  await environment.services.photoStorage.writePhoto('a.jpg', Uint8Array.of(1));
  await environment.services.photoStorage.writePhoto('b.jpg', Uint8Array.of(2));
  return environment;
}

async function listEntryNames(environment) {
  return Object.keys(unzipSync(await exportBytes(environment, 'zip')));
}

async function exportJson(environment) {
  return JSON.parse(strFromU8(await exportBytes(environment, 'json')));
}

it('writes the documented top-level fields', async () => {
  expect(Object.keys(await exportJson(await createTestEnvironment()))).toEqual([
    'format',
    'formatVersion',
    'exportedAt',
    'profile',
    'episodes',
    'evidence',
    'receipts',
    'checkIns',
    'drafts',
    'permissionSlips',
    'plans',
    'safetyPlanItems',
    'customTriggers',
    'articleReads',
    'entitlement',
  ]);
});

it('leaves out a deleted draft', async () => {
  const environment = await createTestEnvironment();
  await environment.insertRows('drafts', [
    { id: '1', state: 'deleted', createdAt: TIMESTAMP, parkedAt: TIMESTAMP, releaseAt: TIMESTAMP },
  ]);

  expect((await exportJson(environment)).drafts).toEqual([]);
});

it('archives only the photos that a Receipt references', async () => {
  const environment = await createEnvironmentWithPhotos();
  await environment.services.photoStorage.writePhoto('orphan.jpg', Uint8Array.of(3));

  expect(await listEntryNames(environment)).toEqual([
    'leeward.json',
    'photos/a.jpg',
    'photos/b.jpg',
  ]);
});

it('skips a photo whose file is missing', async () => {
  const environment = await createEnvironmentWithPhotos();
  await environment.services.photoStorage.deletePhoto('a.jpg');

  expect(await listEntryNames(environment)).toEqual(['leeward.json', 'photos/b.jpg']);
});

it('reports progress after each photo', async () => {
  const onProgress = jest.fn();

  await runExport(await createEnvironmentWithPhotos(), 'zip', { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 1, totalCount: 2 },
    { completedCount: 2, totalCount: 2 },
  ]);
});

it('writes each photo before it reads the next', async () => {
  const environment = await createEnvironmentWithPhotos();
  const photo = new Uint8Array(5000);
  const events = [];
  environment.services.photoStorage.readPhoto = async () => {
    events.push('read');
    return photo;
  };
  environment.services.fileTransfer.shareStreamedFile = ({ writeContent }) =>
    writeContent((chunk) => events.push(chunk.length === photo.length ? 'write' : 'other'));

  await runExport(environment, 'zip');

  expect(events.filter((event) => event !== 'other')).toEqual(['read', 'write', 'read', 'write']);
});

it('rejects when a chunk cannot be written', async () => {
  const environment = await createEnvironmentWithPhotos();
  environment.services.fileTransfer.shareStreamedFile = ({ writeContent }) =>
    writeContent(() => {
      throw new Error('ENOSPC');
    });

  await expect(runExport(environment, 'zip')).rejects.toThrow('ENOSPC');
});

it('shares nothing after an abort', async () => {
  const environment = await createEnvironmentWithPhotos();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(runExport(environment, 'zip', options)).rejects.toThrow('Export aborted');

  expect(listSharedFiles(environment)).toEqual([]);
});

it('rejects a photo that the importer would refuse', async () => {
  const environment = await createEnvironmentWithPhotos();
  environment.services.photoStorage.readPhoto = async () => new Uint8Array(25_000_001);

  await expect(runExport(environment, 'zip')).rejects.toHaveProperty('problem.kind', 'tooLarge');
});
