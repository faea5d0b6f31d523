import type { ApiClient } from '@/data/api/api-client';
import type { Analyser } from './analyser';
import type { Audio } from './audio';
import type { Calendar } from './calendar';
import type { CameraService } from './camera';
import type { Clock } from './clock';
import type { Databases } from './databases';
import type { DatePicker } from './date-picker';
import type { Device } from './device';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { HeartRateMonitorService } from './heart-rate-monitor';
import type { Lifecycle } from './lifecycle';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { SecureStorage } from './secure-storage';
import type { Speech } from './speech';
import type { Transport } from './transport';

/** Everything outside the app's JavaScript. An entry point passes the implementations to `App`. */
export interface Services {
  audio: Audio;
  calendar: Calendar;
  camera: CameraService;
  clock: Clock;
  createAnalyser: (api: ApiClient) => Analyser;
  databases: Databases;
  DatePicker: DatePicker;
  device: Device;
  dialogs: Dialogs;
  files: Files;
  haptics: Haptics;
  heartRateMonitor: HeartRateMonitorService;
  lifecycle: Lifecycle;
  location: LocationService;
  map: MapService;
  network: Network;
  notifications: Notifications;
  secureStorage: SecureStorage;
  speech: Speech;
  transport: Transport;
}
