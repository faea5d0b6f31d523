import { createBackendAnalyser } from '@/data/api/backend-analyser';
import { createHttpTransport } from '@/data/api/http-transport';
import type { Services } from '@/services/services';
import { createFakeAudio } from '../fakes/audio';
import { createFakeCalendar } from '../fakes/calendar';
import { createFakeCamera, type FakeCameraOptions } from '../fakes/camera';
import { createFakeClock } from '../fakes/clock';
import { FakeDatePicker } from '../fakes/date-picker';
import { createFakeDevice } from '../fakes/device';
import { createFakeDialogs } from '../fakes/dialogs';
import { createFakeHaptics } from '../fakes/haptics';
import { createFakeHeartRateMonitor } from '../fakes/heart-rate-monitor';
import { createFakeLifecycle } from '../fakes/lifecycle';
import { createFakeLocation } from '../fakes/location';
import { createFakeNetwork, routeThroughNetwork } from '../fakes/network';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakeSpeech } from '../fakes/speech';
import { createPreviewDatabases } from './databases';
import { createPreviewFiles } from './files';
import { createPreviewMap } from './map';
import { createPreviewSecureStorage } from './secure-storage';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

/** Returns the trace that POSE_TRACE names on the development server, if any. */
async function fetchPoseTrace(apiUrl: string): Promise<FakeCameraOptions['trace']> {
  const response = await fetch(`${apiUrl}/dev/pose-trace`).catch(() => null);
  return response?.status === 200
    ? ((await response.json()) as FakeCameraOptions['trace'])
    : undefined;
}

export async function createPreviewServices(apiUrl: string) {
  const network = createFakeNetwork();
  const services = {
    audio: createFakeAudio(),
    calendar: createFakeCalendar(),
    camera: createFakeCamera({ isAutoplayEnabled: true, trace: await fetchPoseTrace(apiUrl) }),
    clock: createFakeClock(() => performance.timeOrigin + performance.now()),
    createAnalyser: createBackendAnalyser,
    databases: createPreviewDatabases(),
    DatePicker: FakeDatePicker,
    device: createFakeDevice(() => crypto.randomUUID()),
    dialogs: createFakeDialogs(),
    files: createPreviewFiles(),
    haptics: createFakeHaptics(),
    heartRateMonitor: createFakeHeartRateMonitor(),
    lifecycle: createFakeLifecycle(),
    location: createFakeLocation(),
    map: createPreviewMap(),
    network,
    notifications: createFakeNotifications(),
    secureStorage: createPreviewSecureStorage(),
    speech: createFakeSpeech(),
    transport: routeThroughNetwork(createHttpTransport(apiUrl), network),
  } satisfies Services;

  services.location.startSimulation();
  services.heartRateMonitor.startSimulation();
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return services;
}
