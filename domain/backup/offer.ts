import { DAY_MS } from '@/constants/time';

export const MIN_ENTRY_COUNT = 10;
const OFFER_INTERVAL_MS = 90 * DAY_MS;

/** snoozedAt is the time of the latest export or answer to the offer. */
export function isBackupOfferDue(entryCount: number, snoozedAt: string | null, now: Date): boolean {
  if (entryCount < MIN_ENTRY_COUNT) {
    return false;
  }
  return snoozedAt === null || now.getTime() - Date.parse(snoozedAt) >= OFFER_INTERVAL_MS;
}
