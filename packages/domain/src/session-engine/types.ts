import type { Sport } from '../common/schemas';
import type { ExerciseReference } from '../exercises/exercise-reference';
import type { RepTally } from '../sessions/rep-tally';
import type { CameraRep, PlannedSet } from '../sessions/session';
import type { ExerciseHistory, PastSet } from '../weights/exercise-history';
import type { Load } from '../weights/load';
import type { Step, WorkoutFormat } from '../workouts/workout';

/** By exercise key. */
export type SessionHistory = Readonly<Record<string, ExerciseHistory>>;

/** Which reps of an attempt count. */
export interface AttemptRules {
  isCameraOnly: boolean;
  /** Null if every exercise counts. */
  exerciseId: string | null;
}

/** What a session starts from. It is stored as JSON, so a new field must be optional. */
export interface SessionPlan {
  sessionId: string;
  sport: Sport;
  /** Set for a competition attempt. */
  competitionId: string | null;
  attemptRules?: AttemptRules;
  /** Null for a quick session and for one that starts empty. */
  workout: { id: string; name: string; format: WorkoutFormat; levelScale: number } | null;
  /** Expanded and scaled. */
  steps: Step[];
  /** The steps as a standard workout stores them, in the order of `steps`. */
  authoredSteps?: Step[];
  /** Set for an AMRAP, which repeats `steps` until this much active time has passed. */
  capSec: number | null;
  /** Set for an EMOM. */
  intervalSec?: number;
  /** Without it, an uncounted set runs its full `targetSec`, as it does in an attempt. */
  isSelfPaced?: boolean;
  /** The camera starts a set for each exercise that it recognizes. */
  isFreeTraining?: boolean;
  isCameraOff?: boolean;
  history?: SessionHistory;
}

/** Actions that change what a set has logged or will log. */
export type LogAction =
  /** `ageMs` is the time since the rep, which the camera can report late. */
  | ({ type: 'cameraRep'; ageMs?: number } & Omit<CameraRep, 'offsetMs'>)
  /** Corrects the set in progress, or the last set during a rest. */
  | { type: 'manualRep' | 'removeRep' }
  /** `setId` defaults to the upcoming set. */
  | { type: 'setLoad'; load: Load | null; setId?: number }
  /** Logs the set with the reps and the weight that it shows, and ends it. */
  | { type: 'logSet'; setId: number }
  /** Replaces the reps and the weight that a set shows. `setId` defaults to the last set. */
  | { type: 'confirmSet'; set: PlannedSet; setId?: number }
  /** Replaces the time of a set that is measured by time: its target, or its result once it has ended. */
  | { type: 'setDuration'; setId: number; durationSec: number }
  | { type: 'setRpe'; setId: number; rpe: number | null };

/** Actions that change the list of sets. */
export type EditAction =
  /** Inserts copies of `setIds` after the set `afterSetId`. */
  | { type: 'copySets'; setIds: number[]; afterSetId: number }
  | { type: 'addSteps'; steps: Step[]; history: SessionHistory }
  | { type: 'removeSets'; setIds: number[] }
  /** A `beforeSetId` of null is the end of the list. */
  | { type: 'moveSets'; setIds: number[]; beforeSetId: number | null }
  /** Sets that have been started keep their exercise. */
  | { type: 'swapExercise'; setIds: number[]; exercise: ExerciseReference; history: SessionHistory }
  /** The user has edited one of their own exercises. Its sets keep their results. */
  | { type: 'replaceExercise'; exerciseKeys: readonly string[]; reference: ExerciseReference }
  | { type: 'setWarmUp'; setId: number; isWarmUp: boolean }
  /** A `setId` of null is the session. Blank text removes the note. */
  | { type: 'setNote'; setId: number | null; note: string };

export type FreeTrainingAction =
  /** Ends the set in progress, if any. `ageMs` is the time since the new set's first rep began. */
  | {
      type: 'startRecognizedSet';
      exercise: ExerciseReference;
      history: SessionHistory;
      ageMs: number;
    }
  | { type: 'endRecognizedSet' }
  /** `isSameStandard` is true if the camera judges both exercises by the same rules. */
  | {
      type: 'correctExercise';
      setId: number;
      exercise: ExerciseReference;
      history: SessionHistory;
      isSameStandard: boolean;
    };

