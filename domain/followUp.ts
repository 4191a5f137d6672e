import { TEXT_LIMITS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import type { Evidence } from '@/types/evidence';
import type { AnswerValues, EvidenceFormValues, PostponeAction } from '@/types/followUp';
import { addDuration } from '@/utils/dates';
import { isWithinLimit, trimToNull } from '@/utils/text';

import { FOLLOW_UP_DELAY_MS } from './episode';

const SNOOZE_DURATION_MS = DAY_MS;

/** Returns a manual prediction with no text yet. */
export function createEvidence(id: string, now: Date): Evidence {
  return {
    id,
    episodeId: null,
    prediction: '',
    checkAt: addDuration(now.toISOString(), FOLLOW_UP_DELAY_MS),
    outcome: null,
    outcomeNote: null,
    answeredAt: null,
    dismissCount: 0,
    snoozedUntil: null,
    createdAt: now.toISOString(),
  };
}

export function isFollowUpDue({ outcome, checkAt }: Evidence, now: Date): boolean {
  return outcome === null && new Date(checkAt) <= now;
}

/** A null outcome removes the answer. An unchanged outcome keeps its answeredAt. */
export function applyAnswer(
  evidence: Evidence,
  { outcome, outcomeNote }: AnswerValues,
  now: Date,
): Evidence {
  if (outcome === null) {
    return { ...evidence, outcome, outcomeNote: null, answeredAt: null };
  }
  return {
    ...evidence,
    outcome,
    outcomeNote: trimToNull(outcomeNote),
    answeredAt: outcome === evidence.outcome ? evidence.answeredAt : now.toISOString(),
  };
}

export function applyPostponement(evidence: Evidence, action: PostponeAction, now: Date): Evidence {
  return {
    ...evidence,
    dismissCount: action === 'dismiss' ? evidence.dismissCount + 1 : evidence.dismissCount,
    snoozedUntil: addDuration(now.toISOString(), SNOOZE_DURATION_MS),
  };
}

export function toEvidenceFormValues(evidence: Evidence): EvidenceFormValues {
  const { prediction, checkAt, outcome, outcomeNote } = evidence;
  return { prediction, checkAt, outcome, outcomeNote: outcomeNote ?? '' };
}

export function isEvidenceFormValid({
  prediction,
  outcome,
  outcomeNote,
}: EvidenceFormValues): boolean {
  return (
    trimToNull(prediction) !== null &&
    isWithinLimit(prediction, TEXT_LIMITS.note) &&
    (outcome === null || isWithinLimit(outcomeNote, TEXT_LIMITS.note))
  );
}

/** A new checkAt clears earlier dismissals, so that the question is asked on that date. */
export function applyEvidenceForm(
  evidence: Evidence,
  values: EvidenceFormValues,
  now: Date,
): Evidence {
  const editedEvidence = { ...applyAnswer(evidence, values, now), prediction: values.prediction };
  return values.checkAt === evidence.checkAt
    ? editedEvidence
    : { ...editedEvidence, checkAt: values.checkAt, dismissCount: 0, snoozedUntil: null };
}
