import type { ApiClient } from '@/types/account';

export function createApiClient(_baseUrl: string | undefined): ApiClient {
  return {};
}
