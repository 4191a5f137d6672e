import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_INTERVAL_SECONDS = 60;
export const SESSION_LIFETIME_DAYS = 365;
/** The app aborts a request after this time, so the server must answer sooner. */
export const REQUEST_TIMEOUT_MS = 10_000;

const MAX_EMAIL_LENGTH = 254;

/** Accepts exactly one plain address. The output is the key of an account and of its limits. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const codeSchema = z
  .string()
  .normalize('NFKC')
  .transform((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().length(CODE_LENGTH).regex(/^\d+$/));

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });

export const sessionSchema = z.object({ token: z.string().min(1), email: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const errorResponseSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'invalidCode',
    'invalidProof',
    'unauthorized',
    'notFound',
    'conflict',
    'rateLimited',
    'unavailable',
    'internal',
  ]),
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['code'];
