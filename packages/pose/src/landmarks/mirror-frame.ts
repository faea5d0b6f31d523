import { LANDMARK_INDEX, type PoseFrame } from './pose-frame';

function getOppositeIndex(index: number): number {
  if (index === LANDMARK_INDEX.nose) return index;
  if (index <= LANDMARK_INDEX.leftEyeOuter) return index + 3;
  if (index <= LANDMARK_INDEX.rightEyeOuter) return index - 3;
  return index % 2 === 1 ? index + 1 : index - 1;
}

function swapLandmarkSides<Point>(points: readonly Point[]): Point[] {
  return points.map((point, index) => points[getOppositeIndex(index)] ?? point);
}

/** Returns what the model reports for the mirror image: x is flipped and the sides are swapped. */
export function mirrorFrame(frame: PoseFrame): PoseFrame {
  const { landmarks, worldLandmarks } = frame;
  return {
    ...frame,
    landmarks:
      landmarks &&
      swapLandmarkSides(landmarks).map(([x, y, z, visibility]) => [1 - x, y, z, visibility]),
    worldLandmarks:
      worldLandmarks && swapLandmarkSides(worldLandmarks).map(([x, y, z]) => [-x, y, z]),
  };
}
