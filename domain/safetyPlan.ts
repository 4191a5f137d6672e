import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';
import type { SafetyPlanItem, SafetyPlanPart } from '@/types/safetyPlan';
import type { UnsavedForm } from '@/types/unsavedForm';
import { trimToNull } from '@/utils/text';

import { parsePhoneNumber, type PhoneNumberProblem } from './phoneNumber';
import { getLengthError } from './textValidation';

const PHONE_NUMBER_MESSAGES: Record<PhoneNumberProblem, string> = {
  multipleNumbers: 'That looks like two numbers. Give each one its own entry.',
  invalidCharacters: 'Letters and symbols can’t be dialed. Use the number’s digits.',
  tooShort: 'That number has too few digits to call.',
  tooLong: 'That has too many digits for one number.',
};

const entrySchema = z.object({ id: z.string(), text: z.string(), phoneNumber: z.string() });

/** One row of a part's form, as typed. */
export type SafetyPlanEntry = z.infer<typeof entrySchema>;

interface EntryErrors {
  text: string | null;
  phoneNumber: string | null;
}

export function createEntry(id: string, text = ''): SafetyPlanEntry {
  return { id, text, phoneNumber: '' };
}

function isEntryBlank({ text, phoneNumber }: SafetyPlanEntry): boolean {
  return text.trim() === '' && phoneNumber.trim() === '';
}

function serializeFilledEntries(entries: SafetyPlanEntry[]): string {
  return JSON.stringify(entries.filter((entry) => !isEntryBlank(entry)));
}

/** Ignores blank entries, because saving drops them. */
export function hasEntryChanges(
  entries: SafetyPlanEntry[],
  storedEntries: SafetyPlanEntry[],
): boolean {
  return serializeFilledEntries(entries) !== serializeFilledEntries(storedEntries);
}

/** Starts from the part's stored items, or from one blank entry with blankEntryId. */
export function createPartForm(
  part: SafetyPlanPart,
  items: SafetyPlanItem[],
  blankEntryId: string,
): UnsavedForm<{ entries: SafetyPlanEntry[] }> {
  const entries = items
    .filter((item) => item.part === part)
    .map(({ id, text, phoneNumber }) => ({ id, text, phoneNumber: phoneNumber ?? '' }));
  return {
    id: getPartFormId(part),
    schema: z.object({ entries: z.array(entrySchema) }),
    initialValues: { entries: entries.length > 0 ? entries : [createEntry(blankEntryId)] },
  };
}

export function getPartFormId(part: SafetyPlanPart): string {
  return `safety-plan:${part}`;
}

function getPhoneNumberError(phoneNumber: string): string | null {
  if (phoneNumber.trim() === '') {
    return null;
  }
  const result = parsePhoneNumber(phoneNumber);
  return result.isValid
    ? getLengthError(phoneNumber, TEXT_LIMITS.line)
    : PHONE_NUMBER_MESSAGES[result.problem];
}

/** A blank entry has no errors, because saving drops it. */
export function getEntryErrors(entry: SafetyPlanEntry): EntryErrors {
  const isNameMissing = entry.text.trim() === '' && !isEntryBlank(entry);
  return {
    text: isNameMissing
      ? 'Add a name to go with this number.'
      : getLengthError(entry.text, TEXT_LIMITS.line),
    phoneNumber: getPhoneNumberError(entry.phoneNumber),
  };
}

export function isEntryValid(entry: SafetyPlanEntry): boolean {
  return Object.values(getEntryErrors(entry)).every((error) => error === null);
}

export function buildPartItems(part: SafetyPlanPart, entries: SafetyPlanEntry[]): SafetyPlanItem[] {
  return entries
    .filter((entry) => !isEntryBlank(entry))
    .map(({ id, text, phoneNumber }, sortIndex) => ({
      id,
      part,
      sortIndex,
      text: text.trim(),
      phoneNumber: trimToNull(phoneNumber),
    }));
}
