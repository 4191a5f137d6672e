import * as fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';

import { buildEpisode, buildEvidence } from '@/dev/scenarios/builders';
import {
  buildBackupBytes,
  buildFollowUpRecords,
  buildPhotoReceipt,
  PROFILE,
} from '@/tests/support/backup';

import { getBackupProblem } from './backupError';
import { parseBackup } from './format';

const RECORD_ID = 'ab000000-0000-4000-8000-000000000001';
const OTHER_ID = 'ab000000-0000-4000-8000-000000000002';
const episode = buildEpisode({ note: 'She said "fine".\nThen nothing 🌊' });
const validBytes = buildBackupBytes({ episodes: [episode] });
const validText = strFromU8(validBytes);

function findProblem(bytes: Uint8Array) {
  try {
    parseBackup(bytes);
    return 'accepted';
  } catch (error) {
    return getBackupProblem(error);
  }
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('accepted files', () => {
  it.each([
    ['as exported', validText],
    ['indented with tabs', JSON.stringify(JSON.parse(validText), null, '\t')],
    ['minified', JSON.stringify(JSON.parse(validText))],
    ['with CRLF line endings', validText.replaceAll('\n', '\r\n')],
    ['with a byte-order mark', `\ufeff${validText}`],
    ['with reordered keys', JSON.stringify(JSON.parse(validText, reverseKeys))],
  ])('reads the file %s', (_description, text) => {
    expect(parseBackup(strToU8(text)).episodes).toEqual([episode]);
  });

  it('drops the entitlement', () => {
    const bytes = strToU8(
      validText.replace('"entitlement": null', '"entitlement": {"status":"active"}'),
    );

    expect(parseBackup(bytes)).not.toHaveProperty('entitlement');
  });

  it('drops an unknown field, which would otherwise become a column name', () => {
    const bytes = buildBackupBytes({ episodes: [{ ...episode, color: 'blue' }] });

    expect(parseBackup(bytes).episodes).toEqual([episode]);
  });
});

describe('refused files', () => {
  it.each([
    ['an empty file', strToU8(' \n'), 'empty'],
    [
      'the JSON object of another app',
      strToU8('{"formatVersion":1,"episodes":[]}'),
      'unknownFormat',
    ],
    ['a backup after a comment', strToU8(`// Mine\n${validText}`), 'corrupt'],
    ['a JSON array', strToU8('[1]'), 'unknownFormat'],
    ['a CSV file', strToU8('date,mood\n2027-01-08,3'), 'unknownFormat'],
    ['UTF-16 text', Buffer.from(`\ufeff${validText}`, 'utf16le'), 'invalidEncoding'],
    ['Latin-1 text', Buffer.from(validText.replace('🌊', 'é'), 'latin1'), 'invalidEncoding'],
    [
      'a newer formatVersion',
      strToU8('{"format":"leeward-backup","formatVersion":2}'),
      'newerVersion',
    ],
  ])('refuses %s', (_description, bytes, kind) => {
    expect(findProblem(bytes)).toEqual({ kind });
  });

  it('reports a file cut at any byte as corrupt', () => {
    const lengthInsideEmoji = validBytes.indexOf(0xf0) + 2;
    fc.assert(
      fc.property(fc.integer({ min: 1, max: validBytes.length - 1 }), (length) => {
        expect(findProblem(validBytes.slice(0, length))).toEqual({ kind: 'corrupt' });
      }),
      { examples: [[lengthInsideEmoji]] },
    );
  });

  it.each([
    ['drafts', { drafts: undefined }],
    ['formatVersion', { formatVersion: '1' }],
    ['profile.checkInTime', { profile: { ...PROFILE, checkInTime: '8 PM' } }],
  ])('names the invalid field %s', (path, overrides) => {
    expect(findProblem(buildBackupBytes(overrides))).toEqual({
      kind: 'invalidField',
      detail: expect.stringContaining(`${path}: `),
    });
  });
});

describe('invalid records', () => {
  const { pendingEpisode, answeredEpisode, evidence } = buildFollowUpRecords();
  const checkIn = { id: OTHER_ID, date: '2027-01-05', mood: 3, note: null };

  it('locates the record by collection, index and id', () => {
    const invalidEpisode = buildEpisode({ id: RECORD_ID, note: 'a'.repeat(2001) });

    expect(findProblem(buildBackupBytes({ episodes: [episode, invalidEpisode] }))).toEqual({
      kind: 'invalidRecord',
      collection: 'episodes',
      index: 1,
      id: RECORD_ID,
      detail: 'note: must be at most 2000 characters',
    });
  });

  it('locates a record that has no id by its index', () => {
    expect(findProblem(buildBackupBytes({ checkIns: [checkIn, null] }))).toMatchObject({
      collection: 'checkIns',
      index: 1,
      id: null,
    });
  });

  it.each([
    ['note: is missing', { episodes: [{ ...episode, note: undefined }] }],
    [
      'endedAt: must be in UTC with milliseconds, like 2027-01-08T14:30:00.000Z',
      { episodes: [{ ...episode, endedAt: '2027-01-08T10:00:00+05:30' }] },
    ],
    ['id: an earlier record has the same value', { episodes: [episode, episode] }],
    [
      'date: an earlier record has the same value',
      { checkIns: [checkIn, { ...checkIn, id: RECORD_ID }] },
    ],
    [
      'photoUri: must be a JPEG file name without a directory',
      { receipts: [buildPhotoReceipt('../SQLite/a.jpg')] },
    ],
    [
      'fearedOutcome: must be set when followUpState is pending',
      { episodes: [{ ...pendingEpisode, fearedOutcome: null }] },
    ],
    [
      'followUpDueAt: must be set when followUpState is pending',
      { episodes: [{ ...pendingEpisode, followUpDueAt: null }] },
    ],
    [
      'fearedOutcome: must be null when followUpState is none',
      { episodes: [{ ...pendingEpisode, followUpState: 'none' }] },
    ],
    [
      'outcome and answeredAt must both be set or both be null',
      { evidence: [buildEvidence({ outcome: 'didnt' })] },
    ],
    [
      `episodeId: the file has no episode ${OTHER_ID}`,
      { evidence: [{ ...evidence, episodeId: OTHER_ID }] },
    ],
    [
      'episodeId: followUpState of that episode must be answered, got pending',
      { episodes: [pendingEpisode], evidence: [evidence] },
    ],
    [
      'episodeId: an earlier record has the same value',
      { episodes: [answeredEpisode], evidence: [evidence, { ...evidence, id: RECORD_ID }] },
    ],
    [
      'outcome: must be set when episodeId is set',
      { episodes: [answeredEpisode], evidence: [{ ...evidence, outcome: null, answeredAt: null }] },
    ],
  ])('reports "%s"', (detail, overrides) => {
    expect(findProblem(buildBackupBytes(overrides))).toMatchObject({
      kind: 'invalidRecord',
      detail,
    });
  });
});
