import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

type Environment = Record<string, string | undefined>;

/** Accepts a file path, and outputs the result of parseContent for that file. */
function createFileSchema<Content>(
  description: string,
  parseContent: (content: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      context.addIssue(`${filePath} is not a readable ${description}`);
      return z.NEVER;
    }
  });
}

function normalizePrivateKey(pem: string | Buffer): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const serverSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email(),
  CODE_SECRET: z.string().min(MIN_SECRET_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected an IP or CIDR')))
    .default([]),
});

const appleSchema = z.object({
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: createFileSchema('private key', normalizePrivateKey),
  APPLE_ROOT_CERTIFICATE_FILES: listSchema.pipe(
    z.array(createFileSchema('certificate', (content) => new X509Certificate(content).raw)),
  ),
});

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(normalizePrivateKey),
});

const googleSchema = z.object({
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema('service account key', (content) =>
    serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(content))),
  ),
});

export interface AppleConfig {
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
}

export interface GoogleConfig {
  clientEmail: string;
  privateKey: string;
}

type ServerVariables = z.infer<typeof serverSchema>;

interface Config extends ServerVariables {
  apple: AppleConfig | null;
  google: GoogleConfig | null;
}

function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    const issues = result.error.issues.map((issue) => {
      const name = String(issue.path[0]);
      return name in variables ? `${name}: ${issue.message}` : `${name} is not set`;
    });
    throw new Error(`Invalid configuration: ${issues.join('; ')}`);
  }
  return result.data;
}

function hasAnyVariable(schema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(schema.shape).some((name) => environment[name]);
}

function parseAppleConfig(environment: Environment): AppleConfig {
  const variables = parseVariables(appleSchema, environment);
  return {
    appId: variables.APPLE_APP_ID,
    issuerId: variables.APPLE_ISSUER_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_KEY_FILE,
    rootCertificates: variables.APPLE_ROOT_CERTIFICATE_FILES,
  };
}

function parseGoogleConfig(environment: Environment): GoogleConfig {
  const serviceAccount = parseVariables(googleSchema, environment).GOOGLE_SERVICE_ACCOUNT_FILE;
  return { clientEmail: serviceAccount.client_email, privateKey: serviceAccount.private_key };
}

/** An empty variable counts as unset. A store's variables must be all set or all unset. */
export function parseConfig(environment: Environment): Config {
  return {
    ...parseVariables(serverSchema, environment),
    apple: hasAnyVariable(appleSchema, environment) ? parseAppleConfig(environment) : null,
    google: hasAnyVariable(googleSchema, environment) ? parseGoogleConfig(environment) : null,
  };
}

/** Returns the process's variables, completed from the repository's .env file. */
export function loadEnvironment(): Environment {
  loadDotenv({ path: path.join(__dirname, '..', '.env'), quiet: true });
  return process.env;
}
