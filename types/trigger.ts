import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema, timestampSchema } from './fields';

export const customTriggerSchema = z.object({
  id: idSchema,
  label: createTextSchema(TEXT_LIMITS.line),
  createdAt: timestampSchema,
});
export type CustomTrigger = z.infer<typeof customTriggerSchema>;

export interface Trigger {
  id: string;
  label: string;
}
