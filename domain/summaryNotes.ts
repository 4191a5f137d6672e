import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { CATEGORY_CONTENT } from '@/content/categories';
import { MOOD_LABELS } from '@/content/moods';
import { OUTCOME_CONTENT } from '@/content/outcomes';
import type { CheckIn } from '@/types/checkIn';
import type { Episode } from '@/types/episode';
import type {
  AnsweredEvidence,
  SummaryData,
  SummaryNote,
  SummaryNoteSection,
} from '@/types/summary';
import { formatTime, toWallClockDate } from '@/utils/dates';

const DAY_FORMAT = 'EEE, MMM d';

function buildNote(id: string, captionParts: string[], texts: (string | null)[]): SummaryNote {
  return {
    id,
    caption: captionParts.join(' · '),
    paragraphs: texts.filter((text) => text !== null),
  };
}

function formatFear(text: string | null): string | null {
  return text === null ? null : `I feared: ${text}`;
}

function buildEpisodeNote(episode: Episode, uses24HourClock: boolean): SummaryNote {
  const startDate = toWallClockDate(episode.startedAt, episode.utcOffsetMinutes);
  return buildNote(
    episode.id,
    [
      format(startDate, DAY_FORMAT),
      formatTime(startDate, uses24HourClock),
      CATEGORY_CONTENT[episode.category].label,
    ],
    [episode.note, formatFear(episode.fearedOutcome)],
  );
}

function buildEvidenceNote(evidence: AnsweredEvidence): SummaryNote {
  return buildNote(
    evidence.id,
    [
      format(parseISO(evidence.answeredAt), DAY_FORMAT),
      OUTCOME_CONTENT[evidence.outcome].badgeLabel,
    ],
    [formatFear(evidence.prediction), evidence.outcomeNote],
  );
}

function buildCheckInNote({ id, date, mood, note }: CheckIn): SummaryNote {
  return buildNote(id, [format(parseISO(date), DAY_FORMAT), MOOD_LABELS[mood]], [note]);
}

export function buildNoteSections(
  { episodesWithText, answeredEvidence, checkIns }: SummaryData,
  uses24HourClock: boolean,
): SummaryNoteSection[] {
  return [
    {
      title: 'Episode notes',
      notes: episodesWithText.map((episode) => buildEpisodeNote(episode, uses24HourClock)),
    },
    { title: 'Fears and outcomes', notes: answeredEvidence.map(buildEvidenceNote) },
    {
      title: 'Check-in notes',
      notes: checkIns.filter(({ note }) => note !== null).map(buildCheckInNote),
    },
  ].filter(({ notes }) => notes.length > 0);
}
