import { ApiError, type EndpointResponse, type ErrorResponse } from '@fitness/domain/api';
import {
  applyWrites,
  listAffectedKeys,
  listRecordChanges,
  type Push,
  type pushWritesEndpoint,
} from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import { isInvalidDataError } from '../../database/errors';
import type { ServerFeature } from '../../feature';
import { createUnknownCheckpointError, findCheckpoint, reserveRevisions } from './checkpoints';
import { findStoredRecords, upsertRecords } from './repository';

type PushResult = EndpointResponse<typeof pushWritesEndpoint>;

function commitWrites(
  context: ServerContext,
  features: readonly ServerFeature[],
  push: Push,
): Promise<PushResult> {
  const { userId } = push;
  const keys = listAffectedKeys(push.writes);
  return context.database.transaction().execute(async (transaction) => {
    const { firstRevision, checkpoint } = await reserveRevisions(transaction, userId, keys.length);
    const storedRecords = await findStoredRecords(transaction, userId, keys);
    const { updatedRecords, ...results } = applyWrites(push, storedRecords, firstRevision);
    await upsertRecords(transaction, userId, updatedRecords);

    const changes = listRecordChanges(storedRecords, updatedRecords);
    for (const feature of changes.length > 0 ? features : []) {
      await feature.onRecordsChanged?.({ ...context, database: transaction }, userId, changes);
    }
    return { ...results, checkpoint };
  });
}

/** Returns the reason to report if the content of the writes caused `error`, and null otherwise. */
function getRejectionReason(error: unknown): ErrorResponse | null {
  if (isInvalidDataError(error)) {
    const message = `document cannot be stored (SQLSTATE ${error.code})`;
    return { errorCode: 'invalid_request', message };
  }
  const isRejection =
    error instanceof ApiError && error.statusCode < 500 && error.statusCode !== 401;
  return isRejection ? { errorCode: error.errorCode, message: error.message } : null;
}

/** Commits the writes together. If one of them prevents that, commits each by itself. */
async function commitOrRejectWrites(
  context: ServerContext,
  features: readonly ServerFeature[],
  push: Push,
): Promise<PushResult> {
  try {
    return await commitWrites(context, features, push);
  } catch (error) {
    const reason = getRejectionReason(error);
    if (reason === null) throw error;
    if (push.writes.length === 1) {
      const rejections = push.writes.map(({ sequenceNumber }) => ({ ...reason, sequenceNumber }));
      const checkpoint = await findCheckpoint(context.database, push.userId);
      return { receipts: [], rejections, checkpoint };
    }
  }

  const results: PushResult[] = [];
  for (const write of push.writes) {
    results.push(await commitOrRejectWrites(context, features, { ...push, writes: [write] }));
  }
  return {
    receipts: results.flatMap((result) => result.receipts),
    rejections: results.flatMap((result) => result.rejections),
    checkpoint: Math.max(...results.map((result) => result.checkpoint)),
  };
}

export async function pushWrites(
  context: ServerContext,
  features: readonly ServerFeature[],
  push: Push & { checkpoint: number },
): Promise<PushResult> {
  const { userId, checkpoint } = push;
  if (checkpoint > 0 && (await findCheckpoint(context.database, userId, checkpoint)) !== checkpoint)
    throw createUnknownCheckpointError(checkpoint);
  return commitOrRejectWrites(context, features, push);
}
