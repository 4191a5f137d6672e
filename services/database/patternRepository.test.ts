import { buildEpisode, generateSequentialId } from '@/dev/scenarios/builders';
import { buildCheckIns } from '@/tests/support/checkIns';
import { buildEpisodes, createEnvironmentWithRows } from '@/tests/support/patterns';
import { setTimeZone } from '@/tests/support/timeZone';

import {
  countEpisodesByCategory,
  countEpisodesByHour,
  countEpisodesByTrigger,
  getPatternData,
} from './patternRepository';

it('ranks categories by episode count', async () => {
  const { database } = await createEnvironmentWithRows({
    episodes: [buildEpisode({ category: 'criticism' }), ...buildEpisodes(2, { category: 'tone' })],
  });

  expect(await database.read(countEpisodesByCategory)).toEqual([
    { id: 'tone', label: 'Their tone', count: 2 },
    { id: 'criticism', label: 'Criticism', count: 1 },
  ]);
});

it('ranks a custom trigger among the built-in triggers', async () => {
  const id = generateSequentialId();
  const { database } = await createEnvironmentWithRows({
    custom_triggers: [{ id, label: 'Choir', createdAt: '2027-01-01T00:00:00.000Z' }],
    episodes: [buildEpisode({ triggerId: 'work' }), ...buildEpisodes(2, { triggerId: id })],
  });

  expect(await database.read(countEpisodesByTrigger)).toEqual([
    { id, label: 'Choir', count: 2 },
    { id: 'work', label: 'Work', count: 1 },
  ]);
});

it.each([null, 'unknown'])('counts no trigger for triggerId %s', async (triggerId) => {
  const { database } = await createEnvironmentWithRows({ episodes: [buildEpisode({ triggerId })] });

  expect(await database.read(countEpisodesByTrigger)).toEqual([]);
});

it.each([
  ['Tokyo', '2027-01-10T23:00:00.000Z', 540, { weekday: 1, hour: 8 }],
  ['Kathmandu', '2027-01-09T18:15:00.000Z', 345, { weekday: 0, hour: 0 }],
  ['New York', '2027-01-10T04:59:59.999Z', -300, { weekday: 6, hour: 23 }],
])(
  'keeps the hour of an episode from %s after travel to Los Angeles',
  async (_city, startedAt, utcOffsetMinutes, expectedCell) => {
    const { database } = await createEnvironmentWithRows({
      episodes: [buildEpisode({ startedAt, utcOffsetMinutes })],
    });

    setTimeZone('America/Los_Angeles');

    expect(await database.read(countEpisodesByHour)).toEqual([{ ...expectedCell, count: 1 }]);
  },
);

it('adds up the same hour of different weeks', async () => {
  const { database } = await createEnvironmentWithRows({
    episodes: ['2027-01-03T21:05:00.000Z', '2026-12-27T21:55:00.000Z'].map((startedAt) =>
      buildEpisode({ startedAt, utcOffsetMinutes: 0 }),
    ),
  });

  expect(await database.read(countEpisodesByHour)).toEqual([{ weekday: 0, hour: 21, count: 2 }]);
});

it('covers 30 local dates across a clock change', async () => {
  setTimeZone('Europe/Berlin');
  const { database } = await createEnvironmentWithRows({
    check_ins: buildCheckIns(['2027-02-27', '2027-02-28', '2027-03-29', '2027-03-30']),
  });

  const { recentCheckIns } = await database.read((connection) =>
    getPatternData(connection, new Date(2027, 2, 29, 0, 30)),
  );

  expect(recentCheckIns.map(({ date }) => date)).toEqual(['2027-02-28', '2027-03-29']);
});
