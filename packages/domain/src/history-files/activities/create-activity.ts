import { roundToDecimals, sumBy } from '../../common/numbers';
import { timestampSchema } from '../../common/schemas';
import { limitHeartRateSamples } from '../../heart-rate/samples';
import { ImportError, type Progress, quoteText } from '../../import-files';
import { limitRoutePoints } from '../../routes/limit-route-points';
import type { OutdoorSport } from '../../routes/location-fix';
import { computeRouteDistanceM } from '../../routes/route-distance';
import { type HeartRateSample, MAX_ROUTE_POINT_COUNT } from '../../sessions/recording';
import { HEART_RATE_BPM_RANGE } from '../../sessions/session';
import { MAX_ACTIVITY_DISTANCE_M, MAX_ACTIVITY_DURATION_SEC } from '../limits';
import type { Activity } from '../types';
import { recordRoute, sortSegments, type Track, type TrackPoint } from './track';

/** 18 km/h, which few runners and most cyclists average. */
const MIN_CYCLING_SPEED_MPS = 5;
/** A longer gap between two points is a pause that the file does not mark. */
const MAX_ACTIVE_GAP_MS = 600_000;

/** Returns null if the file leaves the sport open. Strava's GPX gives 9 for a run and 1 for a ride. */
function findStatedSport(sportName: string): OutdoorSport | null {
  if (/run|jog|^9$/i.test(sportName)) return 'running';
  if (/^(?!motor).*(cycl|bik|ride)|^1$/i.test(sportName)) return 'cycling';
  if (/^(other|generic|uncategorized|\d*)$/i.test(sportName)) return null;
  throw new ImportError(`The activity is ${quoteText(sportName)}. The app logs runs and rides.`);
}

function measureActiveSec(segments: readonly TrackPoint[][]): number {
  const gapsMs = segments.flatMap((points) =>
    points.map(
      ({ timestampMs }, index) => timestampMs - (points[index - 1]?.timestampMs ?? timestampMs),
    ),
  );
  return sumBy(gapsMs, (gapMs) => (gapMs > MAX_ACTIVE_GAP_MS ? 0 : gapMs)) / 1000;
}

function listHeartRateSamples(
  points: readonly TrackPoint[],
  startedAtMs: number,
): HeartRateSample[] {
  return limitHeartRateSamples(
    points
      .filter(({ bpm }) => bpm >= HEART_RATE_BPM_RANGE.min && bpm <= HEART_RATE_BPM_RANGE.max)
      .map(({ timestampMs, bpm }) => ({
        offsetMs: timestampMs - startedAtMs,
        bpm: Math.round(bpm),
      }))
      .sort((first, second) => first.offsetMs - second.offsetMs),
  );
}

/** The device's own distance and time take precedence over what its points give. */
export function* createActivity(track: Track): Progress<Activity> {
  const statedSport = findStatedSport(track.sportName);
  const segments = sortSegments(track.segments);
  const points = segments.flat();
  const startedAtMs = Math.min(track.startedAtMs ?? Infinity, points[0]?.timestampMs ?? Infinity);
  if (!timestampSchema.safeParse(new Date(startedAtMs).toJSON()).success)
    throw new ImportError('The activity has no valid start time.');

  const route = yield* recordRoute(segments, statedSport ?? 'cycling', startedAtMs);
  const distanceM = track.distanceM || computeRouteDistanceM(route);
  const activeSec = track.activeSec || measureActiveSec(segments) || (track.elapsedSec ?? 0);
  const pointSpanSec = ((points.at(-1)?.timestampMs ?? startedAtMs) - startedAtMs) / 1000;
  const elapsedSec = Math.max(activeSec, track.elapsedSec ?? pointSpanSec);
  if (activeSec <= 0) throw new ImportError('The activity has no duration.');
  if (
    elapsedSec > MAX_ACTIVITY_DURATION_SEC ||
    distanceM < 0 ||
    distanceM > MAX_ACTIVITY_DISTANCE_M
  )
    throw new ImportError('The duration or the distance of the activity is impossible.');

  return {
    sport: statedSport ?? (distanceM / activeSec >= MIN_CYCLING_SPEED_MPS ? 'cycling' : 'running'),
    isSportStated: statedSport !== null,
    startedAtMs,
    elapsedSec: Math.round(elapsedSec),
    activeSec: Math.round(activeSec),
    distanceM: roundToDecimals(distanceM, 2),
    routePoints: limitRoutePoints(route, MAX_ROUTE_POINT_COUNT),
    heartRateSamples: listHeartRateSamples(points, startedAtMs),
  };
}
