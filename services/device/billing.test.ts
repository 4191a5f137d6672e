import { createFakeClock } from '@/dev/fakes/clock';
import { createMemoryKeyValueStorage } from '@/dev/fakes/keyValueStorage';

import { createBillingService } from './billing';

it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s rejects as unavailable where the native module is absent',
  async (method) => {
    const billing = createBillingService({
      clock: createFakeClock(),
      keyValueStorage: createMemoryKeyValueStorage(),
    });

    await expect(billing[method]()).rejects.toThrow('Billing is unavailable');
  },
);
