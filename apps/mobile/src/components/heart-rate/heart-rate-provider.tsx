import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { useSetting } from '@/data/hooks';
import { useServices } from '@/services/services-context';
import { createObservable, type Observable } from '@/utilities/emitter';
import { useRequiredContext } from '@/utilities/use-required-context';
import { type HeartRateReading, maintainConnection } from './maintain-connection';
import { PAIRED_DEVICE_SETTING } from './paired-device';

const INITIAL_READING: HeartRateReading = { status: 'connecting' };

interface SharedConnection {
  readings: Observable<HeartRateReading>;
  /** Keeps the device connected until the returned function is called. */
  retain(): () => void;
}

const ConnectionContext = createContext<SharedConnection | null>(null);

/** Holds the one connection to the paired device, which is open only while a component needs it. */
export function HeartRateProvider({ children }: { children: ReactNode }) {
  const { heartRateMonitor } = useServices();
  const [device] = useSetting(PAIRED_DEVICE_SETTING);
  const [consumerCount, setConsumerCount] = useState(0);
  const [connection] = useState<SharedConnection>(() => ({
    readings: createObservable<HeartRateReading>(INITIAL_READING),
    retain() {
      setConsumerCount((count) => count + 1);
      return () => setConsumerCount((count) => count - 1);
    },
  }));
  const deviceId = consumerCount > 0 ? device?.id : undefined;

  useEffect(() => {
    if (deviceId === undefined) return;
    const disconnect = maintainConnection(heartRateMonitor, deviceId, connection.readings.set);
    return () => {
      disconnect();
      connection.readings.set(INITIAL_READING);
    };
  }, [heartRateMonitor, deviceId, connection]);

  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

/** Keeps the paired device connected while the caller is mounted, without rendering the caller. */
export function useHeartRateConnection(): Observable<HeartRateReading> {
  const { readings, retain } = useRequiredContext(ConnectionContext, 'ConnectionContext');
  useEffect(() => retain(), [retain]);
  return readings;
}

export function useHeartRateReading(): HeartRateReading {
  const readings = useHeartRateConnection();
  return useSyncExternalStore(readings.subscribe, readings.get);
}
