import * as fc from 'fast-check';

import { buildEpisode, buildEvidence } from '@/dev/scenarios/builders';
import { createTestEnvironment } from '@/tests/support/testEnvironment';

import { upsertEpisode } from './episodeRepository';
import { listEpisodes } from './journalRepository';

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

function listPage({ query = '', lastItem = null, limit = 30 }) {
  return environment.database.read((connection) =>
    listEpisodes(connection, { lastItem, limit }, query),
  );
}

function insertNotes(notes) {
  return environment.insertRows(
    'episodes',
    notes.map((note) => buildEpisode({ note })),
  );
}

describe('paging', () => {
  it('lists the latest startedAt first', async () => {
    await environment.insertRows('episodes', [
      buildEpisode({ note: 'later', startedAt: '2027-01-07T10:00:00.000Z' }),
      buildEpisode({ note: 'earlier', startedAt: '2027-01-06T10:00:00.000Z' }),
    ]);

    expect(await listPage({})).toMatchObject([{ note: 'later' }, { note: 'earlier' }]);
  });

  it('continues after lastItem among equal start times', async () => {
    await insertNotes(['first', 'second', 'third']);
    const firstPage = await listPage({ limit: 2 });

    expect(await listPage({ lastItem: firstPage.at(-1) })).toMatchObject([{ note: 'first' }]);
  });

  it('applies the search to a later page', async () => {
    await insertNotes(['call one', 'email', 'call two']);
    const [lastItem] = await listPage({ query: 'call', limit: 1 });

    expect(await listPage({ query: 'call', lastItem })).toMatchObject([{ note: 'call one' }]);
  });
});

describe('search', () => {
  it.each([
    ['100%', 'gave 100% today', 'gave 1000 today'],
    ['a_b', 'file a_b', 'file axb'],
    ['*', 'a * b', 'a b'],
    ['why?', 'but why?', 'but why!'],
    ['[ab]', 'see [ab]', 'see a'],
    ['\\', 'a\\b', 'ab'],
    ["didn't", 'she didn’t call', 'she did not call'],
    ['didn’t', "she didn't call", 'she did not call'],
    ['"fine"', 'he said “fine”', 'he said fine'],
    ['élodie', 'ÉLODIE called', 'Maya called'],
    [' team  meeting ', 'Team\nmeeting', 'team lunch'],
    ['😞', 'felt 😞', 'felt 🙂'],
  ])('matches %j in %j, not in %j', async (query, matchingNote, otherNote) => {
    await insertNotes([matchingNote, otherNote]);

    expect(await listPage({ query })).toMatchObject([{ note: matchingNote }]);
  });

  it.each([
    ['fired', { fearedOutcome: 'I will be fired' }],
    ['left out', { category: 'exclusion' }],
    ['partner', { triggerId: 'partner' }],
  ])('matches %j in %j', async (query, fields) => {
    await environment.insertRows('episodes', [buildEpisode(fields), buildEpisode()]);

    expect(await listPage({ query })).toMatchObject([fields]);
  });

  it('matches the note of an answer', async () => {
    const episode = buildEpisode();
    await environment.insertRows('episodes', [episode, buildEpisode()]);
    await environment.insertRows('evidence', [
      buildEvidence({ episodeId: episode.id, outcomeNote: 'On a flight' }),
    ]);

    expect(await listPage({ query: 'flight' })).toMatchObject([{ id: episode.id }]);
  });

  it('matches nothing for a pasted query of 50,000 characters', async () => {
    await insertNotes(['aaa']);

    expect(await listPage({ query: 'a'.repeat(50_000) })).toEqual([]);
  });

  it('finds any note by its own text', async () => {
    const episode = buildEpisode();
    const noteArbitrary = fc
      .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
      .filter((note) => note.trim() !== '');

    await fc.assert(
      fc.asyncProperty(noteArbitrary, async (note) => {
        await environment.database.write((connection) =>
          upsertEpisode(connection, { ...episode, note }),
        );

        expect(await listPage({ query: note })).toHaveLength(1);
      }),
    );
  });
});
