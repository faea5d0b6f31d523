import type { Progress } from '../../import-files';
import type { OutdoorSport } from '../../routes/location-fix';
import { createRouteRecorder } from '../../routes/route-recorder';
import type { RoutePoint } from '../../sessions/recording';
import { HEART_RATE_BPM_RANGE } from '../../sessions/session';
import type { Activity } from '../types';

/** A point that is this much later or earlier than both of its neighbours has a wrong time. */
const MIN_OUTLIER_OFFSET_MS = 3_600_000;
const POINTS_PER_STEP = 100;

/** A value that the file omits is NaN. */
export interface TrackPoint {
  timestampMs: number;
  lat: number;
  lng: number;
  bpm: number;
}

/** One activity as a device's file states it. */
export interface Track {
  /** The file's word for the sport, or an empty string. */
  sportName: string;
  /** A pause separates the segments. */
  segments: TrackPoint[][];
  /** The device's own summary. */
  startedAtMs?: number;
  distanceM?: number;
  activeSec?: number;
  elapsedSec?: number;
  lapHeartRate?: Activity['lapHeartRate'];
  /** True if `activeSec` was converted from lap times in milliseconds. */
  hasMillisecondLaps?: boolean;
  /** True if the file fails its format's integrity checks. */
  isDamaged?: boolean;
}

export const createTrackPoint = (): TrackPoint => ({
  timestampMs: NaN,
  lat: NaN,
  lng: NaN,
  bpm: NaN,
});

export const isPlausibleBpm = (bpm: number) =>
  bpm >= HEART_RATE_BPM_RANGE.min && bpm <= HEART_RATE_BPM_RANGE.max;

function hasPlausibleTime(
  { timestampMs }: TrackPoint,
  index: number,
  points: TrackPoint[],
): boolean {
  const neighbors = [
    points[index - 1] ?? points[index + 2],
    points[index + 1] ?? points[index - 2],
  ];
  const [firstMs = timestampMs, secondMs = timestampMs] = neighbors.map(
    (point) => point?.timestampMs,
  );
  return (
    Math.abs(firstMs - secondMs) >= MIN_OUTLIER_OFFSET_MS ||
    Math.abs(timestampMs - firstMs) < MIN_OUTLIER_OFFSET_MS ||
    Math.abs(timestampMs - secondMs) < MIN_OUTLIER_OFFSET_MS
  );
}

/** Puts the segments and their points in chronological order, without points that lack a time. */
export function sortSegments(segments: readonly TrackPoint[][]): TrackPoint[][] {
  const compareTimes = (first?: TrackPoint, second?: TrackPoint) =>
    (first?.timestampMs ?? 0) - (second?.timestampMs ?? 0);
  return segments
    .map((points) =>
      points
        .filter(({ timestampMs }) => Number.isFinite(timestampMs))
        .filter(hasPlausibleTime)
        .sort(compareTimes),
    )
    .filter((points) => points.length > 0)
    .sort(([first], [second]) => compareTimes(first, second));
}

/** Filters chronological `segments` as the app's recorder filters the phone's fixes. */
export function* recordRoute(
  segments: readonly TrackPoint[][],
  sport: OutdoorSport,
  startedAtMs: number,
): Progress<readonly RoutePoint[]> {
  const recorder = createRouteRecorder(sport, startedAtMs);
  for (const [segmentIndex, points] of segments.entries()) {
    for (const [index, { lat, lng, timestampMs }] of points.entries()) {
      if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180)
        recorder.addFix({ lat, lng, timestampMs, accuracyM: null });
      if (index % POINTS_PER_STEP === 0)
        yield (segmentIndex + index / points.length) / segments.length;
    }
    recorder.endSegment();
  }
  return recorder.getPoints();
}
