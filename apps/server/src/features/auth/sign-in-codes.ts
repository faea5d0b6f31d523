import { randomInt } from 'node:crypto';

import { ApiError } from '@fitness/domain/api';
import {
  type AuthErrorCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@fitness/domain/auth';

import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import type { Mail } from '../../mailer';
import { computeHmac } from '../../security/hash';
import { enforceRateLimit, type RateLimit, refundRateLimit } from '../../security/rate-limits';
import { countCodeAttempt, deleteSignInCode, replaceSignInCode } from './repository';

const MAX_ATTEMPT_COUNT = 5;
const HOUR_SEC = 3600;

function getEmailLimits(config: Config): RateLimit[] {
  const name = 'sign-in codes per email';
  return [
    { name, maxRequestCount: config.MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR, windowSec: HOUR_SEC },
    { name, maxRequestCount: config.MAX_SIGN_IN_CODES_PER_EMAIL_PER_DAY, windowSec: 24 * HOUR_SEC },
  ];
}

function getAddressLimit(config: Config): RateLimit {
  return {
    name: 'sign-in requests per IP address',
    maxRequestCount: config.MAX_SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
    windowSec: HOUR_SEC,
  };
}

function computeHashes({ SIGN_IN_CODE_SECRET }: Config, email: string, code: string) {
  return {
    emailHash: computeHmac(SIGN_IN_CODE_SECRET, 'email', email),
    codeHash: computeHmac(SIGN_IN_CODE_SECRET, 'code', email, code),
  };
}

function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your sign-in code`,
    text: [
      `Your sign-in code is ${code}.`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

/** Emails a new code and returns it. */
async function mailRandomCode(context: ServerContext, email: string): Promise<string> {
  const { config, mailer, logger } = context;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(createSignInMail(email, code));
    return code;
  } catch (error) {
    logger.error({ err: error }, 'sending the sign-in mail failed');
    for (const limit of getEmailLimits(config)) await refundRateLimit(context, limit, email);
    throw new ApiError(503, 'service_unavailable', 'SMTP server did not accept the mail');
  }
}

/** Issues a code that replaces any earlier one. It does the same whether or not the account exists. */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { config, database, clock } = context;
  await enforceRateLimit(context, getAddressLimit(config), clientAddress);
  for (const limit of getEmailLimits(config)) await enforceRateLimit(context, limit, email);

  // A store's reviewer cannot read mail. Every limit applies to the configured code too.
  const reviewCode = email === config.REVIEW_ACCOUNT_EMAIL ? config.REVIEW_ACCOUNT_CODE : undefined;
  const code = reviewCode ?? (await mailRandomCode(context, email));

  // Stored after sending: otherwise a refunded request would grant new attempts at no cost.
  const expiresAt = new Date(clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MIN * 60_000);
  await replaceSignInCode(database, { ...computeHashes(config, email, code), expiresAt });
}

/** Consumes `code`. Every cause of rejection gets the same error. */
export async function redeemSignInCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  clientAddress: string,
): Promise<void> {
  const { config, database, clock } = context;
  await enforceRateLimit(context, getAddressLimit(config), clientAddress);

  const { emailHash, codeHash } = computeHashes(config, email, code);
  const isRedeemed =
    (await countCodeAttempt(database, emailHash, MAX_ATTEMPT_COUNT, clock.now())) &&
    (await deleteSignInCode(database, emailHash, codeHash));
  if (!isRedeemed) {
    throw new ApiError(
      400,
      'invalid_code' satisfies AuthErrorCode,
      `code is wrong, expired, used, or past its ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
}
