import { ApiError } from '@fitness/domain/api';
import { sumBy } from '@fitness/domain/common';
import type { RecordChange, SyncErrorCode } from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import { ROW_OVERHEAD_BYTES, updateStorageUsage } from './repository';

const BYTES_PER_MB = 1_000_000;

function measureBytes(document: object | null): number {
  return document === null ? 0 : Buffer.byteLength(JSON.stringify(document));
}

function measureGrowthBytes({ previousDocument, document }: RecordChange): number {
  const overheadBytes = previousDocument === null ? ROW_OVERHEAD_BYTES : 0;
  return overheadBytes + measureBytes(document) - measureBytes(previousDocument);
}

/** A full account must still be able to turn location sharing off and to unshare a workout. */
function canIncreasePrivacy({ table, previousDocument, document }: RecordChange): boolean {
  if (table === 'workouts') return previousDocument?.isPublic === true && !document?.isPublic;
  return table === 'profiles';
}

/** Rejects changes that grow a full account. The phone keeps a rejected write for a retry. */
export async function enforceStorageLimit(
  { database, config }: ServerContext,
  userId: string,
  changes: readonly RecordChange[],
): Promise<void> {
  const usedBytes = await updateStorageUsage(database, userId, sumBy(changes, measureGrowthBytes));
  if (usedBytes <= config.MAX_STORAGE_MB_PER_USER * BYTES_PER_MB) return;
  if (changes.every((change) => canIncreasePrivacy(change) || measureGrowthBytes(change) <= 0))
    return;
  throw new ApiError(
    409,
    'storage_limit_reached' satisfies SyncErrorCode,
    `the account's records would exceed ${config.MAX_STORAGE_MB_PER_USER} MB`,
  );
}
