import { format } from 'date-fns/format';

import { MAX_INTENSITY } from '@/constants/limits';
import { OUTCOME_CONTENT } from '@/content/outcomes';
import { OUTCOMES, type OutcomeCounts } from '@/types/evidence';
import type { LabeledCount } from '@/types/pattern';
import type {
  EpisodeStatistics,
  Summary,
  SummaryData,
  SummaryFigure,
  SummarySection,
} from '@/types/summary';
import { formatLocalDate, formatMonthDay } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/text';

import { countByMood } from './checkIn';
import { computeFearAccuracyPercent, countAnswers } from './fearAccuracy';
import { buildNoteSections } from './summaryNotes';
import { countByDayPart } from './timePattern';

interface SummaryOptions {
  areNotesIncluded: boolean;
  uses24HourClock: boolean;
}

/** Returns value with at most one decimal place: "7", "6.5". */
function formatDecimal(value: number): string {
  return String(Math.round(value * 10) / 10);
}

function buildEpisodeFigures({
  episodeCount,
  sosCount,
  meanIntensity,
  ratedCount,
  meanRatedBefore,
  meanRatedAfter,
}: EpisodeStatistics): SummaryFigure[] {
  if (episodeCount === 0) {
    return [];
  }
  const figures = [
    { label: 'Recorded', value: formatNumber(episodeCount) },
    { label: 'With SOS', value: formatNumber(sosCount) },
  ];
  if (meanIntensity !== null) {
    figures.push({
      label: 'Average intensity at the start',
      value: `${formatDecimal(meanIntensity)}/${MAX_INTENSITY}`,
    });
  }
  if (meanRatedBefore !== null && meanRatedAfter !== null) {
    figures.push({
      label: `Average before and after (${formatCount(ratedCount, 'episode')})`,
      value: `${formatDecimal(meanRatedBefore)} to ${formatDecimal(meanRatedAfter)}`,
    });
  }
  return figures;
}

function buildFearFigures(outcomeCounts: OutcomeCounts): SummaryFigure[] {
  const percent = computeFearAccuracyPercent(outcomeCounts);
  if (percent === null) {
    return [];
  }
  return [
    { label: 'Answered', value: formatNumber(countAnswers(outcomeCounts)) },
    { label: 'Came true (partly counts as half)', value: `${Math.round(percent)}%` },
  ];
}

function buildSection(
  title: string,
  counts: LabeledCount[],
  figures: SummaryFigure[] = [],
): SummarySection {
  return { title, figures, counts: counts.filter(({ count }) => count > 0) };
}

function buildSections(data: SummaryData): SummarySection[] {
  const { outcomeCounts } = data;
  const labeledOutcomeCounts = OUTCOMES.map((outcome) => ({
    id: outcome,
    label: OUTCOME_CONTENT[outcome].badgeLabel,
    count: outcomeCounts[outcome],
  }));
  return [
    buildSection('Episodes', [], buildEpisodeFigures(data.episodeStatistics)),
    buildSection('What happened', data.categoryCounts),
    buildSection('Who or where', data.triggerCounts),
    buildSection('Time of day', countByDayPart(data.hourCounts)),
    buildSection('Fears checked', labeledOutcomeCounts, buildFearFigures(outcomeCounts)),
    buildSection('Days by mood', countByMood(data.checkIns)),
  ].filter(({ figures, counts }) => figures.length > 0 || counts.length > 0);
}

/** Leaves out every section without data. Returns null when the range has no entries. */
export function buildSummary(
  data: SummaryData,
  { areNotesIncluded, uses24HourClock }: SummaryOptions,
): Summary | null {
  const sections = buildSections(data);
  if (sections.length === 0) {
    return null;
  }
  const { start, end } = data.range;
  return {
    rangeLabel: `${formatMonthDay(start, end)} to ${format(end, 'MMMM d, yyyy')}`,
    fileName: `leeward-summary-${formatLocalDate(end)}.txt`,
    sections,
    noteSections: areNotesIncluded ? buildNoteSections(data, uses24HourClock) : [],
  };
}
