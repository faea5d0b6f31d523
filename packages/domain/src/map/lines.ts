import { clampToRange } from '../common/numbers';
import type { RoutePoint } from '../sessions/recording';
import { type MapCamera, WORLD_SIZE_PX } from './camera';
import { projectToWorld, unprojectFromWorld, unwrapLongitude } from './projection';

type Line = [lng: number, lat: number][];

/** A GeoJSON geometry. Its longitudes are continuous, so they can exceed 180 degrees. */
export interface MultiLineString {
  type: 'MultiLineString';
  coordinates: Line[];
}

/** The size of a grid cell at an integer zoom. It doubles up to the next one. */
const GRID_CELL_SIZE_PX = 32;
/** On each side of the center: enough for the view and for one gesture beyond it. */
const GRID_CELL_COUNT = 48;

/** Returns one line for each segment of the route that has at least two points. */
export function createRouteGeometry(routePoints: readonly RoutePoint[]): MultiLineString {
  const referenceLng = routePoints[0]?.lng ?? 0;
  const lines: Line[] = [];
  routePoints.forEach(({ lat, lng, segmentIndex }, index) => {
    if (segmentIndex !== routePoints[index - 1]?.segmentIndex) lines.push([]);
    lines.at(-1)?.push([unwrapLongitude(lng, referenceLng), lat]);
  });
  return { type: 'MultiLineString', coordinates: lines.filter((line) => line.length >= 2) };
}

/** Returns a square grid around `camera`, whose lines keep their positions while it pans. */
export function createGridGeometry({ center, zoom }: MapCamera): MultiLineString {
  const cellSize = GRID_CELL_SIZE_PX / (WORLD_SIZE_PX * 2 ** Math.floor(zoom));
  const listPositions = (centerPosition: number) =>
    Array.from(
      { length: 2 * GRID_CELL_COUNT + 1 },
      (_, index) => (Math.round(centerPosition / cellSize) + index - GRID_CELL_COUNT) * cellSize,
    );
  const centerPoint = projectToWorld(center);
  const longitudes = listPositions(centerPoint.x).map((x) => (x - 0.5) * 360);
  const latitudes = listPositions(centerPoint.y).map(
    (y) => unprojectFromWorld({ x: 0, y: clampToRange(y, { min: 0, max: 1 }) }).lat,
  );
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  return {
    type: 'MultiLineString',
    coordinates: [
      ...longitudes.map((lng): Line => [
        [lng, south],
        [lng, north],
      ]),
      ...latitudes.map((lat): Line => [
        [west, lat],
        [east, lat],
      ]),
    ],
  };
}
