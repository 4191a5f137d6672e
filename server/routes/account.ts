import { codeRequestSchema, verifyRequestSchema } from '@/contract/api';
import type { FastifyInstance } from 'fastify';

import { consumeCode, issueCode } from '../auth/codes';
import { authenticateRequest, createSession, getTokenHash } from '../auth/sessions';
import { deleteAccountById, deleteSession } from '../database/accountRepository';
import type { ServerDependencies } from '../dependencies';
import { parseBody } from '../errors';
import { CODE_ROUTE_OPTIONS } from './rateLimits';

export async function registerAccountRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  server.post('/auth/code', CODE_ROUTE_OPTIONS, async (request, reply) => {
    const { email } = parseBody(codeRequestSchema, request.body);
    await issueCode(dependencies, email);
    return reply.status(204).send();
  });

  server.post('/auth/verify', CODE_ROUTE_OPTIONS, async (request) => {
    const { email, code } = parseBody(verifyRequestSchema, request.body);
    await consumeCode(dependencies, email, code);
    return createSession(dependencies, email);
  });

  server.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(dependencies.database, getTokenHash(request));
    return reply.status(204).send();
  });

  server.delete('/account', async (request, reply) => {
    const account = await authenticateRequest(dependencies, request);
    await deleteAccountById(dependencies.database, account.id);
    return reply.status(204).send();
  });
}
