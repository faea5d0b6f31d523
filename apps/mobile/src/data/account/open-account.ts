import { focusManager, type QueryClient } from '@tanstack/react-query';

import type { User } from '@fitness/domain/auth';

import { type ApiClient, createApiClient, type TokenStore } from '@/data/api/api-client';
import { createLocalAccounts } from '@/data/auth/local-accounts';
import { migrateDatabase } from '@/data/database/migrate-database';
import { ACCOUNT_MIGRATIONS } from '@/data/database/migrations';
import { createLocalStore, type LocalStore } from '@/data/store/local-store';
import { adoptStore } from '@/data/sync/checkpoint';
import { createSyncEngine, type SyncEngine } from '@/data/sync/sync-engine';
import type { Services } from '@/services/services';
import { openQueryClient } from './query-client';

/** Everything that belongs to the signed-in user. Nothing in it is shared with another account. */
export interface Account {
  user: User;
  store: LocalStore;
  api: ApiClient;
  sync: SyncEngine;
  queryClient: QueryClient;
  /** Also erases the local database if the account is deleted. */
  close(): Promise<void>;
}

export async function openAccount(
  services: Pick<Services, 'databases' | 'device' | 'lifecycle' | 'network' | 'transport'>,
  user: User,
  tokenStore: TokenStore,
): Promise<Account> {
  const { databases, device, lifecycle, network, transport } = services;
  const localAccounts = createLocalAccounts(databases);
  const database = await databases.open(await localAccounts.resolveDatabaseName(user));
  migrateDatabase(database, ACCOUNT_MIGRATIONS);
  const deviceId = device.generateId();
  const store = createLocalStore(database, { deviceId });
  adoptStore(store, user.id);
  store.serverRecords.restoreSupportedRecords();
  const indexing = new AbortController();
  store
    .indexPendingSessions(indexing.signal)
    .catch((error: unknown) => console.warn('Session indexing failed', error));
  const { queryClient, closeQueryClient } = await openQueryClient(store);

  const api = createApiClient(transport, tokenStore);
  const sync = createSyncEngine({ store, api, deviceId });
  sync.requestSync();

  function refreshIfAvailable(isAvailable: boolean): void {
    if (!isAvailable) return;
    sync.requestSync();
    void queryClient.invalidateQueries();
  }
  // A run keeps the app alive behind a locked screen, where polling would only cost battery.
  focusManager.setFocused(lifecycle.isForeground());
  const unsubscribers = [
    lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    network.subscribe(refreshIfAvailable),
    lifecycle.subscribe(refreshIfAvailable),
  ];

  return {
    user,
    store,
    api,
    sync,
    queryClient,
    async close() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      indexing.abort();
      closeQueryClient();
      await sync.stop();
      database.close();
      await localAccounts.eraseIfDeleted(user.id);
    },
  };
}
