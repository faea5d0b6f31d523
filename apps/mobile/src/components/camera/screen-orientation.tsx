import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import type { UprightOrientation } from '@/services/camera';

/**
 * Rotates the enclosing screen while it is mounted. A screen that allows one orientation overrides
 * rotation lock, so the layout, sheets and keyboard are upright wherever the camera's frames are.
 */
export function ScreenOrientation({ orientation }: { orientation: UprightOrientation }) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ orientation }), [navigation, orientation]);
  useEffect(() => () => navigation.setOptions({ orientation: 'default' }), [navigation]);
  return null;
}
