import { buildServer } from './buildServer';
import { loadEnvironment, parseConfig } from './config';
import { createDatabase } from './database/database';
import { runMigrations } from './database/migrate';
import { createMailer } from './mailer';
import { createAppleClients, createAppleVerifier } from './purchases/apple';
import { createGoogleClient, createGoogleVerifier } from './purchases/google';

async function startServer(): Promise<void> {
  const config = parseConfig(loadEnvironment());
  await runMigrations(config.DATABASE_URL);

  const database = createDatabase(config.DATABASE_URL);
  const verifiers = {
    apple: config.apple && createAppleVerifier(createAppleClients(config.apple)),
    google: config.google && createGoogleVerifier(createGoogleClient(config.google)),
  };
  const server = buildServer({
    database,
    verifiers,
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    getNow: () => new Date(),
    codeSecret: config.CODE_SECRET,
    trustedProxies: config.TRUSTED_PROXIES,
  });
  for (const [store, verifier] of Object.entries(verifiers)) {
    if (verifier === null) {
      server.log.warn({ store }, 'No credentials: purchases from this store cannot be linked');
    }
  }

  async function stopServer(): Promise<void> {
    await server.close();
    await database.close();
    // A store call that passed its deadline can still hold a socket open.
    process.exit(0);
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);

  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`The server did not start. ${error.message || error.code}`);
  process.exit(1);
});
