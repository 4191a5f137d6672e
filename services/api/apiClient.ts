import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { errorResponseSchema, REQUEST_TIMEOUT_MS, sessionSchema } from '@/contract/api';
import { entitlementSchema } from '@/contract/entitlement';
import { ApiError, type ApiClient } from '@/types/account';

const noContentSchema = z.literal('').transform(() => undefined);

function buildAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** A body outside the contract, such as a proxy's error page, counts as `unavailable`. */
function parseResponse<Body>({ status, data }: AxiosResponse, schema: z.ZodType<Body>): Body {
  if (status >= 400) {
    const error = errorResponseSchema.safeParse(data).data;
    throw new ApiError(error?.code ?? 'unavailable', error?.retryAfterSeconds);
  }
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new ApiError('unavailable');
  }
  return result.data;
}

export function createApiClient(baseUrl: string | undefined): ApiClient {
  const isConfigured = Boolean(baseUrl);
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    if (!isConfigured) {
      throw new ApiError('notConfigured');
    }
    // On iOS the timeout option measures idle time, so a timer bounds the whole request.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const response = await http
      .request({ ...config, signal: controller.signal })
      .catch(() => Promise.reject(new ApiError('offline')))
      .finally(() => clearTimeout(timer));
    return parseResponse(response, schema);
  }

  return {
    isConfigured,
    requestCode: (email) =>
      sendRequest({ method: 'POST', url: '/auth/code', data: { email } }, noContentSchema),
    verifyCode: (email, code) =>
      sendRequest({ method: 'POST', url: '/auth/verify', data: { email, code } }, sessionSchema),
    signOut: (token) =>
      sendRequest(
        // Without data, axios sends a form content type, which the server rejects.
        {
          method: 'POST',
          url: '/auth/sign-out',
          headers: buildAuthorizationHeader(token),
          data: {},
        },
        noContentSchema,
      ),
    deleteAccount: (token) =>
      sendRequest(
        { method: 'DELETE', url: '/account', headers: buildAuthorizationHeader(token) },
        noContentSchema,
      ),
    getEntitlement: (token) =>
      sendRequest(
        { method: 'GET', url: '/entitlement', headers: buildAuthorizationHeader(token) },
        entitlementSchema,
      ),
    uploadPurchase: (token, proof) =>
      sendRequest(
        {
          method: 'PUT',
          url: '/entitlement',
          headers: buildAuthorizationHeader(token),
          data: proof,
        },
        entitlementSchema,
      ),
  };
}
