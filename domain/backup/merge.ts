import { COLLECTION_NAMES, type Collections, type StoredCollections } from '@/types/backup';
import type { ProfileAnswers } from '@/types/profile';

import { countCollections } from './recordCounts';
import { sumCounts } from '../counts';

interface Identified {
  id: string;
}

interface MergePlan {
  additions: Collections;
  identicalCount: number;
  conflictCount: number;
}

function excludeByField<Item>(records: Item[], storedRecords: Item[], field: keyof Item): Item[] {
  const storedValues = new Set(storedRecords.map((record) => record[field]));
  return records.filter((record) => record[field] === null || !storedValues.has(record[field]));
}

function excludeStored<Item extends Identified>(records: Item[], storedRecords: Item[]): Item[] {
  return excludeByField(records, storedRecords, 'id');
}

function serializeRecord(record: Identified): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

function countIdentical(records: Identified[], storedRecords: Identified[]): number {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  return records.filter((record) => {
    const storedRecord = storedById.get(record.id);
    return storedRecord !== undefined && serializeRecord(storedRecord) === serializeRecord(record);
  }).length;
}

/** A trigger that was added on both phones has two ids. The stored one replaces the imported one. */
function unifyTriggers(imported: Collections, stored: Collections): Collections {
  const storedByLabel = new Map(
    stored.customTriggers.map((trigger) => [trigger.label.toLowerCase(), trigger]),
  );
  const replacementsById = new Map(
    excludeStored(imported.customTriggers, stored.customTriggers).map(({ id, label }) => [
      id,
      storedByLabel.get(label.toLowerCase()),
    ]),
  );
  return {
    ...imported,
    customTriggers: imported.customTriggers.map(
      (trigger) => replacementsById.get(trigger.id) ?? trigger,
    ),
    episodes: imported.episodes.map((episode) => {
      const replacement = replacementsById.get(episode.triggerId ?? '');
      return replacement === undefined ? episode : { ...episode, triggerId: replacement.id };
    }),
  };
}

function selectAdditions(imported: Collections, stored: StoredCollections): Collections {
  const deletedDraftIds = new Set(stored.deletedDraftIds);
  const storedEpisodesById = new Map(stored.episodes.map((episode) => [episode.id, episode]));
  // The stored episode wins a conflict, so an answer that contradicts it is skipped as well.
  const compatibleEvidence = imported.evidence.filter(({ episodeId, prediction }) => {
    const episode = storedEpisodesById.get(episodeId ?? '');
    return (
      episode === undefined ||
      (episode.followUpState === 'answered' && episode.fearedOutcome === prediction)
    );
  });
  const evidence = excludeStored(compatibleEvidence, stored.evidence);
  const checkIns = excludeStored(imported.checkIns, stored.checkIns);
  const drafts = excludeStored(imported.drafts, stored.drafts);
  const safetyPlanItems = excludeStored(imported.safetyPlanItems, stored.safetyPlanItems);

  return {
    episodes: excludeStored(imported.episodes, stored.episodes),
    evidence: excludeByField(evidence, stored.evidence, 'episodeId'),
    receipts: excludeStored(imported.receipts, stored.receipts),
    checkIns: excludeByField(checkIns, stored.checkIns, 'date'),
    drafts: drafts.filter(({ id }) => !deletedDraftIds.has(id)),
    permissionSlips: excludeStored(imported.permissionSlips, stored.permissionSlips),
    plans: excludeStored(imported.plans, stored.plans),
    safetyPlanItems: excludeByField(safetyPlanItems, stored.safetyPlanItems, 'part'),
    customTriggers: excludeStored(imported.customTriggers, stored.customTriggers),
    articleReads: excludeStored(imported.articleReads, stored.articleReads),
  };
}

/** Decides which records of backup to add. A stored record is never changed or removed. */
export function planMerge(backup: Collections, stored: StoredCollections): MergePlan {
  const imported = unifyTriggers(backup, stored);
  const additions = selectAdditions(imported, stored);
  const skippedCount =
    sumCounts(countCollections(imported)) - sumCounts(countCollections(additions));
  const identicalCount = COLLECTION_NAMES.reduce(
    (total, name) => total + countIdentical(imported[name], stored[name]),
    0,
  );
  return { additions, identicalCount, conflictCount: skippedCount - identicalCount };
}

export function fillEmptyAnswers(stored: ProfileAnswers, imported: ProfileAnswers): ProfileAnswers {
  return {
    triggers: stored.triggers.length > 0 ? stored.triggers : imported.triggers,
    usualTime: stored.usualTime ?? imported.usualTime,
    reactionStyle: stored.reactionStyle ?? imported.reactionStyle,
    checkInTime: stored.checkInTime ?? imported.checkInTime,
    crisisRegion: stored.crisisRegion ?? imported.crisisRegion,
    copingStatement: stored.copingStatement ?? imported.copingStatement,
  };
}
