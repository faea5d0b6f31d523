import { sumBy } from '../../common/numbers';
import { ImportError, type Progress } from '../../import-files';
import {
  createTrackPoint,
  isPlausibleBpm,
  sortSegments,
  type Track,
  type TrackPoint,
} from './track';
import { parseXmlTimeMs, walkXml } from './walk-xml';

/** One minute in milliseconds. As seconds, it is almost 17 hours. */
const MIN_MILLISECOND_LAP_TOTAL = 60_000;
/** Milliseconds that are read as seconds give a thousandth of the real speed. */
const MIN_PLAUSIBLE_SPEED_MPS = 0.05;

/** A value that the file omits is 0. */
interface Lap {
  activeSec: number;
  distanceM: number;
  averageBpm: number;
  maxBpm: number;
}

const createLap = (): Lap => ({ activeSec: 0, distanceM: 0, averageBpm: 0, maxBpm: 0 });

const POINT_FIELDS: Record<string, keyof TrackPoint> = {
  'Position/LatitudeDegrees': 'lat',
  'Position/LongitudeDegrees': 'lng',
  'HeartRateBpm/Value': 'bpm',
};

const LAP_FIELDS: Record<string, keyof Lap> = {
  'Lap/TotalTimeSeconds': 'activeSec',
  'Lap/DistanceMeters': 'distanceM',
  'AverageHeartRateBpm/Value': 'averageBpm',
  'MaximumHeartRateBpm/Value': 'maxBpm',
};

/** Weights each lap's average by its time. */
function summarizeLapHeartRate(laps: readonly Lap[]): Track['lapHeartRate'] {
  const measuredLaps = laps.filter((lap) => isPlausibleBpm(lap.averageBpm) && lap.activeSec > 0);
  const weightedSum = sumBy(measuredLaps, (lap) => lap.averageBpm * lap.activeSec);
  const maxBpm = laps
    .map((lap) => lap.maxBpm)
    .filter(isPlausibleBpm)
    .reduce((max, bpm) => Math.max(max, bpm), 0);
  return {
    hrAvg: Math.round(weightedSum / sumBy(measuredLaps, (lap) => lap.activeSec)) || null,
    hrMax: Math.round(maxBpm) || null,
  };
}

/** Converts lap times that neither the distance nor the points' times can explain as seconds. */
function convertMillisecondLaps(track: Track): Track {
  const { activeSec = 0, distanceM = 0 } = track;
  if (activeSec < MIN_MILLISECOND_LAP_TOTAL || distanceM / activeSec >= MIN_PLAUSIBLE_SPEED_MPS)
    return track;
  const points = sortSegments(track.segments).flat();
  const spanSec = ((points.at(-1)?.timestampMs ?? 0) - (points[0]?.timestampMs ?? 0)) / 1000;
  if (spanSec > activeSec / 2) return track;
  return { ...track, activeSec: activeSec / 1000, hasMillisecondLaps: true };
}

/** Reads each activity of a TCX file. Its totals are its laps', or else its last point's distance. */
export function* readTcx(text: string): Progress<Track[]> {
  const tracks: Track[] = [];
  let track: Omit<Track, 'sportName'> = { segments: [[]] };
  let laps: Lap[] = [];
  let lap = createLap();
  let point = createTrackPoint();
  let hasTrackEnded = false;
  let pointDistanceM = 0;

  yield* walkXml(text, ({ name, text: content, attributes }, ancestors) => {
    if (ancestors[1]?.name !== 'Activities') return;
    const path = `${ancestors.at(-1)?.name}/${name}`;
    const [pointField, lapField] = [POINT_FIELDS[path], LAP_FIELDS[path]];
    if (pointField) {
      point[pointField] = Number.parseFloat(content);
    } else if (lapField) {
      lap[lapField] = Number.parseFloat(content) || 0;
    } else if (path === 'Trackpoint/Time') {
      point.timestampMs = parseXmlTimeMs(content);
    } else if (path === 'Trackpoint/DistanceMeters') {
      pointDistanceM = Math.max(pointDistanceM, Number.parseFloat(content) || 0);
    } else if (name === 'Trackpoint') {
      // A lap's second <Track> follows a pause, but the next lap continues the route.
      if (hasTrackEnded) track.segments.push([]);
      hasTrackEnded = false;
      track.segments.at(-1)?.push(point);
      point = createTrackPoint();
    } else if (name === 'Track') {
      hasTrackEnded = true;
    } else if (name === 'Lap') {
      laps.push(lap);
      lap = createLap();
      hasTrackEnded = false;
      track.startedAtMs ??= parseXmlTimeMs(attributes.StartTime ?? '') || undefined;
    } else if (name === 'Activity') {
      tracks.push({
        ...track,
        sportName: attributes.Sport ?? '',
        activeSec: sumBy(laps, ({ activeSec }) => activeSec),
        distanceM: sumBy(laps, ({ distanceM }) => distanceM) || pointDistanceM,
        lapHeartRate: summarizeLapHeartRate(laps),
      });
      laps = [];
      track = { segments: [[]] };
      pointDistanceM = 0;
    }
  });

  if (tracks.length === 0)
    throw new ImportError('The file has no recorded activity. It may be a course or a workout.');
  return tracks.map(convertMillisecondLaps);
}
