import { ImportError, type Progress } from '../../import-files';
import { createTrackPoint, sortSegments, type Track, type TrackPoint } from './track';
import { parseXmlTimeMs, walkXml } from './walk-xml';

/** A track that starts this long after the previous one is another activity. */
const MIN_ACTIVITY_GAP_MS = 2 * 3_600_000;
/** Within one track, a shorter gap is a pause. */
const MIN_SPLIT_GAP_MS = 8 * 3_600_000;

const listTimesMs = ({ segments }: Track) =>
  segments
    .flatMap((points) => points.map(({ timestampMs }) => timestampMs))
    .filter(Number.isFinite);

/** Joins neighbouring tracks of one sport, because some devices start a track after each pause. */
function joinTracks(tracks: readonly Track[]): Track[] {
  const activities: Track[] = [];
  let previousEndMs = NaN;
  for (const track of tracks) {
    const previous = activities.at(-1);
    const timesMs = listTimesMs(track);
    const isContinued =
      previous?.sportName === (track.sportName || previous?.sportName) &&
      Math.abs((timesMs[0] ?? NaN) - previousEndMs) < MIN_ACTIVITY_GAP_MS;
    previousEndMs = timesMs.at(-1) ?? NaN;
    if (previous && isContinued) {
      for (const segment of track.segments) previous.segments.push(segment);
      // The device's distance applies only if it covers every track.
      previous.distanceM = (previous.distanceM ?? NaN) + (track.distanceM ?? NaN) || undefined;
    } else activities.push(track);
  }
  return activities;
}

/** Splits a track at each long gap, because some devices log many days into one track. */
function splitTrack(track: Track): Track[] {
  const parts: TrackPoint[][][] = [];
  let endMs = -Infinity;
  for (const points of sortSegments(track.segments)) {
    parts.at(-1)?.push([]);
    for (const point of points) {
      if (point.timestampMs - endMs >= MIN_SPLIT_GAP_MS) parts.push([[]]);
      parts.at(-1)?.at(-1)?.push(point);
      endMs = Math.max(endMs, point.timestampMs);
    }
  }
  if (parts.length <= 1) return [track];
  // `createActivity` warns about points without a time. The device's distance fits no part.
  parts[0]?.push(track.segments.flat().filter(({ timestampMs }) => isNaN(timestampMs)));
  return parts.map((segments) => ({ sportName: track.sportName, segments }));
}

/** Reads each activity of a GPX file. */
export function* readGpx(text: string): Progress<Track[]> {
  const tracks: Track[] = [];
  let track: Track = { sportName: '', segments: [] };
  let points: TrackPoint[] = [];
  let point = createTrackPoint();

  yield* walkXml(text, ({ name, text: content, attributes }, ancestors) => {
    if ((ancestors[0]?.name ?? name) !== 'gpx')
      throw new ImportError('The file lacks the root element <gpx>.');
    if (name === 'trk') {
      if (track.segments.some((segment) => segment.length > 0)) tracks.push(track);
      track = { sportName: '', segments: [] };
    }
    if (ancestors[1]?.name !== 'trk') return;
    const parentName = ancestors.at(-1)?.name;
    if (ancestors[3]?.name === 'trkpt') {
      if (name === 'time') point.timestampMs = parseXmlTimeMs(content);
      if (name === 'hr' || name === 'heartrate') point.bpm = Number.parseFloat(content);
    } else if (name === 'trkpt') {
      points.push({
        ...point,
        lat: Number.parseFloat(attributes.lat ?? ''),
        lng: Number.parseFloat(attributes.lon ?? ''),
      });
      point = createTrackPoint();
    } else if (name === 'trkseg') {
      track.segments.push(points);
      points = [];
    } else if (name === 'type' && parentName === 'trk') {
      track.sportName = content;
    } else if (name === 'Distance' && parentName === 'TrackStatsExtension') {
      track.distanceM = Number.parseFloat(content);
    }
  });

  if (tracks.every((candidate) => listTimesMs(candidate).length === 0))
    throw new ImportError('The file is a planned route: it has no <trkpt> with a <time>.');
  return joinTracks(tracks).flatMap(splitTrack);
}
