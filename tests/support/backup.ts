import { createFakeFileTransfer } from '@/dev/fakes/fileTransfer';
import { buildEpisode, buildEvidence, generateSequentialId } from '@/dev/scenarios/builders';
import { serializeBackup } from '@/domain/backup/format';
import { applyFearedOutcome } from '@/domain/episode';
import { exportBackup, type ExportFormat } from '@/services/backup/exportBackup';
import { openBackup } from '@/services/backup/openBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { EMPTY_ANSWERS } from '@/stores/profileStore';
import type { Backup } from '@/types/backup';

import type { TestEnvironment } from './testEnvironment';

export const TIMESTAMP = '2027-01-05T12:00:00.000Z';

export const PROFILE = {
  ...EMPTY_ANSWERS,
  id: '9f000000-0000-4000-8000-000000000001',
  onboardedAt: TIMESTAMP,
  disclaimerAcceptedAt: TIMESTAMP,
};

export function buildBackup(overrides = {}): Backup {
  return {
    exportedAt: TIMESTAMP,
    profile: PROFILE,
    episodes: [],
    evidence: [],
    receipts: [],
    checkIns: [],
    drafts: [],
    permissionSlips: [],
    plans: [],
    safetyPlanItems: [],
    customTriggers: [],
    articleReads: [],
    ...overrides,
  };
}

export function buildBackupBytes(overrides = {}) {
  return serializeBackup(buildBackup(overrides), null);
}

export function buildPhotoReceipt(photoUri: string | null) {
  return { id: generateSequentialId(), text: 'Ran', kind: 'win', photoUri, createdAt: TIMESTAMP };
}

/** Returns one episode before and after its follow-up is answered, with the resulting evidence. */
export function buildFollowUpRecords() {
  const prediction = 'They will stop replying';
  const pendingEpisode = applyFearedOutcome(buildEpisode(), prediction);
  return {
    pendingEpisode,
    answeredEpisode: { ...pendingEpisode, followUpState: 'answered' },
    evidence: buildEvidence({
      episodeId: pendingEpisode.id,
      prediction,
      outcome: 'didnt',
      answeredAt: TIMESTAMP,
    }),
  };
}

export function getDependencies({ services, database }: TestEnvironment) {
  return { ...services, database };
}

export function createPickedFile(bytes: Uint8Array) {
  const fileTransfer = createFakeFileTransfer();
  fileTransfer.state.setState({ fileToPick: bytes });
  return fileTransfer.pickFile();
}

export function listSharedFiles({ fakes }: TestEnvironment) {
  return fakes.fileTransfer.state.getState().sharedFiles;
}

export function runExport(environment: TestEnvironment, format: ExportFormat, options = {}) {
  return exportBackup(getDependencies(environment), {
    format,
    profile: PROFILE,
    entitlement: null,
    now: new Date(TIMESTAMP),
    ...options,
  });
}

export async function exportBytes(environment: TestEnvironment, format: ExportFormat) {
  await runExport(environment, format);
  return listSharedFiles(environment).at(-1).bytes;
}

export async function importBytes(environment: TestEnvironment, bytes: Uint8Array, options = {}) {
  const openedBackup = await openBackup(await createPickedFile(bytes));
  return restoreBackup(getDependencies(environment), openedBackup, options);
}
