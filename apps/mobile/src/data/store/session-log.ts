import {
  createSessionState,
  reduceSession,
  type SessionEvent,
  type SessionPlan,
  type SessionState,
} from '@fitness/domain/session-engine';

import type { StoreConnection } from './connection';

/** Changes when a session is created, left or cleared, and not on each of its events. */
export const SESSION_LOG_TOPIC = 'session_in_progress';

export function createSessionLog({ database, runTransaction, notifyChange }: StoreConnection) {
  function clearSessionLog(): void {
    runTransaction(() => {
      database.run('DELETE FROM session_in_progress');
      database.run('DELETE FROM session_events');
      notifyChange(SESSION_LOG_TOPIC);
    });
  }

  function startSessionLog(plan: SessionPlan): void {
    runTransaction(() => {
      clearSessionLog();
      database.run('INSERT INTO session_in_progress (id, plan) VALUES (1, ?)', [
        JSON.stringify(plan),
      ]);
    });
  }

  function appendSessionEvents(events: readonly SessionEvent[]): void {
    runTransaction(() => {
      for (const event of events) {
        database.run('INSERT INTO session_events (event) VALUES (?)', [JSON.stringify(event)]);
      }
    });
  }

  /** Returns the state of the session in progress as of its last event, or null if there is none. */
  function replaySessionLog(): SessionState | null {
    const [planRow] = database.select<{ plan: string }>('SELECT plan FROM session_in_progress');
    if (planRow === undefined) return null;
    return database
      .select<{ event: string }>('SELECT event FROM session_events ORDER BY sequence_number')
      .reduce(
        (state, row) => reduceSession(state, JSON.parse(row.event) as SessionEvent),
        createSessionState(JSON.parse(planRow.plan) as SessionPlan),
      );
  }

  /** Notifies subscribers that no screen runs the session any more, so that they can offer to resume it. */
  function releaseSessionLog(): void {
    notifyChange(SESSION_LOG_TOPIC);
  }

  return {
    clearSessionLog,
    startSessionLog,
    appendSessionEvents,
    replaySessionLog,
    releaseSessionLog,
  };
}
