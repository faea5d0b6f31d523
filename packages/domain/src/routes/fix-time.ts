import { sumBy } from '../common/numbers';
import type { LocationFix } from './location-fix';

/** The interval at which the app requests fixes. It replaces a reported interval that cannot be true. */
const NOMINAL_INTERVAL_MS = 1000;

/** The latest fix as the receiver reported it, and the session time that it was given. */
export interface FixAnchor {
  reportedFix: LocationFix;
  timestampMs: number;
}

/** The fixes that the system delivers in one call, oldest first. */
export interface FixBatch {
  reportedFixes: readonly LocationFix[];
  /** The session time of the start or resume that switched the receiver on. */
  requestedAtMs: number;
  /** The session time of the delivery. */
  receivedAtMs: number;
  /** The phone's wall time at the delivery. */
  wallTimeMs: number;
}

function isRepeat(fix: LocationFix, previousFix: LocationFix | undefined): boolean {
  return (
    fix.timestampMs === previousFix?.timestampMs &&
    fix.lat === previousFix.lat &&
    fix.lng === previousFix.lng
  );
}

/** Returns the time from each fix's predecessor in a batch that was recorded within `windowMs`. */
function listIntervalsMs(fixes: readonly LocationFix[], windowMs: number): number[] {
  const intervalsMs = fixes.map((fix, index) => {
    const previousFix = fixes[index - 1];
    if (!previousFix) return 0;
    const intervalMs = fix.timestampMs - previousFix.timestampMs;
    return intervalMs > 0 && intervalMs <= windowMs ? intervalMs : NOMINAL_INTERVAL_MS;
  });

  // If the intervals overrun the window together, the longest one contains a forward jump.
  const longestMs = Math.max(...intervalsMs);
  if (sumBy(intervalsMs, (intervalMs) => intervalMs) > windowMs) {
    intervalsMs[intervalsMs.indexOf(longestMs)] = Math.min(longestMs, NOMINAL_INTERVAL_MS);
  }
  return intervalsMs;
}

/**
 * Returns the session times that the reported time of `fix` can mean, none after the delivery. The
 * receiver either follows the phone's wall clock or has kept its own offset since `anchor`.
 */
function listCandidateTimesMs(fix: LocationFix, batch: FixBatch, anchor: FixAnchor | null) {
  const offsetsMs = [batch.receivedAtMs - batch.wallTimeMs];
  if (anchor) offsetsMs.push(anchor.timestampMs - anchor.reportedFix.timestampMs);
  return offsetsMs
    .map((offsetMs) => fix.timestampMs + offsetMs)
    .filter((timeMs) => timeMs <= batch.receivedAtMs);
}

/**
 * Replaces the reported timestamps of a batch with session time. A receiver's clock can be off by any
 * amount and can jump, so it is accepted only if it places the batch between the previous fix and the
 * delivery. Otherwise the batch ends at its delivery. Pass the returned anchor to the next call.
 */
export function convertFixTimes(
  batch: FixBatch,
  anchor: FixAnchor | null,
): { fixes: LocationFix[]; anchor: FixAnchor | null } {
  const { requestedAtMs, receivedAtMs } = batch;
  const reportedFixes = batch.reportedFixes.filter(
    (fix, index, fixes) => !isRepeat(fix, fixes[index - 1] ?? anchor?.reportedFix),
  );
  const [firstFix, lastFix] = [reportedFixes.at(0), reportedFixes.at(-1)];
  if (!firstFix || !lastFix) return { fixes: [], anchor };

  const previousMs = anchor?.timestampMs ?? -Infinity;
  const earliestMs = Math.max(previousMs, requestedAtMs);
  const intervalsMs = listIntervalsMs(reportedFixes, receivedAtMs - earliestMs);
  const spanMs = sumBy(intervalsMs, (intervalMs) => intervalMs);
  const endTimesMs = listCandidateTimesMs(lastFix, batch, anchor).filter(
    (endMs) => endMs > previousMs && endMs - spanMs >= earliestMs,
  );
  const endMs = endTimesMs.length > 0 ? Math.max(...endTimesMs) : receivedAtMs;

  let timestampMs = endMs - spanMs;
  const fixes = reportedFixes.map((fix, index) => {
    timestampMs += intervalsMs[index] ?? 0;
    return { ...fix, timestampMs };
  });

  // The system responds to a request with its cached position first, which can be from a pause.
  const isFirstFixCached =
    previousMs < requestedAtMs &&
    listCandidateTimesMs(firstFix, batch, anchor).every((timeMs) => timeMs < requestedAtMs);
  return {
    fixes: fixes.slice(isFirstFixCached ? 1 : 0).filter((fix) => fix.timestampMs >= earliestMs),
    anchor: { reportedFix: lastFix, timestampMs: endMs },
  };
}
