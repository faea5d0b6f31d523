import { computeDistanceM } from '../common/geometry';
import { wrapLongitude } from '../map/projection';
import { computeDetourM } from './detour';
import type { LocationFix } from './location-fix';

/** The error between consecutive fixes under an open sky. A larger radius cuts switchbacks. */
const MIN_CLUSTER_RADIUS_M = 3;
/** The distance that a stationary receiver can drift. */
const MAX_CLUSTER_RADIUS_M = 20;
/** Walking at 0.5 m/s leaves the smallest cluster sooner than this. */
const STATIONARY_AFTER_MS = 15_000;

const CLUSTER_RADIUS_PER_NOISE = 4;
const NOISE_SMOOTHING_FACTOR = 0.1;
/** A detour whose interval and chord exceed these is a bend of the road and not noise. */
const MIN_BEND_INTERVAL_SEC = 4;
const MIN_BEND_CHORD_M = 8;

const SPIKE_TOLERANCE_M = 15;
const MAX_ACCELERATION_MPS2 = 4;

/** Consecutive fixes that cannot be distinguished from one position. */
interface Cluster {
  mean: LocationFix;
  fixCount: number;
  startMs: number;
  endMs: number;
}

export interface JitterFilter {
  /** Returns the position that `fix` makes final, if any. */
  addFix(fix: LocationFix): LocationFix | null;
  /** Returns the positions that end the line if no further fix follows. */
  getRemainingFixes(): LocationFix[];
}

function createCluster(fix: LocationFix): Cluster {
  return { mean: fix, fixCount: 1, startMs: fix.timestampMs, endMs: fix.timestampMs };
}

function extendCluster({ mean, fixCount, startMs }: Cluster, fix: LocationFix): Cluster {
  const weight = 1 / (fixCount + 1);
  return {
    mean: {
      lat: mean.lat + (fix.lat - mean.lat) * weight,
      lng: wrapLongitude(mean.lng + wrapLongitude(fix.lng - mean.lng) * weight),
      timestampMs: mean.timestampMs + (fix.timestampMs - mean.timestampMs) * weight,
      accuracyM: fix.accuracyM,
    },
    fixCount: fixCount + 1,
    startMs,
    endMs: fix.timestampMs,
  };
}

function getClusterRadiusM(cluster: Cluster, noiseM: number): number {
  if (cluster.endMs - cluster.startMs >= STATIONARY_AFTER_MS) return MAX_CLUSTER_RADIUS_M;
  const measuredRadiusM = MIN_CLUSTER_RADIUS_M + CLUSTER_RADIUS_PER_NOISE * noiseM;
  // Most of the reported error is common to consecutive fixes and adds no length.
  const reportedRadiusM = (cluster.mean.accuracyM ?? 0) / 2;
  return Math.min(MAX_CLUSTER_RADIUS_M, Math.max(measuredRadiusM, reportedRadiusM));
}

/** The longest real detour is to brake to a stop and accelerate back: a·t²/4. */
function isSpike(detourM: number, intervalSec: number): boolean {
  return detourM > SPIKE_TOLERANCE_M + (MAX_ACCELERATION_MPS2 * intervalSec ** 2) / 4;
}

/**
 * Creates a filter for one unbroken line. It drops single spikes and replaces each cluster of fixes
 * with its mean, so it smooths most where the movement between fixes is small beside their noise.
 */
export function createJitterFilter(firstFix: LocationFix): JitterFilter {
  let previousFix = firstFix;
  // A fix is judged by its two neighbours, so the latest one waits for its successor.
  let latestFix: LocationFix | undefined;
  let cluster = createCluster(firstFix);
  let noiseM = 0;

  function addToCluster(fix: LocationFix): LocationFix | null {
    const { mean } = cluster;
    const isInside = computeDistanceM(mean, fix) <= getClusterRadiusM(cluster, noiseM);
    cluster = isInside ? extendCluster(cluster, fix) : createCluster(fix);
    return isInside ? null : mean;
  }

  return {
    addFix(nextFix) {
      const fix = latestFix;
      latestFix = nextFix;
      if (!fix) return null;

      const detourM = computeDetourM(previousFix, fix, nextFix);
      const intervalSec = (nextFix.timestampMs - previousFix.timestampMs) / 1000;
      if (isSpike(detourM, intervalSec)) return null;
      const isBend =
        intervalSec > MIN_BEND_INTERVAL_SEC &&
        computeDistanceM(previousFix, nextFix) > MIN_BEND_CHORD_M;
      noiseM += ((isBend ? 0 : detourM) - noiseM) * NOISE_SMOOTHING_FACTOR;
      previousFix = fix;
      return addToCluster(fix);
    },
    getRemainingFixes: () => (latestFix ? [cluster.mean, latestFix] : []),
  };
}
