import { useState } from 'react';

import type { Coordinates } from '@fitness/domain/common';
import type { MapCamera } from '@fitness/domain/map';

const WORLD_CAMERA: MapCamera = { center: { lat: 30, lng: 10 }, zoom: 1 };
const CITY_ZOOM = 12.5;

/** Below this zoom, the center of the map does not single out one city. */
export const MIN_LOCAL_ZOOM = 8;

/** Tracks a map's camera. It shows the world until `origin` first becomes known. */
export function useMapCamera(origin: Coordinates | null) {
  const createCamera = ({ lat, lng }: Coordinates, zoom = CITY_ZOOM) => ({
    center: { lat, lng },
    zoom,
  });
  const [targetCamera, setTargetCamera] = useState(() =>
    origin ? createCamera(origin) : WORLD_CAMERA,
  );
  const [camera, setCamera] = useState(targetCamera);
  const [hasReachedOrigin, setHasReachedOrigin] = useState(origin !== null);

  function moveCamera(center: Coordinates, zoom?: number): void {
    const newCamera = createCamera(center, zoom);
    setTargetCamera(newCamera);
    setCamera(newCamera);
    setHasReachedOrigin(true);
  }

  if (origin && !hasReachedOrigin) moveCamera(origin);

  return {
    /** Where the map is. */
    camera,
    /** Where the app last sent the map. */
    targetCamera,
    moveCamera,
    onCameraChange: setCamera,
  };
}
