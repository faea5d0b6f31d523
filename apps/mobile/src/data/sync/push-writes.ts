import { ApiError } from '@fitness/domain/api';
import { pushWritesEndpoint, type SyncWrite } from '@fitness/domain/sync';

import type { ApiClient } from '@/data/api/api-client';
import type { LocalStore } from '@/data/store/local-store';

export interface SyncContext {
  store: LocalStore;
  api: ApiClient;
  deviceId: string;
}

/** Returns whether repeating the same request would fail again because of its content. */
function isContentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.statusCode === 400 || error.statusCode === 413);
}

async function pushBatch(
  context: SyncContext,
  writes: SyncWrite[],
  signal: AbortSignal,
): Promise<void> {
  const { store, api, deviceId } = context;
  try {
    const { rejections } = await api.call(
      pushWritesEndpoint,
      { body: { deviceId, writes } },
      { signal },
    );
    store.outbox.settleWrites(writes, rejections);
  } catch (error) {
    if (!isContentRefusal(error)) throw error;
    if (writes.length > 1) {
      for (const write of writes) await pushBatch(context, [write], signal);
      return;
    }
    const { errorCode, message } = error;
    store.outbox.settleWrites(
      writes,
      writes.map(({ sequenceNumber }) => ({ sequenceNumber, errorCode, message })),
    );
  }
}

/** Sends batches until no write is pending. */
export async function pushWrites(context: SyncContext, signal: AbortSignal): Promise<void> {
  let writes = context.store.outbox.readPendingBatch();
  while (writes.length > 0) {
    await pushBatch(context, writes, signal);
    writes = context.store.outbox.readPendingBatch();
  }
}
