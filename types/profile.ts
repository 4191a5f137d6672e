import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { categorySchema } from './episode';
import { createTextSchema, idSchema, timestampSchema } from './fields';

export const USUAL_TIMES = ['morning', 'afternoon', 'evening', 'night'] as const;
export type UsualTime = (typeof USUAL_TIMES)[number];

export const REACTION_STYLES = ['ruminate', 'confront', 'appease', 'withdraw', 'panic'] as const;
export type ReactionStyle = (typeof REACTION_STYLES)[number];

/** A skipped question is null, or an empty array for triggers. */
const profileAnswersSchema = z.object({
  triggers: z.array(categorySchema),
  usualTime: z.enum(USUAL_TIMES).nullable(),
  reactionStyle: z.enum(REACTION_STYLES).nullable(),
  checkInTime: z.iso.time({ precision: -1 }).nullable(),
  crisisRegion: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  copingStatement: createTextSchema(TEXT_LIMITS.line).nullable(),
});
export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;

export const profileSchema = profileAnswersSchema.extend({
  id: idSchema,
  onboardedAt: timestampSchema,
  disclaimerAcceptedAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
