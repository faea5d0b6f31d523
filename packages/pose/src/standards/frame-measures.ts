import { elbowAngle, hipAngle, kneeAngle } from '../counting/definitions/common';
import type { Measure } from '../counting/measures';
import { getLowestVisibility, getPixel, type Joint } from '../landmarks/joints';
import { MIN_VISIBILITY, type BodySide, type PoseFrame } from '../landmarks/pose-frame';

/**
 * A property of the body in one frame. Heights come from the image, where the model is most
 * precise, and angles from the world landmarks, which a tilted camera does not change.
 */
export type FrameMeasure = (frame: PoseFrame) => number;

/** True if all of `joints` are visible on at least one side. */
export function areJointsVisible(frame: PoseFrame, joints: readonly Joint[]): boolean {
  const visibility = Math.max(
    getLowestVisibility(frame.landmarks, joints, 'left'),
    getLowestVisibility(frame.landmarks, joints, 'right'),
  );
  return frame.worldLandmarks !== null && visibility >= MIN_VISIBILITY;
}

/** The mean of `measureSide` on the two sides, weighted by the visibility of `joints`. */
export function averageSides(
  joints: readonly Joint[],
  measureSide: (frame: PoseFrame, side: BodySide) => number,
): FrameMeasure {
  return (frame) => {
    const leftWeight = getLowestVisibility(frame.landmarks, joints, 'left') + Number.EPSILON;
    const rightWeight = getLowestVisibility(frame.landmarks, joints, 'right') + Number.EPSILON;
    const sum = leftWeight * measureSide(frame, 'left') + rightWeight * measureSide(frame, 'right');
    return sum / (leftWeight + rightWeight);
  };
}

/** Pixels of `joint` above `base`. */
export function measureImageHeight(joint: Joint, base: Joint): FrameMeasure {
  return averageSides(
    [joint, base],
    (frame, side) => getPixel(frame, base, side).y - getPixel(frame, joint, side).y,
  );
}

/** Pixels between `first` and `second`. */
export function measureImageLength(first: Joint, second: Joint): FrameMeasure {
  return averageSides([first, second], (frame, side) => {
    const firstPixel = getPixel(frame, first, side);
    const secondPixel = getPixel(frame, second, side);
    return Math.hypot(firstPixel.x - secondPixel.x, firstPixel.y - secondPixel.y);
  });
}

export function measureInWorld(joints: readonly Joint[], measure: Measure): FrameMeasure {
  return averageSides(joints, (frame, side) => measure(frame.worldLandmarks ?? [], side));
}

export const measureElbowAngle = measureInWorld(['shoulder', 'elbow', 'wrist'], elbowAngle);
export const measureHipAngle = measureInWorld(['shoulder', 'hip', 'knee'], hipAngle);
export const measureKneeAngle = measureInWorld(['hip', 'knee', 'ankle'], kneeAngle);
export const measureHipOverKnee = measureImageHeight('hip', 'knee');
export const measureTorsoLength = measureImageLength('shoulder', 'hip');

/** Divides a measure in pixels by the torso's length, which removes the distance to the camera. */
export function scaleToTorso(measure: FrameMeasure): FrameMeasure {
  return (frame) => measure(frame) / measureTorsoLength(frame);
}
