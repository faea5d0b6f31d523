import { ApiError } from '@fitness/domain/api';
import { findCheckpointEndpoint, type SyncErrorCode } from '@fitness/domain/sync';

import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import type { SyncContext } from './sync-context';

/** The latest commit of the server that this phone has seen. */
const CHECKPOINT_SETTING: Setting<number> = { key: 'sync.checkpoint', defaultValue: 0 };

export function getCheckpoint(store: LocalStore): number {
  return readSetting(store, CHECKPOINT_SETTING);
}

export function saveCheckpoint(store: LocalStore, checkpoint: number): void {
  if (checkpoint !== getCheckpoint(store)) writeSetting(store, CHECKPOINT_SETTING, checkpoint);
}

/** Returns whether `error` says that the server was restored to a state before the checkpoint. */
export function isUnknownCheckpointError(error: unknown): boolean {
  return (
    error instanceof ApiError && error.errorCode === ('unknown_checkpoint' satisfies SyncErrorCode)
  );
}

/** Queues everything that the server lost after `checkpoint`, and restarts the pull. */
function rewindToCheckpoint(store: LocalStore, checkpoint: number): void {
  store.runTransaction(() => {
    store.outbox.enqueueReplays(checkpoint);
    // After two restores the server can also hold older commits that this phone never received.
    store.syncCursors.resetCursors();
    saveCheckpoint(store, checkpoint);
  });
}

/** If `store` holds an account that the server has lost, queues all of it for the new `userId`. */
export function adoptStore(store: LocalStore, userId: string): void {
  store.runTransaction(() => {
    if (store.replaceUserId(userId)) rewindToCheckpoint(store, 0);
  });
}

export async function recoverFromRestore(
  { store, api }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const query = { maxRevision: getCheckpoint(store) };
  const { checkpoint } = await api.call(findCheckpointEndpoint, { query }, { signal });
  rewindToCheckpoint(store, checkpoint);
}
