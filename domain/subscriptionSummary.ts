import { PERIOD_TEXTS } from '@/content/subscription';
import type { CachedEntitlement } from '@/types/billing';
import { formatMonthDay } from '@/utils/dates';

import { hasEnded, isCacheStale } from './access';
import { formatRecurringPrice } from './billingPeriod';
import { formatBillingDate, formatCancellationDeadline, getTrialEnd } from './trialReminder';

export type SubscriptionPhase =
  'unverified' | 'free' | 'trial' | 'active' | 'gracePeriod' | 'canceled' | 'ended';

export interface SubscriptionSummary {
  phase: SubscriptionPhase;
  headline: string;
}

export interface SubscriptionDetail {
  label: string;
  value: string;
}

const UNVERIFIED: SubscriptionSummary = {
  phase: 'unverified',
  headline: 'Couldn’t check your plan',
};

/** Returns null when the end of the period is unknown or has passed. */
function formatPeriodEnd(entitlement: CachedEntitlement, now: Date): string | null {
  const { currentPeriodEnd } = entitlement;
  if (currentPeriodEnd === null || new Date(currentPeriodEnd) <= now) {
    return null;
  }
  return formatBillingDate(new Date(currentPeriodEnd), entitlement, now);
}

export function summarizeSubscription(
  entitlement: CachedEntitlement | null,
  now: Date,
): SubscriptionSummary {
  if (entitlement === null) {
    return UNVERIFIED;
  }
  if (entitlement.status === 'none') {
    return { phase: 'free', headline: 'You’re on the free plan' };
  }
  if (hasEnded(entitlement, now)) {
    return { phase: 'ended', headline: 'Your plan has ended' };
  }
  if (isCacheStale(entitlement, now)) {
    return UNVERIFIED;
  }
  if (entitlement.gracePeriodEnd !== null) {
    return { phase: 'gracePeriod', headline: 'Your payment didn’t go through' };
  }

  const periodEnd = formatPeriodEnd(entitlement, now);
  if (entitlement.status === 'canceled') {
    return { phase: 'canceled', headline: `Yours until ${periodEnd ?? 'this period ends'}` };
  }
  const trialEnd = getTrialEnd(entitlement);
  if (trialEnd !== null && now < trialEnd) {
    const headline = `Free trial ends ${formatBillingDate(trialEnd, entitlement, now)}`;
    return { phase: 'trial', headline };
  }
  return { phase: 'active', headline: `Renews ${periodEnd ?? 'automatically'}` };
}

/** Returns the facts that apply to the current phase, without those that are unknown. */
export function listSubscriptionDetails(
  entitlement: CachedEntitlement,
  now: Date,
  uses24HourClock: boolean,
): SubscriptionDetail[] {
  const { plan, price, checkedAt, currentPeriodEnd, gracePeriodEnd } = entitlement;
  const trialEnd = getTrialEnd(entitlement);
  const deadline = trialEnd && formatCancellationDeadline(trialEnd, now, uses24HourClock);
  const planDetail = { label: 'Plan', value: plan && PERIOD_TEXTS[plan].label };
  const recurringPrice = plan && price && formatRecurringPrice(price, plan);

  function formatTimestamp(timestamp: string | null): string | null {
    return timestamp === null ? null : formatMonthDay(new Date(timestamp), now);
  }

  const detailsByPhase: Record<SubscriptionPhase, { label: string; value: string | null }[]> = {
    unverified: [planDetail, { label: 'Last checked', value: formatTimestamp(checkedAt) }],
    free: [],
    trial: [
      planDetail,
      { label: 'After the trial', value: recurringPrice },
      { label: 'Cancel by', value: deadline },
    ],
    active: [planDetail, { label: 'Price', value: recurringPrice }],
    gracePeriod: [planDetail, { label: 'Stays on until', value: formatTimestamp(gracePeriodEnd) }],
    canceled: [planDetail, { label: 'Next charge', value: 'None' }],
    ended: [planDetail, { label: 'Ended on', value: formatTimestamp(currentPeriodEnd) }],
  };
  const details = detailsByPhase[summarizeSubscription(entitlement, now).phase];
  return details.flatMap(({ label, value }) => (value === null ? [] : [{ label, value }]));
}
