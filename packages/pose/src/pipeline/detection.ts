import type { Point } from '../overlay/frame-transform';
import { createRegion, type Region } from './region';
import {
  ANCHOR_COUNT,
  computeSigmoid,
  DETECTOR_INPUT_SIDE,
  type DetectorOutput,
  IMAGE_SIDE,
  VALUES_PER_BOX,
} from './tensors';

/** The logit of a score of 0.5. */
const MIN_LOGIT = 0;
const MIN_OVERLAP = 0.3;
const ANCHOR_LAYERS = [
  { gridSide: 28, anchorsPerCell: 2 },
  { gridSide: 14, anchorsPerCell: 2 },
  { gridSide: 7, anchorsPerCell: 6 },
];

/** A face box with the two keypoints that locate the body, in image pixels. */
interface Detection {
  score: number;
  center: Point;
  width: number;
  height: number;
  hipCenter: Point;
  scalePoint: Point;
}

/** Returns the center of the anchor's grid cell, in image pixels. */
function getAnchor(anchorIndex: number): Point {
  'worklet';
  let indexInLayer = anchorIndex;
  for (const { gridSide, anchorsPerCell } of ANCHOR_LAYERS) {
    const cellIndex = Math.floor(indexInLayer / anchorsPerCell);
    if (cellIndex < gridSide * gridSide) {
      const cellSide = IMAGE_SIDE / gridSide;
      return {
        x: ((cellIndex % gridSide) + 0.5) * cellSide,
        y: (Math.floor(cellIndex / gridSide) + 0.5) * cellSide,
      };
    }
    indexInLayer -= gridSide * gridSide * anchorsPerCell;
  }
  throw new Error(`anchorIndex ${anchorIndex} is out of range for ${ANCHOR_COUNT} anchors`);
}

function decodeDetection({ boxes, logits }: DetectorOutput, anchorIndex: number): Detection {
  'worklet';
  const anchor = getAnchor(anchorIndex);
  const readLength = (valueIndex: number) =>
    (boxes[anchorIndex * VALUES_PER_BOX + valueIndex]! * IMAGE_SIDE) / DETECTOR_INPUT_SIDE;
  const readPoint = (valueIndex: number) => ({
    x: anchor.x + readLength(valueIndex),
    y: anchor.y + readLength(valueIndex + 1),
  });
  return {
    score: computeSigmoid(logits[anchorIndex]!),
    center: readPoint(0),
    width: readLength(2),
    height: readLength(3),
    hipCenter: readPoint(4),
    scalePoint: readPoint(6),
  };
}

function computeSharedLength(centerDistance: number, first: number, second: number): number {
  'worklet';
  return Math.max(0, Math.min(first, second, (first + second) / 2 - Math.abs(centerDistance)));
}

function computeIntersectionOverUnion(first: Detection, second: Detection): number {
  'worklet';
  const intersection =
    computeSharedLength(first.center.x - second.center.x, first.width, second.width) *
    computeSharedLength(first.center.y - second.center.y, first.height, second.height);
  return intersection / (first.width * first.height + second.width * second.height - intersection);
}

function averageKeypoint(cluster: Detection[], keypoint: 'hipCenter' | 'scalePoint'): Point {
  'worklet';
  const sum = { x: 0, y: 0, score: 0 };
  for (const detection of cluster) {
    sum.x += detection[keypoint].x * detection.score;
    sum.y += detection[keypoint].y * detection.score;
    sum.score += detection.score;
  }
  return { x: sum.x / sum.score, y: sum.y / sum.score };
}

/**
 * Returns the region of the most confident person, or null if there is none. This is the first
 * round of weighted non-maximum suppression, which suffices because one person is tracked.
 */
export function decodeRegion(output: DetectorOutput): Region | null {
  'worklet';
  const detections: Detection[] = [];
  for (let anchorIndex = 0; anchorIndex < ANCHOR_COUNT; anchorIndex++) {
    if (output.logits[anchorIndex]! >= MIN_LOGIT) {
      detections.push(decodeDetection(output, anchorIndex));
    }
  }
  if (detections.length === 0) return null;

  const best = detections.reduce((first, second) => (second.score > first.score ? second : first));
  const cluster = detections.filter(
    (detection) =>
      detection === best || computeIntersectionOverUnion(best, detection) > MIN_OVERLAP,
  );
  return createRegion(
    averageKeypoint(cluster, 'hipCenter'),
    averageKeypoint(cluster, 'scalePoint'),
  );
}
