import { clampToRange } from '../common/numbers';
import type { Coordinates } from '../common/schemas';
import { projectToWorld, unprojectFromWorld, unwrapLongitude } from './projection';

export const MAP_ZOOM_RANGE = { min: 0, max: 18 };

/** The width of the world at zoom 0 in MapLibre, in screen points. */
export const WORLD_SIZE_PX = 512;

const MAX_FIT_ZOOM = 16;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** Returns the closest camera that shows all `points`, of which there is at least one. */
export function fitCamera(
  points: readonly Coordinates[],
  size: ViewSize,
  paddingPx: number,
): MapCamera {
  const referenceLng = points[0]?.lng ?? 0;
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { lat, lng } of points) {
    const { x, y } = projectToWorld({ lat, lng: unwrapLongitude(lng, referenceLng) });
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const scale = Math.min(
    Math.max(1, size.width - 2 * paddingPx) / (max.x - min.x),
    Math.max(1, size.height - 2 * paddingPx) / (max.y - min.y),
  );
  return {
    center: unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clampToRange(Math.log2(scale / WORLD_SIZE_PX), { min: 0, max: MAX_FIT_ZOOM }),
  };
}
