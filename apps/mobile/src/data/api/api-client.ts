import {
  ApiError,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@fitness/domain/api';
import { refreshTokensEndpoint, type TokenPair } from '@fitness/domain/auth';

import type { Transport } from '@/services/transport';
import { callEndpoint, type RequestOptions } from './call-endpoint';
import { downloadEndpoint } from './download-endpoint';

/** The tokens of one sign-in. */
export interface TokenStore {
  getTokens(): TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Called when the server rejects the refresh token. */
  markExpired(): Promise<void>;
}

export interface ApiClient {
  /** Calls `endpoint` as the signed-in user, and renews an expired access token once. */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    options?: RequestOptions,
  ): Promise<EndpointResponse<Definition>>;
  /** Like `call`, for a response of any size from an endpoint without input. */
  download(endpoint: Endpoint, writeChunk: (chunk: Uint8Array) => void): Promise<void>;
  getAccessToken(): string;
  /** Concurrent calls share one request. */
  refreshTokens(): Promise<void>;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 401;
}

export function createApiClient(transport: Transport, tokenStore: TokenStore): ApiClient {
  let pendingRefresh: Promise<void> | null = null;

  const getAccessToken = () => tokenStore.getTokens().accessToken;

  async function exchangeRefreshToken(): Promise<void> {
    try {
      const body = { refreshToken: tokenStore.getTokens().refreshToken };
      await tokenStore.saveTokens(await callEndpoint(transport, refreshTokensEndpoint, { body }));
    } catch (error) {
      if (isUnauthorized(error)) await tokenStore.markExpired();
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= exchangeRefreshToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function sendWithToken<Result>(send: (accessToken: string) => Promise<Result>) {
    const accessToken = getAccessToken();
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (getAccessToken() === accessToken) await refreshTokens();
      return send(getAccessToken());
    }
  }

  return {
    call: (endpoint, input, options) =>
      sendWithToken((accessToken) =>
        callEndpoint(transport, endpoint, input, { ...options, accessToken }),
      ),
    download: (endpoint, writeChunk) =>
      sendWithToken((accessToken) =>
        downloadEndpoint(transport, endpoint, accessToken, writeChunk),
      ),
    getAccessToken,
    refreshTokens,
  };
}
