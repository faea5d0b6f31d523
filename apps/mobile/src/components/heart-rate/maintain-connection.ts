import {
  computeReconnectDelayMs,
  MAX_READING_AGE_MS,
  PACKET_TIMEOUT_MS,
  parseHeartRatePacket,
} from '@fitness/domain/heart-rate';

import type { BluetoothState, HeartRateMonitorService } from '@/services/heart-rate-monitor';

export type BluetoothProblem = Exclude<BluetoothState, 'on'>;

/** `unreachable` is a device that has not responded yet; `lost` is one that has stopped. */
export type HeartRateStatus =
  'connecting' | 'unreachable' | 'lost' | 'noContact' | BluetoothProblem;

export type HeartRateReading = { status: 'live'; bpm: number } | { status: HeartRateStatus };

/** Reports the device's readings, and reconnects with backoff until the returned function is called. */
export function maintainConnection(
  monitor: HeartRateMonitorService,
  deviceId: string,
  onReading: (reading: HeartRateReading) => void,
): () => void {
  let bluetoothState: BluetoothState | undefined;
  let failureCount = 0;
  let hasResponded = false;
  let closeConnection: (() => void) | undefined;
  /** The timeout of the next packet while connected, and the next attempt otherwise. */
  let connectionTimer: ReturnType<typeof setTimeout> | undefined;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnectMonitor() {
    clearTimeout(connectionTimer);
    clearTimeout(staleTimer);
    closeConnection?.();
    closeConnection = undefined;
  }

  function handleFailure() {
    disconnectMonitor();
    failureCount += 1;
    connectionTimer = setTimeout(
      connectMonitor,
      computeReconnectDelayMs(failureCount, Math.random()),
    );
    onReading({ status: hasResponded ? 'lost' : 'unreachable' });
  }

  function restartPacketTimeout() {
    clearTimeout(connectionTimer);
    connectionTimer = setTimeout(handleFailure, PACKET_TIMEOUT_MS);
  }

  function handlePacket(packet: Uint8Array) {
    failureCount = 0;
    restartPacketTimeout();
    const measurement = parseHeartRatePacket(packet);
    if (!measurement) return;

    hasResponded = true;
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => onReading({ status: 'lost' }), MAX_READING_AGE_MS);
    onReading(
      measurement.hasContact ? { status: 'live', bpm: measurement.bpm } : { status: 'noContact' },
    );
  }

  function connectMonitor() {
    restartPacketTimeout();
    closeConnection = monitor.connectToDevice(deviceId, {
      onPacket: handlePacket,
      onDisconnect: handleFailure,
    });
  }

  const stopWatching = monitor.watchBluetoothState((state) => {
    if (state === bluetoothState) return;
    bluetoothState = state;
    disconnectMonitor();
    failureCount = 0;
    onReading({ status: state === 'on' ? 'connecting' : state });
    if (state === 'on') connectMonitor();
  });

  return () => {
    stopWatching();
    disconnectMonitor();
  };
}
