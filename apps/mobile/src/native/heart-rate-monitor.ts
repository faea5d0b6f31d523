import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, type Device, State, type Subscription } from 'react-native-ble-plx';

import type { BluetoothState, HeartRateMonitorService } from '@/services/heart-rate-monitor';

const SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';
const MEASUREMENT_UUID = '00002a37-0000-1000-8000-00805f9b34fb';
const ANDROID_12_API_LEVEL = 31;

// `Unknown` and `Resetting` are transient: another state always follows.
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

function getAndroidPermissions() {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    getAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

async function requestAndroidPermissions(): Promise<void> {
  if (await hasAndroidPermissions()) return;
  await PermissionsAndroid.requestMultiple(getAndroidPermissions());
}

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Cancelling a scan or a connection rejects when it has already ended. */
function ignoreRejection(): void {}

export function createNativeHeartRateMonitor(): HeartRateMonitorService {
  // Constructing the manager shows iOS's Bluetooth prompt, so it waits for the first use.
  let sharedManager: BleManager | undefined;
  const getManager = () => (sharedManager ??= new BleManager());

  return {
    watchBluetoothState(listener) {
      let subscriptions: Subscription[] = [];
      let isCancelled = false;

      async function reportState() {
        // Android reports `PoweredOn` without the permissions; iOS reports `Unauthorized`.
        const hasPermissions = await hasAndroidPermissions();
        const state = hasPermissions ? BLUETOOTH_STATES[await getManager().state()] : 'denied';
        if (state && !isCancelled) listener(state);
      }

      void requestAndroidPermissions().finally(() => {
        if (isCancelled) return;
        subscriptions = [
          getManager().onStateChange(() => void reportState(), true),
          // A permission that is granted in Settings causes no Bluetooth event on Android.
          AppState.addEventListener('change', () => void reportState()),
        ];
      });

      return () => {
        isCancelled = true;
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },

    scanForDevices(onDevice, onError) {
      const manager = getManager();
      const reportDevice = ({ id, name, localName }: Device) =>
        onDevice({ id, name: localName ?? name });

      // A strap that another app is connected to stops advertising; iOS lists it here instead.
      manager
        .connectedDevices([SERVICE_UUID])
        .then((devices) => devices.forEach(reportDevice), onError);
      manager
        .startDeviceScan([SERVICE_UUID], null, (_error, device) =>
          device ? reportDevice(device) : onError(),
        )
        .catch(onError);

      return () => void manager.stopDeviceScan().catch(ignoreRejection);
    },

    connectToDevice(deviceId, listener) {
      const manager = getManager();
      let subscriptions: Subscription[] = [];
      let isClosed = false;

      function closeConnection() {
        if (isClosed) return;
        isClosed = true;
        subscriptions.forEach((subscription) => subscription.remove());
        manager.cancelDeviceConnection(deviceId).catch(ignoreRejection);
      }

      function handleFailure() {
        if (isClosed) return;
        closeConnection();
        listener.onDisconnect();
      }

      async function openConnection() {
        // The caller times the attempt out; `cancelDeviceConnection` also aborts a pending one.
        const device = await manager.connectToDevice(deviceId);
        await device.discoverAllServicesAndCharacteristics();
        if (isClosed) return;
        subscriptions = [
          device.onDisconnected(handleFailure),
          device.monitorCharacteristicForService(
            SERVICE_UUID,
            MEASUREMENT_UUID,
            (error, update) => {
              if (error) handleFailure();
              else if (update?.value && !isClosed) listener.onPacket(decodeBase64(update.value));
            },
          ),
        ];
      }

      openConnection().catch(handleFailure);
      return closeConnection;
    },
  };
}
