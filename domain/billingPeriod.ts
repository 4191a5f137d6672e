import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';

import { PERIOD_TEXTS } from '@/content/subscription';
import type { BillingPeriod } from '@/contract/entitlement';

const MONTH_COUNTS: Record<BillingPeriod, number> = { monthly: 1, yearly: 12 };

/** Returns null for an ISO 8601 duration in months or years, which has no fixed day count. */
export function parseTrialDays(duration: string): number | null {
  const match = /^P(\d+)([DW])$/.exec(duration);
  if (match === null) {
    return null;
  }
  const [, count, unit] = match;
  return Number(count) * (unit === 'W' ? daysInWeek : 1);
}

/** Returns the first renewal after now of a plan that is first billed at firstBillingDate. */
export function getNextRenewal(firstBillingDate: Date, period: BillingPeriod, now: Date): Date {
  let renewal = firstBillingDate;
  for (let periodCount = 1; renewal <= now; periodCount += 1) {
    renewal = addMonths(firstBillingDate, periodCount * MONTH_COUNTS[period]);
  }
  return renewal;
}

/** Returns, for example, "$39.99 a year". */
export function formatRecurringPrice(price: string, period: BillingPeriod): string {
  return `${price} ${PERIOD_TEXTS[period].unit}`;
}
