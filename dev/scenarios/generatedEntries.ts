import { HOUR_MS } from '@/constants/time';
import { BUILT_IN_TRIGGERS } from '@/content/triggers';
import { applyFearedOutcome } from '@/domain/episode';
import { insertMissingRows } from '@/services/database/rows';
import { MOODS } from '@/types/checkIn';
import type { SqlConnection } from '@/types/database';
import { CATEGORIES, type Episode } from '@/types/episode';
import { OUTCOMES } from '@/types/evidence';
import { getItemAt } from '@/utils/arrays';
import { formatLocalDate } from '@/utils/dates';
import { subDays } from 'date-fns/subDays';

import { buildEpisode, buildEvidence, generateSequentialId } from './builders';

const EPISODE_INTERVAL_MS = 7.3 * HOUR_MS;
const FEAR_TEXT = 'They will think less of me after this.';

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItemAt(items, index % items.length);
}

/** Every fourth episode has an answered fear. */
export function generateEpisodes(now: Date, episodeCount: number): Episode[] {
  return Array.from({ length: episodeCount }, (_, index) => {
    const episode = buildEpisode({
      startedAt: new Date(now.getTime() - (index + 1) * EPISODE_INTERVAL_MS).toISOString(),
      category: getCyclicItem(CATEGORIES, index * index + Math.floor(index / 9)),
      triggerId: getCyclicItem(BUILT_IN_TRIGGERS, index).id,
      intensityBefore: 5 + (index % 6),
      intensityAfter: index % 3 === 0 ? null : index % 8,
      note: `Entry ${index + 1}. I kept going over what was said and how I could have answered.`,
    });
    return index % 4 === 3
      ? { ...applyFearedOutcome(episode, FEAR_TEXT), followUpState: 'answered' }
      : episode;
  });
}

/** Inserts episodeCount episodes, with evidence, check-ins and Receipts in proportion. */
export async function insertGeneratedEntries(
  connection: SqlConnection,
  now: Date,
  episodeCount: number,
): Promise<void> {
  const episodes = generateEpisodes(now, episodeCount);
  const evidence = episodes
    .filter((episode) => episode.followUpState === 'answered')
    .map(({ id, endedAt }, index) =>
      buildEvidence({
        episodeId: id,
        prediction: FEAR_TEXT,
        outcome: getCyclicItem(OUTCOMES, index),
        checkAt: endedAt,
        answeredAt: endedAt,
        createdAt: endedAt,
      }),
    );
  const checkIns = Array.from({ length: episodeCount / 5 }, (_, index) => ({
    id: generateSequentialId(),
    date: formatLocalDate(subDays(now, index + 1)),
    mood: getCyclicItem(MOODS, index * 2),
    note: null,
  }));
  const receipts = Array.from({ length: episodeCount / 10 }, (_, index) => ({
    id: generateSequentialId(),
    text: `Finished task ${index + 1} on time.`,
    kind: 'win',
    photoUri: null,
    createdAt: subDays(now, index + 1).toISOString(),
  }));

  await insertMissingRows(connection, 'episodes', episodes);
  await insertMissingRows(connection, 'evidence', evidence);
  await insertMissingRows(connection, 'check_ins', checkIns);
  await insertMissingRows(connection, 'receipts', receipts);
}
