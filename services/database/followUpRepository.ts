import { MAX_FOLLOW_UP_DISMISS_COUNT } from '@/domain/episode';
import type { SqlConnection } from '@/types/database';
import type { Episode } from '@/types/episode';
import { evidenceSchema, type Evidence } from '@/types/evidence';
import type { FollowUp } from '@/types/followUp';
import type { PageRequest } from '@/types/resource';

import { upsertRow } from './rows';

// Both statements select the fields of FollowUp in the same order.
const SELECT_EVIDENCE = `
  SELECT evidence.id, episodeId, prediction, checkAt, outcome, outcomeNote, answeredAt,
    dismissCount, snoozedUntil, createdAt, category, utcOffsetMinutes
  FROM evidence LEFT JOIN episodes ON episodes.id = episodeId`;
const SELECT_FEARS = `
  SELECT id, id AS episodeId, fearedOutcome AS prediction, followUpDueAt AS checkAt,
    NULL AS outcome, NULL AS outcomeNote, NULL AS answeredAt,
    followUpDismissCount AS dismissCount, followUpSnoozedUntil AS snoozedUntil,
    endedAt AS createdAt, category, utcOffsetMinutes
  FROM episodes WHERE fearedOutcome IS NOT NULL AND followUpDueAt IS NOT NULL`;

const SELECT_ANSWERED = `${SELECT_EVIDENCE} WHERE outcome IS NOT NULL`;
const SELECT_UNANSWERED = `${SELECT_EVIDENCE} WHERE outcome IS NULL
  UNION ALL ${SELECT_FEARS} AND followUpState = 'pending'`;

/** id is that of an episode or of an evidence row. */
export async function findFollowUp(
  connection: SqlConnection,
  id: string,
): Promise<FollowUp | null> {
  const evidence = await connection.getFirstAsync<FollowUp>(
    `${SELECT_EVIDENCE} WHERE evidence.id = ? OR episodeId = ?`,
    [id, id],
  );
  return evidence ?? connection.getFirstAsync<FollowUp>(`${SELECT_FEARS} AND id = ?`, [id]);
}

/** Like findFollowUp, but throws when there is none. */
export async function getFollowUp(connection: SqlConnection, id: string): Promise<FollowUp> {
  const followUp = await findFollowUp(connection, id);
  if (followUp === null) {
    throw new Error(`id must identify an evidence row or an episode with a fear, got ${id}`);
  }
  return followUp;
}

export function findManualEvidence(
  connection: SqlConnection,
  id: string,
): Promise<Evidence | null> {
  return connection.getFirstAsync('SELECT * FROM evidence WHERE id = ? AND episodeId IS NULL', [
    id,
  ]);
}

/** Returns the most recently due follow-up that is neither snoozed nor dismissed. */
export function findDueFollowUp(connection: SqlConnection, now: Date): Promise<FollowUp | null> {
  return connection.getFirstAsync(
    `SELECT * FROM (${SELECT_UNANSWERED})
     WHERE checkAt <= ? AND (snoozedUntil IS NULL OR snoozedUntil <= ?) AND dismissCount < ?
     ORDER BY checkAt DESC LIMIT 1`,
    [now.toISOString(), now.toISOString(), MAX_FOLLOW_UP_DISMISS_COUNT],
  );
}

function selectPage(
  connection: SqlConnection,
  selectSql: string,
  { lastItem, limit }: PageRequest<FollowUp>,
): Promise<FollowUp[]> {
  return connection.getAllAsync(
    `SELECT * FROM (${selectSql}) ${lastItem === null ? '' : 'WHERE (createdAt, id) < (?, ?)'}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    lastItem === null ? [limit] : [lastItem.createdAt, lastItem.id, limit],
  );
}

/** Lists the unanswered follow-ups and then the answered ones, each newest first. */
export async function listFollowUps(
  connection: SqlConnection,
  request: PageRequest<FollowUp>,
): Promise<FollowUp[]> {
  if (request.lastItem?.outcome) {
    return selectPage(connection, SELECT_ANSWERED, request);
  }
  const unanswered = await selectPage(connection, SELECT_UNANSWERED, request);
  const answered = await selectPage(connection, SELECT_ANSWERED, {
    lastItem: null,
    limit: request.limit - unanswered.length,
  });
  return [...unanswered, ...answered];
}

function getFollowUpState({ outcome, dismissCount }: Evidence): Episode['followUpState'] {
  if (outcome !== null) {
    return 'answered';
  }
  return dismissCount < MAX_FOLLOW_UP_DISMISS_COUNT ? 'pending' : 'dismissed';
}

/** An episode's follow-up updates the episode, and gets an evidence row once it has an outcome. */
export async function saveFollowUp(connection: SqlConnection, followUp: Evidence): Promise<void> {
  const evidence = evidenceSchema.parse(followUp);
  if (evidence.episodeId !== null) {
    await connection.runAsync(
      `UPDATE episodes SET followUpState = ?, followUpDismissCount = ?, followUpSnoozedUntil = ?
       WHERE id = ?`,
      [
        getFollowUpState(evidence),
        evidence.dismissCount,
        evidence.snoozedUntil,
        evidence.episodeId,
      ],
    );
  }
  if (evidence.episodeId === null || evidence.outcome !== null) {
    await upsertRow(connection, 'evidence', evidence);
  }
}
