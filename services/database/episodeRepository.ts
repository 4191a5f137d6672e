import { HIGH_INTENSITY } from '@/domain/episode';
import type { SqlConnection } from '@/types/database';
import {
  episodeSchema,
  type Episode,
  type EpisodeHistory,
  type RatedEpisode,
} from '@/types/episode';
import { FEAR_FORM } from '@/types/unsavedForm';
import { trimToNull } from '@/utils/text';

import { deleteRow, findRow, selectNumber, upsertRow } from './rows';
import { deleteUnsavedForm, findUnsavedForm } from './unsavedFormRepository';

export function findEpisode(connection: SqlConnection, id: string): Promise<Episode | null> {
  return findRow(connection, 'episodes', id);
}

export async function upsertEpisode(connection: SqlConnection, episode: Episode): Promise<void> {
  await upsertRow(connection, 'episodes', episodeSchema.parse(episode));
}

/** Returns the id of the episode whose fear was typed but never saved. */
export async function findUnsavedFearEpisodeId(connection: SqlConnection): Promise<string | null> {
  const values = await findUnsavedForm(connection, FEAR_FORM.id, FEAR_FORM.schema);
  if (values === null || values.episodeId === null || trimToNull(values.text) === null) {
    return null;
  }
  const episode = await findEpisode(connection, values.episodeId);
  return episode !== null && episode.fearedOutcome === null ? episode.id : null;
}

async function deleteUnsavedFear(connection: SqlConnection, episodeId: string): Promise<void> {
  const values = await findUnsavedForm(connection, FEAR_FORM.id, FEAR_FORM.schema);
  if (values?.episodeId === episodeId) {
    await deleteUnsavedForm(connection, FEAR_FORM.id);
  }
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
  await deleteUnsavedFear(connection, id);
}

/** Also deletes the episode's unsaved fear, and its evidence row through the foreign key. */
export async function deleteEpisode(connection: SqlConnection, id: string): Promise<void> {
  await deleteRow(connection, 'episodes', id);
  await deleteUnsavedFear(connection, id);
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
