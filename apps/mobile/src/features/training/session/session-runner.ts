import {
  getSessionView,
  reduceSession,
  type SessionAction,
  type SessionEvent,
  type SessionView,
} from '@fitness/domain/session-engine';

import type { LocalStore } from '@/data/store/local-store';
import { openSessionClock } from '@/features/training/session-clock';
import type { Clock } from '@/services/clock';
import { createEmitter } from '@/utilities/emitter';

export const TICK_INTERVAL_MS = 100;

export interface ViewChange<View = SessionView> {
  previousView: View;
  view: View;
}

function isSameView(first: SessionView, second: SessionView): boolean {
  const fields = Object.keys(first) as (keyof SessionView)[];
  return fields.every((field) => first[field] === second[field]);
}

export type SessionRunner = NonNullable<ReturnType<typeof openSessionRunner>>;

/**
 * Connects the session in progress to the clock and the database, or returns null if there is none.
 * The time since its last event passed in the background, which pauses a camera set.
 */
export function openSessionRunner(store: LocalStore, clock: Clock) {
  const storedState = store.sessionLog.replaySessionLog();
  if (storedState === null) return null;

  const { getTimestampMs, saveCheckpoint } = openSessionClock(store, clock, {
    kind: 'workout',
    sessionId: storedState.plan.sessionId,
    latestTimestampMs: storedState.clockMs,
  });
  const openingEvents: SessionEvent[] = [
    { type: 'setForeground', isForeground: false, timestampMs: storedState.clockMs },
    { type: 'setForeground', isForeground: true, timestampMs: getTimestampMs() },
  ];
  const viewChanges = createEmitter<ViewChange>();
  const saveFailures = createEmitter<unknown>();
  let state = openingEvents.reduce(reduceSession, storedState);
  let view = getSessionView(state);
  let unsavedEvents = [...openingEvents];
  let isSaveFailing = false;

  /** A failed write does not stop the workout: its events are written with the next one. */
  function saveEvent(event: SessionEvent): void {
    unsavedEvents.push(event);
    try {
      store.runTransaction(() => {
        store.sessionLog.appendSessionEvents(unsavedEvents);
        saveCheckpoint();
      });
      unsavedEvents = [];
      isSaveFailing = false;
    } catch (error) {
      if (!isSaveFailing) saveFailures.emit(error);
      isSaveFailing = true;
    }
  }

  function dispatchAction(action: SessionAction): void {
    const event = { ...action, timestampMs: getTimestampMs() };
    state = reduceSession(state, event);
    const nextView = getSessionView(state);
    const hasViewChanged = !isSameView(nextView, view);
    if (action.type !== 'tick' || hasViewChanged) saveEvent(event);
    if (!hasViewChanged) return;
    const previousView = view;
    view = nextView;
    viewChanges.emit({ previousView, view });
  }

  return {
    plan: state.plan,
    dispatch: dispatchAction,
    getTimestampMs,
    getState: () => state,
    /** The result keeps its identity until something that the user can see has changed. */
    getView: () => view,
    subscribe: viewChanges.subscribe,
    subscribeToSaveFailures: saveFailures.subscribe,
  };
}
