import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { startSmtpListener } from '@/dev/api/smtpListener';

import { createMailer } from '../mailer';
import { DAY_MS, SECOND_MS } from '../time';
import { buildProof, EMAIL, OTHER_EMAIL, startTestServer } from './support/testServer';

const CODE_REQUEST = { method: 'POST', url: '/auth/code', body: { email: EMAIL } };

const REJECTING_SMTP_OPTIONS = {
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`Unknown user ${address}`)),
};

async function startWithSmtpOptions(context, smtpOptions) {
  const smtpListener = await startSmtpListener(() => undefined, {
    closeTimeout: 1,
    ...smtpOptions,
  });
  context.after(smtpListener.close);
  return startTestServer(context, {
    mailer: createMailer(smtpListener.url, 'leeward@example.com'),
  });
}

describe('a PostgreSQL outage', () => {
  for (const request of [
    CODE_REQUEST,
    { method: 'GET', url: '/health' },
    { method: 'GET', url: '/entitlement', headers: { authorization: 'Bearer token' } },
  ]) {
    it(`answers ${request.url} with 503`, async (context) => {
      const { injectRequest, databaseProxy } = await startTestServer(context);
      await databaseProxy.stop();

      const response = await injectRequest(request);

      assert.equal(response.statusCode, 503);
      assert.deepEqual(response.json(), {
        code: 'unavailable',
        message: 'PostgreSQL is unavailable',
      });
    });
  }

  it('ends without a restart', async (context) => {
    const { api, signIn, databaseProxy } = await startTestServer(context);
    const token = await signIn();
    await databaseProxy.stop();
    await assert.rejects(api.getEntitlement(token), { kind: 'unavailable' });

    await databaseProxy.restart();

    assert.equal((await api.getEntitlement(token)).status, 'none');
  });

  it('fails a transaction in progress as unavailable', async (context) => {
    const { database, databaseProxy } = await startTestServer(context);

    const result = database.runTransaction(async (transaction) => {
      await databaseProxy.stop();
      await transaction.query('SELECT 1');
    });

    await assert.rejects(result, { code: 'unavailable' });
  });
});

describe('an SMTP failure', () => {
  it('answers 503 while the server is down', async (context) => {
    const { injectRequest, smtpProxy } = await startTestServer(context);
    await smtpProxy.stop();

    const response = await injectRequest(CODE_REQUEST);

    assert.equal(response.statusCode, 503);
    assert.deepEqual(response.json(), { code: 'unavailable', message: 'SMTP is unavailable' });
  });

  it('allows an immediate retry after recovery', async (context) => {
    const { requestCode, smtpProxy } = await startTestServer(context);
    await smtpProxy.stop();
    await assert.rejects(requestCode(), { kind: 'unavailable' });

    await smtpProxy.restart();

    assert.match(await requestCode(), /^\d{6}$/);
  });

  it("answers before the app's timeout when every stage is slow", async (context) => {
    const respondSlowly = (callback) =>
      waitForTimeout(4 * SECOND_MS, null, { ref: false }).then(callback);
    const { requestCode } = await startWithSmtpOptions(context, {
      onConnect: (_session, callback) => respondSlowly(callback),
      onMailFrom: (_address, _session, callback) => respondSlowly(callback),
      onRcptTo: (_address, _session, callback) => respondSlowly(callback),
    });

    await assert.rejects(requestCode(), { kind: 'unavailable' });
  });

  it('reports a rejected recipient as an invalid request', async (context) => {
    const { requestCode } = await startWithSmtpOptions(context, REJECTING_SMTP_OPTIONS);

    await assert.rejects(requestCode(), { kind: 'invalidRequest' });
  });
});

describe('an unexpected error', () => {
  it('answers 500 without details', async (context) => {
    const { injectRequest, database } = await startTestServer(context);
    await database.query('DROP TABLE sign_in_codes');

    const response = await injectRequest(CODE_REQUEST);

    assert.deepEqual(response.json(), { code: 'internal', message: 'Internal server error' });
  });
});

describe('the log', () => {
  it('holds no secret or address of a sign-in', async (context) => {
    const { api, signIn, mails, logLines } = await startTestServer(context);
    const token = await signIn();

    await api.uploadPurchase(token, buildProof('purchase-1'));

    assert.match(logLines.join(''), /"url":"\/auth\/verify"/);
    assert.doesNotMatch(
      logLines.join(''),
      new RegExp(`${EMAIL}|\\b${mails[0].code}\\b|${token}|purchase-1`),
    );
  });

  it('omits an address that an SMTP error quotes', async (context) => {
    const { injectRequest, logLines } = await startWithSmtpOptions(context, REJECTING_SMTP_OPTIONS);

    await injectRequest(CODE_REQUEST);

    assert.match(logLines.join(''), /"status":550/);
    assert.doesNotMatch(logLines.join(''), /sam@example\.com/);
  });

  for (const url of [`/${EMAIL}`, `/health?email=${EMAIL}`]) {
    it(`omits the address in the URL ${url}`, async (context) => {
      const { injectRequest, logLines } = await startTestServer(context);

      await injectRequest(url);

      assert.doesNotMatch(logLines.join(''), /sam@example\.com/);
    });
  }
});

describe('cleanup', () => {
  for (const [table, lifetimeMs] of [
    ['sign_in_codes', DAY_MS],
    ['sessions', 365 * DAY_MS],
  ]) {
    it(`removes only the expired rows of ${table}`, async (context) => {
      const { signIn, advanceClock, startInstance, countRows } = await startTestServer(context);
      await signIn(EMAIL);
      advanceClock(lifetimeMs + 1);
      await signIn(OTHER_EMAIL);

      await startInstance();

      assert.equal(await countRows(table), 1);
    });
  }
});
