import { z } from 'zod';

import { MAX_PLAN_STEP_COUNT, TEXT_LIMITS } from '@/constants/limits';

import { categorySchema } from './episode';
import { createTextSchema, idSchema, timestampSchema } from './fields';

export const planSchema = z.object({
  id: idSchema,
  triggerCategory: categorySchema,
  steps: z.array(createTextSchema(TEXT_LIMITS.line)).min(1).max(MAX_PLAN_STEP_COUNT),
  isStarter: z.boolean(),
  /** Null for a starter that was never edited. */
  updatedAt: timestampSchema.nullable(),
});
export type Plan = z.infer<typeof planSchema>;
