import {
  storeSession,
  storeSessionWithTrial,
  uploadStorePurchase,
} from '@/tests/support/entitlement';
import { createTestEnvironment } from '@/tests/support/testEnvironment';
import { ApiError } from '@/types/account';

import { createEntitlementStore } from './entitlementStore';

async function loadStore({ services }) {
  const store = createEntitlementStore(services);
  await store.getState().loadCachedEntitlement();
  return store;
}

async function refreshStore(environment) {
  const store = await loadStore(environment);
  await store.getState().refreshEntitlement();
  return store;
}

describe('the cache', () => {
  it('stays in effect after a failed store query', async () => {
    const environment = await createTestEnvironment('trial');
    await refreshStore(environment);
    environment.fakes.faults.setState({ network: 'offline' });

    const store = await refreshStore(environment);

    expect(store.getState().entitlement.status).toBe('trialing');
  });

  it.each(['{', '{"status":"gold"}'])('is overwritten when it holds %s', async (json) => {
    const environment = await createTestEnvironment('trial');
    environment.keyValueEntries.set('leeward.entitlement', json);
    await refreshStore(environment);

    const store = await loadStore(environment);

    expect(store.getState().entitlement.status).toBe('trialing');
  });

  it('does not withhold access when it cannot be written', async () => {
    const environment = await createTestEnvironment('trial');
    environment.fakes.faults.setState({ keyValueStorage: 'readOnly' });

    const store = await refreshStore(environment);

    expect(store.getState().entitlement.status).toBe('trialing');
  });
});

describe('the store query', () => {
  it('fails after 10 seconds without an answer', async () => {
    const environment = await createTestEnvironment();
    environment.fakes.billing.getEntitlement = () => new Promise(() => undefined);
    const store = await loadStore(environment);

    const check = store.getState().checkStore();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await check).toBe(false);
  });

  it('is applied without waiting for a slow server', async () => {
    const environment = await createTestEnvironment('trial');
    storeSession(environment);
    environment.fakes.faults.setState({ network: 'slow' });
    const store = await loadStore(environment);

    void store.getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().entitlement.status).toBe('trialing');
  });
});

describe('the account', () => {
  it('receives no request while signed out', async () => {
    const environment = await createTestEnvironment('trial');
    const sendRequest = jest.fn();
    environment.services.api = { getEntitlement: sendRequest, uploadPurchase: sendRequest };

    await refreshStore(environment);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('receives the proof of a store purchase', async () => {
    const environment = await createTestEnvironment('trial');
    const token = storeSession(environment);

    await refreshStore(environment);

    expect(await environment.fakes.api.getEntitlement(token)).toMatchObject({ status: 'trialing' });
  });

  it('grants access where the store has no purchase', async () => {
    const environment = await createTestEnvironment();
    await storeSessionWithTrial(environment);

    const store = await refreshStore(environment);

    expect(store.getState().entitlement).toMatchObject({ status: 'trialing', source: 'account' });
  });

  it('does not prolong a purchase that the store has ended', async () => {
    const environment = await createTestEnvironment('trial');
    storeSession(environment);
    await refreshStore(environment);
    environment.fakes.billing.expireSubscription();

    const store = await refreshStore(environment);

    expect(store.getState().entitlement.status).toBe('expired');
  });

  it('keeps its cached grant after a slow server times out', async () => {
    const environment = await createTestEnvironment();
    await storeSessionWithTrial(environment);
    const store = await refreshStore(environment);
    environment.fakes.faults.setState({ network: 'slow' });

    await Promise.all([
      store.getState().refreshEntitlement(),
      jest.advanceTimersByTimeAsync(10_000),
    ]);

    expect(store.getState().entitlement.status).toBe('trialing');
  });

  it('loses its grant on sign-out', async () => {
    const environment = await createTestEnvironment();
    await storeSessionWithTrial(environment);
    await refreshStore(environment);
    await environment.fakes.tokenStorage.removeToken();

    const store = await refreshStore(environment);

    expect(store.getState().entitlement.status).toBe('expired');
  });

  it('grants nothing through an answer that arrives after sign-out', async () => {
    const environment = await createTestEnvironment();
    const { api, tokenStorage } = environment.fakes;
    await storeSessionWithTrial(environment);
    const store = await loadStore(environment);
    const { getEntitlement } = api;
    api.getEntitlement = async (token) => {
      await tokenStorage.removeToken();
      await store.getState().refreshEntitlement();
      return getEntitlement(token);
    };

    await store.getState().refreshEntitlement();

    expect(store.getState().entitlement.status).toBe('none');
  });

  it('reports a purchase that another account holds', async () => {
    const environment = await createTestEnvironment('trial');
    await uploadStorePurchase(environment, storeSession(environment, 'first@example.com'));
    storeSession(environment, 'second@example.com');

    const store = await refreshStore(environment);

    expect(store.getState()).toMatchObject({
      hasPurchaseConflict: true,
      entitlement: { status: 'trialing' },
    });
  });

  it('has its token removed after a 401', async () => {
    const environment = await createTestEnvironment();
    await environment.fakes.tokenStorage.writeToken('revoked-token');

    await refreshStore(environment);

    expect(await environment.fakes.tokenStorage.readToken()).toBeNull();
  });

  it('keeps a token that was stored while an older one was rejected', async () => {
    const environment = await createTestEnvironment();
    const { api, tokenStorage } = environment.fakes;
    await tokenStorage.writeToken('revoked-token');
    api.getEntitlement = async () => {
      await tokenStorage.writeToken('new-token');
      throw new ApiError('unauthorized');
    };

    await refreshStore(environment);

    expect(await tokenStorage.readToken()).toBe('new-token');
  });
});
