import type { BodySide, PoseFrame } from '../landmarks/pose-frame';

export type CameraView = 'front' | 'side';

/** Guidance for the user. Counting continues while the exercise's required joints are visible. */
export type FramingStatus =
  'ok' | 'step-into-view' | 'too-close' | 'feet-out-of-view' | 'hands-out-of-view' | 'get-on-floor';

export type FormCue = 'go-lower' | 'go-higher' | 'lift-hips';

export interface Rep {
  /** The timestamp of the frame that completed the rep. A set's first rep can be reported later. */
  timestampMs: number;
  durationMs: number;
  /** From 0 to 1, where 1 is the exercise's full range of motion. */
  depth: number;
  side: BodySide | 'both';
}

export interface RepCounterUpdate {
  /** The rep that this frame completed or confirmed. */
  rep: Rep | null;
  /** From 0 at the start pose to 1 at the exercise's full range. */
  rangeOfMotion: number;
  /** The `rangeOfMotion` that a rep must reach to count. */
  threshold: number;
  framing: FramingStatus;
  /** Set on a single frame, and rate-limited. */
  cue: FormCue | null;
}

/** Holds the state of one set. Create a new counter for each step and after a pause. */
export interface RepCounter {
  update(frame: PoseFrame): RepCounterUpdate;
}
