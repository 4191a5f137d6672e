import type { TestContext } from 'node:test';

import { createTemporarySchema } from '@/dev/api/database';
import { createFakeVerifier } from '@/dev/api/fakeVerifier';
import { startSmtpListener, type ReceivedMail } from '@/dev/api/smtpListener';
import { encodeFakeProof } from '@/dev/fakes/purchaseProof';
import { createApiClient } from '@/services/api/apiClient';
import { Client } from 'pg';

import { startTcpProxy } from './tcpProxy';
import { buildServer } from '../../buildServer';
import { createDatabase } from '../../database/database';
import type { ServerDependencies } from '../../dependencies';
import { createMailer } from '../../mailer';

export const EMAIL = 'sam@example.com';
export const OTHER_EMAIL = 'alex@example.com';

export const ACTIVE_ENTITLEMENT = {
  status: 'active',
  plan: 'monthly',
  trialEndsAt: null,
  currentPeriodEnd: '2027-02-08T10:00:00.000Z',
  checkedAt: '2027-01-08T10:00:00.000Z',
};

export function buildProof(purchaseId = 'purchase-1', overrides = {}) {
  return encodeFakeProof(purchaseId, { ...ACTIVE_ENTITLEMENT, ...overrides });
}

async function startDatabaseProxy(connectionString: string) {
  const { host, port } = new Client({ connectionString });
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(connectionString);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxy.port));
  return { ...proxy, url: url.href };
}

/**
 * Starts the server on loopback with its own schema and SMTP listener, until the test ends. Its
 * clock is fixed at 2027-01-08T10:00Z, and api is the app's own client.
 */
export async function startTestServer(
  context: TestContext,
  overrides: Partial<ServerDependencies> = {},
) {
  const mails: ReceivedMail[] = [];
  const logLines: string[] = [];
  const instances = [];
  let nowMs = Date.parse('2027-01-08T10:00:00Z');

  const schema = await createTemporarySchema();
  const databaseProxy = await startDatabaseProxy(schema.url);
  const database = createDatabase(databaseProxy.url);
  const smtpListener = await startSmtpListener((mail) => mails.push(mail));
  const smtpProxy = await startTcpProxy({
    host: '127.0.0.1',
    port: Number(new URL(smtpListener.url).port),
  });
  const verifier = createFakeVerifier();

  context.after(async () => {
    await Promise.all(instances.map((instance) => instance.close()));
    await database.close();
    await Promise.all([
      databaseProxy.stop(),
      smtpProxy.stop(),
      smtpListener.close(),
      schema.drop(),
    ]);
  });

  async function startInstance() {
    const instance = buildServer({
      database,
      mailer: createMailer(`smtp://127.0.0.1:${smtpProxy.port}`, 'leeward@example.com'),
      verifiers: { apple: null, google: verifier },
      getNow: () => new Date(nowMs),
      codeSecret: 'test-secret',
      trustedProxies: [],
      logStream: { write: (line) => logLines.push(line) },
      ...overrides,
    });
    instances.push(instance);
    const url = await instance.listen({ host: '127.0.0.1', port: 0 });
    return { api: createApiClient(url), injectRequest: (request) => instance.inject(request) };
  }

  const { api, injectRequest } = await startInstance();

  async function requestCode(email = EMAIL) {
    await api.requestCode(email);
    return mails.at(-1).code;
  }

  return {
    api,
    database,
    databaseProxy,
    smtpProxy,
    verifier,
    mails,
    logLines,
    injectRequest,
    startInstance,
    requestCode,
    signIn: async (email = EMAIL) => (await api.verifyCode(email, await requestCode(email))).token,
    countRows: async (table: string) => (await database.query(`SELECT 1 FROM ${table}`)).length,
    advanceClock(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
