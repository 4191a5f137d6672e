import { createApiClient } from '@/services/api/apiClient';
import type { ApiClient } from '@/types/account';
import Constants from 'expo-constants';

import { DEV_API_PORT } from './api/port';
import type { FaultStore } from './fakes/faults';
import { injectNetworkFaults } from './fakes/networkFaults';

/** The dev API runs on the computer that serves the bundle, which is not a phone's localhost. */
function getDevApiUrl(): string {
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return `http://${hostname}:${DEV_API_PORT}`;
}

export function createDevApiClient(faults: FaultStore): ApiClient {
  return injectNetworkFaults(createApiClient(getDevApiUrl()), faults);
}
