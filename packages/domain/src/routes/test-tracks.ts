import type { RoutePoint } from '../sessions/recording';
import type { LocationFix, OutdoorSport } from './location-fix';
import { createRouteRecorder } from './route-recorder';

const METRES_PER_DEGREE = 111_195.08;
const ORIGIN = { lat: 45, lng: 15 };

/** Maps the distance travelled to metres east and north of the origin. */
type Path = (distanceM: number) => [eastM: number, northM: number];

interface TrackOptions {
  speedMps: number;
  durationSec: number;
  path?: Path;
  intervalSec?: number;
  /** The standard deviation of the position error on each axis. */
  noiseM?: number;
  /** The time constant of that error. 0 makes it independent between fixes. */
  correlationSec?: number;
}

export function moveFix<Fix extends { lat: number; lng: number }>(
  fix: Fix,
  eastM: number,
  northM: number,
): Fix {
  const metresPerLongitudeDegree = METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
  return {
    ...fix,
    lat: fix.lat + northM / METRES_PER_DEGREE,
    lng: fix.lng + eastM / metresPerLongitudeDegree,
  };
}

/** Returns straight legs of `legM` that are joined by half circles of `radiusM`. */
export function createSwitchbackPath(legM: number, radiusM: number): Path {
  const periodM = legM + Math.PI * radiusM;
  return (distanceM) => {
    const legIndex = Math.floor(distanceM / periodM);
    const offsetM = distanceM % periodM;
    const angle = Math.max(0, offsetM - legM) / radiusM;
    const forwardM = Math.min(offsetM, legM) + radiusM * Math.sin(angle);
    const northM = radiusM * (2 * legIndex + 1 - Math.cos(angle));
    return [legIndex % 2 === 0 ? forwardM : legM - forwardM, northM];
  };
}

/** Returns a seeded source of standard normal values (Park–Miller and Box–Muller). */
function createNormalSource(): () => number {
  let state = 12_345;
  const getUniform = () => (state = (state * 16_807) % 2_147_483_647) / 2_147_483_647;
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

/** Generates fixes from time 0, by default one a second on an exact line to the east. */
export function generateTrack(options: TrackOptions): LocationFix[] {
  const { speedMps, durationSec, intervalSec = 1, noiseM = 0, correlationSec = 0 } = options;
  const getNormal = createNormalSource();
  const retention = Math.exp(-intervalSec / correlationSec);
  const advanceError = (errorM: number) =>
    retention * errorM + Math.sqrt(1 - retention ** 2) * noiseM * getNormal();
  let [eastErrorM, northErrorM] = [0, 0];

  return Array.from({ length: durationSec / intervalSec + 1 }, (_, index) => {
    const distanceM = speedMps * index * intervalSec;
    const [eastM, northM] = options.path?.(distanceM) ?? [distanceM, 0];
    [eastErrorM, northErrorM] = [advanceError(eastErrorM), advanceError(northErrorM)];
    const fix = { ...ORIGIN, timestampMs: index * intervalSec * 1000, accuracyM: null };
    return moveFix(fix, eastM + eastErrorM, northM + northErrorM);
  });
}

/** Records `segments` with a pause between each two. */
export function recordRoute(
  sport: OutdoorSport,
  ...segments: LocationFix[][]
): readonly RoutePoint[] {
  const recorder = createRouteRecorder(sport, 0);
  for (const fixes of segments) {
    fixes.forEach((fix) => recorder.addFix(fix));
    recorder.endSegment();
  }
  return recorder.getPoints();
}

/** Creates points on a line to the north. */
export function createRoute(
  ...points: [northM: number, offsetSec: number, segmentIndex?: number][]
): RoutePoint[] {
  return points.map(([northM, offsetSec, segmentIndex = 0]) =>
    moveFix({ ...ORIGIN, offsetMs: offsetSec * 1000, segmentIndex }, 0, northM),
  );
}
