import type { Coordinates } from '@fitness/domain/common';
import type { MapCamera } from '@fitness/domain/map';

const WORLD_CAMERA: MapCamera = { center: { lat: 30, lng: 10 }, zoom: 1 };
const CITY_ZOOM = 12.5;

/** Returns a camera on the city around `center`, or on the world for null. */
export function createCityCamera(center: Coordinates | null): MapCamera {
  return center ? { center: { lat: center.lat, lng: center.lng }, zoom: CITY_ZOOM } : WORLD_CAMERA;
}
