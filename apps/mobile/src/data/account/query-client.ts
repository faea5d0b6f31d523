import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import { ApiError } from '@fitness/domain/api';

import { isMissingRecordError } from '@/data/api/is-missing-record';
import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';

const CACHE_MAX_AGE_MS = 7 * 24 * 3600 * 1000;
const STALE_TIME_MS = 15_000;
/** Increase it when a response's shape changes, to discard caches that older releases wrote. */
const CACHE_VERSION = '2';

const QUERY_CACHE_SETTING: Setting<string | null> = { key: 'queryCache', defaultValue: null };

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.statusCode >= 500;
}

/** Drops the outcome of the last request: JSON cannot restore an `Error`, and a restart refetches. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Creates one account's cache of server reads. A query with `meta.isPersisted` persists across a restart. */
export async function openQueryClient(store: LocalStore) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetryQuery,
        // `openAccount` invalidates every query in the foreground, stale or not.
        refetchOnWindowFocus: false,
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
        query.meta?.isPersisted === true &&
        query.state.data !== undefined &&
        !isMissingRecordError(query.state.error),
    },
    persister: createAsyncStoragePersister({
      serialize: serializeCache,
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
