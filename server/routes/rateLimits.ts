import type { RouteShorthandOptions } from 'fastify';

/** Limits are per IP address and minute. They are generous, since a carrier's users share one. */
export const DEFAULT_REQUESTS_PER_MINUTE = 300;

/** For routes that send mail or check a code. */
export const CODE_ROUTE_OPTIONS: RouteShorthandOptions = { config: { rateLimit: { max: 30 } } };

/** For GET /entitlement, where grouping IPv6 addresses by subnet costs about as much as the query. */
export const LOOKUP_ROUTE_OPTIONS: RouteShorthandOptions = {
  config: { rateLimit: { keyGenerator: (request) => request.ip } },
};
