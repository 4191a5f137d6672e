import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { EMAIL, OTHER_EMAIL, startTestServer } from './support/testServer';

/** Requests a code, submits failureCount incorrect ones, and returns the correct one. */
async function submitIncorrectCodes({ api, requestCode }, failureCount: number) {
  const code = await requestCode();
  const incorrectCode = code === '000000' ? '111111' : '000000';
  for (let index = 0; index < failureCount; index += 1) {
    await assert.rejects(api.verifyCode(EMAIL, incorrectCode), { kind: 'invalidCode' });
  }
  return code;
}

/** Spreads 15 failures over four codes, and returns the last code, which has two attempts left. */
async function reachDailyFailureLimit(server) {
  for (let index = 0; index < 3; index += 1) {
    await submitIncorrectCodes(server, 4);
    server.advanceClock(MINUTE_MS);
  }
  return submitIncorrectCodes(server, 3);
}

async function requestCodes(server, codeCount: number, intervalMs: number) {
  for (let index = 0; index < codeCount; index += 1) {
    await server.requestCode();
    server.advanceClock(intervalMs);
  }
}

/** Sends 31 requests, each with its own X-Forwarded-For address, and returns the last response. */
async function sendForwardedRequests({ injectRequest }) {
  let response;
  for (let index = 0; index < 31; index += 1) {
    const headers = { 'x-forwarded-for': `192.0.2.${index}` };
    response = await injectRequest({ method: 'POST', url: '/auth/verify', headers, body: {} });
  }
  return response;
}

describe('attempts per address', () => {
  it('accepts the correct code as the fifth guess', async (context) => {
    const server = await startTestServer(context);
    const code = await submitIncorrectCodes(server, 4);

    assert.equal((await server.api.verifyCode(EMAIL, code)).email, EMAIL);
  });

  it('rejects the correct code as the sixth guess', async (context) => {
    const server = await startTestServer(context);
    const code = await submitIncorrectCodes(server, 5);

    await assert.rejects(server.api.verifyCode(EMAIL, code), { kind: 'invalidCode' });
  });

  it('compares only five of 20 concurrent guesses', async (context) => {
    const { api, requestCode, database } = await startTestServer(context);
    const incorrectCode = (await requestCode()) === '000000' ? '111111' : '000000';

    await Promise.allSettled(
      Array.from({ length: 20 }, () => api.verifyCode(EMAIL, incorrectCode)),
    );

    assert.deepEqual(await database.query('SELECT failure_count FROM sign_in_codes'), [
      { failure_count: 5 },
    ]);
  });

  it('counts failures across codes', async (context) => {
    const server = await startTestServer(context);
    const code = await reachDailyFailureLimit(server);

    await assert.rejects(server.api.verifyCode(EMAIL, code), { kind: 'rateLimited' });
  });

  it('sends no code after 15 failures in a day', async (context) => {
    const server = await startTestServer(context);
    await reachDailyFailureLimit(server);

    server.advanceClock(2 * HOUR_MS);

    await assert.rejects(server.requestCode(), { kind: 'rateLimited' });
  });

  it('allows sign-in a day after the failures', async (context) => {
    const server = await startTestServer(context);
    await reachDailyFailureLimit(server);
    server.advanceClock(DAY_MS);

    await server.signIn();

    assert.equal(await server.countRows('sessions'), 1);
  });
});

describe('codes per address', () => {
  for (const [title, codeCount, intervalMs, retryAfterSeconds] of [
    ['a second code within 60 seconds', 1, 59 * SECOND_MS, 1],
    ['a sixth code within an hour', 5, MINUTE_MS, 3300],
    ['a sixteenth code within a day', 15, HOUR_MS, 32_400],
  ]) {
    it(`refuses ${title}`, async (context) => {
      const server = await startTestServer(context);
      await requestCodes(server, codeCount, intervalMs);

      await assert.rejects(server.requestCode(), { kind: 'rateLimited', retryAfterSeconds });
    });
  }

  it('sends one mail for 10 concurrent requests', async (context) => {
    const { api, mails } = await startTestServer(context);

    await Promise.allSettled(Array.from({ length: 10 }, () => api.requestCode(EMAIL)));

    assert.equal(mails.length, 1);
  });

  it('shares the limit between instances', async (context) => {
    const { requestCode, startInstance } = await startTestServer(context);
    const secondInstance = await startInstance();
    await requestCode();

    await assert.rejects(secondInstance.api.requestCode('SAM@example.com'), {
      kind: 'rateLimited',
    });
  });

  it('limits each address separately', async (context) => {
    const { requestCode, mails } = await startTestServer(context);

    await requestCode(EMAIL);
    await requestCode(OTHER_EMAIL);

    assert.equal(mails.length, 2);
  });
});

describe('requests per IP address', () => {
  it('ignores X-Forwarded-For from an untrusted peer', async (context) => {
    const response = await sendForwardedRequests(await startTestServer(context));

    assert.equal(response.json().code, 'rateLimited');
  });

  it('counts clients separately behind a trusted proxy', async (context) => {
    const server = await startTestServer(context, { trustedProxies: ['127.0.0.1'] });

    assert.equal((await sendForwardedRequests(server)).json().code, 'invalidRequest');
  });
});

describe('request bodies', () => {
  for (const [title, contentType, body, statusCode] of [
    ['an oversized body', 'application/json', JSON.stringify({ email: 'a'.repeat(40_000) }), 413],
    ['malformed JSON', 'application/json', '{"email":', 400],
    ['an array of addresses', 'application/json', JSON.stringify({ email: [EMAIL] }), 400],
    ['a form body', 'application/x-www-form-urlencoded', `email=${EMAIL}`, 415],
  ]) {
    it(`answers ${title} with ${statusCode}`, async (context) => {
      const { injectRequest } = await startTestServer(context);
      const headers = { 'content-type': contentType };

      const response = await injectRequest({ method: 'POST', url: '/auth/code', headers, body });

      assert.deepEqual([response.statusCode, response.json().code], [statusCode, 'invalidRequest']);
    });
  }
});
