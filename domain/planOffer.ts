import { DAY_MS } from '@/constants/time';
import type { BillingPlan } from '@/types/billing';
import { formatMonthDay } from '@/utils/dates';

import { formatRecurringPrice } from './billingPeriod';
import { getReminderDate } from './trialReminder';

export function getPurchaseLabel({ period, price, trialDays }: BillingPlan): string {
  return trialDays === null
    ? `Subscribe for ${formatRecurringPrice(price, period)}`
    : `Start my ${trialDays}-day free trial`;
}

/** Returns the renewal terms of a plan bought at now. */
export function describePlanTerms({ period, price, trialDays }: BillingPlan, now: Date): string {
  const recurringPrice = formatRecurringPrice(price, period);
  if (trialDays === null) {
    return `${recurringPrice}, starting today. It renews until you cancel.`;
  }
  const trialEnd = new Date(now.getTime() + trialDays * DAY_MS);
  return (
    `Free until ${formatMonthDay(trialEnd, now)}, then ${recurringPrice} until you cancel. ` +
    `We’ll remind you on ${formatMonthDay(getReminderDate(trialEnd), now)}.`
  );
}
