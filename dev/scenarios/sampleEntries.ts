import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { upsertEpisode } from '@/services/database/episodeRepository';
import { insertMissingRows, type TableName } from '@/services/database/rows';
import type { SqlConnection, SqlValue } from '@/types/database';
import type { ProfileAnswers } from '@/types/profile';
import { formatLocalDate, setTimeOfDay } from '@/utils/dates';
import { subDays } from 'date-fns/subDays';

import {
  buildEpisode,
  buildEvidence,
  generateSequentialId,
  insertEpisodeWithFear,
} from './builders';
import { SAMPLE_EPISODES } from './sampleEpisodes';

export const SAMPLE_DAY_COUNT = 60;

export const SAMPLE_ANSWERS: ProfileAnswers = {
  triggers: ['message_unanswered', 'the_wait'],
  usualTime: 'evening',
  reactionStyle: 'ruminate',
  checkInTime: '20:00',
  crisisRegion: 'US',
  copingStatement: 'Eat something. Decide tomorrow.',
};

/** One character a day, from yesterday backward: a mood, or a dot for no check-in. */
const MOOD_HISTORY = '4.323.34.45.2344.3.43.1345..3.42..3...23..4...2..3';

const RECEIPTS = [
  { text: 'You make hard days lighter.', kind: 'compliment' },
  { text: 'Sent the proposal without rereading it ten times.', kind: 'win' },
  { text: 'You explain things so that people actually get them.', kind: 'compliment' },
  { text: 'Asked what she meant instead of guessing.', kind: 'win' },
];

const PERMISSION_SLIPS = [
  { text: 'reply tomorrow instead of right now.', usedCount: 6 },
  { text: 'ask what they meant before I assume.', usedCount: 4 },
  { text: 'leave early without a reason.', usedCount: 1 },
];

const DRAFTS = [
  {
    label: 'my manager',
    body: 'If my work is that bad you could have told me before the meeting instead of in front of everyone.',
    ageMs: 17 * HOUR_MS,
    cooldownMs: HOUR_MS,
  },
  {
    label: 'the group chat',
    body: 'Nice photos. Guess my invite got lost.',
    ageMs: 7 * MINUTE_MS,
    cooldownMs: 20 * MINUTE_MS,
  },
  {
    label: 'my sister',
    body: 'I always call first and I’m tired of it.',
    ageMs: 11 * HOUR_MS,
    cooldownMs: DAY_MS,
  },
];

// The contact has no phone number, so that no sample button can call a real person.
const SAFETY_PLAN_ITEMS = [
  { part: 'warning_signs', text: 'I stop answering everyone', phoneNumber: null },
  { part: 'coping_strategies', text: 'A hot shower, then a familiar show', phoneNumber: null },
  { part: 'distractions', text: 'The café by the library', phoneNumber: null },
  { part: 'personal_contacts', text: 'Maya', phoneNumber: null },
  { part: 'professional_contacts', text: '988 Suicide & Crisis Lifeline', phoneNumber: '988' },
  { part: 'safe_environment', text: 'Stay at Maya’s for the night', phoneNumber: null },
];

async function insertSampleEpisodes(connection: SqlConnection, now: Date): Promise<void> {
  for (const [
    daysAgo,
    timeOfDay,
    category,
    triggerId,
    intensityBefore,
    intensityAfter,
    details,
  ] of SAMPLE_EPISODES) {
    const episode = buildEpisode({
      startedAt: setTimeOfDay(subDays(now, daysAgo), timeOfDay).toISOString(),
      source: intensityAfter === null ? 'quicklog' : 'sos',
      category,
      triggerId,
      intensityBefore,
      intensityAfter,
      note: details?.note ?? null,
    });
    await (details?.fear
      ? insertEpisodeWithFear(connection, episode, details.fear)
      : upsertEpisode(connection, episode));
  }
}

export async function insertSampleEntries(connection: SqlConnection, now: Date): Promise<void> {
  const getPastTimestamp = (ageMs: number): string => new Date(now.getTime() - ageMs).toISOString();
  const insertRows = (table: TableName, rows: Record<string, SqlValue>[]): Promise<number> =>
    insertMissingRows(
      connection,
      table,
      rows.map((row) => ({ ...row, id: generateSequentialId() })),
    );

  await insertSampleEpisodes(connection, now);
  await insertRows('evidence', [
    buildEvidence({
      prediction: 'No one will come to my birthday dinner.',
      checkAt: getPastTimestamp(-4 * DAY_MS),
      createdAt: getPastTimestamp(DAY_MS),
    }),
  ]);
  await insertRows(
    'check_ins',
    [...MOOD_HISTORY].flatMap((mood, index) =>
      mood === '.'
        ? []
        : {
            date: formatLocalDate(subDays(now, index + 1)),
            mood: Number(mood),
            note: index === 0 ? 'Walked before opening my inbox.' : null,
          },
    ),
  );
  await insertRows(
    'receipts',
    RECEIPTS.map((receipt, index) => ({
      ...receipt,
      createdAt: getPastTimestamp((index * 9 + 2) * DAY_MS),
    })),
  );
  await insertRows(
    'permission_slips',
    PERMISSION_SLIPS.map((slip, index) => ({
      ...slip,
      createdAt: getPastTimestamp((index + 20) * DAY_MS),
    })),
  );
  await insertRows(
    'drafts',
    DRAFTS.map(({ label, body, ageMs, cooldownMs }) => ({
      label,
      body,
      state: 'parked',
      createdAt: getPastTimestamp(ageMs),
      parkedAt: getPastTimestamp(ageMs),
      releaseAt: getPastTimestamp(ageMs - cooldownMs),
    })),
  );
  await insertRows(
    'safety_plan_items',
    SAFETY_PLAN_ITEMS.map((item) => ({ ...item, sortIndex: 0 })),
  );
}
