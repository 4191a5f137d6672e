import { SECOND_MS } from '@/constants/time';
import { CODE_LENGTH, CODE_RESEND_INTERVAL_SECONDS } from '@/contract/api';
import {
  buildEmptyEntitlement,
  hasSubscribedStatus,
  type Entitlement,
} from '@/contract/entitlement';
import { ApiError, type ApiClient } from '@/types/account';
import type { Clock } from '@/types/device';
import { createStore } from 'zustand';

import type { Fake } from './fake';
import type { FaultStore } from './faults';
import { injectNetworkFaults } from './networkFaults';
import { decodeFakeProof, recheckFakeEntitlement, type FakePurchase } from './purchaseProof';

interface FakeApiState {
  /** The code that the real server would have sent to each address. */
  codesByEmail: Record<string, string | undefined>;
  purchasesByEmail: Record<string, FakePurchase | undefined>;
  sessions: { token: string; email: string }[];
}

export interface FakeApi extends Fake<ApiClient, FakeApiState> {
  /** Signs in without a code, and returns the token. */
  createSession(email: string): string;
}

function generateCode(): string {
  return String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function createFakeApi(clock: Clock, faults: FaultStore): FakeApi {
  const state = createStore<FakeApiState>()(() => ({
    codesByEmail: {},
    purchasesByEmail: {},
    sessions: [],
  }));
  const { getState, setState } = state;
  const resendTimesMs = new Map<string, number>();
  let issuedTokenCount = 0;

  function createSession(email: string): string {
    issuedTokenCount += 1;
    const token = `token-${issuedTokenCount}`;
    setState({ sessions: [...getState().sessions, { token, email }] });
    return token;
  }

  function getSessionEmail(token: string): string {
    const session = getState().sessions.find((candidate) => candidate.token === token);
    if (session === undefined) {
      throw new ApiError('unauthorized');
    }
    return session.email;
  }

  function setCode(email: string, code: string | undefined): void {
    setState({ codesByEmail: { ...getState().codesByEmail, [email]: code } });
  }

  function setPurchase(email: string, purchase: FakePurchase | undefined): void {
    setState({ purchasesByEmail: { ...getState().purchasesByEmail, [email]: purchase } });
  }

  async function getEntitlement(token: string): Promise<Entitlement> {
    const purchase = getState().purchasesByEmail[getSessionEmail(token)];
    return purchase === undefined
      ? buildEmptyEntitlement(clock.getNow())
      : recheckFakeEntitlement(purchase.entitlement, clock.getNow());
  }

  const api: ApiClient = {
    isConfigured: true,
    getEntitlement,
    async requestCode(email) {
      const nowMs = clock.getNow().getTime();
      const delayMs = (resendTimesMs.get(email) ?? nowMs) - nowMs;
      if (delayMs > 0) {
        throw new ApiError('rateLimited', Math.ceil(delayMs / SECOND_MS));
      }
      resendTimesMs.set(email, nowMs + CODE_RESEND_INTERVAL_SECONDS * SECOND_MS);
      setCode(email, generateCode());
    },
    async verifyCode(email, code) {
      if (getState().codesByEmail[email] !== code) {
        throw new ApiError('invalidCode');
      }
      setCode(email, undefined);
      return { token: createSession(email), email };
    },
    async signOut(token) {
      setState({ sessions: getState().sessions.filter((session) => session.token !== token) });
    },
    async deleteAccount(token) {
      const email = getSessionEmail(token);
      setPurchase(email, undefined);
      setState({ sessions: getState().sessions.filter((session) => session.email !== email) });
    },
    async uploadPurchase(token, proof) {
      const email = getSessionEmail(token);
      const purchase = decodeFakeProof(proof);
      if (purchase === null) {
        throw new ApiError('invalidProof');
      }
      const hasOtherOwner = Object.entries(getState().purchasesByEmail).some(
        ([ownerEmail, owned]) => ownerEmail !== email && owned?.purchaseId === purchase.purchaseId,
      );
      if (hasOtherOwner) {
        throw new ApiError('conflict');
      }
      const isSubscribed = hasSubscribedStatus(await getEntitlement(token));
      const isSamePurchase = getState().purchasesByEmail[email]?.purchaseId === purchase.purchaseId;
      // As on the server, an ended purchase does not hide another one that grants access.
      if (!isSubscribed || isSamePurchase || hasSubscribedStatus(purchase.entitlement)) {
        setPurchase(email, purchase);
      }
      return getEntitlement(token);
    },
  };

  return { ...injectNetworkFaults(api, faults), state, createSession };
}
