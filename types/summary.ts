import type { CheckIn } from './checkIn';
import type { DateRange } from './dateRange';
import type { Episode } from './episode';
import type { Evidence, Outcome, OutcomeCounts } from './evidence';
import type { HourCount, LabeledCount } from './pattern';

export type AnsweredEvidence = Evidence & { outcome: Outcome; answeredAt: string };

/** A mean is null when no episode has the ratings that it needs. */
export interface EpisodeStatistics {
  episodeCount: number;
  sosCount: number;
  meanIntensity: number | null;
  /** The number of episodes with both ratings. The two means below cover only those. */
  ratedCount: number;
  meanRatedBefore: number | null;
  meanRatedAfter: number | null;
}

export interface SummaryData {
  range: DateRange;
  episodeStatistics: EpisodeStatistics;
  categoryCounts: LabeledCount[];
  triggerCounts: LabeledCount[];
  hourCounts: HourCount[];
  outcomeCounts: OutcomeCounts;
  checkIns: CheckIn[];
  episodesWithText: Episode[];
  answeredEvidence: AnsweredEvidence[];
}

export interface SummaryFigure {
  label: string;
  value: string;
}

export interface SummarySection {
  title: string;
  figures: SummaryFigure[];
  counts: LabeledCount[];
}

export interface SummaryNote {
  id: string;
  caption: string;
  paragraphs: string[];
}

export interface SummaryNoteSection {
  title: string;
  notes: SummaryNote[];
}

/** The screen and the exported file both render this, so the file holds nothing unseen. */
export interface Summary {
  rangeLabel: string;
  fileName: string;
  sections: SummarySection[];
  noteSections: SummaryNoteSection[];
}
