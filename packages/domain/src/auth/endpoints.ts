import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { emptyResponseSchema } from '../api/schemas';
import { createTextSchema, idSchema } from '../common/schemas';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const SIGN_IN_CODE_RESEND_DELAY_SEC = 30;

export type AuthErrorCode = 'invalid_code';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

const refreshTokenBodySchema = z.object({ refreshToken: createTextSchema(1, 200) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const userSchema = z.object({ id: idSchema, email: z.string(), friendCode: z.string() });
export type User = z.infer<typeof userSchema>;

export const requestSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/codes',
  summary: 'Email a one-time sign-in code',
  isPublic: true,
  body: z.object({ email: emailSchema }),
  response: emptyResponseSchema,
});

export const verifySignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/tokens',
  summary: 'Exchange a sign-in code for tokens, creating the account on first use',
  isPublic: true,
  body: z.object({
    email: emailSchema,
    code: signInCodeSchema,
  }),
  response: z.object({ user: userSchema, tokens: tokenPairSchema }),
});

export const refreshTokensEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  isPublic: true,
  body: refreshTokenBodySchema,
  response: tokenPairSchema,
});

export const revokeRefreshTokenEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/revoke',
  summary: 'Revoke a refresh token',
  isPublic: true,
  body: refreshTokenBodySchema,
  response: emptyResponseSchema,
});
