import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildEmptyEntitlement } from '@/contract/entitlement';
import { createMemoryKeyValueStorage } from '@/dev/fakes/keyValueStorage';
import { toCachedEntitlement } from '@/domain/entitlement';
import { createApiClient } from '@/services/api/apiClient';
import { createEntitlementStore } from '@/stores/entitlementStore';

import { startHttpServer } from './support/httpServer';
import { ACTIVE_ENTITLEMENT } from './support/testServer';

describe("the app's API client", () => {
  it('reports a refused connection as offline', async (context) => {
    const { url, stop } = await startHttpServer(context, () => undefined);
    await stop();

    await assert.rejects(createApiClient(url).requestCode('sam@example.com'), { kind: 'offline' });
  });

  it('aborts an unfinished response after 10 seconds', { timeout: 5000 }, async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const { url } = await startHttpServer(context, (_request, response) => {
      response.write('{', () => context.mock.timers.tick(10_000));
    });

    await assert.rejects(createApiClient(url).getEntitlement('token'), { kind: 'offline' });
  });

  it('accepts a response just before 10 seconds', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const { url } = await startHttpServer(context, (_request, response) => {
      context.mock.timers.tick(9999);
      response.writeHead(204).end();
    });

    await assert.doesNotReject(createApiClient(url).signOut('token'));
  });

  it(
    'leaves the cached entitlement in effect after a timeout',
    { timeout: 5000 },
    async (context) => {
      context.mock.timers.enable({ apis: ['setTimeout'] });
      const { url } = await startHttpServer(context, () => context.mock.timers.tick(10_000));
      const now = new Date('2027-01-09T10:00:00Z');
      const storeAnswer = {
        entitlement: toCachedEntitlement(buildEmptyEntitlement(now), 'store'),
        proof: null,
      };
      const entitlementStore = createEntitlementStore({
        api: createApiClient(url),
        billing: { getEntitlement: async () => storeAnswer },
        clock: { getNow: () => now },
        keyValueStorage: createMemoryKeyValueStorage(),
        tokenStorage: { readToken: async () => 'token' },
      });
      entitlementStore.setState({
        entitlement: toCachedEntitlement(ACTIVE_ENTITLEMENT, 'account'),
      });

      await entitlementStore.getState().refreshEntitlement();

      assert.equal(entitlementStore.getState().entitlement.status, 'active');
    },
  );

  for (const statusCode of [200, 401, 502]) {
    it(`reports a proxy's page with status ${statusCode} as unavailable`, async (context) => {
      const { url } = await startHttpServer(context, (_request, response) => {
        response.writeHead(statusCode).end('<h1>Sign in to this network</h1>');
      });

      await assert.rejects(createApiClient(url).deleteAccount('token'), { kind: 'unavailable' });
    });
  }

  it('reports a missing address as notConfigured', async () => {
    await assert.rejects(createApiClient(undefined).requestCode('sam@example.com'), {
      kind: 'notConfigured',
    });
  });
});
