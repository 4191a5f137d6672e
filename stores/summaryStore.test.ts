import { buildEpisode, buildEvidence } from '@/dev/scenarios/builders';
import { buildSummary } from '@/domain/summary';
import { buildCheckIn } from '@/tests/support/checkIns';
import { createEnvironmentWithRows, type RowsByTable } from '@/tests/support/patterns';
import { setTimeZone } from '@/tests/support/timeZone';

import { createSummaryStore } from './summaryStore';

const ROWS = {
  episodes: [
    buildEpisode({
      startedAt: '2027-01-04T12:30:00.000Z',
      utcOffsetMinutes: 540,
      source: 'sos',
      category: 'criticism',
      triggerId: 'work',
      intensityBefore: 8,
      intensityAfter: 3,
      note: 'He said "redo it"\nEPISODES 😞',
      fearedOutcome: 'I will be fired',
    }),
    buildEpisode({ utcOffsetMinutes: 0, category: 'criticism', intensityBefore: 5 }),
    buildEpisode({ utcOffsetMinutes: 0, category: 'tone', intensityAfter: 9 }),
  ],
  evidence: [
    buildEvidence({
      outcome: 'partly',
      outcomeNote: 'A day late',
      answeredAt: '2027-01-06T09:00:00.000Z',
    }),
  ],
  check_ins: [buildCheckIn({ date: '2027-01-07', mood: 4, note: 'Long walk' }), buildCheckIn()],
};

async function createTestStore(rowsByTable: RowsByTable) {
  const { services, database, fakes } = await createEnvironmentWithRows(rowsByTable);
  return { fakes, ...createSummaryStore({ ...services, database }).getState() };
}

async function exportSummaryText(rowsByTable: RowsByTable, areNotesIncluded: boolean) {
  const { fakes, readSummaryData, shareSummary } = await createTestStore(rowsByTable);
  const data = await readSummaryData(2);
  await shareSummary(buildSummary(data, { areNotesIncluded, uses24HourClock: true }));
  return fakes.fileTransfer.state.getState().sharedFiles[0].text;
}

beforeEach(() => setTimeZone('UTC'));

it('exports only figures when notes are not included', async () => {
  expect(await exportSummaryText(ROWS, false)).toBe(`Summary for my therapist
December 26, 2026 to January 8, 2027

EPISODES
Recorded: 3
With SOS: 1
Average intensity at the start: 6.5/10
Average before and after (1 episode): 8 to 3

WHAT HAPPENED
Criticism: 2
Their tone: 1

WHO OR WHERE
Work: 1

TIME OF DAY
Morning: 2
Evening: 1

FEARS CHECKED
Answered: 1
Came true (partly counts as half): 50%
Partly: 1

DAYS BY MOOD
Okay: 1
Good: 1

Self-recorded in Leeward. Not a diagnosis or a clinical measure. SOS is a guided two-minute calming exercise.
`);
});

it('exports each kind of note when notes are included', async () => {
  expect(await exportSummaryText(ROWS, true)).toContain(`
EPISODE NOTES
Mon, Jan 4 · 21:30 · Criticism
  He said "redo it"
  EPISODES 😞
  I feared: I will be fired

FEARS AND OUTCOMES
Wed, Jan 6 · Partly
  I feared: They will stop replying
  A day late

CHECK-IN NOTES
Thu, Jan 7 · Good
  Long walk

`);
});

it('exports no average for unrated episodes', async () => {
  expect(await exportSummaryText({ episodes: [buildEpisode()] }, false)).toContain(
    'EPISODES\nRecorded: 1\nWith SOS: 0\n\n',
  );
});

it.each([
  [2, '2026-12-25', '2026-12-26'],
  [4, '2026-12-11', '2026-12-12'],
  [12, '2026-10-16', '2026-10-17'],
])('starts %i weeks after %s', async (weekCount, excludedDate, firstDate) => {
  const timestamps = [`${excludedDate}T23:59:59.999Z`, `${firstDate}T00:00:00.000Z`];
  const { readSummaryData } = await createTestStore({
    episodes: timestamps.map((startedAt) =>
      buildEpisode({ startedAt, triggerId: 'work', note: 'Note' }),
    ),
    evidence: timestamps.map((answeredAt) => buildEvidence({ answeredAt, outcome: 'didnt' })),
    check_ins: [excludedDate, firstDate].map((date) => buildCheckIn({ date })),
  });

  expect(await readSummaryData(weekCount)).toMatchObject({
    episodeStatistics: { episodeCount: 1 },
    categoryCounts: [{ count: 1 }],
    triggerCounts: [{ count: 1 }],
    hourCounts: [{ hour: 0 }],
    outcomeCounts: { didnt: 1 },
    checkIns: [{ date: firstDate }],
    episodesWithText: [{ startedAt: timestamps[1] }],
    answeredEvidence: [{ answeredAt: timestamps[1] }],
  });
});
