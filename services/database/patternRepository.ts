import { CATEGORY_CONTENT } from '@/content/categories';
import { rankCounts } from '@/domain/counts';
import { RECENT_DAY_COUNT } from '@/domain/resilience';
import type { SqlConnection } from '@/types/database';
import type { DateRange } from '@/types/dateRange';
import type { Category } from '@/types/episode';
import type { Outcome, OutcomeCounts } from '@/types/evidence';
import type { HourCount, LabeledCount, PatternData } from '@/types/pattern';
import { getTrailingRange } from '@/utils/calendar';

import { listCheckIns } from './checkInRepository';
import { buildRangeFilter } from './rangeFilter';
import { countRows } from './rows';
import { getTriggerLabels } from './triggerRepository';

/** Counts the outcomes answered in range. Here and below, an omitted range means all time. */
export async function countOutcomes(
  connection: SqlConnection,
  range?: DateRange,
): Promise<OutcomeCounts> {
  const { condition, parameters } = buildRangeFilter('answeredAt', range);
  const rows = await connection.getAllAsync<{ outcome: Outcome; count: number }>(
    `SELECT outcome, count(*) AS count FROM evidence
     WHERE outcome IS NOT NULL AND ${condition} GROUP BY outcome`,
    parameters,
  );
  const outcomeCounts = { happened: 0, partly: 0, didnt: 0 };
  for (const { outcome, count } of rows) {
    outcomeCounts[outcome] = count;
  }
  return outcomeCounts;
}

export async function countEpisodesByCategory(
  connection: SqlConnection,
  range?: DateRange,
): Promise<LabeledCount[]> {
  const { condition, parameters } = buildRangeFilter('startedAt', range);
  const rows = await connection.getAllAsync<{ id: Category; count: number }>(
    `SELECT category AS id, count(*) AS count FROM episodes WHERE ${condition} GROUP BY category`,
    parameters,
  );
  return rankCounts(rows.map((row) => ({ ...row, label: CATEGORY_CONTENT[row.id].label })));
}

/** Leaves out the episodes whose triggerId is null or identifies no trigger. */
export async function countEpisodesByTrigger(
  connection: SqlConnection,
  range?: DateRange,
): Promise<LabeledCount[]> {
  const { condition, parameters } = buildRangeFilter('startedAt', range);
  const rows = await connection.getAllAsync<{ triggerId: string | null; count: number }>(
    `SELECT triggerId, count(*) AS count FROM episodes WHERE ${condition} GROUP BY triggerId`,
    parameters,
  );
  const countsById = new Map(rows.map(({ triggerId, count }) => [triggerId, count]));
  const labelsById = await getTriggerLabels(connection);
  return rankCounts(
    [...labelsById].map(([id, label]) => ({ id, label, count: countsById.get(id) ?? 0 })),
  );
}

/** Groups by each episode's own UTC offset, so that travel never moves it to another hour. */
export function countEpisodesByHour(
  connection: SqlConnection,
  range?: DateRange,
): Promise<HourCount[]> {
  const { condition, parameters } = buildRangeFilter('startedAt', range);
  // Counts hours since 0001-01-07, a Sunday. strftime is several times slower.
  return connection.getAllAsync<HourCount>(
    `SELECT hourOfWeek / 24 AS weekday, hourOfWeek % 24 AS hour, count FROM (
       SELECT
         (unixepoch(startedAt) + utcOffsetMinutes * 60 - unixepoch('0001-01-07')) / 3600 % (7 * 24)
           AS hourOfWeek,
         count(*) AS count
       FROM episodes WHERE ${condition} GROUP BY hourOfWeek
     )`,
    parameters,
  );
}

async function getMeanDropRatio(
  connection: SqlConnection,
  range: DateRange,
): Promise<number | null> {
  const { condition, parameters } = buildRangeFilter('startedAt', range);
  // A missing rating makes the ratio NULL, which avg skips.
  const row = await connection.getFirstAsync<{ ratio: number | null }>(
    `SELECT avg(max(intensityBefore - intensityAfter, 0) * 1.0 / max(intensityBefore, 1)) AS ratio
     FROM episodes WHERE ${condition}`,
    parameters,
  );
  return row?.ratio ?? null;
}

export async function getPatternData(connection: SqlConnection, now: Date): Promise<PatternData> {
  const recentRange = getTrailingRange(now, RECENT_DAY_COUNT);
  const recentCheckIns = await listCheckIns(connection, recentRange);
  return {
    episodeCount: await countRows(connection, 'episodes'),
    categoryCounts: await countEpisodesByCategory(connection),
    triggerCounts: await countEpisodesByTrigger(connection),
    hourCounts: await countEpisodesByHour(connection),
    outcomeCounts: await countOutcomes(connection),
    recentRange,
    resilienceInputs: {
      meanDropRatio: await getMeanDropRatio(connection, recentRange),
      outcomeCounts: await countOutcomes(connection, recentRange),
      checkInCount: recentCheckIns.length,
    },
    recentCheckIns,
  };
}
