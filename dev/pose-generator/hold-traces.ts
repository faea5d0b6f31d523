import type { HoldId } from '@fitness/pose/holds';
import type { PoseFrame } from '@fitness/pose/landmarks';

import { derivePose, STANDING_POSE, type BodyPose } from './body-pose';
import { renderTrace, type RenderOptions } from './render-trace';

const SIDE_VIEW_ANGLE_DEG = 75;
/** The generator cannot lay a body on its side, so a side plank is a standing body, rotated. */
const SIDE_PLANK_ROLL_DEG = 75;

export const HOLD_BODY_POSES: Record<HoldId, BodyPose> = {
  plank: derivePose(STANDING_POSE, {
    torsoPitch: 85,
    both: { upperArm: [0, 5], forearm: [90, 0], thigh: [-84, 2], shin: [-84, 2], foot: [5, 0] },
  }),
  'high-plank': derivePose(STANDING_POSE, {
    torsoPitch: 72,
    both: { upperArm: [0, 8], forearm: [0, 2], thigh: [-72, 2], shin: [-72, 2], foot: [5, 0] },
  }),
  'side-plank': derivePose(STANDING_POSE, {
    both: { thigh: [0, -4], shin: [0, -4] },
    left: { upperArm: [0, 75], forearm: [90, 0] },
  }),
  'wall-sit': derivePose(STANDING_POSE, { both: { thigh: [85, 6], shin: [0, 0] } }),
};

/** Rotates the image and the world landmarks clockwise about their centers. */
function rollFrame(frame: PoseFrame, angleDeg: number): PoseFrame {
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const rotatePoint = (x: number, y: number) =>
    [x * cosine - y * sine, x * sine + y * cosine] as const;
  const { width, height, landmarks, worldLandmarks } = frame;
  return {
    ...frame,
    landmarks:
      landmarks?.map(([x, y, z, visibility]) => {
        const [pixelX, pixelY] = rotatePoint((x - 0.5) * width, (y - 0.5) * height);
        return [0.5 + pixelX / width, 0.5 + pixelY / height, z, visibility];
      }) ?? null,
    worldLandmarks: worldLandmarks?.map(([x, y, z]) => [...rotatePoint(x, y), z]) ?? null,
  };
}

/** Generates a person who holds the pose of `holdId` for `durationMs`. */
export function generateHoldTrace(
  holdId: HoldId,
  { durationMs, ...options }: RenderOptions & { durationMs: number },
): PoseFrame[] {
  const keyframes = [{ pose: HOLD_BODY_POSES[holdId], durationMs }];
  return holdId === 'side-plank'
    ? renderTrace(keyframes, 'hips', { zoom: 0.7, ...options }).map((frame) =>
        rollFrame(frame, SIDE_PLANK_ROLL_DEG),
      )
    : renderTrace(keyframes, 'hips', { viewAngleDeg: SIDE_VIEW_ANGLE_DEG, ...options });
}
