import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema, timestampSchema } from './fields';

export const photoFileNameSchema = z
  .string()
  .regex(/^[\w-]{1,64}\.jpg$/, 'must be a JPEG file name without a directory');

export const receiptSchema = z.object({
  id: idSchema,
  text: createTextSchema(TEXT_LIMITS.note),
  kind: z.enum(['compliment', 'win']),
  /** A file name in PhotoStorage. The directory's path changes between app updates on iOS. */
  photoUri: photoFileNameSchema.nullable(),
  createdAt: timestampSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;
