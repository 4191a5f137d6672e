import type { SqlConnection } from '@/types/database';
import type { Outcome, OutcomeCounts } from '@/types/evidence';

/** Counts the outcomes answered at or after answeredFrom, or all of them by default. */
export async function countOutcomes(
  connection: SqlConnection,
  answeredFrom: string = '',
): Promise<OutcomeCounts> {
  const rows = await connection.getAllAsync<{ outcome: Outcome; count: number }>(
    `SELECT outcome, count(*) AS count FROM evidence
     WHERE outcome IS NOT NULL AND answeredAt >= ? GROUP BY outcome`,
    [answeredFrom],
  );
  const outcomeCounts = { happened: 0, partly: 0, didnt: 0 };
  for (const { outcome, count } of rows) {
    outcomeCounts[outcome] = count;
  }
  return outcomeCounts;
}
