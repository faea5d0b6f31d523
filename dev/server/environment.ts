import { generateSecrets } from './secrets';

const UNREACHABLE_LIMIT = String(1_000_000_000);

/** The settings of a local server, apart from DATABASE_URL. Each process has new secrets. */
export const DEVELOPMENT_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Fitness <sign-in@fitness.test>',
  PRIVACY_POLICY_URL: 'https://fitness.test/privacy',
  TERMS_URL: 'https://fitness.test/terms',
  CONTACT_EMAIL: 'help@fitness.test',
  APP_STORE_URL: 'https://fitness.test/app-store',
  PLAY_STORE_URL: 'https://fitness.test/play-store',
  ...generateSecrets(),
  PORT: '0',
  LOG_LEVEL: 'error',
};

/** Lifts the limits that tests and benchmarks exceed, since all their users share one address. */
export const UNLIMITED_ENVIRONMENT = {
  MAX_REQUESTS_PER_IP_PER_MINUTE: UNREACHABLE_LIMIT,
  MAX_SIGN_IN_REQUESTS_PER_IP_PER_HOUR: UNREACHABLE_LIMIT,
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR: UNREACHABLE_LIMIT,
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_DAY: UNREACHABLE_LIMIT,
  DATABASE_STATEMENT_TIMEOUT_MS: '0',
};
