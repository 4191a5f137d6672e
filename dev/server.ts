import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@/constants/time';
import { buildServer } from '@/server/buildServer';
import { createDatabase } from '@/server/database/database';
import { createMailer } from '@/server/mailer';
import type { FastifyInstance } from 'fastify';

import { createSchema } from './api/database';
import { createFakeVerifier } from './api/fakeVerifier';
import { DEV_API_PORT } from './api/port';
import { startSmtpListener } from './api/smtpListener';

/** The browser preview has another origin than the API. A phone needs no CORS headers. */
function allowCrossOriginRequests(server: FastifyInstance): void {
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    });
  });
  server.options('*', async (_request, reply) => reply.status(204).send());
}

async function startDevServer(): Promise<void> {
  const schema = await createSchema('leeward_dev');
  const smtpListener = await startSmtpListener(({ recipients, code }) =>
    console.log(`Sign-in code for ${recipients.join(', ')}: ${code}`),
  );
  const server = buildServer({
    database: createDatabase(schema.url),
    mailer: createMailer(smtpListener.url, 'leeward@example.com'),
    verifiers: { apple: null, google: createFakeVerifier() },
    getNow: () => new Date(),
    codeSecret: randomBytes(32).toString('hex'),
    trustedProxies: [],
  });
  server.log.level = 'warn';
  allowCrossOriginRequests(server);
  // Like Metro, it listens on every interface so that a phone on the same network can connect.
  await server.listen({ host: '0.0.0.0', port: DEV_API_PORT });
  console.log(`The API is on http://localhost:${DEV_API_PORT}. Sign-in codes are printed here.`);
}

startDevServer().catch((error: Error) => {
  console.log(`The app runs without sign-in, because the API did not start: ${error.message}`);
  // concurrently stops Expo as soon as this process exits, so it stays idle instead.
  setInterval(() => undefined, DAY_MS);
});
