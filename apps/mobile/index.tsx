import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createBackendAnalyser } from './src/data/api/backend-analyser';
import { createHttpTransport } from './src/data/api/http-transport';
import { registerHeadlessRecording } from './src/features/outdoor';
import { createNativeAudio } from './src/native/audio';
import { createNativeCamera } from './src/native/camera';
import { createNativeDatabases } from './src/native/databases';
import { createNativeDatePicker } from './src/native/date-picker';
import { createNativeDevice } from './src/native/device';
import { createNativeDialogs } from './src/native/dialogs';
import { createNativeFiles } from './src/native/files';
import { createNativeHaptics } from './src/native/haptics';
import { createNativeHeartRateMonitor } from './src/native/heart-rate-monitor';
import { createNativeLifecycle } from './src/native/lifecycle';
import { createNativeLocation } from './src/native/location';
import { createNativeMap } from './src/native/map';
import { createNativeNetwork } from './src/native/network';
import { createNativeSecureStorage } from './src/native/secure-storage';
import { createNativeSpeech } from './src/native/speech';
import { App } from './src/root';
import type { Services } from './src/services/services';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API server');

const services: Services = {
  audio: createNativeAudio(),
  camera: createNativeCamera(),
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
  secureStorage: createNativeSecureStorage(),
  speech: createNativeSpeech(),
  transport: createHttpTransport(serverUrl),
};

registerHeadlessRecording(services);
void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
