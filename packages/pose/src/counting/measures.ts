import { getOppositeSide, getPoint, type Joint } from '../landmarks/joints';
import type { BodySide, WorldLandmark } from '../landmarks/pose-frame';

/** A property of one side of the body that does not depend on which way the body faces. */
export type Measure = (points: readonly WorldLandmark[], side: BodySide) => number;

function computeDistance(first: WorldLandmark, second: WorldLandmark): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

/** Metres of `joint` above `base`. The model scales every body to an average size. */
export function measureHeight(joint: Joint, base: Joint): Measure {
  return (points, side) => getPoint(points, base, side)[1] - getPoint(points, joint, side)[1];
}

/** Metres of `joint` above an arbitrary level. Only its changes have a meaning. */
export function measureAltitude(joint: Joint): Measure {
  return (points, side) => -getPoint(points, joint, side)[1];
}

/** The sine of the elevation angle from `base` to `joint`: 1 is straight up and -1 straight down. */
export function measureElevation(joint: Joint, base: Joint): Measure {
  return (points, side) => {
    const jointPoint = getPoint(points, joint, side);
    const basePoint = getPoint(points, base, side);
    return (basePoint[1] - jointPoint[1]) / computeDistance(jointPoint, basePoint);
  };
}

/** The angle at `vertex` in degrees: 180 is straight. */
export function measureAngle(first: Joint, vertex: Joint, last: Joint): Measure {
  return (points, side) => {
    const firstPoint = getPoint(points, first, side);
    const vertexPoint = getPoint(points, vertex, side);
    const lastPoint = getPoint(points, last, side);
    const firstLength = computeDistance(firstPoint, vertexPoint);
    const lastLength = computeDistance(lastPoint, vertexPoint);
    const oppositeLength = computeDistance(firstPoint, lastPoint);
    const cosine =
      (firstLength ** 2 + lastLength ** 2 - oppositeLength ** 2) / (2 * firstLength * lastLength);
    return (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;
  };
}

export function measureDistance(first: Joint, second: Joint): Measure {
  return (points, side) =>
    computeDistance(getPoint(points, first, side), getPoint(points, second, side));
}

/** Metres from `joint` to the point between the left and the right `target`. */
export function measureDistanceToCenter(joint: Joint, target: Joint): Measure {
  return (points, side) => {
    const [left, right] = [getPoint(points, target, 'left'), getPoint(points, target, 'right')];
    return computeDistance(getPoint(points, joint, side), [
      (left[0] + right[0]) / 2,
      (left[1] + right[1]) / 2,
      (left[2] + right[2]) / 2,
    ]);
  };
}

/** Metres between the left and the right `joint`. */
export function measureSeparation(joint: Joint): Measure {
  return (points) =>
    computeDistance(getPoint(points, joint, 'left'), getPoint(points, joint, 'right'));
}

/** The larger of `measure`'s values on the two sides. */
export function measureLargerSide(measure: Measure): Measure {
  return (points) => Math.max(measure(points, 'left'), measure(points, 'right'));
}

/** The smaller of `measure`'s values on the two sides. */
export function measureSmallerSide(measure: Measure): Measure {
  return (points) => Math.min(measure(points, 'left'), measure(points, 'right'));
}

/** `measure`'s value on one side minus that on the other, but at least `min`. */
export function measureLead(measure: Measure, min = -Infinity): Measure {
  return (points, side) =>
    Math.max(min, measure(points, side) - measure(points, getOppositeSide(side)));
}

export function measureSmaller(first: Measure, second: Measure): Measure {
  return (points, side) => Math.min(first(points, side), second(points, side));
}

/** The absolute difference between `measure`'s values on the two sides. */
export function measureAsymmetry(measure: Measure): Measure {
  return (points) => Math.abs(measure(points, 'left') - measure(points, 'right'));
}

/** Metres of the hip below the straight line from the shoulder to the knee. */
export const measureHipSag: Measure = (points, side) => {
  const shoulder = getPoint(points, 'shoulder', side);
  const hip = getPoint(points, 'hip', side);
  const knee = getPoint(points, 'knee', side);
  const torsoLength = computeDistance(shoulder, hip);
  const hipFraction = torsoLength / (torsoLength + computeDistance(hip, knee));
  return hip[1] - (shoulder[1] + (knee[1] - shoulder[1]) * hipFraction);
};
