import { z } from 'zod';

export const billingPeriodSchema = z.enum(['monthly', 'yearly']);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trialing', 'active', 'expired', 'canceled']),
  plan: billingPeriodSchema.nullable(),
  trialEndsAt: z.iso.datetime().nullable(),
  currentPeriodEnd: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function buildEmptyEntitlement(checkedAt: Date): Entitlement {
  return {
    status: 'none',
    plan: null,
    trialEndsAt: null,
    currentPeriodEnd: null,
    checkedAt: checkedAt.toISOString(),
  };
}

/** Returns true when the store granted access at checkedAt. */
export function hasSubscribedStatus({ status }: Entitlement): boolean {
  return status !== 'none' && status !== 'expired';
}

interface SubscriptionTerms {
  isFreeTrial: boolean;
  willRenew: boolean;
}

export function getSubscribedStatus({
  isFreeTrial,
  willRenew,
}: SubscriptionTerms): Entitlement['status'] {
  if (!willRenew) {
    return 'canceled';
  }
  return isFreeTrial ? 'trialing' : 'active';
}
