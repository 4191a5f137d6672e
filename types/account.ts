import type { ErrorCode, Session } from '@/contract/api';
import type { Entitlement } from '@/contract/entitlement';
import type { PurchaseProof } from '@/contract/products';

/** The server's error code, `offline` for no response, or `notConfigured` for no API address. */
export type ApiErrorKind = ErrorCode | 'offline' | 'notConfigured';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiErrorKind, retryAfterSeconds: number | null = null) {
    super(`API request failed: ${kind}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): error is ApiError {
  return error instanceof ApiError && error.kind === kind;
}

/** Every method rejects with an ApiError, and settles within REQUEST_TIMEOUT_MS. */
export interface ApiClient {
  /** False when this build has no API address. */
  readonly isConfigured: boolean;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  /** Resolves to the status `none` when the account has no purchase. */
  getEntitlement(token: string): Promise<Entitlement>;
  /** Rejects with `conflict` when another account holds the purchase. */
  uploadPurchase(token: string, proof: PurchaseProof): Promise<Entitlement>;
}

export interface TokenStorage {
  /** Resolves to null when signed out. Never returns a token of an earlier installation. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface Account {
  email: string | null;
}

export interface CodeRequest {
  email: string;
  resendAtMs: number;
}
