import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema, timestampSchema } from './fields';

export const OUTCOMES = ['happened', 'partly', 'didnt'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export type OutcomeCounts = Record<Outcome, number>;

export const evidenceSchema = z.object({
  id: idSchema,
  /** Null for a manual prediction. An episode gets its row when its follow-up is answered. */
  episodeId: idSchema.nullable(),
  prediction: createTextSchema(TEXT_LIMITS.note),
  checkAt: timestampSchema,
  outcome: z.enum(OUTCOMES).nullable(),
  outcomeNote: createTextSchema(TEXT_LIMITS.note).nullable(),
  answeredAt: timestampSchema.nullable(),
  dismissCount: z.int().min(0),
  snoozedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Evidence = z.infer<typeof evidenceSchema>;
