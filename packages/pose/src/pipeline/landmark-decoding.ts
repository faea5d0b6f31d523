import { type Landmark, LANDMARK_COUNT, type WorldLandmark } from '../landmarks/pose-frame';
import { type FrameTransform, invertTransform, type Point } from '../overlay/frame-transform';
import { createRegion, projectFromRegion, type Region } from './region';
import {
  computeSigmoid,
  HEATMAP_SIDE,
  LANDMARK_INPUT_SIDE,
  type LandmarkOutput,
  MODEL_LANDMARK_COUNT,
  VALUES_PER_LANDMARK,
  VALUES_PER_WORLD_LANDMARK,
} from './tensors';

const WINDOW_RADIUS = 3;
const MIN_HEATMAP_PEAK = 0.5;
const HIP_CENTER_INDEX = LANDMARK_COUNT;
const SCALE_POINT_INDEX = LANDMARK_COUNT + 1;

/**
 * Returns the landmark's position normalised to the crop: the centroid of the heatmap window around
 * the regressed position, or that position itself where the window has no peak.
 */
function refinePosition({ landmarks, heatmap }: LandmarkOutput, landmarkIndex: number): Point {
  'worklet';
  const x = landmarks[landmarkIndex * VALUES_PER_LANDMARK]! / LANDMARK_INPUT_SIDE;
  const y = landmarks[landmarkIndex * VALUES_PER_LANDMARK + 1]! / LANDMARK_INPUT_SIDE;
  if (x < 0 || x >= 1 || y < 0 || y >= 1) return { x, y };

  const centerColumn = Math.floor(x * HEATMAP_SIDE);
  const centerRow = Math.floor(y * HEATMAP_SIDE);
  const firstColumn = Math.max(0, centerColumn - WINDOW_RADIUS);
  const lastColumn = Math.min(HEATMAP_SIDE - 1, centerColumn + WINDOW_RADIUS);
  const lastRow = Math.min(HEATMAP_SIDE - 1, centerRow + WINDOW_RADIUS);
  let peak = 0;
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = Math.max(0, centerRow - WINDOW_RADIUS); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cellIndex = row * HEATMAP_SIDE + column;
      const weight = computeSigmoid(heatmap[cellIndex * MODEL_LANDMARK_COUNT + landmarkIndex]!);
      if (weight > peak) peak = weight;
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
    }
  }
  if (peak < MIN_HEATMAP_PEAK) return { x, y };
  return { x: columnSum / weightSum / HEATMAP_SIDE, y: rowSum / weightSum / HEATMAP_SIDE };
}

function decodePosition(output: LandmarkOutput, region: Region, landmarkIndex: number): Point {
  'worklet';
  const { x, y } = refinePosition(output, landmarkIndex);
  return projectFromRegion(region, x, y);
}

/** Returns the body's landmarks in the crop of `region`, normalised to the camera frame. */
export function decodeLandmarks(
  output: LandmarkOutput,
  region: Region,
  letterbox: FrameTransform,
): Landmark[] {
  'worklet';
  const depthScale = region.side / LANDMARK_INPUT_SIDE / letterbox.scaleX;
  const landmarks: Landmark[] = [];
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const position = decodePosition(output, region, index);
    const { x, y } = invertTransform(letterbox, position.x, position.y);
    const z = output.landmarks[index * VALUES_PER_LANDMARK + 2]! * depthScale;
    const visibility = computeSigmoid(output.landmarks[index * VALUES_PER_LANDMARK + 3]!);
    landmarks.push([x, y, z, visibility]);
  }
  return landmarks;
}

/** Returns the body's world landmarks, rotated from the axes of the crop to those of the frame. */
export function decodeWorldLandmarks(output: LandmarkOutput, region: Region): WorldLandmark[] {
  'worklet';
  const { cos, sin } = region;
  const worldLandmarks: WorldLandmark[] = [];
  for (let index = 0; index < LANDMARK_COUNT; index++) {
    const offset = index * VALUES_PER_WORLD_LANDMARK;
    const x = output.worldLandmarks[offset]!;
    const y = output.worldLandmarks[offset + 1]!;
    worldLandmarks.push([x * cos - y * sin, x * sin + y * cos, output.worldLandmarks[offset + 2]!]);
  }
  return worldLandmarks;
}

/** Returns the region to crop from the next frame. */
export function decodeNextRegion(output: LandmarkOutput, region: Region): Region {
  'worklet';
  return createRegion(
    decodePosition(output, region, HIP_CENTER_INDEX),
    decodePosition(output, region, SCALE_POINT_INDEX),
  );
}
