import {
  refreshTokensEndpoint,
  requestSignInCodeEndpoint,
  revokeRefreshTokenEndpoint,
  verifySignInCodeEndpoint,
} from '@fitness/domain/auth';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { createTokenPair, refreshTokens, revokeRefreshToken } from './refresh-tokens';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes';
import { findOrCreateUser } from './users';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(requestSignInCodeEndpoint, async ({ body, clientAddress }) => {
    await sendSignInCode(context, body.email, clientAddress);
    return {};
  });

  router.registerEndpoint(verifySignInCodeEndpoint, async ({ body, clientAddress }) => {
    await redeemSignInCode(context, body, clientAddress);
    const user = await findOrCreateUser(context, body.email);
    return { user, tokens: await createTokenPair(context, user.id) };
  });

  router.registerEndpoint(refreshTokensEndpoint, ({ body }) =>
    refreshTokens(context, body.refreshToken),
  );

  router.registerEndpoint(revokeRefreshTokenEndpoint, async ({ body }) => {
    await revokeRefreshToken(context, body.refreshToken);
    return {};
  });
}
