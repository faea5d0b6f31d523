import { clampToRange } from '../common/numbers';
import type { Coordinates } from '../common/schemas';

/** Web Mercator is square between these latitudes. */
export const MERCATOR_LATITUDE_RANGE = { min: -85.051129, max: 85.051129 };

/** A Web Mercator position. The world spans 0 to 1 on both axes, from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** Returns the equivalent of `lng` from -180 up to, but excluding, 180. */
export function wrapLongitude(lng: number): number {
  return lng >= -180 && lng < 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Returns the equivalent of `lng` that is within 180 degrees of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

export function toLngLat({ lat, lng }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

export function toCoordinates([lng = 0, lat = 0]: readonly number[]): Coordinates {
  return { lat, lng: wrapLongitude(lng) };
}

export function projectToWorld({ lat, lng }: Coordinates): WorldPoint {
  const latitudeRad = (clampToRange(lat, MERCATOR_LATITUDE_RANGE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Coordinates {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: wrapLongitude((x - 0.5) * 360) };
}
