import { REQUEST_TIMEOUT_MS } from '@/contract/api';
import { ApiError, type ApiClient } from '@/types/account';

import type { FaultStore } from './faults';

/** While offline a request fails at once, and while slow it fails after REQUEST_TIMEOUT_MS. */
export function injectNetworkFaults(api: ApiClient, faults: FaultStore): ApiClient {
  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    const { network } = faults.getState();
    if (network === 'online') {
      return request();
    }
    if (network === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    }
    throw new ApiError('offline');
  }

  return {
    isConfigured: api.isConfigured,
    requestCode: (email) => sendRequest(() => api.requestCode(email)),
    verifyCode: (email, code) => sendRequest(() => api.verifyCode(email, code)),
    signOut: (token) => sendRequest(() => api.signOut(token)),
    deleteAccount: (token) => sendRequest(() => api.deleteAccount(token)),
    getEntitlement: (token) => sendRequest(() => api.getEntitlement(token)),
    uploadPurchase: (token, proof) => sendRequest(() => api.uploadPurchase(token, proof)),
  };
}
