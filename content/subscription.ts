import type { BillingPeriod } from '@/contract/entitlement';
import type { StoreId } from '@/types/billing';
import type { FeatureIconName } from '@/types/icons';

/** The trial configured in both stores. The paywall uses it only when the store lists no plans. */
export const STANDARD_TRIAL_DAYS = 7;

/** In display order. The first is preselected. */
export const BILLING_PERIODS: BillingPeriod[] = ['yearly', 'monthly'];

export const PERIOD_TEXTS: Record<BillingPeriod, { label: string; unit: string }> = {
  yearly: { label: 'Yearly', unit: 'a year' },
  monthly: { label: 'Monthly', unit: 'a month' },
};

export const STORES: Record<StoreId, { name: string; managementUrl: string }> = {
  apple: { name: 'the App Store', managementUrl: 'https://apps.apple.com/account/subscriptions' },
  google: {
    name: 'Google Play',
    managementUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export interface Benefit {
  icon: FeatureIconName;
  label: string;
}

export const FREE_BENEFITS: Benefit[] = [
  { icon: 'safety', label: 'SOS, crisis lines and your safety plan' },
  { icon: 'breathing', label: 'Breathing, the Drawer and every skill' },
  { icon: 'log', label: 'Your log, check-ins and follow-ups' },
];

export const PLUS_BENEFITS: Benefit[] = [
  { icon: 'patterns', label: 'See your patterns' },
  { icon: 'receipts', label: 'Keep Evidence, Receipts and Slips' },
  { icon: 'learn', label: 'Every article, your own plans, reminders' },
];
