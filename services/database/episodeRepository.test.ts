import { buildEpisode, generateSequentialId } from '@/dev/scenarios/builders';
import { applyFearedOutcome } from '@/domain/episode';
import { createTestEnvironment } from '@/tests/support/testEnvironment';

import {
  deleteEpisode,
  findUnsavedFearEpisodeId,
  updateEpisode,
  upsertEpisode,
} from './episodeRepository';
import { deleteCustomTrigger } from './triggerRepository';
import { upsertUnsavedForm } from './unsavedFormRepository';

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

async function insertUnsavedFear(text) {
  const episode = buildEpisode();
  await environment.insertRows('episodes', [episode]);
  await environment.database.write((connection) =>
    upsertUnsavedForm(connection, episode.id, { text }),
  );
  return episode.id;
}

describe.each([
  ['intensityBefore', 'of 11', 11],
  ['intensityBefore', 'of -1', -1],
  ['intensityBefore', 'of 2.5', 2.5],
  ['intensityAfter', 'of 11', 11],
  ['note', 'of 2,001 characters', 'a'.repeat(2001)],
  ['fearedOutcome', 'of 2,001 characters', 'a'.repeat(2001)],
])('%s %s', (field, _description, value) => {
  it('is refused by upsertEpisode', async () => {
    const write = environment.database.write((connection) =>
      upsertEpisode(connection, buildEpisode({ [field]: value })),
    );

    await expect(write).rejects.toMatchObject({ issues: [{ path: [field] }] });
  });

  it('is refused by the table', async () => {
    await expect(
      environment.insertRows('episodes', [buildEpisode({ [field]: value })]),
    ).rejects.toThrow(field);
  });
});

it('stores a note of 2,000 emoji whole', async () => {
  const note = '😞'.repeat(2000);

  await environment.database.write((connection) =>
    upsertEpisode(connection, buildEpisode({ note })),
  );

  expect(environment.listRows('episodes')).toMatchObject([{ note }]);
});

it('keeps an episode whose custom trigger is deleted', async () => {
  const trigger = {
    id: generateSequentialId(),
    label: 'My manager',
    createdAt: '2027-01-08T10:00:00.000Z',
  };
  await environment.insertRows('custom_triggers', [trigger]);
  await environment.insertRows('episodes', [buildEpisode({ triggerId: trigger.id })]);

  await environment.database.write((connection) => deleteCustomTrigger(connection, trigger.id));

  expect(environment.listRows('episodes')).toMatchObject([{ triggerId: null }]);
});

describe('unsaved fear', () => {
  it('is ignored when blank', async () => {
    await insertUnsavedFear(' \n');

    expect(await environment.database.read(findUnsavedFearEpisodeId)).toBeNull();
  });

  it('survives the deletion of another episode', async () => {
    const episodeId = await insertUnsavedFear('I will be fired');

    await environment.database.write((connection) =>
      deleteEpisode(connection, generateSequentialId()),
    );

    expect(await environment.database.read(findUnsavedFearEpisodeId)).toBe(episodeId);
  });

  it('is erased once its episode gets a fear', async () => {
    const episodeId = await insertUnsavedFear('I will be');

    await environment.database.write((connection) =>
      updateEpisode(connection, episodeId, (episode) =>
        applyFearedOutcome(episode, 'I will be fired'),
      ),
    );

    expect(environment.listRows('unsaved_forms')).toEqual([]);
  });
});
