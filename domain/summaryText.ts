import type { Summary, SummaryNoteSection, SummarySection } from '@/types/summary';
import { formatNumber } from '@/utils/text';

export const SUMMARY_TITLE = 'Summary for my therapist';
export const SUMMARY_FOOTNOTE =
  'Self-recorded in Leeward. Not a diagnosis or a clinical measure. SOS is a guided two-minute calming exercise.';

/** Indents every line, so that a line break in the user's text cannot start a section. */
function indentText(text: string): string {
  return text
    .split('\n')
    .map((line) => `  ${line}`)
    .join('\n');
}

function formatSection({ title, figures, counts }: SummarySection): string {
  return [
    title.toUpperCase(),
    ...figures.map(({ label, value }) => `${label}: ${value}`),
    ...counts.map(({ label, count }) => `${label}: ${formatNumber(count)}`),
  ].join('\n');
}

function formatNoteSection({ title, notes }: SummaryNoteSection): string {
  return [
    title.toUpperCase(),
    ...notes.flatMap(({ caption, paragraphs }) => [caption, ...paragraphs.map(indentText)]),
  ].join('\n');
}

export function formatSummaryText({ rangeLabel, sections, noteSections }: Summary): string {
  return [
    `${SUMMARY_TITLE}\n${rangeLabel}`,
    ...sections.map(formatSection),
    ...noteSections.map(formatNoteSection),
    `${SUMMARY_FOOTNOTE}\n`,
  ].join('\n\n');
}
