import { COLLECTION_NAMES, type CollectionName, type Collections } from '@/types/backup';
import type { Episode } from '@/types/episode';
import type { Evidence } from '@/types/evidence';

import { BackupError } from './backupError';

/** Returns a description of the violation, or null when the record is valid. */
type RecordRule<Item> = (record: Item) => string | null;

function assertRule<Item extends { id: string }>(
  collection: CollectionName,
  records: Item[],
  findViolation: RecordRule<Item>,
): void {
  records.forEach((record, index) => {
    const detail = findViolation(record);
    if (detail !== null) {
      throw new BackupError({ kind: 'invalidRecord', collection, index, id: record.id, detail });
    }
  });
}

function createUniqueRule<Item>(field: keyof Item & string): RecordRule<Item> {
  const seenValues = new Set<unknown>();
  return (record) => {
    const value = record[field];
    const isDuplicate = value !== null && seenValues.has(value);
    seenValues.add(value);
    return isDuplicate ? `${field}: an earlier record has the same value` : null;
  };
}

function findEpisodeViolation(episode: Episode): string | null {
  const hasFollowUp = episode.followUpState !== 'none';
  const requirement = hasFollowUp ? 'must be set' : 'must be null';
  for (const field of ['fearedOutcome', 'followUpDueAt'] as const) {
    if ((episode[field] !== null) !== hasFollowUp) {
      return `${field}: ${requirement} when followUpState is ${episode.followUpState}`;
    }
  }
  return null;
}

function findEvidenceViolation(
  { episodeId, outcome, answeredAt }: Evidence,
  episodesById: Map<string, Episode>,
): string | null {
  if ((outcome === null) !== (answeredAt === null)) {
    return 'outcome and answeredAt must both be set or both be null';
  }
  if (episodeId === null) {
    return null;
  }
  const episode = episodesById.get(episodeId);
  if (episode === undefined) {
    return `episodeId: the file has no episode ${episodeId}`;
  }
  if (episode.followUpState !== 'answered') {
    return `episodeId: followUpState of that episode must be answered, got ${episode.followUpState}`;
  }
  return outcome === null ? 'outcome: must be set when episodeId is set' : null;
}

/** Checks the rules that span several fields or records, which the entity schemas do not. */
export function assertConsistency(collections: Collections): void {
  const { checkIns, episodes, evidence } = collections;
  const episodesById = new Map(episodes.map((episode) => [episode.id, episode]));

  for (const name of COLLECTION_NAMES) {
    assertRule<{ id: string }>(name, collections[name], createUniqueRule('id'));
  }
  assertRule('checkIns', checkIns, createUniqueRule('date'));
  assertRule('episodes', episodes, findEpisodeViolation);
  assertRule('evidence', evidence, createUniqueRule('episodeId'));
  assertRule('evidence', evidence, (record) => findEvidenceViolation(record, episodesById));
}
