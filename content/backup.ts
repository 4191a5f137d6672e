import { MEGABYTE } from '@/constants/backup';
import type { BackupProblem, CountName, RecordProblem } from '@/types/backup';
import type { OptionContent } from '@/types/icons';
import { formatNumber, quoteText } from '@/utils/text';

interface CountContent extends Pick<OptionContent, 'icon' | 'tint'> {
  singular: string;
  plural: string;
}

export const COUNT_CONTENT: Record<CountName, CountContent> = {
  episodes: { singular: 'Episode', plural: 'Episodes', icon: 'pulse-outline', tint: 'green' },
  evidence: { singular: 'Evidence', plural: 'Evidence', icon: 'scale-outline', tint: 'blue' },
  receipts: { singular: 'Receipt', plural: 'Receipts', icon: 'heart-outline', tint: 'pink' },
  checkIns: { singular: 'Check-in', plural: 'Check-ins', icon: 'sunny-outline', tint: 'amber' },
  drafts: { singular: 'Draft', plural: 'Drafts', icon: 'file-tray-outline', tint: 'purple' },
  permissionSlips: { singular: 'Slip', plural: 'Slips', icon: 'ticket-outline', tint: 'purple' },
  plans: { singular: 'Edited plan', plural: 'Edited plans', icon: 'map-outline', tint: 'blue' },
  safetyPlanItems: {
    singular: 'Safety plan line',
    plural: 'Safety plan lines',
    icon: 'help-buoy-outline',
    tint: 'pink',
  },
  customTriggers: {
    singular: 'Added trigger',
    plural: 'Added triggers',
    icon: 'pricetag-outline',
    tint: 'green',
  },
  articleReads: {
    singular: 'Article read',
    plural: 'Articles read',
    icon: 'book-outline',
    tint: 'amber',
  },
  photos: { singular: 'Photo', plural: 'Photos', icon: 'image-outline', tint: 'blue' },
};

export function describeBackupProblem(problem: BackupProblem): string {
  switch (problem.kind) {
    case 'empty':
      return 'This file is empty. It may not have finished downloading.';
    case 'corrupt':
      return 'This file is cut off or damaged. Try downloading or copying it again.';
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
      return `${getRecordName(problem)} in this file isn’t valid.`;
  }
}

function getRecordName({ collection, index }: RecordProblem): string {
  return `${COUNT_CONTENT[collection].singular} number ${formatNumber(index + 1)}`;
}
