import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '@/constants/backup';
import type { Entitlement } from '@/contract/entitlement';
import { articleReadSchema } from '@/types/articleRead';
import { COLLECTION_NAMES, type Backup, type BackupProblem } from '@/types/backup';
import { checkInSchema } from '@/types/checkIn';
import { draftSchema } from '@/types/draft';
import { episodeSchema } from '@/types/episode';
import { evidenceSchema } from '@/types/evidence';
import { idSchema, timestampSchema } from '@/types/fields';
import { permissionSlipSchema } from '@/types/permissionSlip';
import { planSchema } from '@/types/plan';
import { profileSchema } from '@/types/profile';
import { receiptSchema } from '@/types/receipt';
import { safetyPlanItemSchema } from '@/types/safetyPlan';
import { customTriggerSchema } from '@/types/trigger';
import { getItemAt } from '@/utils/arrays';

import { BackupError } from './backupError';
import { assertConsistency } from './consistency';

const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });

const backupSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: timestampSchema,
  profile: profileSchema,
  episodes: z.array(episodeSchema),
  evidence: z.array(evidenceSchema),
  receipts: z.array(receiptSchema),
  checkIns: z.array(checkInSchema),
  drafts: z.array(draftSchema),
  permissionSlips: z.array(permissionSlipSchema),
  plans: z.array(planSchema),
  safetyPlanItems: z.array(safetyPlanItemSchema),
  customTriggers: z.array(customTriggerSchema),
  articleReads: z.array(articleReadSchema),
});

/** entitlement is written for the user's information. parseBackup never reads it. */
export function serializeBackup(backup: Backup, entitlement: Entitlement | null): Uint8Array {
  const header = { format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION };
  return new TextEncoder().encode(JSON.stringify({ ...header, ...backup, entitlement }, null, 2));
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut inside a character is reported as truncated, not as misencoded.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError({ kind: 'invalidEncoding' });
  }
}

function parseJson(text: string): unknown {
  if (text === '') {
    throw new BackupError({ kind: 'empty' });
  }
  try {
    return JSON.parse(text);
  } catch {
    const mayBeBackup = text.startsWith('{') || text.includes(BACKUP_FORMAT);
    throw new BackupError({ kind: mayBeBackup ? 'corrupt' : 'unknownFormat' });
  }
}

/** Replaces the default messages that do not say how to fix the value. */
function getIssueMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) {
    return 'is missing';
  }
  if (issue.code === 'invalid_format' && issue.format === 'datetime') {
    return 'must be in UTC with milliseconds, like 2027-01-08T14:30:00.000Z';
  }
  return undefined;
}

function formatIssue(path: PropertyKey[], message: string): string {
  return path.length === 0 ? message : `${path.join('.')}: ${message}`;
}

function getProblem(
  { path, message }: z.core.$ZodIssue,
  fields: Record<string, unknown>,
): BackupProblem {
  const [fieldName, index, ...recordPath] = path;
  const collection = COLLECTION_NAMES.find((name) => name === fieldName);
  if (collection === undefined || typeof index !== 'number') {
    return { kind: 'invalidField', detail: formatIssue(path, message) };
  }
  const record = z.array(z.unknown()).parse(fields[collection])[index];
  const id = z.object({ id: idSchema }).safeParse(record).data?.id ?? null;
  return { kind: 'invalidRecord', collection, index, id, detail: formatIssue(recordPath, message) };
}

/** Throws a BackupError that names the first problem in bytes. */
export function parseBackup(bytes: Uint8Array): Backup {
  const { data: fields } = headerSchema.safeParse(parseJson(decodeText(bytes).trim()));
  if (fields === undefined) {
    throw new BackupError({ kind: 'unknownFormat' });
  }
  if (typeof fields.formatVersion === 'number' && fields.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError({ kind: 'newerVersion' });
  }
  const result = backupSchema.safeParse(fields, { error: getIssueMessage });
  if (!result.success) {
    throw new BackupError(getProblem(getItemAt(result.error.issues, 0), fields));
  }
  assertConsistency(result.data);
  return result.data;
}
