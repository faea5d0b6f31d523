import { createFakeHeartRateMonitor } from '../../../../../dev/fakes/heart-rate-monitor';
import { type HeartRateReading, maintainConnection } from './maintain-connection';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => jest.restoreAllMocks());

function connectStrap(monitor = createFakeHeartRateMonitor()) {
  const readings: HeartRateReading[] = [];
  const disconnect = maintainConnection(monitor, 'chest-strap', (reading) =>
    readings.push(reading),
  );
  return { monitor, disconnect, getReading: () => readings.at(-1) };
}

/** Drops the connection and returns the time until the next attempt. */
function measureReconnectDelayMs(monitor: ReturnType<typeof createFakeHeartRateMonitor>): number {
  const droppedAtMs = Date.now();
  monitor.dropConnection();
  while (!monitor.isConnected()) jest.advanceTimersToNextTimer();
  return Date.now() - droppedAtMs;
}

it('keeps the previous reading when a packet is invalid', () => {
  const { monitor, getReading } = connectStrap();
  monitor.emitBpm(120);
  monitor.emitBpm(250);
  expect(getReading()).toEqual({ status: 'live', bpm: 120 });
});

it('reports a strap without skin contact', () => {
  const { monitor, getReading } = connectStrap();
  monitor.emitPacket([0b100, 0]);
  expect(getReading()).toEqual({ status: 'noContact' });
});

it('reports a reading as lost after 5 s', () => {
  const { monitor, getReading } = connectStrap();
  monitor.emitBpm(120);
  jest.advanceTimersByTime(5000);
  expect(getReading()).toEqual({ status: 'lost' });
});

it('doubles the delay after each failed attempt', () => {
  const { monitor } = connectStrap();
  expect([1, 2, 3].map(() => measureReconnectDelayMs(monitor))).toEqual([1000, 2000, 4000]);
});

it('resets the delay once a packet arrives', () => {
  const { monitor } = connectStrap();
  measureReconnectDelayMs(monitor);
  monitor.emitBpm(120);
  expect(measureReconnectDelayMs(monitor)).toBe(1000);
});

it('reports a device that never responds as unreachable', () => {
  const { getReading } = connectStrap();
  jest.advanceTimersByTime(15_000);
  expect(getReading()).toEqual({ status: 'unreachable' });
});

it('connects to a device that comes into range later', () => {
  const monitor = createFakeHeartRateMonitor();
  monitor.setDevicesInRange([]);
  connectStrap(monitor);
  monitor.setDevicesInRange();
  jest.advanceTimersByTime(16_000);
  expect(monitor.isConnected()).toBe(true);
});

it('makes no attempt while Bluetooth is off', () => {
  const { monitor } = connectStrap();
  monitor.setBluetoothState('off');
  expect(jest.getTimerCount()).toBe(0);
});

it('connects at once when Bluetooth is turned on', () => {
  const { monitor } = connectStrap();
  monitor.setBluetoothState('off');
  monitor.setBluetoothState('on');
  expect(monitor.isConnected()).toBe(true);
});

it('cancels a pending reconnection when it is stopped', () => {
  const { monitor, disconnect } = connectStrap();
  monitor.dropConnection();
  disconnect();
  jest.advanceTimersByTime(2000);
  expect(monitor.isConnected()).toBe(false);
});
