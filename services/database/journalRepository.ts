import { TEXT_LIMITS } from '@/constants/limits';
import { CATEGORY_CONTENT } from '@/content/categories';
import type { SqlConnection, SqlValue } from '@/types/database';
import { CATEGORIES, type Episode } from '@/types/episode';
import type { EpisodeDetail, LabeledEpisode } from '@/types/journal';
import type { PageRequest } from '@/types/resource';
import { isWithinLimit } from '@/utils/text';

import { findEpisode } from './episodeRepository';
import { findFollowUp } from './followUpRepository';
import { countRows } from './rows';
import { buildSearchPattern } from './searchPattern';
import { getTriggerLabels } from './triggerRepository';

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

const NO_CONDITION: SqlCondition = { sql: 'TRUE', parameters: [] };

function addTriggerLabel(episode: Episode, triggerLabels: Map<string, string>): LabeledEpisode {
  const triggerLabel = episode.triggerId === null ? null : triggerLabels.get(episode.triggerId);
  return { ...episode, triggerLabel: triggerLabel ?? null };
}

function buildSearchCondition(query: string, triggerLabels: Map<string, string>): SqlCondition {
  const pattern = buildSearchPattern(query);
  const categoryLabels = CATEGORIES.map((category) => [category, CATEGORY_CONTENT[category].label]);
  const categoryJson = JSON.stringify(Object.fromEntries(categoryLabels));
  const triggerJson = JSON.stringify(Object.fromEntries(triggerLabels));
  return {
    sql: `note GLOB ? OR fearedOutcome GLOB ?
      OR id IN (SELECT episodeId FROM evidence WHERE outcomeNote GLOB ?)
      OR category IN (SELECT key FROM json_each(?) WHERE value GLOB ?)
      OR triggerId IN (SELECT key FROM json_each(?) WHERE value GLOB ?)`,
    parameters: [pattern, pattern, pattern, categoryJson, pattern, triggerJson, pattern],
  };
}

/** Lists episodes, newest first. query matches the user's text, the category or the trigger. */
export async function listEpisodes(
  connection: SqlConnection,
  { lastItem, limit }: PageRequest<Episode>,
  query: string = '',
): Promise<LabeledEpisode[]> {
  // No stored text is this long, and SQLite rejects a very long pattern.
  if (!isWithinLimit(query, TEXT_LIMITS.note)) {
    return [];
  }
  const triggerLabels = await getTriggerLabels(connection);
  const search = query.trim() === '' ? NO_CONDITION : buildSearchCondition(query, triggerLabels);
  const cursor =
    lastItem === null
      ? NO_CONDITION
      : { sql: '(startedAt, id) < (?, ?)', parameters: [lastItem.startedAt, lastItem.id] };
  const episodes = await connection.getAllAsync<Episode>(
    `SELECT * FROM episodes WHERE ${cursor.sql} AND (${search.sql})
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [...cursor.parameters, ...search.parameters, limit],
  );
  return episodes.map((episode) => addTriggerLabel(episode, triggerLabels));
}

export async function findEpisodeDetail(
  connection: SqlConnection,
  id: string,
): Promise<EpisodeDetail | null> {
  const episode = await findEpisode(connection, id);
  if (episode === null) {
    return null;
  }
  return {
    episode: addTriggerLabel(episode, await getTriggerLabels(connection)),
    followUp: await findFollowUp(connection, id),
    episodeCount: await countRows(connection, 'episodes'),
  };
}
