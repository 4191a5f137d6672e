import { REQUEST_TIMEOUT_MS, type ErrorResponse } from '@/contract/api';
import { fastifyRateLimit } from '@fastify/rate-limit';
import { fastify, LogController, type FastifyError, type FastifyInstance } from 'fastify';

import { scheduleCleanup } from './cleanup';
import type { ServerDependencies } from './dependencies';
import { HttpError, prepareErrorReply } from './errors';
import { registerAccountRoutes } from './routes/account';
import { registerEntitlementRoutes } from './routes/entitlement';
import { registerPageRoutes } from './routes/pages';
import { DEFAULT_REQUESTS_PER_MINUTE } from './routes/rateLimits';
import { MINUTE_MS, SECOND_MS } from './time';

const MAX_BODY_BYTES = 32 * 1024;

export function buildServer(dependencies: ServerDependencies): FastifyInstance {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    handlerTimeout: REQUEST_TIMEOUT_MS - SECOND_MS,
    trustProxy: dependencies.trustedProxies,
    // One line per request, from the onResponse hook, replaces the default two.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      stream: dependencies.logStream,
      // The default serializer logs the IP address and the whole URL.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });

  server.setErrorHandler<FastifyError>((error, _request, reply): ErrorResponse => {
    const { code, message, retryAfterSeconds } = prepareErrorReply(error, reply);
    return { code, message, retryAfterSeconds };
  });
  server.setNotFoundHandler(async () => {
    throw new HttpError('notFound', 'No route matches the method and path');
  });
  server.addHook('onSend', async (_request, reply) => {
    reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    // During shutdown, a connection that stayed open would delay the exit until its idle timeout.
    if (!server.server.listening) {
      reply.header('Connection', 'close');
    }
  });

  server.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    request.log.info({ req: request, statusCode, elapsedTime }, 'Request completed');
  });
  server.register(fastifyRateLimit, {
    max: DEFAULT_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) =>
      new HttpError('rateLimited', 'Too many requests from this IP address', {
        retryAfterSeconds: Math.ceil(ttl / SECOND_MS),
      }),
  });
  server.register(registerAccountRoutes, dependencies);
  server.register(registerEntitlementRoutes, dependencies);
  server.register(registerPageRoutes, dependencies);
  server.get('/health', { config: { rateLimit: false } }, async () => {
    await dependencies.database.query('SELECT 1');
    return { status: 'ok' };
  });

  scheduleCleanup(server, dependencies);
  return server;
}
