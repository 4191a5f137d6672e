import { HIGH_INTENSITY } from '@/domain/episode';
import type { SqlConnection } from '@/types/database';
import {
  episodeSchema,
  type Episode,
  type EpisodeHistory,
  type RatedEpisode,
} from '@/types/episode';
import { fearValuesSchema } from '@/types/episodeForm';

import { deleteRow, findRow, selectNumber, upsertRow } from './rows';
import { deleteUnsavedForm } from './unsavedFormRepository';

export function findEpisode(connection: SqlConnection, id: string): Promise<Episode | null> {
  return findRow(connection, 'episodes', id);
}

export async function upsertEpisode(connection: SqlConnection, episode: Episode): Promise<void> {
  await upsertRow(connection, 'episodes', episodeSchema.parse(episode));
}

/** Returns the id of the latest episode whose fear was typed but never saved. */
export async function findUnsavedFearEpisodeId(connection: SqlConnection): Promise<string | null> {
  // CROSS JOIN makes SQLite scan the small table.
  const rows = await connection.getAllAsync<{ id: string; json: string }>(
    `SELECT id, json FROM unsaved_forms CROSS JOIN episodes USING (id)
     WHERE fearedOutcome IS NULL ORDER BY startedAt DESC`,
    [],
  );
  const row = rows.find(({ json }) => fearValuesSchema.parse(JSON.parse(json)).text.trim() !== '');
  return row?.id ?? null;
}

/** Applies update to the stored episode, and makes its evidence row match or deletes it. */
export async function updateEpisode(
  connection: SqlConnection,
  id: string,
  update: (episode: Episode) => Episode,
): Promise<void> {
  const storedEpisode = await findEpisode(connection, id);
  if (storedEpisode === null) {
    throw new Error(`id must identify a stored episode, got ${id}`);
  }
  const episode = update(storedEpisode);
  await upsertEpisode(connection, episode);
  if (episode.fearedOutcome === null) {
    await connection.runAsync('DELETE FROM evidence WHERE episodeId = ?', [id]);
    return;
  }
  await connection.runAsync(
    'UPDATE evidence SET prediction = ?, checkAt = ?, createdAt = ? WHERE episodeId = ?',
    [episode.fearedOutcome, episode.followUpDueAt, episode.endedAt, id],
  );
  await deleteUnsavedForm(connection, id);
}

/** Also deletes the episode's unsaved fear, and its evidence row through the foreign key. */
export async function deleteEpisode(connection: SqlConnection, id: string): Promise<void> {
  await deleteRow(connection, 'episodes', id);
  await deleteUnsavedForm(connection, id);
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
