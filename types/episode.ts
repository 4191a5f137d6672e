import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema, intensitySchema, timestampSchema } from './fields';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const CATEGORIES = [
  'message_unanswered',
  'criticism',
  'tone',
  'exclusion',
  'the_wait',
  'the_spiral',
  'other',
] as const;

export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const episodeSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** The device's offset at startedAt, positive east of UTC. */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  source: z.enum(['sos', 'quicklog']),
  category: categorySchema,
  /** The id of a built-in or custom trigger. */
  triggerId: createTextSchema(TEXT_LIMITS.line).nullable(),
  intensityBefore: intensitySchema.nullable(),
  intensityAfter: intensitySchema.nullable(),
  note: createTextSchema(TEXT_LIMITS.note).nullable(),
  fearedOutcome: createTextSchema(TEXT_LIMITS.note).nullable(),
  followUpDueAt: timestampSchema.nullable(),
  followUpState: z.enum(['none', 'pending', 'answered', 'dismissed']),
  followUpDismissCount: z.int().min(0),
  followUpSnoozedUntil: timestampSchema.nullable(),
});
export type Episode = z.infer<typeof episodeSchema>;

export type RatedEpisode = Episode & { intensityBefore: number; intensityAfter: number };

export interface EpisodeHistory {
  episodeCount: number;
  latestPassedEpisode: RatedEpisode | null;
}
