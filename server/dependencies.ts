import type { Database } from './database/database';
import type { Mailer } from './mailer';
import type { PurchaseVerifiers } from './purchases/purchase';

export interface ServerDependencies {
  database: Database;
  mailer: Mailer;
  verifiers: PurchaseVerifiers;
  getNow: () => Date;
  /** The HMAC key for sign-in codes and for the addresses that requested them. */
  codeSecret: string;
  /** The addresses whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
}
