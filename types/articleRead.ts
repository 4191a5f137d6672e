import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, timestampSchema } from './fields';

export const articleReadSchema = z.object({
  /** The id of the article. */
  id: createTextSchema(TEXT_LIMITS.line),
  readAt: timestampSchema,
});
export type ArticleRead = z.infer<typeof articleReadSchema>;
