import { ImportError, type Progress } from '../../import-files';
import { createTrackPoint, type Track, type TrackPoint } from './track';
import { parseXmlTimeMs, walkXml } from './walk-xml';

const POINT_FIELDS: Record<string, keyof TrackPoint> = {
  'Position/LatitudeDegrees': 'lat',
  'Position/LongitudeDegrees': 'lng',
  'HeartRateBpm/Value': 'bpm',
};

const LAP_FIELDS: Record<string, 'activeSec' | 'distanceM'> = {
  'Lap/TotalTimeSeconds': 'activeSec',
  'Lap/DistanceMeters': 'distanceM',
};

/** Reads each activity of a TCX file. Its totals are its laps', or else its last point's distance. */
export function* readTcx(text: string): Progress<Track[]> {
  const tracks: Track[] = [];
  let track: Omit<Track, 'sportName'> = { segments: [[]] };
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
      track[lapField] = (track[lapField] ?? 0) + (Number.parseFloat(content) || 0);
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
      hasTrackEnded = false;
      track.startedAtMs ??= parseXmlTimeMs(attributes.StartTime ?? '') || undefined;
    } else if (name === 'Activity') {
      const distanceM = track.distanceM || pointDistanceM;
      tracks.push({ ...track, distanceM, sportName: attributes.Sport ?? '' });
      track = { segments: [[]] };
      pointDistanceM = 0;
    }
  });

  if (tracks.length === 0)
    throw new ImportError('The file has no recorded activity. It may be a course or a workout.');
  return tracks;
}
