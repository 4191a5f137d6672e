import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';
import type { UnsavedForm } from '@/types/unsavedForm';

import { getLengthError } from './textValidation';

const draftValuesSchema = z.object({ label: z.string(), body: z.string() });

export type DraftValues = z.infer<typeof draftValuesSchema>;

export const DRAFT_FORM: UnsavedForm<DraftValues> = {
  id: 'draft',
  schema: draftValuesSchema,
  initialValues: { label: '', body: '' },
};

export function hasDraftText({ label, body }: DraftValues): boolean {
  return label.trim() !== '' || body.trim() !== '';
}

/** Returns a message for each field that prevents parking, and null for a valid field. */
export function getDraftErrors({
  label,
  body,
}: DraftValues): Record<keyof DraftValues, string | null> {
  return {
    label: getLengthError(label, TEXT_LIMITS.line),
    body:
      body.trim() === ''
        ? 'There’s nothing to park yet. One word is enough.'
        : getLengthError(body, TEXT_LIMITS.draft),
  };
}
