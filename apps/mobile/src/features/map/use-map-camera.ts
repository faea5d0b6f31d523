import { useState } from 'react';

import type { Coordinates } from '@fitness/domain/common';
import type { MapCamera } from '@fitness/domain/map';

import { createCityCamera } from '../geography';

/** Tracks the camera. It moves to `origin` once, when that first becomes known. */
export function useMapCamera(origin: Coordinates | null, isViewMounted: boolean) {
  const [targetCamera, setTargetCamera] = useState(() => createCityCamera(origin));
  const [camera, setCamera] = useState(targetCamera);
  const [hasReachedOrigin, setHasReachedOrigin] = useState(origin !== null);

  function moveCamera(newCamera: MapCamera): void {
    setTargetCamera(newCamera);
    setCamera(newCamera);
    setHasReachedOrigin(true);
  }

  if (origin && !hasReachedOrigin) moveCamera(createCityCamera(origin));
  // After a failure, the next view starts where the previous one was.
  else if (!isViewMounted && targetCamera !== camera) setTargetCamera(camera);

  return {
    /** Where the map is. */
    camera,
    /** Where the app last sent the map. */
    targetCamera,
    moveCamera,
    onCameraChange: setCamera,
  };
}
