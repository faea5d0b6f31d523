import type { Joint } from '../../landmarks/joints';
import type { Measure } from '../measures';
import type { CameraView, FormCue } from '../types';

/** Maps `measure` linearly to a range of motion: 0 at `start` and 1 at `full`. */
export interface SignalTerm {
  measure: Measure;
  start: number;
  full: number;
}

export interface Condition {
  measure: Measure;
  min?: number;
  max?: number;
  /** Waives a `change` condition while this joint is hidden, as the model then guesses it. */
  ifVisible?: Joint;
}

/** Conditions on a whole cycle. */
export interface Posture {
  atStart?: readonly Condition[];
  atPeak?: readonly Condition[];
  /** Bounds on a measure's value at the peak minus its value at the start. */
  change?: readonly Condition[];
}

/**
 * Whether the first rep counts when the set's first frame is already away from the start pose.
 * `if-rising` needs part of the way out to be seen, which suits a peak that people rest in, such as
 * sitting. `always` suits an exercise that people begin from either end.
 */
export type StartAtPeak = 'if-rising' | 'if-moving' | 'always';

export interface ExerciseDefinition {
  /** The range of motion is the mean of these terms, whose errors are partly independent. */
  signal: readonly SignalTerm[];
  /** The joints to which the confidence rule applies, on the better-visible side. */
  requiredJoints: readonly Joint[];
  /** The range of motion of the smallest rep. The adaptive threshold never goes below it. */
  minRange: number;
  /** The fraction of its range by which a rep must come back to count. Defaults to 0.45. */
  returnFraction?: number;
  /** Reps after the first count at their peak, as a press does at lockout. */
  isCountedAtPeak?: boolean;
  /** `together` merges both sides into one signal; `separate` counts each side by itself. */
  sides: 'together' | 'separate';
  /** What distinguishes this exercise from other movements that drive the same signal. */
  posture: Posture & {
    /** A frame that violates these is ignored. */
    always: readonly Condition[];
  };
  /**
   * Conditions that tell a rep from a stretch, but that a real rep can violate under a tilted camera.
   * A first rep that violates them counts only once another follows.
   */
  clearPosture?: Posture;
  /** Shortens the filters, for an exercise with more than one cycle a second. */
  isFast?: boolean;
  /** Between two reps of one side. Defaults to 400. */
  minRepIntervalMs?: number;
  /** A user who stands is asked to get on the floor. */
  isOnFloor?: boolean;
  /** Defaults to `if-moving`. */
  startAtPeak?: StartAtPeak;
  bestCameraView: CameraView;
  /** Follows a movement that is too short to count. */
  partialRepCue?: FormCue;
  /** `cue` is given after a rep that mostly violated `condition`. */
  formRule?: { condition: Condition; cue: FormCue };
}
