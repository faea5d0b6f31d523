import type { Coordinates } from '@fitness/domain/common';
import type { LocationFix } from '@fitness/domain/routes';

import type { LocationPermission, LocationService } from '@/services/location';
import { getCoursePosition, SAMPLE_COURSE_START } from './sample-course';

const FIX_INTERVAL_MS = 1000;
const ACCURACY_M = 5;
const SIMULATED_SPEED_MPS = 3.2;

/** Creates a fake that stands on the Riva in Split and moves only when a control method says so. */
export function createFakeLocation() {
  const watchers = new Set<(fix: LocationFix) => void>();
  let recordingListener: ((fixes: LocationFix[]) => void) | undefined;
  let permission: LocationPermission = 'undetermined';
  let position: Coordinates | null = SAMPLE_COURSE_START;
  let courseDistanceM = 0;
  let receiverClockErrorMs = 0;
  let isEnabled = true;
  let isRecording = false;
  let simulationTimer: ReturnType<typeof setInterval> | undefined;

  const createFix = (coordinates: Coordinates, timestampMs = Date.now()): LocationFix => ({
    ...coordinates,
    accuracyM: ACCURACY_M,
    timestampMs: timestampMs + receiverClockErrorMs,
  });

  function emitFixes(fixes: LocationFix[]) {
    fixes.forEach((fix) => watchers.forEach((watcher) => watcher(fix)));
    if (isRecording) recordingListener?.(fixes);
  }

  function advancePosition(distanceM: number): Coordinates {
    courseDistanceM += distanceM;
    position = getCoursePosition(courseDistanceM);
    return position;
  }

  function emitSimulatedFix() {
    if (!position) return;
    const speedMps = SIMULATED_SPEED_MPS * (1 + 0.1 * Math.sin(courseDistanceM / 300));
    emitFixes([createFix(isRecording ? advancePosition(speedMps) : position)]);
  }

  const stopSimulation = () => clearInterval(simulationTimer);
  const isAvailable = () => isEnabled && (permission === 'granted' || permission === 'approximate');

  const service: LocationService = {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission);
    },
    isEnabled: () => Promise.resolve(isEnabled),
    getCurrentPosition: () => Promise.resolve(isAvailable() ? position : null),
    watchFixes(listener) {
      watchers.add(listener);
      if (position) listener(createFix(position));
      return () => watchers.delete(listener);
    },
    setRecordingListener(listener) {
      const previousListener = recordingListener;
      recordingListener = listener;
      return () => {
        recordingListener = previousListener;
      };
    },
    startRecording() {
      if (!isAvailable()) {
        return Promise.reject(new Error(`permission=${permission}, isEnabled=${isEnabled}`));
      }
      isRecording = true;
      return Promise.resolve();
    },
    stopRecording() {
      isRecording = false;
      return Promise.resolve();
    },
  };

  return {
    ...service,
    emitFixes,
    stopSimulation,
    isRecording: () => isRecording,
    setPermission(nextPermission: LocationPermission) {
      permission = nextPermission;
    },
    setEnabled(isSwitchOn: boolean) {
      isEnabled = isSwitchOn;
    },
    /** Shifts the timestamps of later fixes against the phone's clock. */
    setReceiverClockError(errorMs: number) {
      receiverClockErrorMs = errorMs;
    },
    /** Null simulates a phone without a fix. */
    setPosition(coordinates: Coordinates | null) {
      position = coordinates;
    },
    /**
     * Delivers, in one batch, the fixes of `distanceM` along the sample course that ended just now.
     * Advance the clock by `durationSec` first.
     */
    emitTravel(distanceM: number, durationSec: number) {
      const startMs = Date.now() - durationSec * FIX_INTERVAL_MS;
      const fixes = Array.from({ length: durationSec + 1 }, (_, index) => {
        const stepM = index === 0 ? 0 : distanceM / durationSec;
        return createFix(advancePosition(stepM), startMs + index * FIX_INTERVAL_MS);
      });
      emitFixes(fixes);
    },
    /** Sends one fix a second, and runs along the sample course while a recording is on. */
    startSimulation() {
      stopSimulation();
      simulationTimer = setInterval(emitSimulatedFix, FIX_INTERVAL_MS);
    },
  };
}
