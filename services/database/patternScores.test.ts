import * as fc from 'fast-check';

import { buildEpisode, buildEvidence } from '@/dev/scenarios/builders';
import { computeFearAccuracyPercent, countAnswers } from '@/domain/fearAccuracy';
import { PATTERN_UNLOCKS } from '@/domain/patternUnlocks';
import { computeResilience } from '@/domain/resilience';
import { buildCheckIn, buildCheckIns } from '@/tests/support/checkIns';
import {
  buildEpisodes,
  createEnvironmentWithRows,
  type RowsByTable,
} from '@/tests/support/patterns';
import { OUTCOMES, type Outcome } from '@/types/evidence';
import { formatLocalDate } from '@/utils/dates';

import { getPatternData } from './patternRepository';

const NOW = new Date(2027, 2, 10, 12);
const IN_WINDOW = new Date(2027, 2, 1, 12).toISOString();
const WINDOW_START = new Date(2027, 1, 9).toISOString();
const BEFORE_WINDOW = new Date(2027, 1, 8, 23, 59).toISOString();

function buildRatedEpisodes(episodeCount, intensityBefore, intensityAfter, startedAt = IN_WINDOW) {
  return buildEpisodes(episodeCount, { startedAt, intensityBefore, intensityAfter });
}

function buildPredictions(outcomes: (Outcome | null)[], answeredAt = IN_WINDOW) {
  return outcomes.map((outcome) => buildEvidence(outcome === null ? {} : { outcome, answeredAt }));
}

function buildRecentCheckIns(dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayOffset) =>
    buildCheckIn({ date: formatLocalDate(new Date(2027, 2, 10 - dayOffset)) }),
  );
}

async function readPatternData(rowsByTable: RowsByTable) {
  const { database } = await createEnvironmentWithRows(rowsByTable);
  return database.read((connection) => getPatternData(connection, NOW));
}

const LOCKED_CASES = [
  {
    name: '3 unanswered predictions',
    rows: { evidence: buildPredictions([null, null, null]) },
    fearAccuracy: { percent: null, answerCount: 0 },
  },
  {
    name: '1 fear that did not happen',
    rows: { evidence: buildPredictions(['didnt']) },
    fearAccuracy: { percent: 0, answerCount: 1 },
  },
  {
    name: '4 answers among 6 predictions',
    rows: { evidence: buildPredictions(['partly', 'didnt', 'didnt', 'didnt', null, null]) },
    fearAccuracy: { percent: 12.5, answerCount: 4 },
  },
];

const UNLOCKED_CASES = [
  {
    name: '10 unrated episodes',
    rows: { episodes: buildRatedEpisodes(10, 7, null) },
    fearAccuracy: { percent: null, answerCount: 0 },
    resilience: { points: [20, 15, 0], score: 35 },
  },
  {
    name: 'mixed ratings',
    rows: {
      episodes: [
        ...buildRatedEpisodes(1, 8, 4),
        ...buildRatedEpisodes(1, 10, 2),
        ...buildRatedEpisodes(1, 5, 4),
        ...buildRatedEpisodes(1, null, 3),
        ...buildRatedEpisodes(6, 7, null),
      ],
      evidence: buildPredictions(['happened', 'partly', 'didnt', 'didnt', 'didnt']),
      check_ins: buildRecentCheckIns(12),
    },
    fearAccuracy: { percent: 30, answerCount: 5 },
    resilience: { points: [20, 21, 18], score: 59 },
  },
  {
    name: 'two rises in intensity',
    rows: {
      episodes: [
        ...buildRatedEpisodes(1, 0, 10),
        ...buildRatedEpisodes(1, 4, 8),
        ...buildRatedEpisodes(1, 8, 2),
        ...buildRatedEpisodes(7, 7, null),
      ],
      evidence: buildPredictions(['happened']),
    },
    fearAccuracy: { percent: 100, answerCount: 1 },
    resilience: { points: [10, 0, 0], score: 10 },
  },
  {
    name: 'every term at its maximum',
    rows: {
      episodes: buildRatedEpisodes(10, 9, 0),
      evidence: buildPredictions(['didnt', 'didnt']),
      check_ins: buildRecentCheckIns(25),
    },
    fearAccuracy: { percent: 0, answerCount: 2 },
    resilience: { points: [40, 30, 30], score: 100 },
  },
  {
    name: 'entries on both sides of the window start',
    rows: {
      episodes: [
        ...buildRatedEpisodes(9, 10, 0, BEFORE_WINDOW),
        ...buildRatedEpisodes(1, 8, 6, WINDOW_START),
      ],
      evidence: [
        ...buildPredictions(['happened'], BEFORE_WINDOW),
        ...buildPredictions(['didnt'], WINDOW_START),
      ],
      check_ins: buildCheckIns(['2027-02-08', '2027-02-09']),
    },
    fearAccuracy: { percent: 50, answerCount: 2 },
    resilience: { points: [10, 30, 2], score: 42 },
  },
];

it.each([...LOCKED_CASES, ...UNLOCKED_CASES])(
  'computes Fear Accuracy for $name',
  async ({ rows, fearAccuracy }) => {
    const { outcomeCounts } = await readPatternData(rows);

    expect({
      percent: computeFearAccuracyPercent(outcomeCounts),
      answerCount: countAnswers(outcomeCounts),
    }).toEqual(fearAccuracy);
  },
);

it.each(LOCKED_CASES)('leaves resilience locked for $name', async ({ rows }) => {
  const { episodeCount } = await readPatternData(rows);

  expect(episodeCount).toBeLessThan(PATTERN_UNLOCKS.resilience.episodeCount);
});

it.each(UNLOCKED_CASES)('computes resilience for $name', async ({ rows, resilience }) => {
  const { resilienceInputs } = await readPatternData(rows);

  const { score, terms } = computeResilience(resilienceInputs);

  expect({ score, points: terms.map((term) => term.points) }).toEqual(resilience);
});

it('keeps resilience within 0 to 100 for any stored entries', async () => {
  const rating = fc.option(fc.integer({ min: 0, max: 10 }));
  const startedAt = fc.constantFrom(IN_WINDOW, BEFORE_WINDOW);
  const rowsByTable = fc.record({
    episodes: fc.array(
      fc.record({ startedAt, intensityBefore: rating, intensityAfter: rating }).map(buildEpisode),
    ),
    evidence: fc
      .array(fc.constantFrom(null, ...OUTCOMES))
      .map((outcomes) => buildPredictions(outcomes)),
    check_ins: fc.nat(40).map(buildRecentCheckIns),
  });

  await fc.assert(
    fc.asyncProperty(rowsByTable, async (rows) => {
      const { score } = computeResilience((await readPatternData(rows)).resilienceInputs);

      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    }),
    { numRuns: 50 },
  );
});
