import { buildEvidence } from '@/dev/scenarios/builders';
import { insertFear } from '@/tests/support/journal';
import { createTestEnvironment } from '@/tests/support/testEnvironment';

import { findDueFollowUp, getFollowUp, listFollowUps, saveFollowUp } from './followUpRepository';

const NOW = new Date('2027-01-10T10:00:00.000Z');

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

function readDueFollowUp() {
  return environment.database.read((connection) => findDueFollowUp(connection, NOW));
}

async function listAllPredictions(limit) {
  const followUps = [];
  let page;
  do {
    const lastItem = followUps.at(-1) ?? null;
    page = await environment.database.read((connection) =>
      listFollowUps(connection, { lastItem, limit }),
    );
    followUps.push(...page);
  } while (page.length === limit);
  return followUps.map(({ prediction }) => prediction);
}

describe('findDueFollowUp', () => {
  it('returns the most recently due follow-up', async () => {
    await insertFear(
      environment,
      { text: 'due on the 7th' },
      { startedAt: '2027-01-05T10:00:00.000Z' },
    );
    await insertFear(
      environment,
      { text: 'due on the 9th' },
      { startedAt: '2027-01-07T10:00:00.000Z' },
    );
    await environment.insertRows('evidence', [
      buildEvidence({ checkAt: '2027-01-08T10:00:00.000Z' }),
    ]);

    expect(await readDueFollowUp()).toMatchObject({ prediction: 'due on the 9th' });
  });

  it.each([
    { checkAt: '2027-01-10T10:00:00.001Z' },
    { snoozedUntil: '2027-01-10T10:00:00.001Z' },
    { dismissCount: 3 },
    { outcome: 'didnt' },
  ])('skips a prediction with %j', async (fields) => {
    await environment.insertRows('evidence', [buildEvidence(fields)]);

    expect(await readDueFollowUp()).toBeNull();
  });
});

describe('listFollowUps', () => {
  it.each([1, 2, 3, 30])(
    'lists waiting before answered, each once, in pages of %i',
    async (limit) => {
      await insertFear(
        environment,
        { text: 'waiting fear' },
        { startedAt: '2027-01-02T10:00:00.000Z' },
      );
      await insertFear(
        environment,
        { text: 'answered fear', outcome: 'didnt' },
        { startedAt: '2027-01-03T10:00:00.000Z' },
      );
      await environment.insertRows('evidence', [
        buildEvidence({ prediction: 'waiting prediction', createdAt: '2027-01-01T10:00:00.000Z' }),
        buildEvidence({
          prediction: 'answered prediction',
          outcome: 'partly',
          createdAt: '2027-01-04T10:00:00.000Z',
        }),
      ]);

      expect(await listAllPredictions(limit)).toEqual([
        'waiting fear',
        'waiting prediction',
        'answered prediction',
        'answered fear',
      ]);
    },
  );
});

describe('saveFollowUp', () => {
  it('creates no evidence row for a postponed fear', async () => {
    const { id } = await insertFear(environment);

    await environment.database.write(async (connection) =>
      saveFollowUp(connection, { ...(await getFollowUp(connection, id)), dismissCount: 1 }),
    );

    expect(environment.listRows('evidence')).toEqual([]);
  });
});

describe.each(['prediction', 'outcomeNote'])('%s of 2,001 characters', (field) => {
  const evidence = buildEvidence({ [field]: 'a'.repeat(2001) });

  it('is refused by saveFollowUp', async () => {
    const write = environment.database.write((connection) => saveFollowUp(connection, evidence));

    await expect(write).rejects.toThrow('must be at most 2000 characters');
  });

  it('is refused by the table', async () => {
    await expect(environment.insertRows('evidence', [evidence])).rejects.toThrow(
      'CHECK constraint failed',
    );
  });
});
