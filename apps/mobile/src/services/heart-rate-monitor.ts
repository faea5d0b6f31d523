export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

export interface HeartRateDevice {
  id: string;
  /** Null when the device advertises no name. */
  name: string | null;
}

export interface HeartRateConnectionListener {
  /** Receives each value of the Heart Rate Measurement characteristic (0x2A37). */
  onPacket(packet: Uint8Array): void;
  /** Called at most once: when the attempt fails or the established connection drops. */
  onDisconnect(): void;
}

/** Bluetooth devices with the Heart Rate service (0x180D). Each method returns its cancellation. */
export interface HeartRateMonitorService {
  /** Requests the permission if necessary, then reports the current state and every change. */
  watchBluetoothState(listener: (state: BluetoothState) => void): () => void;
  /** May report a device repeatedly. */
  scanForDevices(onDevice: (device: HeartRateDevice) => void, onError: () => void): () => void;
  connectToDevice(deviceId: string, listener: HeartRateConnectionListener): () => void;
}
