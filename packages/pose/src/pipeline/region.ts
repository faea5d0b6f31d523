import type { Point } from '../overlay/frame-transform';

/** Region side divided by the distance from the hip center to the scale point above the head. */
const REGION_SIDE_RATIO = 2.5;

/** A square of the letterboxed image, in its pixels, that is cropped for a model. */
export interface Region {
  center: Point;
  side: number;
  /** Cosine and sine of the clockwise rotation, a multiple of 90°: each is -1, 0 or 1. */
  cos: number;
  sin: number;
}

/** Creates the region in which the body is closest to upright. */
export function createRegion(hipCenter: Point, scalePoint: Point): Region {
  'worklet';
  const deltaX = scalePoint.x - hipCenter.x;
  const deltaY = scalePoint.y - hipCenter.y;
  const isSideways = Math.abs(deltaX) > Math.abs(deltaY);
  return {
    center: hipCenter,
    side: REGION_SIDE_RATIO * Math.hypot(deltaX, deltaY),
    cos: isSideways ? 0 : deltaY > 0 ? -1 : 1,
    sin: isSideways ? Math.sign(deltaX) : 0,
  };
}

/** Converts coordinates that are normalised to the crop of `region` to image pixels. */
export function projectFromRegion(region: Region, cropX: number, cropY: number): Point {
  'worklet';
  const deltaX = (cropX - 0.5) * region.side;
  const deltaY = (cropY - 0.5) * region.side;
  return {
    x: region.center.x + deltaX * region.cos - deltaY * region.sin,
    y: region.center.y + deltaX * region.sin + deltaY * region.cos,
  };
}
