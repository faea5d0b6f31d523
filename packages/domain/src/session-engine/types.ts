import type { Sport } from '../common/schemas';
import type { RepTally } from '../sessions/rep-tally';
import type { CameraRep, PlannedSet } from '../sessions/session';
import type { Load } from '../weights/load';
import type { Step, WorkoutFormat } from '../workouts/workout';

/** What a session runs. It is plain JSON and does not change after the session is created. */
export interface SessionPlan {
  sessionId: string;
  sport: Sport;
  /** Set for a competition attempt. */
  competitionId: string | null;
  /** Null for a quick session. */
  workout: { id: string; name: string; format: WorkoutFormat; levelScale: number } | null;
  /** Expanded and scaled. The single step of a quick session has no target. */
  steps: Step[];
  /** Set for an AMRAP, which repeats `steps` until this much active time has passed. */
  capSec: number | null;
}

export type SessionAction =
  | { type: 'start' | 'tick' | 'pause' | 'resume' | 'end' }
  | { type: 'skip' | 'previous' | 'extendRest' | 'cancelAutoAdvance' }
  | ({ type: 'cameraRep' } & Omit<CameraRep, 'offsetMs'>)
  | { type: 'manualRep' | 'removeRep' }
  | { type: 'setLoad'; load: Load | null }
  | { type: 'confirmSet'; set: PlannedSet }
  | { type: 'setTimerMode'; isTimerMode: boolean };

export type SessionEvent = SessionAction & { timestampMs: number };

export interface StepProgress extends RepTally {
  activeMs: number;
  isSkipped: boolean;
  /** The values at which the current pass began. They are 0 unless a completed step is repeated. */
  passStartRepCount: number;
  passStartMs: number;
  /** Sums over the reps that the camera measured, including any that the user removed. */
  measuredRepCount: number;
  depthSum: number;
  repDurationSumMs: number;
  /** The weight that confirming the step would log: planned, or set by the user for this step. */
  expectedWeightKg: number | null;
  isSetConfirmed: boolean;
}

export type SessionStatus = 'ready' | 'running' | 'paused' | 'finished' | 'discarded';

/** A rest or a transition belongs to the step before it. */
export type SessionPhase = 'work' | 'rest' | 'transition';

export interface SessionState {
  plan: SessionPlan;
  status: SessionStatus;
  phase: SessionPhase;
  isTimerMode: boolean;

  /** The timestamp of the last event. */
  clockMs: number;
  /** Null until the first countdown ends. */
  startedAtMs: number | null;
  /** Time since `startedAtMs`, pauses included. */
  elapsedMs: number;
  /** Time in steps and rests, without pauses and countdowns. */
  activeMs: number;
  /** Time left in the countdown before the start or after a pause, or 0. */
  countdownMs: number;
  restDurationMs: number;
  restRemainingMs: number;
  /** Time since the step began, or since its last rep or tap. */
  idleMs: number;

  /** In an AMRAP it keeps increasing across rounds. */
  stepIndex: number;
  progress: StepProgress;
  /** The progress of each step when it was left, by index. `progress` supersedes its entry. */
  storedProgress: readonly StepProgress[];
  /** The current load of each exercise, and the step for which the user set it. */
  loads: Readonly<Record<string, { load: Load | null; stepIndex: number }>>;
}
