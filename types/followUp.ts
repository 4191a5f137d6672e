import type { Category } from './episode';
import type { Evidence, Outcome } from './evidence';

/**
 * A manual prediction or an episode's fear. A fear with no answer has no evidence row yet, and
 * takes the id of its episode.
 */
export interface FollowUp extends Evidence {
  /** Null for a manual prediction. */
  category: Category | null;
  /** Null for a manual prediction. */
  utcOffsetMinutes: number | null;
}

export interface AnswerValues {
  outcome: Outcome | null;
  outcomeNote: string;
}

export interface FollowUpAnswer extends AnswerValues {
  outcome: Outcome;
}

/** Both hide a follow-up for a day. Only "dismiss" counts toward the dismissal limit. */
export type PostponeAction = 'snooze' | 'dismiss';

export interface EvidenceFormValues extends AnswerValues {
  prediction: string;
  checkAt: string;
}
