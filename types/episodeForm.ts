import { z } from 'zod';

import { categorySchema, type Category, type Episode } from './episode';
import { intensitySchema } from './fields';
import type { UnsavedForm } from './unsavedForm';

const quickLogValuesSchema = z.object({
  category: categorySchema.nullable(),
  intensityBefore: intensitySchema.nullable(),
  triggerId: z.string().nullable(),
  note: z.string(),
});
export type QuickLogValues = z.infer<typeof quickLogValuesSchema>;

export interface ValidQuickLogValues extends QuickLogValues {
  category: Category;
  intensityBefore: number;
}

export const QUICK_LOG_FORM: UnsavedForm<QuickLogValues> = {
  id: 'quickLog',
  schema: quickLogValuesSchema,
  initialValues: { category: null, intensityBefore: null, triggerId: null, note: '' },
};

export const fearValuesSchema = z.object({ text: z.string() });

/** Each episode has its own form, so that a fear is never restored into a later episode. */
export function createFearForm(episodeId: string): UnsavedForm<z.infer<typeof fearValuesSchema>> {
  return { id: episodeId, schema: fearValuesSchema, initialValues: { text: '' } };
}

export interface EpisodeFormValues extends Pick<
  Episode,
  'category' | 'triggerId' | 'intensityBefore' | 'intensityAfter'
> {
  /** startedAt as toWallClockDate returns it, in milliseconds. */
  wallClockMs: number;
  note: string;
  fearedOutcome: string;
}
