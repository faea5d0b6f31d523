import { useCallback, useEffect } from 'react';

import { limitHeartRateSamples, summarizeHeartRate } from '@fitness/domain/heart-rate';
import type { RoutePoint, Session } from '@fitness/domain/sessions';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { useHeartRateConnection } from './heart-rate-provider';

/**
 * Keeps the paired device connected, and stores each reading at once while `target` is not null.
 * `getTimestampMs` is the session's clock. Pass null before the start and during a pause.
 */
export function useRecordHeartRate(
  target: { sessionId: string; startedAtMs: number; getTimestampMs: () => number } | null,
): void {
  const { store } = useAccount();
  const readings = useHeartRateConnection();
  const { sessionId, startedAtMs, getTimestampMs } = target ?? {};

  useEffect(() => {
    if (sessionId === undefined || startedAtMs === undefined || !getTimestampMs) return;
    return readings.subscribe((reading) => {
      const offsetMs = Math.round(getTimestampMs() - startedAtMs);
      if (reading.status !== 'live' || offsetMs < 0) return;
      try {
        store.heartRateSamples.insertSample(sessionId, { offsetMs, bpm: reading.bpm });
      } catch (error) {
        // An error that reaches the Bluetooth callback would crash the app in mid-session.
        console.warn(`failed to store the heart-rate sample at offsetMs ${offsetMs}`, error);
      }
    });
  }, [readings, store, sessionId, startedAtMs, getTimestampMs]);
}

/** Returns the function that saves an ended session together with its heart rate and route. */
export function useSaveRecordedSession(): (session: Session, routePoints?: RoutePoint[]) => void {
  const { store } = useAccount();
  const { maxHeartRateBpm } = useProfile();

  return useCallback(
    (session, routePoints = []) =>
      store.runTransaction(() => {
        const samples = store.heartRateSamples.listSamples(session.id);
        store.save('sessions', { ...session, ...summarizeHeartRate(samples, maxHeartRateBpm) });
        if (samples.length > 0 || routePoints.length > 0) {
          const heartRateSamples = limitHeartRateSamples(samples);
          store.save('recordings', { id: session.id, heartRateSamples, routePoints });
        }
        store.heartRateSamples.deleteSamples(session.id);
      }),
    [store, maxHeartRateBpm],
  );
}
