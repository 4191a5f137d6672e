import * as fc from 'fast-check';

import { buildEvidence } from '@/dev/scenarios/builders';

import {
  applyAnswer,
  applyEvidenceForm,
  applyPostponement,
  toEvidenceFormValues,
} from './followUp';

const NOW = new Date('2027-03-10T10:00:00.000Z');

describe('applyAnswer', () => {
  const evidence = buildEvidence({ outcome: 'didnt', answeredAt: '2027-01-08T10:00:00.000Z' });

  it.each([
    ['didnt', '2027-01-08T10:00:00.000Z'],
    ['partly', '2027-03-10T10:00:00.000Z'],
    [null, null],
  ])('from "didnt" to %p sets answeredAt to %p', (outcome, expected) => {
    expect(applyAnswer(evidence, { outcome, outcomeNote: 'New note' }, NOW).answeredAt).toBe(
      expected,
    );
  });
});

describe('applyPostponement', () => {
  it('snoozes for 24 hours', () => {
    expect(applyPostponement(buildEvidence(), 'dismiss', NOW).snoozedUntil).toBe(
      '2027-03-11T10:00:00.000Z',
    );
  });

  it('counts only dismissals, in any sequence of actions', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('snooze', 'dismiss')), (actions) => {
        const { dismissCount } = actions.reduce(
          (evidence, action) => applyPostponement(evidence, action, NOW),
          buildEvidence(),
        );

        expect(dismissCount).toBe(actions.filter((action) => action === 'dismiss').length);
      }),
    );
  });
});

describe('applyEvidenceForm', () => {
  const evidence = buildEvidence({ dismissCount: 3, snoozedUntil: '2027-03-11T10:00:00.000Z' });

  it('clears dismissals for a new checkAt', () => {
    const values = { ...toEvidenceFormValues(evidence), checkAt: '2027-04-01T10:00:00.000Z' };

    expect(applyEvidenceForm(evidence, values, NOW)).toMatchObject({
      dismissCount: 0,
      snoozedUntil: null,
    });
  });

  it('keeps dismissals for a reworded prediction', () => {
    const values = { ...toEvidenceFormValues(evidence), prediction: 'No one will come' };

    expect(applyEvidenceForm(evidence, values, NOW).dismissCount).toBe(3);
  });
});
