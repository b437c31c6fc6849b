import { createPrivateKey, X509Certificate } from 'node:crypto';
import { accessSync, constants, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { DEFAULT_SETTINGS } from './Dependencies';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function prepareDirectory(directory: string): string {
  mkdirSync(directory, { recursive: true });
  accessSync(directory, constants.R_OK | constants.W_OK);
  return path.resolve(directory);
}

function readCertificate(filePath: string): Buffer {
  return new X509Certificate(readFileSync(filePath)).raw;
}

function readServiceAccount(filePath: string): z.infer<typeof serviceAccountSchema> {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  createPrivateKey(serviceAccount.private_key);
  return serviceAccount;
}

/** Reports `message` in place of the error of `loadPath`, which could quote a private key. */
function createPathSchema<Value>(
  loadPath: (path: string) => Value,
  message: string,
): z.ZodType<Value> {
  return z.string(message).transform((value, context) => {
    try {
      return loadPath(value);
    } catch {
      context.addIssue({ code: 'custom', message: `(${value}) ${message}` });
      return z.NEVER;
    }
  });
}

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const configurationSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string('must be an e-mail address').includes('@', 'must be an e-mail address'),
    MEDIA_DIRECTORY: createPathSchema(prepareDirectory, 'must be a writable directory'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
    QUOTA_BYTES: createIntegerSchema(1, 2 ** 50).default(DEFAULT_SETTINGS.quotaBytes),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(DEFAULT_SETTINGS.trustedProxyCount),
    HOURLY_CODES_PER_EMAIL: createIntegerSchema(1, 1000).default(
      DEFAULT_SETTINGS.hourlyCodesPerEmail,
    ),
    HOURLY_CODES_PER_CLIENT: createIntegerSchema(1, 1e6).default(
      DEFAULT_SETTINGS.hourlyCodesPerClient,
    ),
    WEATHER_PROVIDER_URL: z
      .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
      .optional(),
    APPLICATION_ID: z
      .string()
      .regex(/^[\w.-]+$/, 'must be a bundle id')
      .default('app.sixteens'),
    APPLE_APP_ID: createIntegerSchema(1, 2 ** 50).optional(),
    APPLE_ROOT_CERTIFICATE_FILE: createPathSchema(
      readCertificate,
      'must be a readable certificate file',
    ).optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: createPathSchema(
      readServiceAccount,
      'must be a readable JSON key file',
    ).optional(),
    ALLOW_TEST_PURCHASES: z.stringbool('must be true or false').default(false),
  })
  .refine((values) => !values.APPLE_APP_ID === !values.APPLE_ROOT_CERTIFICATE_FILE, {
    path: ['APPLE_APP_ID'],
    error: 'and APPLE_ROOT_CERTIFICATE_FILE must be set together',
  });

export type Configuration = z.infer<typeof configurationSchema>;

/** An empty variable counts as unset. Throws one error that names every invalid variable. */
export function readConfiguration(environment: Record<string, string | undefined>): Configuration {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configurationSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(['Invalid configuration (see docs/server.md):', ...new Set(problems)].join('\n'));
}
