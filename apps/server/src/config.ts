import { emailSchema, signInCodeSchema } from '@fitness/domain/auth';
import { webUrlSchema } from '@fitness/domain/common';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const countSchema = z.coerce.number().int().min(1);
const addressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);
const listSchema = z.string().transform((text) => text.trim().split(/\s*,\s*/));
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be a SHA-256 fingerprint with colons');

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSchema.default(10),
  DATABASE_STATEMENT_TIMEOUT_MS: z.coerce.number().int().min(0).default(15_000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  TOKEN_SECRET: secretSchema,
  SIGN_IN_CODE_SECRET: secretSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUST_PROXY: listSchema.pipe(z.array(addressSchema)).optional(),
  TILE_DIRECTORY: z.string().optional(),
  PRIVACY_POLICY_URL: webUrlSchema.optional(),
  TERMS_URL: webUrlSchema.optional(),
  CONTACT_EMAIL: emailSchema.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
  APP_STORE_URL: webUrlSchema.optional(),
  PLAY_STORE_URL: webUrlSchema.optional(),
  REVIEW_ACCOUNT_EMAIL: emailSchema.optional(),
  REVIEW_ACCOUNT_CODE: signInCodeSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MAX_REQUESTS_PER_IP_PER_MINUTE: countSchema.default(3000),
  MAX_SIGN_IN_REQUESTS_PER_IP_PER_HOUR: countSchema.default(100),
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR: countSchema.default(5),
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_DAY: countSchema.default(15),
  MAX_PUBLICATIONS_PER_USER_PER_DAY: countSchema.default(100),
  MAX_SHARED_WORKOUTS_PER_USER: countSchema.default(500),
  MAX_STORAGE_MB_PER_USER: countSchema.default(5000),
});

const configSchema = variablesSchema.refine(
  (config) =>
    (config.REVIEW_ACCOUNT_EMAIL === undefined) === (config.REVIEW_ACCOUNT_CODE === undefined),
  { path: ['REVIEW_ACCOUNT_EMAIL'], error: 'and REVIEW_ACCOUNT_CODE must be set together' },
);

/** The server's settings. docs/operations.md describes each. */
export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Validates `environment`, in which an empty variable counts as unset. Errors omit the values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new ConfigError(`invalid configuration: ${problems.join('; ')}`);
}
