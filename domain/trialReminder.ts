import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { CachedEntitlement } from '@/types/billing';
import type { NotificationRequest } from '@/types/notifications';
import { formatMonthDay, formatTime } from '@/utils/dates';

import { formatRecurringPrice } from './billingPeriod';

const TRIAL_REMINDER_LEAD_MS = 48 * HOUR_MS;
// Apple can charge during the last 24 hours of a trial.
const CANCELLATION_LEAD_MS = DAY_MS;

type ReminderText = Pick<NotificationRequest, 'title' | 'body'>;

export function getTrialEnd({ status, trialEndsAt }: CachedEntitlement): Date | null {
  return trialEndsAt === null || status === 'expired' ? null : new Date(trialEndsAt);
}

export function getReminderDate(trialEnd: Date): Date {
  return new Date(trialEnd.getTime() - TRIAL_REMINDER_LEAD_MS);
}

/** Returns "January 15", or "around January 15" when the entitlement's dates are estimated. */
export function formatBillingDate(date: Date, entitlement: CachedEntitlement, now: Date): string {
  const monthDay = formatMonthDay(date, now);
  return entitlement.areDatesEstimated ? `around ${monthDay}` : monthDay;
}

/** Returns "January 14 at 9:41 AM", or null once the deadline has passed. */
export function formatCancellationDeadline(
  trialEnd: Date,
  now: Date,
  uses24HourClock: boolean,
): string | null {
  const deadline = new Date(trialEnd.getTime() - CANCELLATION_LEAD_MS);
  if (deadline <= now) {
    return null;
  }
  return `${formatMonthDay(deadline, now)} at ${formatTime(deadline, uses24HourClock)}`;
}

function describeCharge(
  { status, plan, price }: CachedEntitlement,
  deadline: string | null,
): string {
  if (status === 'canceled') {
    return 'You’ve canceled, so no charge is coming. Everything you wrote stays yours.';
  }
  const instruction =
    deadline === null
      ? 'To cancel, tap here, then Manage subscription.'
      : `To avoid a charge, cancel by ${deadline}. Tap here, then Manage subscription.`;
  if (plan === null || price === null) {
    return instruction;
  }
  return `Then it’s ${formatRecurringPrice(price, plan)}. ${instruction}`;
}

/** Returns the reminder's wording during the last 48 hours of a trial, and null at other times. */
export function getTrialReminderText(
  entitlement: CachedEntitlement,
  now: Date,
  uses24HourClock: boolean,
): ReminderText | null {
  const trialEnd = getTrialEnd(entitlement);
  if (trialEnd === null || now < getReminderDate(trialEnd) || now >= trialEnd) {
    return null;
  }
  return {
    title: `Your free trial ends ${formatBillingDate(trialEnd, entitlement, now)}`,
    body: describeCharge(entitlement, formatCancellationDeadline(trialEnd, now, uses24HourClock)),
  };
}

export function buildTrialReminder(
  entitlement: CachedEntitlement | null,
  uses24HourClock: boolean,
): NotificationRequest | null {
  const trialEnd = entitlement === null ? null : getTrialEnd(entitlement);
  if (entitlement === null || trialEnd === null) {
    return null;
  }
  const at = getReminderDate(trialEnd);
  const text = getTrialReminderText(entitlement, at, uses24HourClock);
  return text === null ? null : { id: 'trial', at, ...text, route: '/settings/subscription' };
}
