import { useEffect } from 'react';
import { Platform } from 'react-native';
import { type CameraOrientation, useOrientation } from 'react-native-vision-camera';

import type { UprightOrientation } from '@/services/camera';

function getUprightOrientation(deviceOrientation: CameraOrientation): UprightOrientation {
  // Most iPhones have no upside-down interface. Frames are upright by gravity all the same.
  if (deviceOrientation === 'up' || deviceOrientation === 'down') return 'portrait_up';
  // The camera library names a phone that is turned anticlockwise differently on each platform.
  const anticlockwiseOrientation = Platform.OS === 'ios' ? 'left' : 'right';
  return deviceOrientation === anticlockwiseOrientation ? 'landscape_right' : 'landscape_left';
}

/** Calls `onChange` when the accelerometer gives the phone's orientation, and when that changes. */
export function useUprightOrientation(onChange: (orientation: UprightOrientation) => void): void {
  const deviceOrientation = useOrientation('device');
  useEffect(() => {
    if (deviceOrientation !== undefined) onChange(getUprightOrientation(deviceOrientation));
  }, [deviceOrientation, onChange]);
}
