import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { BackupError } from '@/domain/backup/backupError';
import { buildBackupBytes, buildPhotoReceipt, createPickedFile } from '@/tests/support/backup';

import { openBackup } from './openBackup';

const PHOTO = Uint8Array.of(0xff, 0xd8, 1, 2, 3);
const DIRECTORY_FIELD_OFFSETS = { flags: 8, method: 10, compressedSize: 20, originalSize: 24 };
const DIRECTORY_HEADER_LENGTH = 46;
const receipt = buildPhotoReceipt('a.jpg');

function buildArchive(extraEntries = {}) {
  return zipSync({
    'leeward.json': buildBackupBytes({ receipts: [receipt] }),
    'photos/a.jpg': PHOTO,
    ...extraEntries,
  });
}

/** Returns an archive whose central directory declares value for one field of entryName. */
function buildPatchedArchive(entryName: string, field: string, value: number) {
  const archive = Buffer.from(buildArchive());
  const headerOffset = archive.lastIndexOf(entryName) - DIRECTORY_HEADER_LENGTH;
  const byteLength = field.endsWith('Size') ? 4 : 2;
  archive.writeUIntLE(value, headerOffset + DIRECTORY_FIELD_OFFSETS[field], byteLength);
  return Uint8Array.from(archive);
}

async function readContent(bytes: Uint8Array) {
  const { backup, photos } = await openBackup(await createPickedFile(bytes));
  return {
    receipts: backup.receipts,
    photos: await Promise.all(photos.map((photo) => photo.readBytes())),
  };
}

it('reads an archive that another tool compressed, with a directory entry', async () => {
  expect(await readContent(buildArchive({ photos: {} }))).toEqual({
    receipts: [receipt],
    photos: [PHOTO],
  });
});

it('ignores a photo that no Receipt references', async () => {
  const { photos } = await readContent(buildArchive({ 'photos/b.jpg': Uint8Array.of(9) }));

  expect(photos).toEqual([PHOTO]);
});

it.each([
  '../outside.jpg',
  '/outside.jpg',
  'photos/../outside.jpg',
  'photos/..\\outside.jpg',
  'photos/nested/b.jpg',
  'photos/notes.txt',
  'SQLite/leeward.jpg',
])('refuses the entry %s', async (entryName) => {
  await expect(readContent(buildArchive({ [entryName]: PHOTO }))).rejects.toHaveProperty(
    'problem',
    {
      kind: 'unexpectedEntry',
      entryName,
    },
  );
});

it('refuses an archive without leeward.json', async () => {
  await expect(readContent(zipSync({ 'word/document.xml': PHOTO }))).rejects.toHaveProperty(
    'problem',
    {
      kind: 'missingEntry',
      entryName: 'leeward.json',
    },
  );
});

it.each([
  ['a JSON file', buildBackupBytes(), 200_000_000],
  ['an archive', buildArchive(), 4_000_000_000],
])('refuses %s one byte past its size limit', async (_description, bytes, limitBytes) => {
  const file = { ...(await createPickedFile(bytes)), sizeBytes: limitBytes + 1 };

  await expect(openBackup(file)).rejects.toHaveProperty('problem', {
    kind: 'tooLarge',
    entryName: null,
    limitBytes,
  });
});

it.each([
  ['leeward.json', 'originalSize', 200_000_000],
  ['photos/a.jpg', 'originalSize', 25_000_000],
  ['photos/a.jpg', 'compressedSize', 25_000_000],
])('refuses %s when its %s is one byte past the limit', async (entryName, field, limitBytes) => {
  const archive = buildPatchedArchive(entryName, field, limitBytes + 1);

  await expect(readContent(archive)).rejects.toHaveProperty('problem', {
    kind: 'tooLarge',
    entryName,
    limitBytes,
  });
});

it.each([
  ['understates its size', 'originalSize', 2, 'corruptEntry'],
  ['is encrypted', 'flags', 1, 'unsupportedEntry'],
  ['uses bzip2', 'method', 12, 'unsupportedEntry'],
])('refuses an entry that %s', async (_description, field, value, kind) => {
  const archive = buildPatchedArchive('photos/a.jpg', field, value);

  await expect(readContent(archive)).rejects.toHaveProperty('problem', {
    kind,
    entryName: 'photos/a.jpg',
  });
});

it('reports an archive cut at any byte after its signature as corrupt', async () => {
  const archive = buildArchive();
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: archive.length - 1 }), (length) =>
      expect(readContent(archive.slice(0, length))).rejects.toHaveProperty(
        'problem.kind',
        'corrupt',
      ),
    ),
  );
});

it('never returns altered records when one byte of the archive changes', async () => {
  const archive = buildArchive();
  await fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), fc.nat(255), async (index, value) => {
      const [result] = await Promise.allSettled([readContent(archive.with(index, value))]);
      if (result.status === 'rejected') {
        expect(result.reason).toBeInstanceOf(BackupError);
      } else {
        expect(result.value.receipts).toEqual([receipt]);
      }
    }),
    { numRuns: 300 },
  );
});
