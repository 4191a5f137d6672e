import type { ErrorCode } from '@/contract/api';
import { errorCodes, type FastifyError, type FastifyReply } from 'fastify';
import type { z } from 'zod';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidCode: 400,
  unauthorized: 401,
  notFound: 404,
  conflict: 409,
  invalidProof: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
};

interface HttpErrorOptions extends ErrorOptions {
  statusCode?: number;
  retryAfterSeconds?: number;
}

/** message is sent to the client and logged, so it must hold no email, code or token. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: HttpErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = options.statusCode ?? STATUS_CODES[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    const issues = result.error.issues.map(
      ({ path, message }) => `${['body', ...path].join('.')}: ${message}`,
    );
    throw new HttpError('invalidRequest', issues.join('; '));
  }
  return result.data;
}

/** Leaves out a library's message, which can quote an email address or a purchase token. */
export function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  const { code, status, responseCode, httpStatusCode }: Record<string, unknown> = { ...error };
  return {
    type: error.constructor.name,
    code,
    status: status ?? responseCode ?? httpStatusCode,
    frames: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: describeError(error.cause),
  };
}

function convertError(error: FastifyError): HttpError {
  const { statusCode = 500, message } = error;
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof errorCodes.FST_ERR_HANDLER_TIMEOUT) {
    return new HttpError('unavailable', 'The request timed out');
  }
  return statusCode < 500
    ? new HttpError('invalidRequest', message, { statusCode })
    : new HttpError('internal', 'Internal server error', { cause: error });
}

/** Sets the status and headers for error and logs a server fault. The caller sends the body. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): HttpError {
  const httpError = convertError(error);
  if (httpError.statusCode >= 500 || httpError.cause !== undefined) {
    reply.log.error({ cause: describeError(httpError.cause) }, httpError.message);
  }
  if (httpError.retryAfterSeconds !== undefined) {
    reply.header('Retry-After', httpError.retryAfterSeconds);
  }
  reply.status(httpError.statusCode);
  return httpError;
}
