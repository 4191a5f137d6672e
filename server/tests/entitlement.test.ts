import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '../time';
import { ACTIVE_ENTITLEMENT, buildProof, OTHER_EMAIL, startTestServer } from './support/testServer';

async function startWithPurchase(context, entitlementOverrides = {}) {
  const server = await startTestServer(context);
  const token = await server.signIn();
  await server.api.uploadPurchase(token, buildProof('purchase-1', entitlementOverrides));
  return { ...server, token };
}

describe('PUT /entitlement', () => {
  it('lets a second client restore the purchase', async (context) => {
    const { startInstance, signIn, advanceClock } = await startWithPurchase(context);
    const { api: secondClient } = await startInstance();
    advanceClock(MINUTE_MS);

    assert.deepEqual(await secondClient.getEntitlement(await signIn()), ACTIVE_ENTITLEMENT);
  });

  it('accepts the same purchase again', async (context) => {
    const { api, token } = await startWithPurchase(context);

    assert.deepEqual(await api.uploadPurchase(token, buildProof()), ACTIVE_ENTITLEMENT);
  });

  it('answers 409 to a second account with the same purchase', async (context) => {
    const { injectRequest, signIn } = await startWithPurchase(context);
    const headers = { authorization: `Bearer ${await signIn(OTHER_EMAIL)}` };

    const response = await injectRequest({
      method: 'PUT',
      url: '/entitlement',
      headers,
      body: buildProof(),
    });

    assert.deepEqual([response.statusCode, response.json().code], [409, 'conflict']);
  });

  it('releases the purchase of a deleted account', async (context) => {
    const { api, token, signIn } = await startWithPurchase(context);
    await api.deleteAccount(token);

    assert.equal(
      (await api.uploadPurchase(await signIn(OTHER_EMAIL), buildProof())).status,
      'active',
    );
  });

  for (const [title, body, kind] of [
    ['a forged proof', { store: 'google', purchaseToken: 'forged' }, 'invalidProof'],
    ['an entitlement in place of a proof', ACTIVE_ENTITLEMENT, 'invalidRequest'],
    ['a store without credentials', { store: 'apple', signedTransaction: 'jws' }, 'unavailable'],
  ]) {
    it(`grants nothing for ${title}`, async (context) => {
      const { api, signIn } = await startTestServer(context);
      const token = await signIn();

      await assert.rejects(api.uploadPurchase(token, body), { kind });
      assert.equal((await api.getEntitlement(token)).status, 'none');
    });
  }

  it('reports a store outage as unavailable', async (context) => {
    const { api, signIn, verifier } = await startTestServer(context);
    context.mock.method(verifier, 'verifyProof', () => Promise.reject(new Error('Store outage')));

    await assert.rejects(api.uploadPurchase(await signIn(), buildProof()), { kind: 'unavailable' });
  });

  it('keeps an active purchase ahead of a refunded one that ends later', async (context) => {
    const { api, token } = await startWithPurchase(context);
    const refundedProof = buildProof('purchase-2', {
      status: 'expired',
      currentPeriodEnd: '2028-01-01T00:00:00.000Z',
    });

    assert.deepEqual(await api.uploadPurchase(token, refundedProof), ACTIVE_ENTITLEMENT);
  });
});

describe('a replaced purchase', () => {
  async function startWithReplacedPurchase(context) {
    const server = await startWithPurchase(context);
    const replacement = {
      store: 'google',
      reference: 'purchase-2',
      environment: 'sandbox',
      replacedReference: 'purchase-1',
      entitlement: ACTIVE_ENTITLEMENT,
    };
    context.mock.method(server.verifier, 'verifyProof', async () => replacement, { times: 1 });
    await server.api.uploadPurchase(await server.signIn(OTHER_EMAIL), buildProof('purchase-2'));
    return server;
  }

  it('no longer grants access', async (context) => {
    const { api, token } = await startWithReplacedPurchase(context);

    assert.equal((await api.getEntitlement(token)).status, 'none');
  });

  it('cannot be uploaded again', async (context) => {
    const { api, token } = await startWithReplacedPurchase(context);

    await assert.rejects(api.uploadPurchase(token, buildProof()), { kind: 'invalidProof' });
  });
});

describe('GET /entitlement', () => {
  it("does not return another account's purchase", async (context) => {
    const { api, signIn } = await startWithPurchase(context);

    assert.equal((await api.getEntitlement(await signIn(OTHER_EMAIL))).status, 'none');
  });

  it('does not ask the store within an hour', async (context) => {
    const { api, token, advanceClock } = await startWithPurchase(context);

    advanceClock(HOUR_MS - 1);

    assert.equal((await api.getEntitlement(token)).checkedAt, '2027-01-08T10:00:00.000Z');
  });

  it('asks the store again after an hour', async (context) => {
    const { api, token, advanceClock } = await startWithPurchase(context);

    advanceClock(HOUR_MS);

    assert.equal((await api.getEntitlement(token)).checkedAt, '2027-01-08T11:00:00.000Z');
  });

  it("saves the store's new answer", async (context) => {
    const { api, token, advanceClock } = await startWithPurchase(context);
    advanceClock(HOUR_MS);
    await api.getEntitlement(token);

    advanceClock(MINUTE_MS);

    assert.equal((await api.getEntitlement(token)).checkedAt, '2027-01-08T11:00:00.000Z');
  });

  it('asks the store as soon as the period has ended', async (context) => {
    const { api, token, advanceClock } = await startWithPurchase(context, {
      currentPeriodEnd: '2027-01-08T10:05:00.000Z',
    });

    advanceClock(5 * MINUTE_MS);

    assert.equal((await api.getEntitlement(token)).status, 'expired');
  });

  it('expires a purchase that the store no longer has', async (context) => {
    const { api, token, advanceClock, verifier } = await startWithPurchase(context);
    context.mock.method(verifier, 'fetchEntitlement', async () => null);

    advanceClock(HOUR_MS);

    assert.equal((await api.getEntitlement(token)).status, 'expired');
  });

  for (const [title, fetchEntitlement] of [
    ['fails', () => Promise.reject(new Error('Store outage'))],
    ['never answers', () => new Promise(() => undefined)],
  ]) {
    it(`keeps the last verified state when the store ${title}`, async (context) => {
      const { api, token, advanceClock, verifier } = await startWithPurchase(context);
      context.mock.method(verifier, 'fetchEntitlement', fetchEntitlement);

      advanceClock(HOUR_MS);

      assert.deepEqual(await api.getEntitlement(token), ACTIVE_ENTITLEMENT);
    });
  }
});
