import {
  LANDMARK_INDEX,
  type BodySide,
  type Landmark,
  type PoseFrame,
  type WorldLandmark,
} from '../landmarks/pose-frame';
import { estimatePixelsPerMetre } from './image-geometry';
import type { Measure } from './measures';

const { leftShoulder, rightShoulder, leftHip, rightHip } = LANDMARK_INDEX;
const TORSO_INDICES = [leftShoulder, rightShoulder, leftHip, rightHip];

/** The pose in one frame. It computes each measure once, however many counters read it. */
export class Body {
  private readonly values = { left: new Map<Measure, number>(), right: new Map<Measure, number>() };

  constructor(
    readonly timestampMs: number,
    readonly landmarks: readonly Landmark[],
    private readonly points: readonly WorldLandmark[],
  ) {}

  getValue(measure: Measure, side: BodySide): number {
    let value = this.values[side].get(measure);
    if (value === undefined) {
      value = measure(this.points, side);
      this.values[side].set(measure, value);
    }
    return value;
  }
}

function computeTorsoY(points: readonly (Landmark | WorldLandmark)[]): number {
  let sum = 0;
  for (const index of TORSO_INDICES) sum += points[index]?.[1] ?? NaN;
  return sum / TORSO_INDICES.length;
}

/**
 * Returns a function that converts consecutive frames to bodies, or to null for a frame without a
 * pose. World landmarks are relative to the hips, so it adds the torso's vertical travel in the
 * image to them.
 */
export function createBodyTracker() {
  let previousYPixels: number | null = null;
  let travelM = 0;

  return function trackBody(frame: PoseFrame): Body | null {
    const { landmarks, worldLandmarks, timestampMs } = frame;
    if (landmarks === null || worldLandmarks === null) return null;
    const yPixels = computeTorsoY(landmarks) * frame.height;
    const stepM = (yPixels - (previousYPixels ?? yPixels)) / estimatePixelsPerMetre(frame);
    if (!Number.isFinite(stepM)) return null;
    previousYPixels = yPixels;
    travelM += stepM;

    const offsetM = travelM - computeTorsoY(worldLandmarks);
    const points = worldLandmarks.map((point): WorldLandmark => [
      point[0],
      point[1] + offsetM,
      point[2],
    ]);
    return new Body(timestampMs, landmarks, points);
  };
}
