import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { ApiError } from '@fitness/domain/api';

import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';

const CACHE_MAX_AGE_MS = 7 * 24 * 3600 * 1000;
const STALE_TIME_MS = 15_000;
/** Increase it when a response's shape changes, to discard caches that older releases wrote. */
const CACHE_VERSION = '1';

const QUERY_CACHE_SETTING: Setting<string | null> = { key: 'queryCache', defaultValue: null };

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.statusCode >= 500;
}

/** Creates one account's cache of server reads. A query with `meta.isPersisted` survives a restart. */
export async function openQueryClient(store: LocalStore) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      storage: {
        getItem: () => readSetting(store, QUERY_CACHE_SETTING),
        setItem: (_key, value) => writeSetting(store, QUERY_CACHE_SETTING, value),
        removeItem: () => writeSetting(store, QUERY_CACHE_SETTING, null),
      },
    }),
  });
  await restoration.catch((error: unknown) => console.warn('query cache is unreadable', error));

  function closeQueryClient(): void {
    stopPersisting();
    queryClient.clear();
  }
  return { queryClient, closeQueryClient };
}
