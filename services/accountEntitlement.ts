import { buildEmptyEntitlement, type Entitlement } from '@/contract/entitlement';
import type { PurchaseProof } from '@/contract/products';
import { isApiError, type ApiClient } from '@/types/account';
import type { Services } from '@/types/services';

interface AccountEntitlement {
  entitlement: Entitlement;
  /** True when another account holds this device's purchase. */
  hasPurchaseConflict: boolean;
}

async function requestEntitlement(
  api: ApiClient,
  token: string,
  proof: PurchaseProof | null,
): Promise<AccountEntitlement> {
  if (proof === null) {
    return { entitlement: await api.getEntitlement(token), hasPurchaseConflict: false };
  }
  try {
    return { entitlement: await api.uploadPurchase(token, proof), hasPurchaseConflict: false };
  } catch (error) {
    const hasPurchaseConflict = isApiError(error, 'conflict');
    if (!hasPurchaseConflict && !isApiError(error, 'invalidProof')) {
      throw error;
    }
    // The account may hold a different purchase than the rejected one.
    return { entitlement: await api.getEntitlement(token), hasPurchaseConflict };
  }
}

/** Uploads proof and returns the server's mirror. Signed out, it sends nothing and gives "none". */
export async function syncAccountEntitlement(
  { api, clock, tokenStorage }: Pick<Services, 'api' | 'clock' | 'tokenStorage'>,
  proof: PurchaseProof | null,
): Promise<AccountEntitlement> {
  const signedOutResult = {
    entitlement: buildEmptyEntitlement(clock.getNow()),
    hasPurchaseConflict: false,
  };
  const token = await tokenStorage.readToken();
  if (token === null) {
    return signedOutResult;
  }
  try {
    return await requestEntitlement(api, token, proof);
  } catch (error) {
    // A sign-in during the request has stored a different token, which must stay.
    if (!isApiError(error, 'unauthorized') || (await tokenStorage.readToken()) !== token) {
      throw error;
    }
    await tokenStorage.removeToken();
    return signedOutResult;
  }
}
