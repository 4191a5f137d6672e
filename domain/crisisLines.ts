import { CRISIS_REGIONS } from '@/content/crisisLines';
import type { CrisisContact, CrisisRegion } from '@/types/crisis';

/** The profile's region takes precedence. Returns null when the chosen region has no listed line. */
export function findCrisisRegion(
  profileRegionCode: string | null,
  deviceRegionCode: string | null,
): CrisisRegion | null {
  const regionCode = profileRegionCode ?? deviceRegionCode;
  return CRISIS_REGIONS.find((region) => region.code === regionCode) ?? null;
}

export function buildContactUrl(
  { channel, number, keyword }: CrisisContact,
  platform: string,
): string {
  const digits = number.replace(/[^\d+]/g, '');
  if (channel === 'call') {
    return `tel:${digits}`;
  }
  if (keyword === undefined) {
    return `sms:${digits}`;
  }
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${digits}${separator}body=${encodeURIComponent(keyword)}`;
}
