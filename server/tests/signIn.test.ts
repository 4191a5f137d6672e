import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { generateCode } from '../auth/codes';
import { DAY_MS, MINUTE_MS } from '../time';
import { buildProof, EMAIL, OTHER_EMAIL, startTestServer } from './support/testServer';

describe('POST /auth/code', () => {
  it('sends one mail to the normalized address', async (context) => {
    const { api, mails } = await startTestServer(context);

    await api.requestCode(' Sam@Example.com ');

    assert.deepEqual(
      mails.map((mail) => mail.recipients),
      [['sam@example.com']],
    );
  });

  it('rejects several addresses in one field', async (context) => {
    const { api, mails } = await startTestServer(context);

    await assert.rejects(api.requestCode(`${EMAIL}, ${OTHER_EMAIL}`), { kind: 'invalidRequest' });
    assert.deepEqual(mails, []);
  });

  it('creates no account before verification', async (context) => {
    const { requestCode, countRows } = await startTestServer(context);

    await requestCode();

    assert.equal(await countRows('accounts'), 0);
  });

  it('stores neither the address nor the code as text', async (context) => {
    const { requestCode, database } = await startTestServer(context);
    const code = await requestCode();

    const [row] = await database.query('SELECT * FROM sign_in_codes');

    assert.doesNotMatch(Object.values(row).join(' '), new RegExp(`${EMAIL}|${code}`));
  });

  it('keeps the leading zeros of a code', () => {
    const lengths = new Set(Array.from({ length: 1000 }, () => generateCode().length));

    assert.deepEqual([...lengths], [6]);
  });
});

describe('POST /auth/verify', () => {
  it('accepts input as people type it', async (context) => {
    const { api, requestCode } = await startTestServer(context);
    const code = await requestCode();

    const session = await api.verifyCode(
      ' Sam@Example.com ',
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    assert.equal(session.email, 'sam@example.com');
  });

  it('issues a token of 32 bytes', async (context) => {
    const { signIn } = await startTestServer(context);

    assert.equal(Buffer.from(await signIn(), 'base64url').length, 32);
  });

  it('stores the SHA-256 hash of the token', async (context) => {
    const { signIn, database } = await startTestServer(context);
    const token = await signIn();

    const rows = await database.query('SELECT 1 FROM sessions WHERE token_hash = sha256($1)', [
      token,
    ]);

    assert.equal(rows.length, 1);
  });

  it('accepts a code just before 10 minutes', async (context) => {
    const { api, requestCode, advanceClock } = await startTestServer(context);
    const code = await requestCode();

    advanceClock(10 * MINUTE_MS - 1);

    assert.equal((await api.verifyCode(EMAIL, code)).email, EMAIL);
  });

  it('rejects a code after 10 minutes', async (context) => {
    const { api, requestCode, advanceClock } = await startTestServer(context);
    const code = await requestCode();

    advanceClock(10 * MINUTE_MS);

    await assert.rejects(api.verifyCode(EMAIL, code), { kind: 'invalidCode' });
  });

  it('rejects a reused code', async (context) => {
    const { api, requestCode } = await startTestServer(context);
    const code = await requestCode();
    await api.verifyCode(EMAIL, code);

    await assert.rejects(api.verifyCode(EMAIL, code), { kind: 'invalidCode' });
  });

  it('rejects a code that a newer one superseded', async (context) => {
    const { api, requestCode, advanceClock } = await startTestServer(context);
    const firstCode = await requestCode();
    advanceClock(MINUTE_MS);
    await requestCode();

    await assert.rejects(api.verifyCode(EMAIL, firstCode), { kind: 'invalidCode' });
  });

  it('rejects the code of another address', async (context) => {
    const { api, requestCode } = await startTestServer(context);
    await requestCode(EMAIL);
    const otherCode = await requestCode(OTHER_EMAIL);

    await assert.rejects(api.verifyCode(EMAIL, otherCode), { kind: 'invalidCode' });
  });

  it('issues one token for 20 concurrent verifications of one code', async (context) => {
    const { api, requestCode, countRows } = await startTestServer(context);
    const code = await requestCode();

    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => api.verifyCode(EMAIL, code)),
    );

    assert.equal(results.filter((result) => result.reason?.kind === 'invalidCode').length, 19);
    assert.equal(await countRows('sessions'), 1);
  });
});

describe('sessions', () => {
  for (const [method, url] of [
    ['GET', '/entitlement'],
    ['PUT', '/entitlement'],
    ['DELETE', '/account'],
    ['POST', '/auth/sign-out'],
  ]) {
    it(`answers ${method} ${url} with 401 without a token`, async (context) => {
      const { injectRequest } = await startTestServer(context);

      assert.equal((await injectRequest({ method, url })).statusCode, 401);
    });
  }

  it('expires a token after 365 days', async (context) => {
    const { api, signIn, advanceClock } = await startTestServer(context);
    const token = await signIn();

    advanceClock(365 * DAY_MS);

    await assert.rejects(api.getEntitlement(token), { kind: 'unauthorized' });
  });

  it('revokes only the token that signs out', async (context) => {
    const { api, signIn, advanceClock } = await startTestServer(context);
    const firstToken = await signIn();
    advanceClock(MINUTE_MS);
    const secondToken = await signIn();

    await api.signOut(firstToken);

    await assert.rejects(api.getEntitlement(firstToken), { kind: 'unauthorized' });
    assert.equal((await api.getEntitlement(secondToken)).status, 'none');
  });
});

describe('DELETE /account', () => {
  it('removes every row of the account', async (context) => {
    const { api, signIn, countRows } = await startTestServer(context);
    const token = await signIn();
    await api.uploadPurchase(token, buildProof());

    await api.deleteAccount(token);

    assert.deepEqual(
      await Promise.all(['accounts', 'sessions', 'purchases'].map(countRows)),
      [0, 0, 0],
    );
  });

  it('keeps other accounts', async (context) => {
    const { api, signIn, database } = await startTestServer(context);
    await signIn(OTHER_EMAIL);

    await api.deleteAccount(await signIn(EMAIL));

    assert.deepEqual(await database.query('SELECT email FROM accounts'), [{ email: OTHER_EMAIL }]);
  });
});
