import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { EMAIL, startTestServer } from './support/testServer';

function submitForm({ injectRequest }, url: string, fields: Record<string, string>) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return injectRequest({ method: 'POST', url, headers, body: String(new URLSearchParams(fields)) });
}

describe('public pages', () => {
  for (const [url, title] of [
    ['/privacy', 'Privacy Policy'],
    ['/terms', 'Terms of Use'],
    ['/account-deletion', 'Delete your account'],
  ]) {
    it(`serves ${url} as HTML`, async (context) => {
      const { injectRequest } = await startTestServer(context);

      const response = await injectRequest(url);

      assert.equal(response.headers['content-type'], 'text/html; charset=utf-8');
      assert.match(response.body, new RegExp(`<h1>${title}</h1>`));
    });
  }
});

describe('account deletion on the web', () => {
  async function startWithAccount(context) {
    const server = await startTestServer(context);
    await server.database.query('INSERT INTO accounts (email, created_at) VALUES ($1, now())', [
      EMAIL,
    ]);
    return server;
  }

  it('deletes the account with the emailed code', async (context) => {
    const server = await startWithAccount(context);
    await submitForm(server, '/account-deletion/code', { email: ' Sam@Example.com ' });

    await submitForm(server, '/account-deletion/confirm', {
      email: EMAIL,
      code: server.mails[0].code,
    });

    assert.equal(await server.countRows('accounts'), 0);
  });

  it('keeps the account without a valid code', async (context) => {
    const server = await startWithAccount(context);

    await submitForm(server, '/account-deletion/confirm', { email: EMAIL, code: '123456' });

    assert.equal(await server.countRows('accounts'), 1);
  });

  it('shows the code form again after an incorrect code', async (context) => {
    const server = await startWithAccount(context);

    const response = await submitForm(server, '/account-deletion/confirm', {
      email: EMAIL,
      code: '123456',
    });

    assert.match(response.body, /That code didn’t work.*name="code"/s);
  });

  it('escapes the address', async (context) => {
    const server = await startTestServer(context);

    const response = await submitForm(server, '/account-deletion/code', {
      email: "o'neil@example.com",
    });

    assert.match(response.body, /value="o&#39;neil@example.com"/);
  });

  it('does not echo an invalid address', async (context) => {
    const server = await startTestServer(context);

    const response = await submitForm(server, '/account-deletion/confirm', {
      email: '"><b>markup',
    });

    assert.equal(response.statusCode, 400);
    assert.doesNotMatch(response.body, /markup/);
  });
});
