import type { Point } from './animation';

/** The convex hull of two circles. Every part of an illustration is made of capsules. */
export interface Capsule {
  from: Point;
  to: Point;
  fromRadius: number;
  toRadius: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the point at `distance` from `origin`; an `angle` of 0 points down and 90 forward. */
export function movePoint(origin: Point, angle: number, distance: number): Point {
  'worklet';
  const radians = angle * RADIANS_PER_DEGREE;
  return [origin[0] + Math.sin(radians) * distance, origin[1] - Math.cos(radians) * distance];
}

export function addPoints(first: Point, second: Point): Point {
  'worklet';
  return [first[0] + second[0], first[1] + second[1]];
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

/** Returns the direction from `from` to `to`, in the convention of `movePoint`. */
export function computeAngle(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to[0] - from[0], from[1] - to[1]) / RADIANS_PER_DEGREE;
}

export function createCapsule(
  from: Point,
  to: Point,
  fromRadius: number,
  toRadius?: number,
): Capsule {
  'worklet';
  return { from, to, fromRadius, toRadius: toRadius ?? fromRadius };
}

export function createCircle(center: Point, radius: number): Capsule {
  'worklet';
  return createCapsule(center, center, radius);
}

export function createPolyline(points: readonly Point[], radius: number): Capsule[] {
  'worklet';
  return points
    .slice(1)
    .map((point, index) => createCapsule(points[index] ?? point, point, radius));
}

function formatPoint(point: Point): string {
  'worklet';
  return `${point[0].toFixed(2)} ${(-point[1]).toFixed(2)}`;
}

function formatCapsule({ from, to, fromRadius, toRadius }: Capsule): string {
  'worklet';
  const axisAngle = computeAngle(from, to);
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const tangentAngle =
    length === 0 ? 90 : Math.acos((fromRadius - toRadius) / length) / RADIANS_PER_DEGREE;
  const formatOutlinePoint = (center: Point, radius: number, angle: number) =>
    formatPoint(movePoint(center, axisAngle + angle, radius));
  // Each cap is two arcs: one arc of about 180 degrees is unstable under coordinate rounding.
  const formatArc = (center: Point, radius: number, angle: number) =>
    `A${radius} ${radius} 0 0 0 ${formatOutlinePoint(center, radius, angle)}`;
  return (
    `M${formatOutlinePoint(from, fromRadius, tangentAngle)}` +
    formatArc(from, fromRadius, 180) +
    formatArc(from, fromRadius, -tangentAngle) +
    `L${formatOutlinePoint(to, toRadius, -tangentAngle)}` +
    formatArc(to, toRadius, 0) +
    formatArc(to, toRadius, tangentAngle) +
    'Z'
  );
}

/** Returns SVG path data. All outlines wind the same way, so overlaps fill once at any opacity. */
export function formatPath(capsules: readonly Capsule[]): string {
  'worklet';
  return capsules.map(formatCapsule).join('');
}
