import { type BackoffPolicy, computeBackoffDelayMs } from '../common/backoff';

/** An attempt or a connection that delivers no packet for this long has failed. */
export const PACKET_TIMEOUT_MS = 15_000;

const RECONNECT_BACKOFF: BackoffPolicy = { initialDelayMs: 1000, maxDelayMs: 15_000 };

/** Returns the delay after `failureCount` consecutive failures. Attempts never stop. */
export function computeReconnectDelayMs(failureCount: number, randomFraction: number): number {
  return computeBackoffDelayMs(RECONNECT_BACKOFF, failureCount, randomFraction);
}
