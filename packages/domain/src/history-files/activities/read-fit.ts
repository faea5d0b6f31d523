import FitParser from 'fit-file-parser';

import { ImportError } from '../../import-files';
import type { Track, TrackPoint } from './track';

type FitFile = Awaited<ReturnType<FitParser['parseAsync']>>;

export function isFit(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';
}

const getTimeMs = (time: Date | string | undefined) =>
  time === undefined ? NaN : new Date(time).getTime();

/** With `force`, the decoder ignores the checksum and definitions that are missing. */
function parseFit(bytes: Uint8Array, force: boolean): FitFile | undefined {
  let file: FitFile | undefined;
  try {
    // The callback runs before `parse` returns.
    new FitParser({ force }).parse(
      new Uint8Array(bytes).buffer,
      (_error, parsedFile) => (file = parsedFile),
    );
  } catch {
    // The decoder throws for some kinds of damage, and passes others to the callback.
  }
  return file;
}

/** Starts a new segment after each time at which the device's timer was stopped. */
function splitAtPauses(
  points: readonly TrackPoint[],
  pauseTimesMs: readonly number[],
): TrackPoint[][] {
  const segments: TrackPoint[][] = [[]];
  let pauseIndex = 0;
  for (const point of points) {
    for (; point.timestampMs > (pauseTimesMs[pauseIndex] ?? Infinity); pauseIndex += 1)
      segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments;
}

/** Reads each session of a FIT file. One whose device stopped before writing a summary has one. */
function listTracks(file: FitFile): Track[] {
  const { file_ids = [], sessions = [], records = [], events = [], sports = [] } = file;
  if (file_ids.some(({ type }) => type !== 'activity') || sessions.length + records.length === 0)
    throw new ImportError('The file has no recorded activity. It may be a course or a workout.');

  const points = records
    .map((record) => ({
      timestampMs: getTimeMs(record.timestamp),
      lat: record.position_lat ?? NaN,
      lng: record.position_long ?? NaN,
      bpm: record.heart_rate ?? NaN,
    }))
    .filter(({ timestampMs }) => Number.isFinite(timestampMs))
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const pauseTimesMs = events
    .filter(({ event, event_type }) => event === 'timer' && String(event_type).startsWith('stop'))
    .map(({ timestamp }) => getTimeMs(timestamp));

  if (sessions.length === 0) {
    const distanceM = records.findLast((record) => record.distance !== undefined)?.distance;
    return [
      {
        sportName: String(sports[0]?.sport ?? ''),
        segments: splitAtPauses(points, pauseTimesMs),
        distanceM,
      },
    ];
  }
  return sessions.map((session, index) => {
    const startedAtMs = getTimeMs(session.start_time) || undefined;
    const endMs = getTimeMs(sessions[index + 1]?.start_time) || Infinity;
    const sessionPoints = points.filter(
      ({ timestampMs }) => timestampMs >= (startedAtMs ?? 0) && timestampMs < endMs,
    );
    return {
      sportName: String(session.sport ?? ''),
      segments: splitAtPauses(sessionPoints, pauseTimesMs),
      startedAtMs,
      distanceM: session.total_distance,
      activeSec: session.total_timer_time,
      elapsedSec: session.total_elapsed_time,
    };
  });
}

/** Some devices write a wrong checksum, so a file that still decodes is read and marked as damaged. */
export function readFit(bytes: Uint8Array): Track[] {
  const intactFile = parseFit(bytes, false);
  const file = intactFile ?? parseFit(bytes, true);
  if (file === undefined) throw new ImportError('The FIT file is incomplete or damaged.');
  return listTracks(file).map((track) => ({ ...track, isDamaged: intactFile === undefined }));
}
