import { LANDMARK_INDEX, type PoseFrame } from '@fitness/pose/landmarks';
import { createPreviewTransform, invertTransform, type Point } from '@fitness/pose/overlay';

export interface Reach {
  limb: 'hand' | 'foot';
  /** In the coordinates of the camera view. */
  point: Point;
}

const LIMB_PARTS = {
  hand: { root: 'Shoulder', middle: 'Elbow', tips: ['Wrist', 'Pinky', 'Index', 'Thumb'] },
  foot: { root: 'Hip', middle: 'Knee', tips: ['Ankle', 'Heel', 'Toe'] },
} as const;

/** Moves the nearer hand or foot to a point. `frame` must have the size of the view. */
export function applyReach(frame: PoseFrame, { limb, point }: Reach): PoseFrame {
  if (frame.landmarks === null) return frame;
  const landmarks = [...frame.landmarks];
  const moveLandmark = (name: keyof typeof LANDMARK_INDEX, x: number, y: number) => {
    landmarks[LANDMARK_INDEX[name]] = [x, y, 0, 1];
  };

  const target = invertTransform(createPreviewTransform(frame, frame), point.x, point.y);
  const side = target.x > 0.5 ? 'left' : 'right';
  const { root, middle, tips } = LIMB_PARTS[limb];
  const [rootX, rootY] = landmarks[LANDMARK_INDEX[`${side}${root}`]]!;
  moveLandmark(`${side}${middle}`, (rootX + target.x) / 2, (rootY + target.y) / 2);
  for (const tip of tips) moveLandmark(`${side}${tip}`, target.x, target.y);
  return { ...frame, landmarks };
}
