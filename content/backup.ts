import { MEGABYTE } from '@/constants/backup';
import type { BackupProblem, CountName } from '@/types/backup';
import { formatNumber, quoteText } from '@/utils/text';

export const COUNT_LABELS: Record<CountName, { singular: string; plural: string }> = {
  episodes: { singular: 'Episode', plural: 'Episodes' },
  evidence: { singular: 'Evidence', plural: 'Evidence' },
  receipts: { singular: 'Receipt', plural: 'Receipts' },
  checkIns: { singular: 'Check-in', plural: 'Check-ins' },
  drafts: { singular: 'Draft', plural: 'Drafts' },
  permissionSlips: { singular: 'Slip', plural: 'Slips' },
  plans: { singular: 'Edited plan', plural: 'Edited plans' },
  safetyPlanItems: { singular: 'Safety plan line', plural: 'Safety plan lines' },
  customTriggers: { singular: 'Added trigger', plural: 'Added triggers' },
  articleReads: { singular: 'Article read', plural: 'Articles read' },
  photos: { singular: 'Photo', plural: 'Photos' },
};

export function describeBackupProblem(problem: BackupProblem): string {
  switch (problem.kind) {
    case 'empty':
      return 'This file is empty. It may not have finished downloading.';
    case 'corrupt':
      return 'This file is cut off or damaged. Try downloading it again, or undo any edits to it.';
    case 'invalidEncoding':
      return 'This file isn’t a ZIP or UTF-8 text. If you edited a backup, save it again as UTF-8.';
    case 'unknownFormat':
      return 'This file wasn’t made by Leeward. Look for one whose name starts with “leeward”.';
    case 'newerVersion':
      return 'This file was made by a newer version of Leeward. Update the app, then try again.';
    case 'missingEntry':
      return `This ZIP has no ${quoteText(problem.entryName)} at its top level. Choose the backup as Leeward made it.`;
    case 'unexpectedEntry':
      return `This ZIP holds ${quoteText(problem.entryName)}, which isn’t a photo in its photos folder. Choose the backup as Leeward made it.`;
    case 'corruptEntry':
      return `${quoteText(problem.entryName)} in this ZIP is damaged. Try downloading or copying the backup again.`;
    case 'unsupportedEntry':
      return `${quoteText(problem.entryName)} in this ZIP has a password, or is compressed in a way that Leeward can’t open.`;
    case 'tooLarge': {
      const subject = problem.entryName === null ? 'This file' : quoteText(problem.entryName);
      return `${subject} is over the limit of ${formatNumber(problem.limitBytes / MEGABYTE)} MB.`;
    }
    case 'invalidField':
      return 'Part of this file is missing or isn’t valid.';
    case 'invalidRecord':
      return `${COUNT_LABELS[problem.collection].singular} number ${formatNumber(problem.index + 1)} in this file isn’t valid.`;
  }
}
