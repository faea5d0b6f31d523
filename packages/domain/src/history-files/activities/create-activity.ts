import { roundToDecimals, sumBy } from '../../common/numbers';
import { timestampSchema } from '../../common/schemas';
import { limitHeartRateSamples } from '../../heart-rate/samples';
import { ImportError, type Progress, quoteText } from '../../import-files';
import { limitRoutePoints } from '../../routes/limit-route-points';
import type { OutdoorSport } from '../../routes/location-fix';
import { computeRouteDistanceM } from '../../routes/route-distance';
import { type HeartRateSample, MAX_ROUTE_POINT_COUNT } from '../../sessions/recording';
import { MAX_ACTIVITY_DISTANCE_M, MAX_ACTIVITY_DURATION_SEC } from '../limits';
import type { Activity } from '../types';
import { isPlausibleBpm, recordRoute, sortSegments, type Track, type TrackPoint } from './track';

/** 18 km/h, which few runners and most cyclists average. */
const MIN_CYCLING_SPEED_MPS = 5;
/** A longer gap between two points is a pause that the file does not mark. */
const MAX_ACTIVE_GAP_MS = 600_000;
/** GPX and FIT devices without a clock count from 1970 and from 31 December 1989. */
const MIN_START_MS = Date.UTC(1995, 0);
/** The device's distance and the route's normally differ by less than this factor. */
const MAX_DISTANCE_RATIO = 1.25;

/** Returns null if the file leaves the sport open. Strava's GPX gives 9 for a run and 1 for a ride. */
function findStatedSport(sportName: string): OutdoorSport | null {
  if (/run|jog|^9$/i.test(sportName)) return 'running';
  if (/^(?!motor).*(cycl|bik|ride|mtb)|^1$/i.test(sportName)) return 'cycling';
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
      .filter(({ bpm }) => isPlausibleBpm(bpm))
      .map(({ timestampMs, bpm }) => ({
        offsetMs: timestampMs - startedAtMs,
        bpm: Math.round(bpm),
      }))
      .sort((first, second) => first.offsetMs - second.offsetMs),
  );
}

/** Lists what the user should check, because the file's numbers may be wrong or incomplete. */
function listWarnings(track: Track, routeDistanceM: number): string[] {
  const { isDamaged, distanceM: deviceDistanceM, segments } = track;
  const warnings: string[] = [];
  if (isDamaged) warnings.push('The file is damaged. Check the activity’s distance and time.');
  if (track.hasMillisecondLaps)
    warnings.push('The lap times are read as milliseconds. Check the activity’s time.');
  if (!deviceDistanceM && routeDistanceM === 0)
    warnings.push('The activity has no usable distance, so only its time is imported.');
  else if (!deviceDistanceM && segments.flat().some(({ timestampMs }) => isNaN(timestampMs)))
    warnings.push('Points without a time are left out, so the distance may be too short.');
  if (deviceDistanceM && routeDistanceM > 0) {
    const ratio = deviceDistanceM / routeDistanceM;
    if (Math.max(ratio, 1 / ratio) > MAX_DISTANCE_RATIO)
      warnings.push('The device’s distance is used, but it differs from the length of the route.');
  }
  return warnings;
}

/** The device's own distance and time take precedence over what its points give. */
export function* createActivity(
  track: Track,
  reportWarning: (reason: string) => void,
): Progress<Activity> {
  const statedSport = findStatedSport(track.sportName);
  const segments = sortSegments(track.segments);
  const points = segments.flat();
  const startedAtMs = Math.min(track.startedAtMs ?? Infinity, points[0]?.timestampMs ?? Infinity);
  if (
    startedAtMs < MIN_START_MS ||
    !timestampSchema.safeParse(new Date(startedAtMs).toJSON()).success
  )
    throw new ImportError('The activity has no valid start time.');

  const route = yield* recordRoute(segments, statedSport ?? 'cycling', startedAtMs);
  const routeDistanceM = computeRouteDistanceM(route);
  const distanceM = track.distanceM || routeDistanceM;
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
  if (statedSport === null && distanceM === 0)
    throw new ImportError(
      'The activity has no sport and no distance. The app logs runs and rides.',
    );
  for (const warning of listWarnings(track, routeDistanceM)) reportWarning(warning);

  return {
    sport: statedSport ?? (distanceM / activeSec >= MIN_CYCLING_SPEED_MPS ? 'cycling' : 'running'),
    isSportStated: statedSport !== null,
    startedAtMs,
    elapsedSec: Math.round(elapsedSec),
    activeSec: Math.round(activeSec),
    distanceM: roundToDecimals(distanceM, 2),
    routePoints: limitRoutePoints(route, MAX_ROUTE_POINT_COUNT),
    heartRateSamples: listHeartRateSamples(points, startedAtMs),
    lapHeartRate: track.lapHeartRate,
  };
}
