import {
  createSessionState,
  reduceSession,
  type SessionEvent,
  type SessionPlan,
  type SessionState,
} from '@fitness/domain/session-engine';

import type { LocalStore } from '@/data/store/local-store';

/** Changes when a session is created, left or cleared, and not on each of its events. */
export const SESSION_LOG_TOPIC = 'session_in_progress';

export function clearSessionLog(store: LocalStore): void {
  store.runTransaction(() => {
    store.database.run('DELETE FROM session_in_progress');
    store.database.run('DELETE FROM session_events');
    store.notifyChange(SESSION_LOG_TOPIC);
  });
}

export function createSessionLog(store: LocalStore, plan: SessionPlan): void {
  store.runTransaction(() => {
    clearSessionLog(store);
    store.database.run('INSERT INTO session_in_progress (id, plan) VALUES (1, ?)', [
      JSON.stringify(plan),
    ]);
  });
}

export function appendSessionEvents(store: LocalStore, events: readonly SessionEvent[]): void {
  store.runTransaction(() => {
    for (const event of events) {
      store.database.run('INSERT INTO session_events (event) VALUES (?)', [JSON.stringify(event)]);
    }
  });
}

/** Returns the state of the session in progress as of its last event, or null if there is none. */
export function replaySessionLog({ database }: LocalStore): SessionState | null {
  const [planRow] = database.select<{ plan: string }>('SELECT plan FROM session_in_progress');
  if (planRow === undefined) return null;
  return database
    .select<{ event: string }>('SELECT event FROM session_events ORDER BY sequence_number')
    .reduce(
      (state, row) => reduceSession(state, JSON.parse(row.event) as SessionEvent),
      createSessionState(JSON.parse(planRow.plan) as SessionPlan),
    );
}
