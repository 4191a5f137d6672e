import type { ArticleRead } from './articleRead';
import type { CheckIn } from './checkIn';
import type { Database } from './database';
import type { Draft } from './draft';
import type { Episode } from './episode';
import type { Evidence } from './evidence';
import type { FileTransfer } from './fileTransfer';
import type { PermissionSlip } from './permissionSlip';
import type { PhotoStorage } from './photoStorage';
import type { Plan } from './plan';
import type { Profile } from './profile';
import type { Receipt } from './receipt';
import type { SafetyPlanItem } from './safetyPlan';
import type { CustomTrigger } from './trigger';

export interface Collections {
  episodes: Episode[];
  evidence: Evidence[];
  receipts: Receipt[];
  checkIns: CheckIn[];
  drafts: Draft[];
  permissionSlips: PermissionSlip[];
  /** Leaves out the starters that were never edited, since every install has them. */
  plans: Plan[];
  safetyPlanItems: SafetyPlanItem[];
  customTriggers: CustomTrigger[];
  articleReads: ArticleRead[];
}

export const COLLECTION_NAMES = [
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
] as const satisfies (keyof Collections)[];
export type CollectionName = keyof Collections;

export interface StoredCollections extends Collections {
  deletedDraftIds: string[];
}

export interface Backup extends Collections {
  exportedAt: string;
  profile: Profile;
}

export type CountName = CollectionName | 'photos';

export interface RecordCount {
  name: CountName;
  count: number;
}

export interface RestoreReport {
  addedCounts: RecordCount[];
  /** Records that the phone already holds with the same content. */
  identicalCount: number;
  /** Records that were skipped because the phone holds another version. */
  conflictCount: number;
}

interface RecordProblem {
  kind: 'invalidRecord';
  collection: CollectionName;
  index: number;
  id: string | null;
  detail: string;
}

/** The reason that a file is refused. entryName is null for the file as a whole. */
export type BackupProblem =
  | { kind: 'empty' | 'corrupt' | 'invalidEncoding' | 'unknownFormat' | 'newerVersion' }
  | {
      kind: 'missingEntry' | 'unexpectedEntry' | 'corruptEntry' | 'unsupportedEntry';
      entryName: string;
    }
  | { kind: 'tooLarge'; entryName: string | null; limitBytes: number }
  | { kind: 'invalidField'; detail: string }
  | RecordProblem;

export interface BackupDependencies {
  database: Database;
  fileTransfer: FileTransfer;
  photoStorage: PhotoStorage;
}

export interface PhotoProgress {
  completedCount: number;
  totalCount: number;
}
