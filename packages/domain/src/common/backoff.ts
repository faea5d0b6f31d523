export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/**
 * Returns the delay before the next attempt: it doubles with each failure up to `maxDelayMs`,
 * and `randomFraction` (0 to 1) selects a value in its upper half.
 */
export function computeBackoffDelayMs(
  policy: BackoffPolicy,
  failureCount: number,
  randomFraction: number,
): number {
  const delayMs = Math.min(policy.maxDelayMs, policy.initialDelayMs * 2 ** (failureCount - 1));
  return Math.round((delayMs * (1 + randomFraction)) / 2);
}
