import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema, timestampSchema } from './fields';

/** A draft that still has its text. A row in the state "deleted" has none and is never read. */
export const draftSchema = z.object({
  id: idSchema,
  label: createTextSchema(TEXT_LIMITS.line).nullable(),
  body: createTextSchema(TEXT_LIMITS.draft),
  createdAt: timestampSchema,
  /** The start of the current cool-down. */
  parkedAt: timestampSchema,
  releaseAt: timestampSchema,
  state: z.enum(['parked', 'released']),
});
export type Draft = z.infer<typeof draftSchema>;
