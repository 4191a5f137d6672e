import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema } from './fields';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const checkInSchema = z.object({
  id: idSchema,
  /** The local date as YYYY-MM-DD. */
  date: z.iso.date(),
  mood: z.literal(MOODS),
  note: createTextSchema(TEXT_LIMITS.line).nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;
