import { computeBackoffDelayMs } from '@fitness/domain/common';

import { type Setting, writeSetting } from '@/data/store/settings';
import { createObservable } from '@/utilities/emitter';
import { isUnknownCheckpointError, recoverFromRestore } from './checkpoint';
import { createPuller } from './pull-changes';
import { pushWrites } from './push-writes';
import type { SyncContext } from './sync-context';

const RETRY_POLICY = { initialDelayMs: 1000, maxDelayMs: 60_000 };

export const LAST_SYNCED_AT_SETTING: Setting<string | null> = {
  key: 'sync.lastSyncedAt',
  defaultValue: null,
};

type SyncActivity = { status: 'idle' | 'syncing' } | { status: 'failed'; error: unknown };

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Pushes after each local write, pulls after each push, and retries a failure with backoff. */
export function createSyncEngine(context: SyncContext, getRandomFraction = Math.random) {
  const { store } = context;
  const activity = createObservable<SyncActivity>({ status: 'idle' });
  const puller = createPuller(context);
  let cycleController = new AbortController();
  let activeCycle: Promise<void> | null = null;
  let queuedCycle: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  /** Pushes and pulls until at most recordings remain, and returns whether any do. */
  async function exchangeChanges(signal: AbortSignal): Promise<boolean> {
    for (;;) {
      try {
        await pushWrites(context, signal);
        const remainingTables = await puller.pullPage(signal);
        if (remainingTables.every((table) => table === 'recordings')) {
          return remainingTables.length > 0;
        }
      } catch (error) {
        if (!isUnknownCheckpointError(error)) throw error;
        await recoverFromRestore(context, signal);
      }
    }
  }

  async function runCycle(): Promise<void> {
    if (isStopped) throw new Error('sync engine is stopped');
    clearTimeout(retryTimer);
    cycleController = new AbortController();
    activity.set({ status: 'syncing' });
    try {
      const hasMoreRecordings = await exchangeChanges(cycleController.signal);
      failureCount = 0;
      // Each further page is a cycle of its own, so that no caller waits for all recordings.
      if (hasMoreRecordings) return requestSync();
      writeSetting(store, LAST_SYNCED_AT_SETTING, new Date().toISOString());
      activity.set({ status: 'idle' });
    } catch (error) {
      failureCount += 1;
      const delayMs = computeBackoffDelayMs(RETRY_POLICY, failureCount, getRandomFraction());
      if (!isStopped) retryTimer = setTimeout(requestSync, delayMs);
      activity.set({ status: 'failed', error });
      throw error;
    }
  }

  /** Resolves when a cycle that starts after this call succeeds. Recordings can still be arriving. */
  function syncNow(): Promise<void> {
    if (activeCycle === null) {
      activeCycle = Promise.resolve()
        .then(runCycle)
        .finally(() => {
          activeCycle = null;
        });
      return activeCycle;
    }
    // Such a request can last minutes, and a write or a reconnect must not wait for it.
    if (puller.isInExtendedRequest()) cycleController.abort();
    queuedCycle ??= activeCycle
      .catch(() => undefined)
      .then(() => {
        queuedCycle = null;
        return syncNow();
      });
    return queuedCycle;
  }

  /** Starts a cycle without waiting for it. A failure is reported through `getActivity`. */
  function requestSync(): void {
    syncNow().catch(() => undefined);
  }

  const unsubscribe = store.subscribe((topics) => {
    const isBackingOff = failureCount > 0 && activeCycle === null;
    if (topics.includes('outbox') && !isBackingOff && store.outbox.countPendingWrites() > 0)
      requestSync();
  });

  return {
    syncNow,
    requestSync,
    getActivity: activity.get,
    subscribe: activity.subscribe,

    /** Aborts the request in progress, and resolves once no cycle uses the database. */
    async stop(): Promise<void> {
      isStopped = true;
      unsubscribe();
      cycleController.abort();
      clearTimeout(retryTimer);
      await activeCycle?.catch(() => undefined);
    },
  };
}
