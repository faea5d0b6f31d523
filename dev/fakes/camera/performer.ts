import { type CountedExerciseId, isCountedExerciseId } from '@fitness/pose/counting';
import { type HoldId, isHoldId } from '@fitness/pose/holds';
import type { PoseFrame } from '@fitness/pose/landmarks';

import {
  type ClipFrame,
  createClip,
  createExerciseClip,
  createHoldFrame,
  createStillFrame,
} from './clips';

const AUTOPLAY_HOLD_MS = 150;
/** Two reps, so that an alternating exercise uses both sides. */
const AUTOPLAY_REP_COUNT = 2;

/** In a game the figure does jumping jacks, which sweep its hands and feet across the bubbles. */
function selectExercise(movementId: string | null): CountedExerciseId {
  if (movementId === null) return 'squat';
  return isCountedExerciseId(movementId) ? movementId : 'jumping-jack';
}

/** Decides what the figure in front of the fake camera does in each frame. */
export function createPerformer(isInitiallyAutoplaying: boolean, trace?: readonly PoseFrame[]) {
  const traceClip = trace && createClip(trace);
  const startFrames = new Map<CountedExerciseId | HoldId, ClipFrame>();
  let isAutoplaying = isInitiallyAutoplaying;
  let traceIndex = 0;
  let scriptedFrames: ClipFrame[] = [];
  let heldFrame: ClipFrame | null = null;
  let autoplay = { movementId: null as string | null, frames: [] as ClipFrame[] };

  function getStartFrame(movementId: string | null): ClipFrame {
    const exerciseId =
      movementId !== null && isHoldId(movementId) ? movementId : selectExercise(movementId);
    const startFrame =
      startFrames.get(exerciseId) ??
      (isHoldId(exerciseId) ? createHoldFrame(exerciseId) : createStillFrame(exerciseId, 0));
    startFrames.set(exerciseId, startFrame);
    return startFrame;
  }

  function takeAutoplayFrame(movementId: string | null): ClipFrame | undefined {
    if (traceClip !== undefined) {
      // The trace advances only while it is being counted, and rests on its last frame.
      const traceFrame = traceClip[Math.min(traceIndex, traceClip.length - 1)];
      if (movementId !== null) traceIndex += 1;
      return traceFrame;
    }
    if (movementId !== autoplay.movementId) autoplay = { movementId, frames: [] };
    if (movementId !== null && !isHoldId(movementId) && autoplay.frames.length === 0) {
      const exerciseId = selectExercise(movementId);
      autoplay.frames = createExerciseClip(exerciseId, AUTOPLAY_REP_COUNT, AUTOPLAY_HOLD_MS);
    }
    return autoplay.frames.shift();
  }

  return {
    takeFrame(movementId: string | null): ClipFrame {
      return (
        scriptedFrames.shift() ??
        heldFrame ??
        (isAutoplaying ? takeAutoplayFrame(movementId) : undefined) ??
        getStartFrame(movementId)
      );
    },
    /** Ends autoplay, plays `clip`, and then holds `finalFrame` or the movement's start pose. */
    setScript(clip: ClipFrame[], finalFrame: ClipFrame | null = null) {
      isAutoplaying = false;
      scriptedFrames = [...clip];
      heldFrame = finalFrame;
    },
  };
}
