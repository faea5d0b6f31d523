/** A position in the camera view, with y down. */
export interface Point {
  x: number;
  y: number;
}

export type Segment = readonly [Point, Point];

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function computeMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function computeDistanceToSegment(point: Point, [start, end]: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return computeDistance(point, start);
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return computeDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}
