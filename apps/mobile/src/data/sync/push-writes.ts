import { ApiError } from '@fitness/domain/api';
import { pushWritesEndpoint } from '@fitness/domain/sync';

import { getCheckpoint, saveCheckpoint } from './checkpoint';
import { applyReceipt, type PushBatch, readPushBatch } from './push-batch';
import type { SyncContext } from './sync-context';

/** Returns whether repeating the same request would fail again because of its content. */
function isContentError(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.statusCode === 400 || error.statusCode === 413);
}

async function pushBatch(
  context: SyncContext,
  batch: PushBatch,
  signal: AbortSignal,
): Promise<void> {
  const { store, api } = context;
  try {
    const body = { ...batch, checkpoint: getCheckpoint(store) };
    const response = await api.call(pushWritesEndpoint, { body }, { signal });
    store.runTransaction(() => {
      for (const rejection of response.rejections) store.outbox.rejectWrite(rejection);
      for (const receipt of response.receipts) applyReceipt(store, batch, receipt);
      saveCheckpoint(store, response.checkpoint);
    });
  } catch (error) {
    if (!isContentError(error)) throw error;
    const { errorCode, message } = error;
    for (const write of batch.writes) {
      if (batch.writes.length > 1) await pushBatch(context, { ...batch, writes: [write] }, signal);
      else store.outbox.rejectWrite({ sequenceNumber: write.sequenceNumber, errorCode, message });
    }
  }
}

/** Sends batches until no write is pending. */
export async function pushWrites(context: SyncContext, signal: AbortSignal): Promise<void> {
  for (let batch = readPushBatch(context); batch !== null; batch = readPushBatch(context)) {
    await pushBatch(context, batch, signal);
  }
}
