import * as fc from 'fast-check';

import { buildEpisode, generateSequentialId } from '@/dev/scenarios/builders';
import { EMPTY_ANSWERS } from '@/stores/profileStore';
import { buildBackup, buildFollowUpRecords } from '@/tests/support/backup';
import { collectionsArbitrary } from '@/tests/support/backupArbitraries';

import { fillEmptyAnswers, planMerge } from './merge';
import { countCollections } from './recordCounts';
import { sumCounts } from '../counts';

function planPartialMerge({ imported, stored }) {
  return planMerge(buildBackup(imported), buildBackup({ deletedDraftIds: [], ...stored }));
}

function buildRecord(fields: object) {
  return { id: generateSequentialId(), ...fields };
}

describe('planMerge', () => {
  const episode = buildEpisode({ note: 'From the file' });
  const { pendingEpisode, answeredEpisode, evidence } = buildFollowUpRecords();

  it('adds a record with a new id', () => {
    const plan = planPartialMerge({
      imported: { episodes: [episode] },
      stored: { episodes: [buildEpisode()] },
    });

    expect(plan.additions.episodes).toEqual([episode]);
  });

  it('counts a record that was edited on the phone as a conflict', () => {
    const plan = planPartialMerge({
      imported: { episodes: [episode] },
      stored: { episodes: [{ ...episode, note: 'Edited' }] },
    });

    expect(plan).toMatchObject({
      additions: { episodes: [] },
      identicalCount: 0,
      conflictCount: 1,
    });
  });

  it('counts every record as identical when a backup is merged into its source', () => {
    fc.assert(
      fc.property(collectionsArbitrary, (collections) => {
        expect(planPartialMerge({ imported: collections, stored: collections })).toMatchObject({
          identicalCount: sumCounts(countCollections(collections)),
          conflictCount: 0,
        });
      }),
      { numRuns: 30 },
    );
  });

  it('matches check-ins by date', () => {
    const plan = planPartialMerge({
      imported: { checkIns: [buildRecord({ date: '2027-01-05', mood: 1 })] },
      stored: { checkIns: [buildRecord({ date: '2027-01-05', mood: 4 })] },
    });

    expect(plan).toMatchObject({ additions: { checkIns: [] }, conflictCount: 1 });
  });

  it('fills only the empty parts of the safety plan', () => {
    const contact = buildRecord({ part: 'personal_contacts', text: 'Sam' });

    const plan = planPartialMerge({
      imported: { safetyPlanItems: [buildRecord({ part: 'warning_signs', text: 'Old' }), contact] },
      stored: { safetyPlanItems: [buildRecord({ part: 'warning_signs', text: 'New' })] },
    });

    expect(plan.additions.safetyPlanItems).toEqual([contact]);
  });

  it('reuses the stored trigger that has the same label', () => {
    const importedTrigger = buildRecord({ label: 'landlord' });
    const storedTrigger = buildRecord({ label: 'Landlord' });

    const plan = planPartialMerge({
      imported: {
        customTriggers: [importedTrigger],
        episodes: [buildEpisode({ triggerId: importedTrigger.id })],
      },
      stored: { customTriggers: [storedTrigger] },
    });

    expect(plan.additions).toMatchObject({
      customTriggers: [],
      episodes: [{ triggerId: storedTrigger.id }],
    });
  });

  it.each([
    ['is pending', { episodes: [pendingEpisode] }],
    ['is dismissed', { episodes: [{ ...pendingEpisode, followUpState: 'dismissed' }] }],
    ['has no fear', { episodes: [buildEpisode({ id: pendingEpisode.id })] }],
    ['has another fear', { episodes: [{ ...answeredEpisode, fearedOutcome: 'Reworded' }] }],
    [
      'has its own evidence',
      { episodes: [answeredEpisode], evidence: [{ ...evidence, id: generateSequentialId() }] },
    ],
  ])('skips imported evidence when the stored episode %s', (_description, stored) => {
    const imported = { episodes: [answeredEpisode], evidence: [evidence] };

    expect(planPartialMerge({ imported, stored }).additions.evidence).toEqual([]);
  });

  it('adds the missing evidence of a stored episode that is answered', () => {
    const plan = planPartialMerge({
      imported: { episodes: [answeredEpisode], evidence: [evidence] },
      stored: { episodes: [answeredEpisode] },
    });

    expect(plan.additions.evidence).toEqual([evidence]);
  });
});

describe('fillEmptyAnswers', () => {
  const importedAnswers = {
    triggers: ['tone'],
    usualTime: 'night',
    reactionStyle: 'panic',
    checkInTime: '20:00',
    crisisRegion: 'GB',
    copingStatement: 'Eat first.',
  };

  it('fills every empty answer', () => {
    expect(fillEmptyAnswers(EMPTY_ANSWERS, importedAnswers)).toEqual(importedAnswers);
  });

  it('keeps every stored answer', () => {
    const storedAnswers = {
      triggers: ['criticism'],
      usualTime: 'morning',
      reactionStyle: 'withdraw',
      checkInTime: '08:00',
      crisisRegion: 'US',
      copingStatement: 'Decide tomorrow.',
    };

    expect(fillEmptyAnswers(storedAnswers, importedAnswers)).toEqual(storedAnswers);
  });
});
