import type { SqlConnection } from '@/types/database';
import type { DateRange } from '@/types/dateRange';
import type { Episode } from '@/types/episode';
import type { AnsweredEvidence, EpisodeStatistics, SummaryData } from '@/types/summary';
import { getItemAt } from '@/utils/arrays';

import { listCheckIns } from './checkInRepository';
import {
  countEpisodesByCategory,
  countEpisodesByHour,
  countEpisodesByTrigger,
  countOutcomes,
} from './patternRepository';
import { buildRangeFilter } from './rangeFilter';

async function getEpisodeStatistics(
  connection: SqlConnection,
  range: DateRange,
): Promise<EpisodeStatistics> {
  const { condition, parameters } = buildRangeFilter('startedAt', range);
  const rows = await connection.getAllAsync<EpisodeStatistics>(
    `SELECT
       count(*) AS episodeCount,
       count(*) FILTER (WHERE source = 'sos') AS sosCount,
       avg(intensityBefore) AS meanIntensity,
       count(intensityBefore) FILTER (WHERE intensityAfter IS NOT NULL) AS ratedCount,
       avg(intensityBefore) FILTER (WHERE intensityAfter IS NOT NULL) AS meanRatedBefore,
       avg(intensityAfter) FILTER (WHERE intensityBefore IS NOT NULL) AS meanRatedAfter
     FROM episodes WHERE ${condition}`,
    parameters,
  );
  return getItemAt(rows, 0);
}

function listEpisodesWithText(connection: SqlConnection, range: DateRange): Promise<Episode[]> {
  const { condition, parameters } = buildRangeFilter('startedAt', range);
  return connection.getAllAsync<Episode>(
    `SELECT * FROM episodes WHERE ${condition} AND (note IS NOT NULL OR fearedOutcome IS NOT NULL)
     ORDER BY startedAt`,
    parameters,
  );
}

function listAnsweredEvidence(
  connection: SqlConnection,
  range: DateRange,
): Promise<AnsweredEvidence[]> {
  const { condition, parameters } = buildRangeFilter('answeredAt', range);
  return connection.getAllAsync<AnsweredEvidence>(
    `SELECT * FROM evidence WHERE outcome IS NOT NULL AND ${condition} ORDER BY answeredAt`,
    parameters,
  );
}

export async function getSummaryData(
  connection: SqlConnection,
  range: DateRange,
): Promise<SummaryData> {
  return {
    range,
    episodeStatistics: await getEpisodeStatistics(connection, range),
    categoryCounts: await countEpisodesByCategory(connection, range),
    triggerCounts: await countEpisodesByTrigger(connection, range),
    hourCounts: await countEpisodesByHour(connection, range),
    outcomeCounts: await countOutcomes(connection, range),
    checkIns: await listCheckIns(connection, range),
    episodesWithText: await listEpisodesWithText(connection, range),
    answeredEvidence: await listAnsweredEvidence(connection, range),
  };
}
