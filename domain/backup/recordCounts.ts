import {
  COLLECTION_NAMES,
  type Collections,
  type CountName,
  type RecordCount,
} from '@/types/backup';

import { sumCounts } from '../counts';

const ENTRY_NAMES: CountName[] = [
  'episodes',
  'evidence',
  'receipts',
  'checkIns',
  'drafts',
  'permissionSlips',
];

export function countCollections(collections: Collections): RecordCount[] {
  return COLLECTION_NAMES.map((name) => ({ name, count: collections[name].length }));
}

export function appendPhotoCount(counts: RecordCount[], photoCount: number): RecordCount[] {
  return [...counts, { name: 'photos', count: photoCount }];
}

/** Counts what the user calls entries, which leaves out plans, triggers and read articles. */
export function countEntries(counts: RecordCount[]): number {
  return sumCounts(counts.filter(({ name }) => ENTRY_NAMES.includes(name)));
}

export function countPhotos(counts: RecordCount[]): number {
  return sumCounts(counts.filter(({ name }) => name === 'photos'));
}
