import { createCueLimiter } from '../counting/form-cue';
import { createFramingDebouncer } from '../counting/framing';
import type { FormCue, FramingStatus } from '../counting/types';
import type { PoseFrame } from '../landmarks/pose-frame';
import { areJointsVisible } from '../standards/frame-measures';
import { HOLD_POSES, type HoldId } from './hold-poses';

/** The start and the end of a hold are both reported this late, so its duration is unchanged. */
const HOLD_DELAY_MS = 600;
const SAG_DELAY_MS = 1000;

interface HoldUpdate {
  isHeld: boolean;
  framing: FramingStatus;
  /** Set on a single frame, and rate-limited. */
  cue: FormCue | null;
}

export interface HoldDetector {
  readonly holdId: HoldId;
  /** Returns null until the detector has seen enough frames to decide. */
  update(frame: PoseFrame): HoldUpdate | null;
}

/**
 * Returns a filter whose output starts as false, and changes once the input has differed from it
 * for `delayMs` longer than it has agreed. A wrong frame therefore neither causes nor cancels a change.
 */
function createDebouncer(delayMs: number) {
  let output = false;
  let disagreementMs = 0;
  let previousMs = Infinity;

  return function debounceInput(input: boolean, timestampMs: number): boolean {
    const elapsedMs = Math.max(0, timestampMs - previousMs);
    previousMs = timestampMs;
    disagreementMs = Math.max(0, disagreementMs + (input === output ? -elapsedMs : elapsedMs));
    if (disagreementMs >= delayMs) {
      output = input;
      disagreementMs = 0;
    }
    return output;
  };
}

export function createHoldDetector(holdId: HoldId): HoldDetector {
  const pose = HOLD_POSES[holdId];
  const debounceHold = createDebouncer(HOLD_DELAY_MS);
  const debounceSag = createDebouncer(SAG_DELAY_MS);
  const debounceFraming = createFramingDebouncer();
  const limitCue = createCueLimiter();
  let firstFrameMs: number | null = null;

  return {
    holdId,
    update(frame) {
      const { timestampMs } = frame;
      firstFrameMs ??= timestampMs;
      const isVisible = areJointsVisible(frame, pose.requiredJoints);
      const isInPose = isVisible && pose.isHeld(frame);
      const isSagging = debounceSag(isInPose && (pose.isSagging?.(frame) ?? false), timestampMs);
      const isHeld = debounceHold(isInPose, timestampMs);
      const framing = debounceFraming(isVisible ? 'ok' : 'step-into-view', timestampMs);
      if (timestampMs - firstFrameMs < HOLD_DELAY_MS) return null;
      return { isHeld, framing, cue: limitCue(isSagging ? 'lift-hips' : null, timestampMs) };
    },
  };
}

/** Returns the total time for which `frames` show the hold. */
export function measureHoldMs(holdId: HoldId, frames: readonly PoseFrame[]): number {
  const detector = createHoldDetector(holdId);
  let holdMs = 0;
  let heldSinceMs: number | null = null;
  for (const frame of frames) {
    if (heldSinceMs !== null) holdMs += frame.timestampMs - heldSinceMs;
    heldSinceMs = detector.update(frame)?.isHeld ? frame.timestampMs : null;
  }
  // A hold that lasts to the last frame had its start delayed, but not its end.
  return heldSinceMs === null ? holdMs : holdMs + HOLD_DELAY_MS;
}
