import type { Joint, Measure } from '../measures';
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
}

/**
 * Whether the first rep counts when the set's first frame is already away from the start pose.
 * `never` suits a peak that people rest in, such as sitting, and `always` an exercise that people
 * begin from either end.
 */
export type StartAtPeak = 'never' | 'if-moving' | 'always';

export interface ExerciseDefinition {
  /** The range of motion is the mean of these terms, whose errors are partly independent. */
  signal: readonly SignalTerm[];
  /** The joints to which the confidence rule applies, on the better-visible side. */
  requiredJoints: readonly Joint[];
  /** The range of motion of the smallest rep. The adaptive threshold never goes below it. */
  minRange: number;
  /** The fraction of its range by which a rep must come back to count. Defaults to 0.55. */
  returnFraction?: number;
  /** `together` merges both sides into one signal; `separate` counts each side by itself. */
  sides: 'together' | 'separate';
  /** What tells this exercise from other movements that drive the same signal. */
  posture: {
    /** A frame that violates these is ignored. */
    always: readonly Condition[];
    atStart?: readonly Condition[];
    atPeak?: readonly Condition[];
  };
  /** The direction in which the hips cross the image on the way to the peak. */
  hipTravel?: 'up' | 'down';
  /** Shortens the filters, for an exercise with more than one cycle a second. */
  isFast?: boolean;
  /** A user who stands is asked to get on the floor. */
  isOnFloor?: boolean;
  /** Defaults to `if-moving`. */
  startAtPeak?: StartAtPeak;
  bestCameraView: CameraView;
  partialRepCue: FormCue;
  /** `cue` is given after a rep that mostly violated `condition`. */
  formRule?: { condition: Condition; cue: FormCue };
}
