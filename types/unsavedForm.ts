import type { z } from 'zod';

/** Describes a form whose input survives a killed process. */
export interface UnsavedForm<Values> {
  id: string;
  /** Checks the shape only: text over its limit is restored too. */
  schema: z.ZodType<Values>;
  initialValues: Values;
}
