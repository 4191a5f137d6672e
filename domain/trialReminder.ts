import { HOUR_MS } from '@/constants/time';
import type { CachedEntitlement } from '@/types/billing';
import type { NotificationRequest } from '@/types/notifications';
import { formatMonthDay } from '@/utils/dates';

const TRIAL_REMINDER_LEAD_MS = 48 * HOUR_MS;

export function buildTrialReminder(
  entitlement: CachedEntitlement | null,
): NotificationRequest | null {
  if (entitlement === null || entitlement.trialEndsAt === null) {
    return null;
  }
  const trialEnd = new Date(entitlement.trialEndsAt);
  const at = new Date(trialEnd.getTime() - TRIAL_REMINDER_LEAD_MS);
  return {
    id: 'trial',
    at,
    title: `Your free trial ends ${formatMonthDay(trialEnd, at)}`,
    body: 'You can cancel in Settings.',
    route: '/settings/subscription',
  };
}
