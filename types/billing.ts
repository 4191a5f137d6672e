import type { Entitlement } from '@/contract/entitlement';

export type CachedEntitlement = Entitlement;

export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
}
