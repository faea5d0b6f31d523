import { useEffect, useState } from 'react';

import type { BluetoothState, HeartRateDevice } from '@/services/heart-rate-monitor';
import { useServices } from '@/services/services-context';

const SCAN_DURATION_MS = 30_000;

/** Scans once, as soon as Bluetooth is available. Remount the caller to scan again. */
export function useDeviceScan() {
  const { heartRateMonitor } = useServices();
  const [bluetoothState, setBluetoothState] = useState<BluetoothState | null>(null);
  const [status, setStatus] = useState<'scanning' | 'finished' | 'failed'>('scanning');
  const [devices, setDevices] = useState<HeartRateDevice[]>([]);

  useEffect(() => heartRateMonitor.watchBluetoothState(setBluetoothState), [heartRateMonitor]);

  useEffect(() => {
    if (bluetoothState !== 'on' || status !== 'scanning') return;
    const addDevice = (device: HeartRateDevice) =>
      setDevices((knownDevices) =>
        knownDevices.some(({ id }) => id === device.id) ? knownDevices : [...knownDevices, device],
      );
    const stopScan = heartRateMonitor.scanForDevices(addDevice, () => setStatus('failed'));
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [heartRateMonitor, bluetoothState, status]);

  return { bluetoothState, status, devices };
}
