import * as fc from 'fast-check';

import { TEXT_LIMITS } from '@/constants/limits';
import { STARTER_PLANS } from '@/content/starterPlans';
import { buildEpisode, buildEvidence, generateSequentialId } from '@/dev/scenarios/builders';
import { applyFearedOutcome } from '@/domain/episode';
import { MOODS } from '@/types/checkIn';
import { CATEGORIES } from '@/types/episode';
import { OUTCOMES } from '@/types/evidence';
import { SAFETY_PLAN_PARTS } from '@/types/safetyPlan';

const character = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', "'", '\\', '\n', '\r\n', '\t', '%', '\u2028', '\ufeff', '👩‍👩‍👧'),
);
const timestamp = fc
  .date({ min: new Date(2020, 0), max: new Date(2090, 0), noInvalidDate: true })
  .map((date) => date.toISOString());
const intensity = fc.option(fc.nat(10));

function generateText(maxLength: number) {
  const text = fc
    .string({ unit: character, minLength: 1 })
    .map((value) => value.trim())
    .filter((value) => value !== '');
  return fc.oneof(
    { arbitrary: text, weight: 9 },
    { arbitrary: fc.constant('🌊'.repeat(maxLength)), weight: 1 },
  );
}

const line = generateText(TEXT_LIMITS.line);
const note = generateText(TEXT_LIMITS.note);
const steps = fc.array(line, { minLength: 1, maxLength: 4 });
const answer = fc.record({
  outcome: fc.constantFrom(...OUTCOMES),
  outcomeNote: fc.option(note),
  answeredAt: timestamp,
});

function generateRecords(fields, uniqueField = 'id') {
  const record = fc.record(fields).map((values) => ({ id: generateSequentialId(), ...values }));
  return fc.uniqueArray(record, { maxLength: 4, selector: (values) => values[uniqueField] });
}

const episodeWithEvidence = fc
  .tuple(
    fc.record({
      startedAt: timestamp,
      utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
      source: fc.constantFrom('sos', 'quicklog'),
      category: fc.constantFrom(...CATEGORIES),
      triggerId: fc.constantFrom('work', null),
      intensityBefore: intensity,
      intensityAfter: intensity,
      note: fc.option(note),
    }),
    fc.constantFrom('none', 'pending', 'answered', 'dismissed'),
    note,
    answer,
  )
  .map(([fields, followUpState, prediction, answerFields]) => {
    const fearedOutcome = followUpState === 'none' ? '' : prediction;
    const episode = { ...applyFearedOutcome(buildEpisode(fields), fearedOutcome), followUpState };
    const evidence = buildEvidence({ episodeId: episode.id, prediction, ...answerFields });
    return { episode, evidence: followUpState === 'answered' ? [evidence] : [] };
  });

const manualEvidence = fc
  .tuple(fc.record({ prediction: note, checkAt: timestamp }), fc.option(answer))
  .map(([fields, answerFields]) => buildEvidence({ ...fields, ...answerFields }));

const plans = generateRecords(
  {
    triggerCategory: fc.constantFrom(...CATEGORIES),
    steps,
    isStarter: fc.boolean(),
    updatedAt: timestamp,
  },
  'triggerCategory',
).map((records) =>
  records.map((plan) =>
    plan.isStarter ? { ...plan, id: STARTER_PLANS[plan.triggerCategory].id } : plan,
  ),
);

/** Any set of records that the app can store. */
export const collectionsArbitrary = fc
  .record({
    episodePairs: fc.array(episodeWithEvidence, { maxLength: 6 }),
    evidence: fc.array(manualEvidence, { maxLength: 3 }),
    receipts: generateRecords({
      text: note,
      kind: fc.constantFrom('compliment', 'win'),
      photoUri: fc.option(fc.uuid().map((id) => `${id}.jpg`)),
      createdAt: timestamp,
    }),
    checkIns: generateRecords(
      {
        date: timestamp.map((value) => value.slice(0, 10)),
        mood: fc.constantFrom(...MOODS),
        note: fc.option(line),
      },
      'date',
    ),
    drafts: generateRecords({
      label: fc.option(line),
      body: generateText(TEXT_LIMITS.draft),
      createdAt: timestamp,
      parkedAt: timestamp,
      releaseAt: timestamp,
      state: fc.constantFrom('parked', 'released'),
    }),
    permissionSlips: generateRecords({ text: line, usedCount: fc.nat(), createdAt: timestamp }),
    plans,
    safetyPlanItems: generateRecords({
      part: fc.constantFrom(...SAFETY_PLAN_PARTS),
      sortIndex: fc.nat(5),
      text: line,
      phoneNumber: fc.constantFrom('(202) 555-0143', null),
    }),
    customTriggers: generateRecords({ label: line, createdAt: timestamp }),
    articleReads: generateRecords({ readAt: timestamp }),
  })
  .map(({ episodePairs, evidence, ...collections }) => ({
    ...collections,
    episodes: episodePairs.map((pair) => pair.episode),
    evidence: [...evidence, ...episodePairs.flatMap((pair) => pair.evidence)],
  }));
