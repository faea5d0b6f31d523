import type { Coordinates } from '@fitness/domain/common';
import {
  type MapCamera,
  projectToWorld,
  unwrapLongitude,
  type ViewSize,
  WORLD_SIZE_PX,
} from '@fitness/domain/map';

/** Returns the position of `coordinates` in a view of `size`, on the nearest copy of the world. */
export function projectToView(coordinates: Coordinates, camera: MapCamera, size: ViewSize) {
  const scale = WORLD_SIZE_PX * 2 ** camera.zoom;
  const center = projectToWorld(camera.center);
  const lng = unwrapLongitude(coordinates.lng, camera.center.lng);
  const point = projectToWorld({ lat: coordinates.lat, lng });
  return {
    x: size.width / 2 + (point.x - center.x) * scale,
    y: size.height / 2 + (point.y - center.y) * scale,
  };
}
