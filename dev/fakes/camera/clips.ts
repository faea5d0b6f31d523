import type { CountedExerciseId } from '@fitness/pose/counting';
import type { HoldId } from '@fitness/pose/holds';
import { MIN_VISIBILITY, type PoseFrame } from '@fitness/pose/landmarks';
import type { Size } from '@fitness/pose/overlay';

import { generateExerciseTrace, generateHoldTrace } from '../../pose-generator';

export const FRAMES_PER_SEC = 15;
export const FRAME_INTERVAL_MS = 1000 / FRAMES_PER_SEC;

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The fractions of the view that a clip's motion is fitted into. The figure stands on `bottom`. */
const STAGES = {
  exercise: { left: 0.12, top: 0.26, right: 0.88, bottom: 0.67 },
  game: { left: 0, top: 0.2, right: 1, bottom: 0.81 },
  landscape: { left: 0.28, top: 0.14, right: 0.72, bottom: 0.88 },
};
export type StageName = keyof typeof STAGES;

export interface ClipFrame {
  frame: PoseFrame;
  durationMs: number;
  /** Encloses the visible landmarks of the whole clip, in frame pixels. */
  motionBounds: Bounds;
}

function measureBounds(frames: readonly PoseFrame[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { landmarks, width, height } of frames) {
    for (const [x, y, , visibility] of landmarks ?? []) {
      if (visibility < MIN_VISIBILITY) continue;
      bounds.left = Math.min(bounds.left, x * width);
      bounds.right = Math.max(bounds.right, x * width);
      bounds.top = Math.min(bounds.top, y * height);
      bounds.bottom = Math.max(bounds.bottom, y * height);
    }
  }
  return bounds;
}

export function createClip(frames: readonly PoseFrame[]): ClipFrame[] {
  const motionBounds = measureBounds(frames);
  return frames.map((frame, index) => {
    const nextTimestampMs = frames[index + 1]?.timestampMs ?? frame.timestampMs + FRAME_INTERVAL_MS;
    return { frame, motionBounds, durationMs: nextTimestampMs - frame.timestampMs };
  });
}

export function createExerciseClip(
  exerciseId: CountedExerciseId,
  repCount: number,
  holdMs: number,
  amplitude = 1,
): ClipFrame[] {
  return createClip(
    generateExerciseTrace(exerciseId, { repCount, holdMs, amplitude, fps: FRAMES_PER_SEC }),
  );
}

/** Returns the pose at `progress` from the start pose (0) to the far end of a rep (1). */
export function createStillFrame(exerciseId: CountedExerciseId, progress: number): ClipFrame {
  const clip = createExerciseClip(exerciseId, 1, 0);
  return clip[Math.floor((progress * clip.length) / 2)]!;
}

export function createHoldFrame(holdId: HoldId): ClipFrame {
  return createClip(
    generateHoldTrace(holdId, { durationMs: FRAME_INTERVAL_MS, fps: FRAMES_PER_SEC }),
  )[0]!;
}

/** Scales and moves the pose onto a stage, as if the camera had been aimed at it. */
export function fitToView(clipFrame: ClipFrame, viewSize: Size, stageName: StageName): PoseFrame {
  const { frame, motionBounds: bounds } = clipFrame;
  const { width, height } = viewSize;
  const stage = STAGES[stageName];
  const scale = Math.min(
    ((stage.right - stage.left) * width) / (bounds.right - bounds.left),
    ((stage.bottom - stage.top) * height) / (bounds.bottom - bounds.top),
  );
  const centerX = (bounds.left + bounds.right) / 2;
  return {
    ...frame,
    width,
    height,
    landmarks:
      frame.landmarks?.map(([x, y, z, visibility]) => [
        0.5 + ((x * frame.width - centerX) * scale) / width,
        stage.bottom + ((y * frame.height - bounds.bottom) * scale) / height,
        (z * frame.width * scale) / width,
        visibility,
      ]) ?? null,
  };
}
