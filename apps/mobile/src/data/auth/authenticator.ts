import { z } from 'zod';

import type { AccountDeletion } from '@fitness/domain/account';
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
import type { Services } from '@/services/services';
import { createObservable } from '@/utilities/emitter';
import { CODE_REQUEST_KEY, type CodeRequest, readCodeRequest } from './code-request';
import { exchangeDeletions } from './exchange-deletions';
import { createLocalAccounts } from './local-accounts';

export const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ user: userSchema, tokens: tokenPairSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export type AuthState =
  | { status: 'loading' }
  | {
      status: 'signedOut';
      expiredEmail: string | null;
      /** Whether this launch has erased the data of a deleted account. */
      isAccountDeleted: boolean;
      codeRequest: CodeRequest | null;
    }
  | {
      status: 'signedIn';
      user: User;
      tokenStore: TokenStore;
      isExpired: boolean;
      isAccountDeleted: boolean;
    };

export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const storedText = await secureStorage.getItem(CREDENTIALS_KEY);
  return storedText === null ? null : credentialsSchema.parse(JSON.parse(storedText));
}

export type Authenticator = ReturnType<typeof createAuthenticator>;

export function createAuthenticator({
  databases,
  secureStorage,
  transport,
}: Pick<Services, 'databases' | 'secureStorage' | 'transport'>) {
  const localAccounts = createLocalAccounts(databases);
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
      async markExpired() {
        const isAccountDeleted = await exchangeDeletions(transport, localAccounts, [user.id]);
        if (isCurrent())
          state.set({ status: 'signedIn', user, tokenStore, isExpired: true, isAccountDeleted });
      },
    };
    state.set({ status: 'signedIn', user, tokenStore, isExpired: false, isAccountDeleted: false });
  }

  function setCodeRequest(codeRequest: CodeRequest | null): void {
    const currentState = state.get();
    if (currentState.status === 'signedOut') state.set({ ...currentState, codeRequest });
  }

  /** Erases the deleted accounts that have data on this phone, except the one that is signed in. */
  async function eraseDeletedAccounts(): Promise<void> {
    const isSignedIn = (userId: string) => {
      const currentState = state.get();
      return currentState.status === 'signedIn' && currentState.user.id === userId;
    };
    const userIds = (await localAccounts.listUserIds()).filter((userId) => !isSignedIn(userId));
    await exchangeDeletions(transport, localAccounts, userIds);
    for (const userId of userIds) {
      const isErased = !isSignedIn(userId) && (await localAccounts.eraseIfDeleted(userId));
      const currentState = state.get();
      if (isErased && currentState.status === 'signedOut') {
        state.set({ ...currentState, expiredEmail: null, isAccountDeleted: true });
      }
    }
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,
    eraseDeletedAccounts,

    isAccountDeleted(): boolean {
      const currentState = state.get();
      return currentState.status !== 'loading' && currentState.isAccountDeleted;
    },

    /** Records the deletion of the signed-in account. Closing the account then erases its data. */
    async recordDeletion(deletion: AccountDeletion): Promise<void> {
      await localAccounts.saveDeletion(deletion);
      const currentState = state.get();
      if (currentState.status === 'signedIn')
        state.set({ ...currentState, isAccountDeleted: true });
    },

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
      state.set({ status: 'signedOut', expiredEmail: null, isAccountDeleted: false, codeRequest });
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
      // The new account of an address must not inherit the data of its deleted one.
      await eraseDeletedAccounts();
      const body = { email, code };
      const credentials = await callEndpoint(transport, verifySignInCodeEndpoint, { body });
      await saveCredentials(credentials);
      await secureStorage.deleteItem(CODE_REQUEST_KEY);
      enterSignedInState(credentials);
    },

    /** Removes the credentials and keeps the local database, unless the account is deleted. */
    async signOut(): Promise<void> {
      const currentState = state.get();
      if (currentState.status !== 'signedIn') return;
      const { user, tokenStore, isExpired, isAccountDeleted } = currentState;
      state.set({
        status: 'signedOut',
        expiredEmail: isExpired && !isAccountDeleted ? user.email : null,
        isAccountDeleted,
        codeRequest: null,
      });
      await secureStorage.deleteItem(CREDENTIALS_KEY);
      const body = { refreshToken: tokenStore.getTokens().refreshToken };
      // Signing out works offline; the token then expires on the server.
      callEndpoint(transport, revokeRefreshTokenEndpoint, { body }).catch(() => undefined);
    },
  };
}
