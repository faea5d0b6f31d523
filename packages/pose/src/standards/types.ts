import type { Rep } from '../counting/types';
import type { Joint } from '../landmarks/joints';
import type { PoseFrame } from '../landmarks/pose-frame';
import type { FrameMeasure } from './frame-measures';

/** Stored with a rep, so a value never changes its meaning. */
export type InvalidReason =
  | 'hips-above-knees'
  | 'not-upright'
  | 'chest-too-high'
  | 'arms-bent'
  | 'body-bent'
  | 'knees-down'
  | 'body-not-lifted'
  | 'chin-below-bar'
  | 'back-knee-too-high'
  | 'torso-too-low'
  | 'shoulders-off-floor'
  | 'no-plank'
  | 'hands-too-low'
  | 'feet-too-close'
  | 'not-closed';

export interface JudgedRep extends Rep {
  exerciseId: string;
  /** Null for a valid rep. */
  invalidReason: InvalidReason | null;
}

/** What a rep must show to be valid. It is the same for everyone, and does not adapt. */
export interface Standard {
  /** A frame is used only if these are visible on at least one side. */
  requiredJoints: readonly Joint[];
  /** Each is tested on all frames of the rep. The first that fails names the reason. */
  requirements: readonly { reason: InvalidReason; isMet(frames: readonly PoseFrame[]): boolean }[];
  /** The counter reports a rep during its return, so a later frame must show this pose. */
  endPose: {
    reason: InvalidReason;
    /** Rises toward the end pose. When it falls again, the next rep has begun. */
    measureReturn: FrameMeasure;
    /** `recentFrames` show this rep and those just before it, from one distance. */
    createTest(recentFrames: readonly PoseFrame[]): (frame: PoseFrame) => boolean;
  };
}
