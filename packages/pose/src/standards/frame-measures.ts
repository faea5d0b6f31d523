import { getLandmark, measureAngle, type Joint, type Measure } from '../counting/measures';
import { MIN_VISIBILITY, type BodySide, type PoseFrame } from '../landmarks/pose-frame';

/**
 * A property of the body in one frame. Heights come from the image, where the model is most
 * precise, and angles from the world landmarks, which a tilted camera does not change.
 */
export type FrameMeasure = (frame: PoseFrame) => number;

function getVisibility({ landmarks }: PoseFrame, joints: readonly Joint[], side: BodySide): number {
  return Math.min(...joints.map((joint) => getLandmark(landmarks ?? [], joint, side)[3]));
}

/** True if all of `joints` are visible on at least one side. */
export function areJointsVisible(frame: PoseFrame, joints: readonly Joint[]): boolean {
  const visibility = Math.max(
    getVisibility(frame, joints, 'left'),
    getVisibility(frame, joints, 'right'),
  );
  return frame.worldLandmarks !== null && visibility >= MIN_VISIBILITY;
}

export function getPixel({ landmarks, width, height }: PoseFrame, joint: Joint, side: BodySide) {
  const [x, y] = getLandmark(landmarks ?? [], joint, side);
  return { x: x * width, y: y * height };
}

/** The mean of `measureSide` on the two sides, weighted by the visibility of `joints`. */
export function averageSides(
  joints: readonly Joint[],
  measureSide: (frame: PoseFrame, side: BodySide) => number,
): FrameMeasure {
  return (frame) => {
    const leftWeight = getVisibility(frame, joints, 'left') + Number.EPSILON;
    const rightWeight = getVisibility(frame, joints, 'right') + Number.EPSILON;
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

function measureJointAngle(...joints: [first: Joint, vertex: Joint, last: Joint]): FrameMeasure {
  return measureInWorld(joints, measureAngle(...joints));
}

export const measureElbowAngle = measureJointAngle('shoulder', 'elbow', 'wrist');
export const measureHipAngle = measureJointAngle('shoulder', 'hip', 'knee');
export const measureKneeAngle = measureJointAngle('hip', 'knee', 'ankle');
export const measureTorsoLength = measureImageLength('shoulder', 'hip');

/** Divides a measure in pixels by the torso's length, which removes the distance to the camera. */
export function scaleToTorso(measure: FrameMeasure): FrameMeasure {
  return (frame) => measure(frame) / measureTorsoLength(frame);
}
