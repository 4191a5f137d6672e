import type { ApiClient } from '@/types/account';

import type { FaultStore } from './fakes/faults';

export function createDevApiClient(_faults: FaultStore): ApiClient {
  return {};
}
