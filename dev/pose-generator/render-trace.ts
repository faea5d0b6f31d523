import {
  type Landmark,
  type PoseFrame,
  type WorldLandmark,
  mirrorFrame,
} from '@fitness/pose/landmarks';

import { samplePose, type Keyframe } from './body-pose';
import { createRandomSource, sampleNormal } from './random';
import { createSkeleton, getMidpoint, type Anchor, type Point } from './skeleton';

export interface Occlusion {
  /** Relative to the start of the trace. */
  startMs: number;
  endMs: number;
  /** The landmarks that are hidden. Without it, nobody is detected. */
  landmarkIndices?: readonly number[];
}

export interface RenderOptions {
  seed?: number;
  fps?: number;
  /** The timestamp of the first frame. */
  startTimestampMs?: number;
  /** The standard deviation of each landmark's position error. */
  noiseM?: number;
  /** 0 faces the camera and 90 is a side view. */
  viewAngleDeg?: number;
  /** The degrees by which the camera looks up. */
  tiltDeg?: number;
  /** Values above 1 magnify the image. At 1 the whole motion fits the frame. */
  zoom?: number;
  isMirrored?: boolean;
  occlusions?: readonly Occlusion[];
}

const FRAME_SIZE = { width: 720, height: 1280 };
const CAMERA_DISTANCE_M = 3.5;
/** The fraction of the frame that the motion fills at zoom 1. */
const FILL_FRACTION = { width: 0.74, height: 0.62 };
const VISIBILITY = { seen: 0.98, hidden: 0.1 };
const HIDDEN_NOISE_M = 0.15;

/** Turns body axes into camera axes: x right, y down and z away from the camera. */
function rotateToCamera([x, y, z]: Point, viewAngleDeg: number): Point {
  const sine = Math.sin((viewAngleDeg * Math.PI) / 180);
  const cosine = Math.cos((viewAngleDeg * Math.PI) / 180);
  return [x * cosine + z * sine, -y, x * sine - z * cosine];
}

/** For a camera that looks up, higher points are further away. */
export function tiltPoint([x, y, z]: Point, tiltDeg: number): Point {
  const sine = Math.sin((tiltDeg * Math.PI) / 180);
  const cosine = Math.cos((tiltDeg * Math.PI) / 180);
  return [x, y * cosine + z * sine, z * cosine - y * sine];
}

/** Returns a pinhole projection to image fractions that centers `points` and fits them. */
function createProjection(points: readonly Point[], zoom: number): (point: Point) => Point {
  const measureAxis = (axis: 0 | 1 | 2) => {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, size: max - min };
  };
  const [xAxis, yAxis, zAxis] = [measureAxis(0), measureAxis(1), measureAxis(2)];
  const pixelsPerM =
    zoom *
    Math.min(
      (FILL_FRACTION.width * FRAME_SIZE.width) / xAxis.size,
      (FILL_FRACTION.height * FRAME_SIZE.height) / yAxis.size,
    );
  return ([x, y, z]) => {
    const scale = (pixelsPerM * CAMERA_DISTANCE_M) / (CAMERA_DISTANCE_M + z - zAxis.center);
    return [
      0.5 + ((x - xAxis.center) * scale) / FRAME_SIZE.width,
      0.5 + ((y - yAxis.center) * scale) / FRAME_SIZE.height,
      ((z - zAxis.center) * scale) / FRAME_SIZE.width,
    ];
  };
}

/** Films `keyframes` with a fixed camera in portrait orientation. */
export function renderTrace(
  keyframes: readonly Keyframe[],
  anchor: Anchor,
  options: RenderOptions = {},
): PoseFrame[] {
  const { seed = 1, fps = 30, startTimestampMs = 0, noiseM = 0.003, occlusions = [] } = options;
  const { viewAngleDeg = 0, tiltDeg = 0, zoom = 1, isMirrored = false } = options;
  const getRandom = createRandomSource(seed);
  const createPoints = (pose: Keyframe['pose']) =>
    createSkeleton(pose, anchor).map((point) =>
      tiltPoint(rotateToCamera(point, viewAngleDeg), tiltDeg),
    );
  const projectPoint = createProjection(
    keyframes.flatMap(({ pose }) => createPoints(pose)),
    zoom,
  );

  function renderFrame(timeMs: number): PoseFrame {
    const frame = { ...FRAME_SIZE, timestampMs: startTimestampMs + timeMs };
    const active = occlusions.filter(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs);
    if (active.some(({ landmarkIndices }) => landmarkIndices === undefined)) {
      return { ...frame, landmarks: null, worldLandmarks: null };
    }
    const points = createPoints(samplePose(keyframes, timeMs));
    const [hipX, hipY, hipZ] = getMidpoint(points, 'Hip');
    const landmarks: Landmark[] = [];
    const worldLandmarks: WorldLandmark[] = [];
    points.forEach((point, index) => {
      const isHidden = active.some(({ landmarkIndices }) => landmarkIndices?.includes(index));
      const addNoise = (valueM: number) =>
        valueM + sampleNormal(getRandom) * (isHidden ? HIDDEN_NOISE_M : noiseM);
      const noisyPoint: Point = [addNoise(point[0]), addNoise(point[1]), addNoise(point[2])];
      const [x, y, z] = projectPoint(noisyPoint);
      const isSeen = !isHidden && x >= 0 && x <= 1 && y >= 0 && y <= 1;
      landmarks.push([x, y, z, isSeen ? VISIBILITY.seen : VISIBILITY.hidden]);
      worldLandmarks.push([noisyPoint[0] - hipX, noisyPoint[1] - hipY, noisyPoint[2] - hipZ]);
    });
    return { ...frame, landmarks, worldLandmarks };
  }

  const durationMs = keyframes.reduce((sum, keyframe) => sum + keyframe.durationMs, 0);
  const frames = Array.from({ length: Math.ceil((durationMs * fps) / 1000) }, (_, index) =>
    renderFrame(Math.round((index * 1000) / fps)),
  );
  return isMirrored ? frames.map(mirrorFrame) : frames;
}
