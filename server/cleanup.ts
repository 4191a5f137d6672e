import type { FastifyInstance } from 'fastify';

import { CODE_RETENTION_MS } from './auth/codeLimits';
import { deleteExpiredSessions } from './database/accountRepository';
import { deleteCodesCreatedBefore } from './database/codeRepository';
import type { ServerDependencies } from './dependencies';
import { describeError } from './errors';
import { addMilliseconds, HOUR_MS } from './time';

/** Deletes expired rows at startup and then hourly. Several instances may do so at once. */
export function scheduleCleanup(
  server: FastifyInstance,
  { database, getNow }: Pick<ServerDependencies, 'database' | 'getNow'>,
): void {
  async function deleteExpiredRows(): Promise<void> {
    try {
      await deleteExpiredSessions(database, getNow());
      await deleteCodesCreatedBefore(database, addMilliseconds(getNow(), -CODE_RETENTION_MS));
    } catch (error) {
      server.log.error({ cause: describeError(error) }, 'Failed to delete expired rows');
    }
  }

  const interval = setInterval(deleteExpiredRows, HOUR_MS);
  server.addHook('onReady', deleteExpiredRows);
  server.addHook('preClose', async () => clearInterval(interval));
}
