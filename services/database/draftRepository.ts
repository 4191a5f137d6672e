import type { DraftTimer } from '@/domain/draftTimer';
import type { SqlConnection } from '@/types/database';
import { draftSchema, type Draft } from '@/types/draft';
import type { PageRequest } from '@/types/resource';

import { upsertRow } from './rows';

// States sort as deleted, parked, released, so this key follows every deleted row.
const FIRST_PAGE_KEY = { state: 'parked', releaseAt: '', id: '' };

/** Returns one page of drafts: finished timers, then running timers, then released drafts. */
export function listDrafts(
  connection: SqlConnection,
  { lastItem, limit }: PageRequest<Draft>,
): Promise<Draft[]> {
  const { state, releaseAt, id } = lastItem ?? FIRST_PAGE_KEY;
  return connection.getAllAsync<Draft>(
    `SELECT * FROM drafts WHERE (state, releaseAt, id) > (?, ?, ?)
     ORDER BY state, releaseAt, id LIMIT ?`,
    [state, releaseAt, id, limit],
  );
}

export async function upsertDraft(connection: SqlConnection, draft: Draft): Promise<void> {
  await upsertRow(connection, 'drafts', draftSchema.parse(draft));
}

export async function updateDraftTimer(
  connection: SqlConnection,
  id: string,
  { parkedAt, releaseAt, state }: DraftTimer,
): Promise<void> {
  await connection.runAsync(
    'UPDATE drafts SET parkedAt = ?, releaseAt = ?, state = ? WHERE id = ?',
    [parkedAt, releaseAt, state, id],
  );
}

/** Keeps the row without its text, so that importing an older backup cannot restore the draft. */
export async function markDraftDeleted(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync(
    `UPDATE drafts SET state = 'deleted', body = NULL, label = NULL WHERE id = ?`,
    [id],
  );
}
