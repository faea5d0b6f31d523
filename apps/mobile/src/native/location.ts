import type { LocationFix } from '@fitness/domain/routes';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationPermission, LocationService } from '@/services/location';

const RECORDING_TASK_NAME = 'record-route';
const CACHED_POSITION_MAX_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 10_000;

// In the background, Android runs JavaScript timers only while a task is pending. A task that
// lasts a few frames lets the due ones fire, among them the heart-rate monitor's reconnection.
const TASK_DURATION_MS = 50;

// Android delivers each batch as a job, and from version 16 job quotas also apply beside a
// foreground service. Only fixes in the background are batched.
const ANDROID_BATCH_INTERVAL_MS = 5000;

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let recordingListener: ((fixes: LocationFix[]) => void) | null = null;

// The system can launch the bundle for this task alone, so it must be defined at module scope.
// An error event carries no locations; the recorder treats it as a loss of signal.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
  RECORDING_TASK_NAME,
  ({ data }) => {
    if (data?.locations) recordingListener?.(data.locations.map(convertToFix));
    return new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS));
  },
);

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: Math.round(timestamp),
  };
}

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) {
    return response.status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
  }
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

async function findPosition(): Promise<Location.LocationObject | null> {
  const cachedPosition = await Location.getLastKnownPositionAsync({
    maxAge: CACHED_POSITION_MAX_AGE_MS,
  });
  if (cachedPosition) return cachedPosition;
  return Promise.race([
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
  ]);
}

export function createNativeLocation(): LocationService {
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
    isEnabled: () => Location.hasServicesEnabledAsync(),

    async getCurrentPosition() {
      const position = await findPosition().catch(() => null);
      return position && { lat: position.coords.latitude, lng: position.coords.longitude };
    },

    watchFixes(listener) {
      // A watch that cannot start reports no fixes, which callers already show as no signal.
      const pendingSubscription = Location.watchPositionAsync(FIX_OPTIONS, (position) =>
        listener(convertToFix(position)),
      ).catch(() => null);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },

    setRecordingListener(listener) {
      const previousListener = recordingListener;
      recordingListener = listener;
      return () => {
        recordingListener = previousListener;
      };
    },

    startRecording: ({ title, body }) =>
      Location.startLocationUpdatesAsync(RECORDING_TASK_NAME, {
        ...FIX_OPTIONS,
        deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
        activityType: Location.ActivityType.Fitness,
        // iOS defaults to true, and does not restart paused updates in the background.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),

    async stopRecording() {
      if (await Location.hasStartedLocationUpdatesAsync(RECORDING_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(RECORDING_TASK_NAME);
      }
    },
  };
}
