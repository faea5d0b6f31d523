import { z } from 'zod';

import { EARTH_RADIUS_M } from '../common/geometry';
import { clampToRange } from '../common/numbers';
import { type Coordinates, coordinatesSchema } from '../common/schemas';
import { type MapCamera, type ViewSize, WORLD_SIZE_PX } from './camera';
import { projectToWorld, unprojectFromWorld, wrapLongitude } from './projection';

const { lat: latitudeSchema, lng: longitudeSchema } = coordinatesSchema.shape;
const UNIT_RANGE = { min: 0, max: 1 };

/** A viewport is widened to multiples of this length, so that small pans share one query. */
const VIEWPORT_STEP_PX = 128;

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export const boundsSchema = z
  .object({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
  })
  .refine(({ south, north }) => south <= north, {
    path: ['south'],
    message: 'must not be greater than north',
  });
export type Bounds = z.infer<typeof boundsSchema>;

export function getLongitudeSpan({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: Bounds): Coordinates {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

/** Splits `bounds` into one or two parts, neither of which crosses the antimeridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

/** Returns bounds that contain everything that `camera` shows in a view of `size`. */
export function getViewportBounds(camera: MapCamera, size: ViewSize): Bounds {
  const scale = WORLD_SIZE_PX * 2 ** camera.zoom;
  const step = VIEWPORT_STEP_PX / (WORLD_SIZE_PX * 2 ** Math.round(camera.zoom));
  const center = projectToWorld(camera.center);
  const getExtent = (position: number, lengthPx: number) => ({
    min: Math.floor((position - lengthPx / 2 / scale) / step) * step,
    max: Math.ceil((position + lengthPx / 2 / scale) / step) * step,
  });
  const x = getExtent(center.x, size.width);
  const y = getExtent(center.y, size.height);
  const northWest = unprojectFromWorld({ x: x.min, y: clampToRange(y.min, UNIT_RANGE) });
  const southEast = unprojectFromWorld({ x: x.max, y: clampToRange(y.max, UNIT_RANGE) });
  const isWholeWidth = x.max - x.min >= 1;
  return {
    west: isWholeWidth ? -180 : northWest.lng,
    south: southEast.lat,
    east: isWholeWidth ? 180 : southEast.lng,
    north: northWest.lat,
  };
}

/** Returns the smallest bounds that contain the circle of `radiusM` around `center`. */
export function getCircleBounds(center: Coordinates, radiusM: number): Bounds {
  const radiusRad = radiusM / EARTH_RADIUS_M;
  const radiusDeg = (radiusRad * 180) / Math.PI;
  const south = Math.max(-90, center.lat - radiusDeg);
  const north = Math.min(90, center.lat + radiusDeg);
  if (south === -90 || north === 90) return { west: -180, south, east: 180, north };
  const halfSpanRad = Math.asin(Math.sin(radiusRad) / Math.cos((center.lat * Math.PI) / 180));
  const halfSpanDeg = (halfSpanRad * 180) / Math.PI;
  return {
    west: wrapLongitude(center.lng - halfSpanDeg),
    south,
    east: wrapLongitude(center.lng + halfSpanDeg),
    north,
  };
}
