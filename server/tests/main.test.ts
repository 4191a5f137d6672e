import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { createTemporarySchema } from '@/dev/api/database';
import { startSmtpListener } from '@/dev/api/smtpListener';

async function spawnServer(context, { onMail = () => undefined, variables = {} }) {
  const schema = await createTemporarySchema();
  const smtpListener = await startSmtpListener(onMail);
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: path.join(__dirname, '..'),
    env: {
      ...process.env,
      DATABASE_URL: schema.url,
      SMTP_URL: smtpListener.url,
      MAIL_FROM: 'leeward@example.com',
      CODE_SECRET: 's'.repeat(32),
      HOST: '127.0.0.1',
      PORT: '0',
      ...variables,
    },
  });
  const exitCode = once(serverProcess, 'exit').then(([code]) => code);
  context.after(async () => {
    serverProcess.kill('SIGKILL');
    await Promise.all([smtpListener.close(), schema.drop()]);
  });
  return { serverProcess, exitCode };
}

async function waitForUrl(serverProcess) {
  for await (const line of createInterface(serverProcess.stdout)) {
    const url = JSON.parse(line).msg.match(/^Server listening at (.+)/)?.[1];
    if (url !== undefined) {
      return url;
    }
  }
  throw new Error(`The server exited before listening: ${await text(serverProcess.stderr)}`);
}

async function terminateDuringRequest(context) {
  const { serverProcess, exitCode } = await spawnServer(context, {
    async onMail() {
      serverProcess.kill('SIGTERM');
      await waitForTimeout(1000);
    },
  });
  const response = await fetch(`${await waitForUrl(serverProcess)}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'sam@example.com' }),
  });
  return { response, exitCode };
}

describe('the server process', { timeout: 60_000 }, () => {
  it('exits with one line on an invalid configuration', async (context) => {
    const { serverProcess, exitCode } = await spawnServer(context, {
      variables: { CODE_SECRET: '' },
    });

    assert.equal(
      await text(serverProcess.stderr),
      'The server did not start. Invalid configuration: CODE_SECRET is not set\n',
    );
    assert.equal(await exitCode, 1);
  });

  it('finishes a request in progress before it exits on SIGTERM', async (context) => {
    const { response, exitCode } = await terminateDuringRequest(context);

    assert.equal(response.status, 204);
    assert.equal(await exitCode, 0);
  });

  it('closes the connection of a request that finishes during shutdown', async (context) => {
    const { response } = await terminateDuringRequest(context);

    assert.equal(response.headers.get('connection'), 'close');
  });
});
