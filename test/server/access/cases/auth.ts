import {
  refreshTokensEndpoint,
  requestSignInCodeEndpoint,
  revokeRefreshTokenEndpoint,
  verifySignInCodeEndpoint,
} from '@fitness/domain/auth';

import { createTokenPair } from '../../../../apps/server/src/features/auth';
import { defineAccessCase, expectForAllRoles } from '../access-case';

export const authAccessCases = [
  defineAccessCase({
    endpoint: requestSignInCodeEndpoint,
    expected: expectForAllRoles('hidden'),
    arrange: async ({ owner }) => ({ input: { body: { email: owner.email } }, marker: owner.id }),
  }),
  defineAccessCase({
    endpoint: verifySignInCodeEndpoint,
    description: 'without an emailed code',
    expected: expectForAllRoles(400),
    arrange: async ({ owner }) => ({
      input: { body: { email: owner.email, code: '000000' } },
      marker: owner.id,
    }),
  }),
  ...[refreshTokensEndpoint, revokeRefreshTokenEndpoint].map((endpoint) =>
    defineAccessCase({
      endpoint,
      description: "with the owner's refresh token",
      expected: expectForAllRoles(200),
      async arrange({ owner }, { context }) {
        const { refreshToken } = await createTokenPair(context, owner.id);
        return { input: { body: { refreshToken } } };
      },
    }),
  ),
];
