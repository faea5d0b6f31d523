import { z } from 'zod';

import {
  requestSignInCodeEndpoint,
  revokeRefreshTokenEndpoint,
  tokenPairSchema,
  type User,
  userSchema,
  verifySignInCodeEndpoint,
} from '@fitness/domain/auth';

import type { TokenStore } from '@/data/api/api-client';
import { callEndpoint } from '@/data/api/call-endpoint';
import type { SecureStorage } from '@/services/secure-storage';
import type { Transport } from '@/services/transport';
import { createObservable } from '@/utilities/emitter';
import { CODE_REQUEST_KEY, type CodeRequest, readCodeRequest } from './code-request';

export const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ user: userSchema, tokens: tokenPairSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export type AuthState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredEmail: string | null; codeRequest: CodeRequest | null }
  | { status: 'signedIn'; user: User; tokenStore: TokenStore; isExpired: boolean };

export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const storedText = await secureStorage.getItem(CREDENTIALS_KEY);
  return storedText === null ? null : credentialsSchema.parse(JSON.parse(storedText));
}

export type Authenticator = ReturnType<typeof createAuthenticator>;

export function createAuthenticator(transport: Transport, secureStorage: SecureStorage) {
  const state = createObservable<AuthState>({ status: 'loading' });

  const saveCredentials = (credentials: Credentials) =>
    secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));

  /** Each sign-in has its own token store, so a late response cannot affect the next user. */
  function enterSignedInState(credentials: Credentials): void {
    const { user } = credentials;
    let { tokens } = credentials;
    const isCurrent = () => {
      const currentState = state.get();
      return currentState.status === 'signedIn' && currentState.tokenStore === tokenStore;
    };
    const tokenStore: TokenStore = {
      getTokens: () => tokens,
      async saveTokens(newTokens) {
        // Stored before first use: using the new refresh token invalidates the stored one.
        if (isCurrent()) await saveCredentials({ user, tokens: newTokens });
        tokens = newTokens;
      },
      markExpired() {
        if (isCurrent()) state.set({ status: 'signedIn', user, tokenStore, isExpired: true });
      },
    };
    state.set({ status: 'signedIn', user, tokenStore, isExpired: false });
  }

  function setCodeRequest(codeRequest: CodeRequest | null): void {
    const currentState = state.get();
    if (currentState.status === 'signedOut') state.set({ ...currentState, codeRequest });
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,

    /** Reads the stored credentials. It needs no connection. */
    async restore(): Promise<void> {
      let codeRequest: CodeRequest | null = null;
      try {
        const credentials = await readCredentials(secureStorage);
        if (credentials !== null) return enterSignedInState(credentials);
        codeRequest = await readCodeRequest(secureStorage);
      } catch (error) {
        console.warn('stored credentials are unreadable', error);
      }
      state.set({ status: 'signedOut', expiredEmail: null, codeRequest });
    },

    async requestCode(email: string): Promise<void> {
      await callEndpoint(transport, requestSignInCodeEndpoint, { body: { email } });
      const codeRequest = { email, sentAtMs: Date.now() };
      await secureStorage.setItem(CODE_REQUEST_KEY, JSON.stringify(codeRequest));
      setCodeRequest(codeRequest);
    },

    async cancelCodeRequest(): Promise<void> {
      setCodeRequest(null);
      await secureStorage.deleteItem(CODE_REQUEST_KEY);
    },

    async verifyCode(email: string, code: string): Promise<void> {
      const body = { email, code };
      const credentials = await callEndpoint(transport, verifySignInCodeEndpoint, { body });
      await saveCredentials(credentials);
      await secureStorage.deleteItem(CODE_REQUEST_KEY);
      enterSignedInState(credentials);
    },

    /** Removes the credentials and keeps the account's local database. */
    async signOut(): Promise<void> {
      const currentState = state.get();
      if (currentState.status !== 'signedIn') return;
      const { user, tokenStore, isExpired } = currentState;
      state.set({
        status: 'signedOut',
        expiredEmail: isExpired ? user.email : null,
        codeRequest: null,
      });
      await secureStorage.deleteItem(CREDENTIALS_KEY);
      const body = { refreshToken: tokenStore.getTokens().refreshToken };
      // Signing out works offline; the token then expires on the server.
      callEndpoint(transport, revokeRefreshTokenEndpoint, { body }).catch(() => undefined);
    },
  };
}
