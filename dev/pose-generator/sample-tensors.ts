// Synthetic model outputs, for tests and benchmarks that run without the models.

import type { Point } from '@fitness/pose/overlay';
import {
  ANCHOR_COUNT,
  LANDMARK_INPUT_SIDE,
  MODEL_LANDMARK_COUNT,
  MODEL_SHAPES,
  VALUES_PER_BOX,
  VALUES_PER_LANDMARK,
} from '@fitness/pose/pipeline';

const HIP_CENTER_INDEX = 33;
const SCALE_POINT_INDEX = 34;
const LOW_LOGIT = -20;

interface SampleDetection {
  anchorIndex: number;
  logit: number;
  /** Relative to the anchor, in pixels of the detector's input. */
  hipCenter: Point;
  scalePoint: Point;
}

interface SampleLandmarks {
  poseScore?: number;
  /** The position of every body landmark, normalised to the crop. */
  position?: Point;
}

/** The anchor of the cell at the center of the 7×7 layer, which is the center of the image. */
export const CENTER_ANCHOR_INDEX = 28 * 28 * 2 + 14 * 14 * 2 + 24 * 6;

/** An upright person whose region is the whole image. */
export const UPRIGHT_DETECTION: SampleDetection = {
  anchorIndex: CENTER_ANCHOR_INDEX,
  logit: 3,
  hipCenter: { x: 0, y: 0 },
  scalePoint: { x: 0, y: -89.6 },
};

export function createDetectorOutputs(detections: readonly SampleDetection[]): ArrayBuffer[] {
  const boxes = new Float32Array(ANCHOR_COUNT * VALUES_PER_BOX);
  const logits = new Float32Array(ANCHOR_COUNT).fill(LOW_LOGIT);
  for (const { anchorIndex, logit, hipCenter, scalePoint } of detections) {
    logits[anchorIndex] = logit;
    const values = [0, 0, 20, 20, hipCenter.x, hipCenter.y, scalePoint.x, scalePoint.y];
    boxes.set(values, anchorIndex * VALUES_PER_BOX);
  }
  return [boxes.buffer, logits.buffer];
}

/** The pose predicts the same region again, and every world landmark is (0.1, -0.5, 0). */
export function createLandmarkOutputs(sample: SampleLandmarks = {}): ArrayBuffer[] {
  const { poseScore = 0.9, position = { x: 0.5, y: 0.5 } } = sample;
  const tensors = MODEL_SHAPES.landmarks.outputs.map(
    (shape) => new Float32Array(shape.reduce((product, size) => product * size)),
  );
  const [landmarks, score, , heatmap, worldLandmarks] = tensors;
  const writeLandmark = (index: number, { x, y }: Point) =>
    landmarks!.set(
      [x * LANDMARK_INPUT_SIDE, y * LANDMARK_INPUT_SIDE, 0, 4, 4],
      index * VALUES_PER_LANDMARK,
    );

  for (let index = 0; index < MODEL_LANDMARK_COUNT; index++) {
    writeLandmark(index, position);
    worldLandmarks!.set([0.1, -0.5, 0], index * 3);
  }
  writeLandmark(HIP_CENTER_INDEX, { x: 0.5, y: 0.5 });
  writeLandmark(SCALE_POINT_INDEX, { x: 0.5, y: 0.1 });
  score!.fill(poseScore);
  heatmap!.fill(LOW_LOGIT);
  return tensors.map((tensor) => tensor.buffer);
}
