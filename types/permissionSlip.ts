import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema, timestampSchema } from './fields';

export const permissionSlipSchema = z.object({
  id: idSchema,
  text: createTextSchema(TEXT_LIMITS.line),
  usedCount: z.int().min(0),
  createdAt: timestampSchema,
});
export type PermissionSlip = z.infer<typeof permissionSlipSchema>;
