import type {
  BluetoothState,
  HeartRateConnectionListener,
  HeartRateDevice,
  HeartRateMonitorService,
} from '@/services/heart-rate-monitor';

const CONTACT_DETECTED_FLAGS = 0b110;
const SIMULATION_INTERVAL_MS = 1000;

const DEFAULT_DEVICES: HeartRateDevice[] = [
  { id: 'chest-strap', name: 'Chest Strap 4F2A' },
  { id: 'armband', name: 'Armband 91C7' },
];

/** Returns a heart rate that rises from rest and then varies around zone 3. */
function simulateBpm(elapsedSec: number): number {
  return Math.round(142 - 60 * Math.exp(-elapsedSec / 25) + 12 * Math.sin(elapsedSec / 14));
}

/** Creates a fake with two devices in range. It sends no packet until a control method does. */
export function createFakeHeartRateMonitor() {
  const stateListeners = new Set<(state: BluetoothState) => void>();
  const connections = new Set<HeartRateConnectionListener>();
  let bluetoothState: BluetoothState = 'on';
  let devices = DEFAULT_DEVICES;
  let isScanFailing = false;
  let simulationTimer: ReturnType<typeof setInterval> | undefined;

  function dropConnection() {
    const droppedConnections = [...connections];
    connections.clear();
    droppedConnections.forEach((connection) => connection.onDisconnect());
  }

  function emitPacket(bytes: number[]) {
    connections.forEach((connection) => connection.onPacket(Uint8Array.from(bytes)));
  }

  const emitBpm = (bpm: number) => emitPacket([CONTACT_DETECTED_FLAGS, bpm]);
  const stopSimulation = () => clearInterval(simulationTimer);

  const service: HeartRateMonitorService = {
    watchBluetoothState(listener) {
      stateListeners.add(listener);
      listener(bluetoothState);
      return () => stateListeners.delete(listener);
    },
    scanForDevices(onDevice, onError) {
      if (isScanFailing) onError();
      else devices.forEach((device) => onDevice(device));
      return () => {};
    },
    connectToDevice(deviceId, listener) {
      // An attempt on a device that is out of range stays pending, as on iOS.
      if (devices.some((device) => device.id === deviceId)) connections.add(listener);
      return () => connections.delete(listener);
    },
  };

  return {
    ...service,
    emitBpm,
    emitPacket,
    dropConnection,
    stopSimulation,
    isConnected: () => connections.size > 0,
    setBluetoothState(state: BluetoothState) {
      bluetoothState = state;
      stateListeners.forEach((listener) => listener(state));
      if (state !== 'on') dropConnection();
    },
    /** Sets the devices in range; without an argument, the default two. */
    setDevicesInRange(devicesInRange = DEFAULT_DEVICES) {
      devices = devicesInRange;
    },
    setScanFailing(isFailing: boolean) {
      isScanFailing = isFailing;
    },
    /** Sends one packet a second to the connected device's listener. */
    startSimulation() {
      let elapsedSec = 0;
      stopSimulation();
      simulationTimer = setInterval(() => {
        elapsedSec = connections.size > 0 ? elapsedSec + 1 : 0;
        emitBpm(simulateBpm(elapsedSec));
      }, SIMULATION_INTERVAL_MS);
    },
  };
}
