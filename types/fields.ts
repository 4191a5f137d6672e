import { z } from 'zod';

import { MAX_INTENSITY } from '@/constants/limits';
import { isWithinLimit } from '@/utils/text';

export const idSchema = z.guid();

/** A UTC instant as Date.toISOString() writes it, so that text order equals time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const intensitySchema = z.int().min(0).max(MAX_INTENSITY);

/** Accepts text that has 1 to maxLength code points after trimming. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .refine((text) => isWithinLimit(text, maxLength), `must be at most ${maxLength} characters`);
}
