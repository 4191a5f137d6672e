import type { ScenarioName } from '@/dev/scenarios/applyScenario';
import { buildEpisode } from '@/dev/scenarios/builders';
import type { SqlRow, TableName } from '@/services/database/rows';
import type { Episode } from '@/types/episode';

import { launchApp } from './app';
import { createTestEnvironment } from './testEnvironment';

export type RowsByTable = Partial<Record<TableName, SqlRow[]>>;

export function buildEpisodes(episodeCount: number, overrides: Partial<Episode> = {}) {
  return Array.from({ length: episodeCount }, () => buildEpisode(overrides));
}

export async function createEnvironmentWithRows(
  rowsByTable: RowsByTable,
  scenario: ScenarioName = 'trial',
  now?: Date,
) {
  const environment = await createTestEnvironment(scenario, now);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    await environment.insertRows(table as TableName, rows);
  }
  return environment;
}

export async function renderPatterns(rowsByTable: RowsByTable, scenario?: ScenarioName) {
  await launchApp(await createEnvironmentWithRows(rowsByTable, scenario), '/patterns');
}
