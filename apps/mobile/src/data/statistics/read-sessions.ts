import type { Session } from '@fitness/domain/sessions';
import type { Period } from '@fitness/domain/statistics';

import type { LocalStore } from '@/data/store/local-store';

/** Lists the latest finished sessions, latest first. */
export function listRecentSessions(store: LocalStore, maxCount: number): Session[] {
  return store.list('sessions', "WHERE state = 'finished' ORDER BY started_at DESC LIMIT ?", [
    maxCount,
  ]);
}

/** Lists the latest finished sessions that started in `period`, latest first. */
export function listSessionsInPeriod(
  store: LocalStore,
  { start, end }: Period,
  maxCount: number,
): Session[] {
  return store.list(
    'sessions',
    "WHERE state = 'finished' AND started_at >= ? AND started_at < ? ORDER BY started_at DESC LIMIT ?",
    [start.toISOString(), end.toISOString(), maxCount],
  );
}