/**
 * What the camera has reported of the upcoming set's pose. The set's clock stops while it is
 * `released`. `ignored` means that a plain timer runs the set.
 */
export type HoldStatus = 'unknown' | 'held' | 'released' | 'ignored';

export type SessionAction =
  | LogAction
  | EditAction
  | FreeTrainingAction
  | { type: 'setHoldStatus'; holdStatus: Exclude<HoldStatus, 'unknown'> }
  | { type: 'start' | 'tick' | 'pause' | 'resume' | 'end' }
  | { type: 'skip' | 'previous' | 'extendRest' | 'cancelAutoAdvance' | 'startTimer' }
  /** Makes a set the upcoming one. A logged set is cleared and can be logged again. */
  | { type: 'selectSet'; setId: number }
  | { type: 'setTimerMode'; isTimerMode: boolean }
  | { type: 'setCameraOff'; isCameraOff: boolean }
  | { type: 'setForeground'; isForeground: boolean };

export type SessionEvent = SessionAction & { timestampMs: number };

export interface SetResult extends RepTally {
  status: 'pending' | 'done' | 'skipped';
  /** As of when the set was last left. `SessionState.workMs` has the time of the upcoming set. */
  durationMs: number;
  /** True once the user has stated the reps, so that none are offered for confirmation. */
  isConfirmed: boolean;
}

export interface SessionSet extends SetResult {
  /** Unique in the session, and unchanged by edits. */
  id: number;
  step: Step;
  /** The step that updating the workout would store. */
  authoredStep: Step;
  /** The one weight of the set, which is shown and logged. */
  load: Load | null;
  /** True if `load` comes from the exercise's progression. */
  isLoadSuggested: boolean;
  /** What the user entered or scanned for this set. A `load` of null is "No weight". */
  entry?: { load: Load | null };
  /** The reps that the user typed before logging the set. */
  enteredRepCount?: number;
  /** True if the set was done before its exercise was swapped for another. */
  isSwappedOut?: boolean;
  lastTime: PastSet | null;
  rpe?: number;
  note?: string;
  /** The session's `activeMs` when work on the set began. */
  startActiveMs: number;
  /** The result that Previous cleared. It is restored if the set is left without a new one. */
  replacedResult?: SetResult;
}

export type SessionStatus = 'ready' | 'running' | 'paused' | 'finished' | 'discarded';

/** In `idle` no set is pending, and the session waits for another set or for its end. */
export type SessionPhase = 'work' | 'rest' | 'transition' | 'idle';

export interface SessionState {
  plan: SessionPlan;
  status: SessionStatus;
  phase: SessionPhase;
  /** True while the camera is denied or has failed. */
  isTimerMode: boolean;
  isCameraOff: boolean;
  isForeground: boolean;

  /** The timestamp of the last event. */
  clockMs: number;
  /** Null until the first countdown ends. */
  startedAtMs: number | null;
  /** Time since `startedAtMs`, pauses included. */
  elapsedMs: number;
  /** Time in sets and rests, without pauses and countdowns. */
  activeMs: number;
  /** Time left in the countdown before the start or after a pause, or 0. */
  countdownMs: number;
  /** Time of work on the upcoming set. */
  workMs: number;
  /** In the set table, the clock of a timed set waits for `startTimer`. */
  isTimerStarted: boolean;
  holdStatus: HoldStatus;
  restDurationMs: number;
  restRemainingMs: number;
  /** Time since the set began, or since its last rep or tap. */
  idleMs: number;

  /** An AMRAP appends one round at a time. */
  sets: readonly SessionSet[];
  /** The upcoming set: the one in progress, or the next one during a rest. -1 in `idle`. */
  setIndex: number;
  /** The set that ended last, or -1. */
  lastSetIndex: number;
  nextSetId: number;
  /** The set that free training has started and not yet ended. */
  recognizedSetId: number | null;
  /** The steps of an AMRAP's next round. */
  roundSteps: readonly Step[];
  history: SessionHistory;
  /** True once the list of sets differs from the plan. */
  isEdited: boolean;
  note?: string;
}
