import type { BillingService } from '@/types/billing';
import type { Services } from '@/types/services';

export function createBillingService(
  _dependencies: Pick<Services, 'clock' | 'keyValueStorage'>,
): BillingService {
  return { getEntitlement: () => Promise.reject(new Error('Billing is unavailable')) };
}
