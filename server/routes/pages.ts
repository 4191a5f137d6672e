import { codeRequestSchema, verifyRequestSchema } from '@/contract/api';
import { ACCOUNT_DELETION_DOCUMENT, LEGAL_DOCUMENTS } from '@/contract/legal';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { consumeCode, issueCode } from '../auth/codes';
import { deleteAccountByEmail } from '../database/accountRepository';
import type { ServerDependencies } from '../dependencies';
import { parseBody, prepareErrorReply } from '../errors';
import { CODE_ROUTE_OPTIONS } from './rateLimits';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailForm,
  renderErrorPage,
} from '../pages/accountDeletion';
import { renderDocumentPage } from '../pages/html';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .send(html);
}

/** The public pages. Google Play requires that an account can be deleted without the app. */
export async function registerPageRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: FastifyRequest, body: string) => Object.fromEntries(new URLSearchParams(body)),
  );

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code } = prepareErrorReply(error, reply);
    // A rate-limited address may already have a code, as after a double click.
    const hasCode =
      request.routeOptions.url === '/account-deletion/confirm' || code === 'rateLimited';
    const email = hasCode ? codeRequestSchema.safeParse(request.body).data?.email : undefined;
    return sendPage(reply, renderErrorPage(code, email));
  });

  for (const [name, document] of LEGAL_DOCUMENTS) {
    server.get(`/${name}`, async (_request, reply) =>
      sendPage(reply, renderDocumentPage(document)),
    );
  }

  server.get('/account-deletion', async (_request, reply) =>
    sendPage(reply, renderDocumentPage(ACCOUNT_DELETION_DOCUMENT, renderEmailForm())),
  );

  server.post('/account-deletion/code', CODE_ROUTE_OPTIONS, async (request, reply) => {
    const { email } = parseBody(codeRequestSchema, request.body);
    await issueCode(dependencies, email);
    return sendPage(reply, renderCodePage(email));
  });

  server.post('/account-deletion/confirm', CODE_ROUTE_OPTIONS, async (request, reply) => {
    const { email, code } = parseBody(verifyRequestSchema, request.body);
    await consumeCode(dependencies, email, code);
    await deleteAccountByEmail(dependencies.database, email);
    return sendPage(reply, renderDeletedPage());
  });
}
