import { weeksToDays } from 'date-fns/weeksToDays';
import { createStore, type StoreApi } from 'zustand';

import { formatSummaryText } from '@/domain/summaryText';
import { getSummaryData } from '@/services/database/summaryRepository';
import type { Summary, SummaryData } from '@/types/summary';
import { getTrailingRange } from '@/utils/calendar';

import type { FeatureDependencies } from './featureDependencies';

type Dependencies = Pick<FeatureDependencies, 'clock' | 'database' | 'fileTransfer'>;

export interface SummaryState {
  /** Reads the weekCount weeks that end today. */
  readSummaryData: (weekCount: number) => Promise<SummaryData>;
  shareSummary: (summary: Summary) => Promise<void>;
}

export function createSummaryStore({
  clock,
  database,
  fileTransfer,
}: Dependencies): StoreApi<SummaryState> {
  return createStore<SummaryState>()(() => ({
    readSummaryData(weekCount) {
      const range = getTrailingRange(clock.getNow(), weeksToDays(weekCount));
      return database.read((connection) => getSummaryData(connection, range));
    },
    shareSummary: (summary) =>
      fileTransfer.shareTextFile({
        fileName: summary.fileName,
        mimeType: 'text/plain',
        text: formatSummaryText(summary),
      }),
  }));
}
