import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { OAuth2Client } from 'google-auth-library';

import { createGoogleVerifier } from '../purchases/google';
import { startHttpServer } from './support/httpServer';

const NOW = new Date('2027-01-08T10:00:00Z');
const LINE_ITEM = {
  productId: 'app.leeward.plus.yearly',
  expiryTime: '2027-01-15T10:00:00.123456789Z',
  autoRenewingPlan: { autoRenewEnabled: true },
};

/** Starts a stub of purchases.subscriptionsv2.get, and returns a verifier that calls it. */
async function startVerifier(
  context,
  { state = 'ACTIVE', item = {}, fields = {}, status = 200 } = {},
) {
  const requests = [];
  const subscription = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ ...LINE_ITEM, ...item }],
    ...fields,
  };
  const { url } = await startHttpServer(context, (request, response) => {
    requests.push([request.url, request.headers.authorization]);
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(status === 200 ? subscription : { error: { code: status } }));
  });
  const auth = new OAuth2Client({ transporterOptions: { noProxy: [url] } });
  auth.setCredentials({ access_token: 'access-token' });
  return { ...createGoogleVerifier({ auth, apiUrl: url }), requests };
}

describe('the Google verifier', () => {
  it('maps a free trial', async (context) => {
    const { verifyProof } = await startVerifier(context, {
      item: { offerPhase: { freeTrial: {} } },
    });

    assert.deepEqual(await verifyProof('token-1', NOW), {
      store: 'google',
      reference: 'token-1',
      environment: 'production',
      replacedReference: null,
      entitlement: {
        status: 'trialing',
        plan: 'yearly',
        trialEndsAt: '2027-01-15T10:00:00.123Z',
        currentPeriodEnd: '2027-01-15T10:00:00.123Z',
        checkedAt: '2027-01-08T10:00:00.000Z',
      },
    });
  });

  it('sends the token as one path segment under our package', async (context) => {
    const { verifyProof, requests } = await startVerifier(context);

    await verifyProof('a/../b?c', NOW);

    assert.deepEqual(requests, [
      [
        '/applications/app.leeward/purchases/subscriptionsv2/tokens/a%2F..%2Fb%3Fc',
        'Bearer access-token',
      ],
    ]);
  });

  for (const [state, item, expectedStatus] of [
    ['ACTIVE', {}, 'active'],
    ['IN_GRACE_PERIOD', {}, 'active'],
    ['CANCELED', { autoRenewingPlan: {} }, 'canceled'],
    ['CANCELED', { autoRenewingPlan: {}, expiryTime: '2027-01-08T10:00:00Z' }, 'expired'],
    ['ON_HOLD', {}, 'expired'],
    ['PAUSED', {}, 'expired'],
    ['EXPIRED', {}, 'expired'],
    ['UNSPECIFIED', {}, 'expired'],
  ]) {
    it(`maps ${state} with ${JSON.stringify(item)} to ${expectedStatus}`, async (context) => {
      const { verifyProof } = await startVerifier(context, { state, item });

      assert.equal((await verifyProof('token-1', NOW)).entitlement.status, expectedStatus);
    });
  }

  for (const [title, options] of [
    ['a pending purchase', { state: 'PENDING' }],
    ['another product', { item: { productId: 'app.leeward.other' } }],
    ['a forged token', { status: 400 }],
    ['an unknown token', { status: 404 }],
    ['a token that expired long ago', { status: 410 }],
  ]) {
    it(`rejects ${title}`, async (context) => {
      const { verifyProof } = await startVerifier(context, options);

      assert.equal(await verifyProof('token-1', NOW), null);
    });
  }

  for (const status of [403, 503]) {
    it(`treats status ${status} as an outage`, async (context) => {
      const { verifyProof } = await startVerifier(context, { status });

      await assert.rejects(verifyProof('token-1', NOW), { status });
    });
  }

  it('reports the plan in effect during a deferred change', async (context) => {
    const lineItems = [{ productId: 'app.leeward.plus.monthly' }, LINE_ITEM];
    const { verifyProof } = await startVerifier(context, { fields: { lineItems } });

    assert.equal((await verifyProof('token-1', NOW)).entitlement.plan, 'yearly');
  });

  it('reports the linked token as replaced', async (context) => {
    const { verifyProof } = await startVerifier(context, {
      fields: { linkedPurchaseToken: 'token-0' },
    });

    assert.equal((await verifyProof('token-1', NOW)).replacedReference, 'token-0');
  });

  it('records a test purchase as sandbox', async (context) => {
    const { verifyProof } = await startVerifier(context, { fields: { testPurchase: {} } });

    assert.equal((await verifyProof('token-1', NOW)).environment, 'sandbox');
  });

  it('reports a stored purchase as missing on status 410', async (context) => {
    const { fetchEntitlement } = await startVerifier(context, { status: 410 });

    assert.equal(await fetchEntitlement({ reference: 'token-1' }, NOW), null);
  });

  it('treats status 404 for a stored purchase as an outage', async (context) => {
    const { fetchEntitlement } = await startVerifier(context, { status: 404 });

    await assert.rejects(fetchEntitlement({ reference: 'token-1' }, NOW), { status: 404 });
  });
});
