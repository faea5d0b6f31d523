import { MAX_READING_AGE_MS } from '../heart-rate/samples';
import type { HeartRateSample, Recording, RoutePoint } from '../sessions/recording';
import type { Session } from '../sessions/session';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const TRACK_POINT_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1';

/** Returns a look-up of the current heart rate, to be called with increasing `offsetMs`. */
function createBpmReader(samples: readonly HeartRateSample[]) {
  let nextIndex = 0;
  return (offsetMs: number): number | null => {
    while ((samples[nextIndex]?.offsetMs ?? Infinity) <= offsetMs) nextIndex += 1;
    const sample = samples[nextIndex - 1];
    return sample && offsetMs - sample.offsetMs <= MAX_READING_AGE_MS ? sample.bpm : null;
  };
}

function formatTrackPoint(point: RoutePoint, startedAtMs: number, bpm: number | null): string {
  const position = `lat="${point.lat.toFixed(6)}" lon="${point.lng.toFixed(6)}"`;
  const time = `<time>${new Date(startedAtMs + point.offsetMs).toISOString()}</time>`;
  const extensions =
    bpm === null
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt ${position}>${time}${extensions}</trkpt>`;
}

/** Formats a session as GPX 1.1, with one `trkseg` per segment and Garmin's heart-rate extension. */
export function formatGpx(session: Session, { routePoints, heartRateSamples }: Recording): string {
  const startedAtMs = Date.parse(session.startedAt);
  const readBpm = createBpmReader(heartRateSamples);
  const trackLines = routePoints.flatMap((point, index) => [
    ...(routePoints[index - 1]?.segmentIndex === point.segmentIndex ? [] : ['<trkseg>']),
    formatTrackPoint(point, startedAtMs, readBpm(point.offsetMs)),
    ...(routePoints[index + 1]?.segmentIndex === point.segmentIndex ? [] : ['</trkseg>']),
  ]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="AI Fitness Tracking" xmlns="${GPX_NAMESPACE}" xmlns:gpxtpx="${TRACK_POINT_NAMESPACE}">`,
    `<metadata><time>${session.startedAt}</time></metadata>`,
    `<trk><type>${session.sport}</type>`,
    ...trackLines,
    '</trk></gpx>',
    '',
  ].join('\n');
}
