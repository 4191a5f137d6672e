import { articleReadSchema, type ArticleRead } from '@/types/articleRead';
import type { SqlConnection } from '@/types/database';

import { insertMissingRows } from './rows';

export async function listReadArticleIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>('SELECT id FROM article_reads', []);
  return rows.map(({ id }) => id);
}

/** Keeps the earlier readAt when the article already has a row. */
export async function insertArticleRead(
  connection: SqlConnection,
  articleRead: ArticleRead,
): Promise<void> {
  await insertMissingRows(connection, 'article_reads', [articleReadSchema.parse(articleRead)]);
}
