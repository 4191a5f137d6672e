export const BACKUP_FORMAT = 'leeward-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const JSON_ENTRY_NAME = 'leeward.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

export const MEGABYTE = 1_000_000;

/** In bytes. `archive` is below 2^32, so no offset in a backup needs ZIP64. */
export const BACKUP_SIZE_LIMITS = {
  archive: 4000 * MEGABYTE,
  json: 200 * MEGABYTE,
  photo: 25 * MEGABYTE,
} as const;
