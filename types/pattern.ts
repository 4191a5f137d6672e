import type { CheckIn } from './checkIn';
import type { DateRange } from './dateRange';
import type { OutcomeCounts } from './evidence';

export interface LabeledCount {
  id: string;
  label: string;
  count: number;
}

/** The number of episodes that started in one wall-clock hour of the week. */
export interface HourCount {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  count: number;
}

export interface ResilienceInputs {
  /** From 0 to 1, or null when no episode has both ratings. */
  meanDropRatio: number | null;
  outcomeCounts: OutcomeCounts;
  checkInCount: number;
}

export type ResilienceTermName = 'intensityDrop' | 'fearOutcomes' | 'checkIns';

export interface PatternData {
  episodeCount: number;
  categoryCounts: LabeledCount[];
  triggerCounts: LabeledCount[];
  hourCounts: HourCount[];
  outcomeCounts: OutcomeCounts;
  /** The range of the two fields below. The fields above cover all time. */
  recentRange: DateRange;
  resilienceInputs: ResilienceInputs;
  recentCheckIns: CheckIn[];
}
