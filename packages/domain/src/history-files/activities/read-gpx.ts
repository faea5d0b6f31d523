import { ImportError, type Progress } from '../../import-files';
import { createTrackPoint, type Track, type TrackPoint } from './track';
import { parseXmlTimeMs, walkXml } from './walk-xml';

/** Reads all tracks of a GPX file as one activity. */
export function* readGpx(text: string): Progress<Track> {
  const track: Track = { sportName: '', segments: [] };
  let points: TrackPoint[] = [];
  let point = createTrackPoint();

  yield* walkXml(text, ({ name, text: content, attributes }, ancestors) => {
    if ((ancestors[0]?.name ?? name) !== 'gpx')
      throw new ImportError('The file lacks the root element <gpx>.');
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
      track.distanceM = (track.distanceM ?? 0) + Number.parseFloat(content);
    }
  });

  if (
    !track.segments.some((segment) =>
      segment.some(({ timestampMs }) => Number.isFinite(timestampMs)),
    )
  )
    throw new ImportError('The file is a planned route: it has no <trkpt> with a <time>.');
  return track;
}
