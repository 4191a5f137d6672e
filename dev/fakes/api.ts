import type { ApiClient } from '@/types/account';
import type { Clock } from '@/types/device';

import type { FaultStore } from './faults';

export type FakeApi = ApiClient;

export function createFakeApi(_clock: Clock, _faults: FaultStore): FakeApi {
  return {};
}
