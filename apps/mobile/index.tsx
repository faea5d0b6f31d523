import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createBackendAnalyser } from '@/data/api/backend-analyser';
import { createHttpTransport } from '@/data/api/http-transport';
import { registerHeadlessRecording } from '@/features/training';
import { createNativeAudio } from '@/native/audio';
import { createNativeCalendar } from '@/native/calendar';
import { createNativeCamera } from '@/native/camera';
import { createNativeClock } from '@/native/clock';
import { createNativeDatabases } from '@/native/databases';
import { createNativeDatePicker } from '@/native/date-picker';
import { createNativeDevice } from '@/native/device';
import { createNativeDialogs } from '@/native/dialogs';
import { createNativeFiles } from '@/native/files';
import { createNativeHaptics } from '@/native/haptics';
import { createNativeHeartRateMonitor } from '@/native/heart-rate-monitor';
import { createNativeLifecycle } from '@/native/lifecycle';
import { createNativeLocation } from '@/native/location';
import { createNativeMap } from '@/native/map';
import { createNativeNetwork } from '@/native/network';
import { createNativeNotifications } from '@/native/notifications';
import { createNativeSecureStorage } from '@/native/secure-storage';
import { createNativeSpeech } from '@/native/speech';
import { App } from '@/root';
import type { Services } from '@/services/services';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API server');

const services: Services = {
  audio: createNativeAudio(),
  calendar: createNativeCalendar(),
  camera: createNativeCamera(),
  clock: createNativeClock(),
  createAnalyser: createBackendAnalyser,
  databases: createNativeDatabases(),
  DatePicker: createNativeDatePicker(),
  device: createNativeDevice(),
  dialogs: createNativeDialogs(),
  files: createNativeFiles(),
  haptics: createNativeHaptics(),
  heartRateMonitor: createNativeHeartRateMonitor(),
  lifecycle: createNativeLifecycle(),
  location: createNativeLocation(),
  map: createNativeMap(),
  network: createNativeNetwork(),
  notifications: createNativeNotifications(),
  secureStorage: createNativeSecureStorage(),
  speech: createNativeSpeech(),
  transport: createHttpTransport(serverUrl),
};

registerHeadlessRecording(services);
void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
