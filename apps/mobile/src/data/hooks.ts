import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Profile } from '@fitness/domain/profile';
import type { SyncRecord, SyncTable } from '@fitness/domain/sync';

import { useAccount } from './account/account-context';
import type { LocalStore } from './store/local-store';
import { readSetting, type Setting, writeSetting } from './store/settings';

/**
 * Reads from the local database, and again whenever one of `topics` changes.
 * `read` must be stable: a module-level function or the result of `useCallback`.
 */
export function useLocalQuery<Result>(
  topics: readonly string[],
  read: (store: LocalStore) => Result,
): Result {
  const { store } = useAccount();
  const version = useSyncExternalStore(store.subscribe, () => store.getVersion(topics));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- version invalidates the stored result
  return useMemo(() => read(store), [read, store, version]);
}

export function useRecord<Table extends SyncTable>(
  table: Table,
  recordId: string,
): SyncRecord<Table> | null {
  return useLocalQuery(
    [table],
    useCallback((store) => store.get(table, recordId), [table, recordId]),
  );
}

export function useIsSynced(table: SyncTable, recordId: string): boolean {
  return useLocalQuery(
    ['outbox'],
    useCallback((store) => store.isSynced(table, recordId), [table, recordId]),
  );
}

/** `setting` must be a module-level constant. */
export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const { store } = useAccount();
  const value = useLocalQuery(
    [setting.key],
    useCallback((store) => readSetting(store, setting), [setting]),
  );
  const setValue = useCallback(
    (newValue: Value) => writeSetting(store, setting, newValue),
    [store, setting],
  );
  return [value, setValue];
}

/** Returns the signed-in user's profile. It exists on every screen after Onboarding. */
export function useProfile(): Profile {
  const { user } = useAccount();
  const profile = useRecord('profiles', user.id);
  if (profile === null) throw new Error(`no profile is stored for user ${user.id}`);
  return profile;
}
