import type { Account } from '@/data/account/open-account';
import type { HttpRequest, HttpResponse, Transport } from '@/services/transport';
import { createBackendCore, SIGN_IN_CODE } from '../../backend/core';
import { launchHeadlessApp } from '../../support/headless-phone';
import { createMemorySecureStorage } from '../../support/memory-secure-storage';
import { createMemoryDatabases } from '../../support/sqlite-databases';

export const EMAIL = 'athlete@example.test';

/** Responds instead of the backend, or returns undefined to forward `request`. */
type Interceptor = (request: HttpRequest) => Promise<HttpResponse> | undefined;

export function advanceTimers(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function respondWithError(statusCode: number): Promise<HttpResponse> {
  return {
    statusCode,
    bodyText: JSON.stringify({ errorCode: 'error', message: `status ${statusCode}` }),
  };
}

/** Never responds, and rejects when the request is aborted, as `fetch` does. */
export function withholdResponse({ signal }: HttpRequest): Promise<HttpResponse> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

/** A signed-in phone that has finished its first sync with the in-memory backend. */
export async function createSyncFixture(backend = createBackendCore()) {
  const storage = {
    databases: createMemoryDatabases(),
    secureStorage: createMemorySecureStorage(),
  };
  const requests: HttpRequest[] = [];
  let interceptor: Interceptor | null = null;
  const transport: Transport = {
    ...backend.transport,
    send(request) {
      requests.push(request);
      return interceptor?.(request) ?? backend.transport.send(request);
    },
  };

  const app = await launchHeadlessApp(transport, storage);
  async function openAndSync(): Promise<Account> {
    const account = await app.openAccount();
    await advanceTimers();
    return account;
  }
  await app.authenticator.verifyCode(EMAIL, SIGN_IN_CODE);

  const phone = {
    ...app,
    backend,
    storage,
    transport,
    requests,
    account: await openAndSync(),
    intercept(nextInterceptor: Interceptor | null): void {
      interceptor = nextInterceptor;
    },
    async restartApp(): Promise<void> {
      await phone.account.close();
      await app.authenticator.restore();
      phone.account = await openAndSync();
    },
    async switchUser(email: string): Promise<void> {
      await phone.account.close();
      await app.authenticator.signOut();
      await app.authenticator.verifyCode(email, SIGN_IN_CODE);
      phone.account = await openAndSync();
    },
    listServerBookmarks: (email = EMAIL) =>
      backend.listRecords(backend.findOrCreateUser(email).id, 'bookmarks'),
  };
  requests.length = 0;
  return phone;
}
