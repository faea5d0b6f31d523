import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/services';
import type { Transport } from '@/services/transport';
import { createFakeAnalyser } from '../../dev/fakes/analyser';
import { createFakeAudio } from '../../dev/fakes/audio';
import { createFakeCalendar } from '../../dev/fakes/calendar';
import { createFakeCamera } from '../../dev/fakes/camera';
import { createFakeClock } from '../../dev/fakes/clock';
import { FakeDatePicker } from '../../dev/fakes/date-picker';
import { createFakeDevice } from '../../dev/fakes/device';
import { createFakeDialogs } from '../../dev/fakes/dialogs';
import { createFakeFiles } from '../../dev/fakes/files';
import { createFakeHaptics } from '../../dev/fakes/haptics';
import { createFakeHeartRateMonitor } from '../../dev/fakes/heart-rate-monitor';
import { createFakeLifecycle } from '../../dev/fakes/lifecycle';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeMap } from '../../dev/fakes/map';
import { createFakeNetwork, routeThroughNetwork } from '../../dev/fakes/network';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { createFakeSpeech } from '../../dev/fakes/speech';
import { createMemorySecureStorage } from '../support/memory-secure-storage';
import { createMemoryDatabases } from '../support/sqlite-databases';
import { readMonotonicMs } from './time';

export function createTestServices(transport: Transport) {
  const network = createFakeNetwork();
  const analyser = createFakeAnalyser(randomUUID);
  const services = {
    audio: createFakeAudio(),
    calendar: createFakeCalendar(),
    camera: createFakeCamera(),
    clock: createFakeClock(readMonotonicMs),
    createAnalyser: () => analyser,
    databases: createMemoryDatabases(),
    DatePicker: FakeDatePicker,
    device: createFakeDevice(randomUUID),
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    heartRateMonitor: createFakeHeartRateMonitor(),
    lifecycle: createFakeLifecycle(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network,
    notifications: createFakeNotifications(),
    secureStorage: createMemorySecureStorage(),
    speech: createFakeSpeech(),
    transport: routeThroughNetwork(transport, network),
  } satisfies Services;
  return { ...services, analyser };
}
