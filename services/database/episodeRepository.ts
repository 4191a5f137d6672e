import { HIGH_INTENSITY } from '@/domain/episode';
import type { SqlConnection } from '@/types/database';
import {
  episodeSchema,
  type Episode,
  type EpisodeHistory,
  type RatedEpisode,
} from '@/types/episode';

import { deleteRow, selectNumber, upsertRow } from './rows';

export async function upsertEpisode(connection: SqlConnection, episode: Episode): Promise<void> {
  await upsertRow(connection, 'episodes', episodeSchema.parse(episode));
}

/** Also deletes the episode's evidence row, through the foreign key. */
export function deleteEpisode(connection: SqlConnection, id: string): Promise<void> {
  return deleteRow(connection, 'episodes', id);
}

/** Summarizes every episode except the one with currentId. */
export async function getEpisodeHistory(
  connection: SqlConnection,
  currentId: string,
): Promise<EpisodeHistory> {
  // An unfiltered count(*) reads page totals, whereas a WHERE clause would visit every row.
  const episodeCount = await selectNumber(
    connection,
    'SELECT (SELECT count(*) FROM episodes) - (SELECT count(*) FROM episodes WHERE id = ?)',
    [currentId],
  );
  const latestPassedEpisode = await connection.getFirstAsync<RatedEpisode>(
    `SELECT * FROM episodes
     WHERE id != ? AND intensityAfter < intensityBefore AND intensityAfter < ?
     ORDER BY startedAt DESC LIMIT 1`,
    [currentId, HIGH_INTENSITY],
  );
  return { episodeCount, latestPassedEpisode };
}
