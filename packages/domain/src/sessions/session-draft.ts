import { z } from 'zod';

import { createIntegerSchema, createTextSchema, timestampSchema } from '../common/schemas';
import { NAME_LENGTH_RANGE, NOTE_MAX_LENGTH } from '../workouts/workout';
import { createSession } from './create-session';
import { preserveRecordedSteps } from './recorded-session';
import { MAX_STEP_RESULT_COUNT, type Session } from './session';
import { applySetDraft, createSetDraft, type SetDraft, setDraftSchema } from './set-draft';
import { setStepResults } from './update-session';

export const ENTERED_DURATION_SEC_RANGE = { min: 1, max: 7 * 24 * 3600 };
export const ENTERED_DISTANCE_M_RANGE = { min: 10, max: 2_000_000 };

export type ManualSport = 'bodyweight' | 'running' | 'cycling';

/** What the user can edit in a past session, or enters for one. Null is an empty field. */
export interface SessionDraft {
  name: string;
  startedAt: string;
  /** Absent where a route or the game fixes the duration. */
  activeSec?: number | null;
  /** Present only for a run or ride with `source` "manual". */
  distanceM?: number | null;
  /** Absent for a run, a ride and a game. */
  sets?: SetDraft[];
  note: string;
}

/** `latestStartMs` is the current time, or the session's start if a wrong clock made that later. */
export function createSessionDraftSchema(latestStartMs: number) {
  const { min, max } = ENTERED_DISTANCE_M_RANGE;
  return z.object({
    name: createTextSchema(0, NAME_LENGTH_RANGE.max),
    startedAt: timestampSchema.refine(
      (startedAt) => Date.parse(startedAt) <= latestStartMs,
      'startedAt must not be in the future',
    ),
    activeSec: createIntegerSchema(ENTERED_DURATION_SEC_RANGE).optional(),
    distanceM: z.number().min(min).max(max).optional(),
    sets: z.array(setDraftSchema).min(1).max(MAX_STEP_RESULT_COUNT).optional(),
    note: createTextSchema(0, NOTE_MAX_LENGTH),
  });
}

export function createSessionDraft(session: Session): SessionDraft {
  const { kind, activeSec, distanceM } = session;
  return {
    name: session.workoutName ?? '',
    startedAt: session.startedAt,
    note: session.note ?? '',
    ...(kind === 'workout' && { activeSec, sets: session.stepResults.map(createSetDraft) }),
    ...(kind === 'outdoor' && session.source === 'manual' && { activeSec, distanceM }),
  };
}

export function createEmptySessionDraft(sport: ManualSport, startedAt: string): SessionDraft {
  const content = sport === 'bodyweight' ? { sets: [] } : { distanceM: null };
  return { name: '', startedAt, activeSec: null, note: '', ...content };
}

function applyTimes(session: Session, draft: SessionDraft): Session {
  const { startedAt, endedAt, activeSec } = session;
  const newActiveSec = draft.activeSec ?? activeSec;
  if (draft.startedAt === startedAt && newActiveSec === activeSec) return session;
  const elapsedMs =
    newActiveSec === activeSec ? Date.parse(endedAt) - Date.parse(startedAt) : newActiveSec * 1000;
  return {
    ...session,
    recordedTimes: session.recordedTimes ?? { startedAt, endedAt, activeSec },
    startedAt: draft.startedAt,
    endedAt: new Date(Date.parse(draft.startedAt) + elapsedMs).toISOString(),
    activeSec: newActiveSec,
  };
}

/** Returns `session` with `sets`, whose `stepIndex` refers to its present `stepResults`. */
export function applySetDrafts(session: Session, sets: readonly SetDraft[]): Session {
  if (JSON.stringify(sets) === JSON.stringify(session.stepResults.map(createSetDraft)))
    return session;
  const preserved = preserveRecordedSteps(session);
  const stepResults = sets.map((set) =>
    applySetDraft(set, set.stepIndex === null ? undefined : preserved.stepResults[set.stepIndex]),
  );
  return setStepResults(preserved, stepResults);
}

/** Applies a valid `draft` to the session that it was created from. */
export function applySessionDraft(session: Session, draft: SessionDraft): Session {
  const { note, ...otherFields } = applyTimes(session, draft);
  const edited = {
    ...otherFields,
    workoutName: draft.name.trim() || null,
    distanceM: draft.distanceM ?? session.distanceM,
    ...(draft.note.trim() !== '' && { note: draft.note.trim() }),
    ...(session.source === 'imported' && { isEdited: true }),
  };
  return draft.sets ? applySetDrafts(edited, draft.sets) : edited;
}

/** Creates a session that was done without the phone from a valid `draft`. */
export function createManualSession(id: string, sport: ManualSport, draft: SessionDraft): Session {
  const { startedAt } = draft;
  const activeSec = draft.activeSec ?? 0;
  const session = createSession({
    id,
    kind: sport === 'bodyweight' ? 'workout' : 'outdoor',
    sport,
    state: 'finished',
    source: 'manual',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + activeSec * 1000).toISOString(),
    activeSec,
  });
  return applySessionDraft(session, draft);
}

/** Logs the `unconfirmedSet` of a step as what the user did. */
export function confirmSet(session: Session, stepIndex: number): Session {
  const sets = session.stepResults.map((result, index) => ({
    ...createSetDraft(result, index),
    ...(index === stepIndex && result.unconfirmedSet && { parts: [result.unconfirmedSet] }),
  }));
  return applySetDrafts(session, sets);
}
