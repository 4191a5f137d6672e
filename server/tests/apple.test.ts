import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  APIException,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { createAppleClients, createAppleVerifier } from '../purchases/apple';
import { createAppleSigner, encodeJwsPart } from './support/appleSigner';

const NOW = new Date('2027-01-08T10:00:00Z');
const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: 'app.leeward',
  productId: 'app.leeward.plus.monthly',
  environment: 'Production',
  signedDate: NOW.getTime(),
  expiresDate: Date.parse('2027-01-15T10:00:00Z'),
};

const { rootCertificate, privateKey, signPayload } = createAppleSigner();
const untrustedSigner = createAppleSigner();
const PROOF = signPayload(TRANSACTION);

/** Apple's real signature verifier, without online checks, beside a stub of the server API. */
function createClient(environment, { status = Status.ACTIVE, transaction, renewal, item, error }) {
  const lastTransaction = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: signPayload({ ...TRANSACTION, environment, ...transaction }),
    signedRenewalInfo: signPayload({ environment, autoRenewStatus: 1, ...renewal }),
    ...item,
  };
  const response = { data: [{ lastTransactions: [lastTransaction] }] };
  return {
    verifier: new SignedDataVerifier([rootCertificate], false, environment, 'app.leeward', 1),
    api: { getAllSubscriptionStatuses: async () => (error ? Promise.reject(error) : response) },
  };
}

function createVerifier(storeState = {}) {
  return createAppleVerifier({
    production: createClient('Production', storeState),
    sandbox: createClient('Sandbox', storeState),
  });
}

describe('the Apple verifier', () => {
  it('maps a free trial', async () => {
    const verifier = createVerifier({ transaction: { offerDiscountType: 'FREE_TRIAL' } });

    assert.deepEqual(await verifier.verifyProof(PROOF, NOW), {
      store: 'apple',
      reference: '1000',
      environment: 'production',
      replacedReference: null,
      entitlement: {
        status: 'trialing',
        plan: 'monthly',
        trialEndsAt: '2027-01-15T10:00:00.000Z',
        currentPeriodEnd: '2027-01-15T10:00:00.000Z',
        checkedAt: '2027-01-08T10:00:00.000Z',
      },
    });
  });

  for (const [title, storeState, expectedStatus] of [
    ['a paid period', {}, 'active'],
    ['auto-renewal turned off', { renewal: { autoRenewStatus: 0 } }, 'canceled'],
    ['a grace period', { status: Status.BILLING_GRACE_PERIOD }, 'active'],
    ['an expiry', { status: Status.EXPIRED }, 'expired'],
    ['a billing retry', { status: Status.BILLING_RETRY }, 'expired'],
    ['a refund', { status: Status.REVOKED }, 'expired'],
  ]) {
    it(`maps ${title} to ${expectedStatus}`, async () => {
      const { entitlement } = await createVerifier(storeState).verifyProof(PROOF, NOW);

      assert.equal(entitlement.status, expectedStatus);
    });
  }

  it('extends the period to the end of grace', async () => {
    const renewal = { gracePeriodExpiresDate: Date.parse('2027-01-31T10:00:00Z') };
    const verifier = createVerifier({ status: Status.BILLING_GRACE_PERIOD, renewal });

    const { entitlement } = await verifier.verifyProof(PROOF, NOW);

    assert.equal(entitlement.currentPeriodEnd, '2027-01-31T10:00:00.000Z');
  });

  it('routes a sandbox transaction to the sandbox', async () => {
    const proof = signPayload({ ...TRANSACTION, environment: 'Sandbox' });

    assert.equal((await createVerifier().verifyProof(proof, NOW)).environment, 'sandbox');
  });

  it('checks a stored purchase in its recorded environment', async () => {
    const verifier = createAppleVerifier({
      production: createClient('Production', {}),
      sandbox: createClient('Sandbox', { status: Status.EXPIRED }),
    });

    const entitlement = await verifier.fetchEntitlement(
      { environment: 'sandbox', reference: '1000' },
      NOW,
    );

    assert.equal(entitlement.status, 'expired');
  });

  for (const [title, proof] of [
    ['text that is no JWS', 'forged'],
    ['a chain under another root', untrustedSigner.signPayload(TRANSACTION)],
    [
      'an altered payload',
      PROOF.replace(encodeJwsPart(TRANSACTION), encodeJwsPart({ ...TRANSACTION, expiresDate: 0 })),
    ],
    ['the Xcode environment', signPayload({ ...TRANSACTION, environment: 'Xcode' })],
    ['another app', signPayload({ ...TRANSACTION, bundleId: 'app.other' })],
    ['another product', signPayload({ ...TRANSACTION, productId: 'app.leeward.other' })],
  ]) {
    it(`rejects ${title}`, async () => {
      assert.equal(await createVerifier().verifyProof(proof, NOW), null);
    });
  }

  for (const environment of ['Xcode', 'LocalTesting']) {
    it(`rejects an unsigned ${environment} transaction with the release clients`, async () => {
      const config = {
        appId: 1,
        issuerId: 'issuer',
        keyId: 'key',
        privateKey,
        rootCertificates: [rootCertificate],
      };
      const proof = `${encodeJwsPart({ alg: 'none' })}.${encodeJwsPart({ ...TRANSACTION, environment })}.`;

      assert.equal(
        await createAppleVerifier(createAppleClients(config)).verifyProof(proof, NOW),
        null,
      );
    });
  }

  it('rejects a transaction that Apple does not have', async () => {
    const verifier = createVerifier({ error: new APIException(404, 4040010) });

    assert.equal(await verifier.verifyProof(PROOF, NOW), null);
  });

  it("verifies the signature of the API's answer", async () => {
    const verifier = createVerifier({
      item: { signedTransactionInfo: untrustedSigner.signPayload(TRANSACTION) },
    });

    await assert.rejects(verifier.verifyProof(PROOF, NOW), VerificationException);
  });

  it('treats rejected credentials as an outage', async () => {
    const verifier = createVerifier({ error: new APIException(401) });

    await assert.rejects(verifier.verifyProof(PROOF, NOW), { httpStatusCode: 401 });
  });

  it('treats a failed revocation check as an outage', async (context) => {
    const error = new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    context.mock.method(SignedDataVerifier.prototype, 'verifyAndDecodeTransaction', () =>
      Promise.reject(error),
    );

    await assert.rejects(createVerifier().verifyProof(PROOF, NOW), error);
  });
});
