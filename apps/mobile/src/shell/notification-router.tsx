import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

/** A push message comes from outside the app, so only a path within the app is opened. */
const APP_PATH_PATTERN = /^\/(?!\/)/;

/** Opens the route of a tapped notification. */
export function NotificationRouter() {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToTaps((path) => {
        if (APP_PATH_PATTERN.test(path)) router.navigate(path);
      }),
    [notifications],
  );
  return null;
}
