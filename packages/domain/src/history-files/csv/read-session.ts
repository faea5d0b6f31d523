import { parseDecimal } from '../../common/numbers';
import { ImportError, quoteText } from '../../import-files';
import { gameModeSchema, sessionSchema } from '../../sessions/session';
import { MAX_WORKOUT_DURATION_SEC } from '../limits';
import type { LoggedSession } from '../types';
import { type GetCell, parseDurationSec } from './cells';
import { type FileTime, hasAmbiguousYear, parseFileTime } from './file-time';

/** A workout of "1:05" lasts over an hour, but one of "4:00" more likely lasts four minutes. */
const MIN_WORKOUT_DURATION_SEC = 4 * 60;

const detailsSchema = sessionSchema.pick({
  kind: true,
  sport: true,
  gameMode: true,
  activeSec: true,
  distanceM: true,
  score: true,
  hrAvg: true,
  hrMax: true,
  hrZoneSec: true,
});

export function readStart(getCell: GetCell, reportOnce: (reason: string) => void): FileTime {
  const cell = getCell('start');
  const start = parseFileTime(cell);
  if (cell === '') throw new ImportError('The row has no date.');
  if (start === null) throw new ImportError(`${quoteText(cell)} is not a date.`);
  if (!hasAmbiguousYear(cell)) return start;
  // With hyphens, both orders are common. With slashes or dots, the year is usually last.
  if (cell[2] === '-')
    throw new ImportError(
      `The year in ${quoteText(cell)} can be first or last. Save the dates with four-digit years.`,
    );
  reportOnce('Dates with a two-digit year are read with the year last. Check them.');
  return start;
}

/** Reads a duration such as "1:05", which can be H:MM or M:SS, as the more plausible of the two. */
function parseWorkoutDurationSec(
  cell: string,
  reportOnce: (reason: string) => void,
): number | null {
  const durationSec = parseDurationSec(cell);
  if (!durationSec || !/^\d+:\d\d$/.test(cell) || durationSec * 60 > MAX_WORKOUT_DURATION_SEC)
    return durationSec;
  if (durationSec >= MIN_WORKOUT_DURATION_SEC) {
    reportOnce('Workout durations from 4:00 are read as minutes and seconds.');
    return durationSec;
  }
  reportOnce('Workout durations under 4:00 are read as hours and minutes.');
  return durationSec * 60;
}

export function readElapsedSec(
  getCell: GetCell,
  start: FileTime,
  reportOnce: (reason: string) => void,
): number | null {
  const end = parseFileTime(getCell('end'));
  if (end === null) return parseWorkoutDurationSec(getCell('workoutDuration'), reportOnce);
  // In the wrong order of day and month, a session that passes midnight lasts a month.
  const durationsMs = (['dayFirst', 'monthFirst'] as const)
    .map((order) => (end.timesMs[order] ?? NaN) - (start.timesMs[order] ?? NaN))
    .filter((durationMs) => durationMs >= 0);
  return durationsMs.length > 0 ? Math.round(Math.min(...durationsMs) / 1000) : null;
}

/** Reads the columns of the app's own export. Its activity is a sport or the bubble game's mode. */
export function readDetails(getCell: GetCell): LoggedSession['details'] {
  const activity = getCell('activity');
  const gameMode = gameModeSchema.safeParse(activity.replace('bubble ', '')).data ?? null;
  const isOutdoor = activity === 'running' || activity === 'cycling';
  const { data, error } = detailsSchema.safeParse({
    kind: gameMode ? 'bubble' : isOutdoor ? 'outdoor' : 'workout',
    sport: gameMode ? 'hiit' : activity,
    gameMode,
    activeSec: parseDecimal(getCell('activeSec')),
    distanceM: parseDecimal(getCell('sessionDistanceM')),
    score: parseDecimal(getCell('score')),
    hrAvg: parseDecimal(getCell('hrAvg')),
    hrMax: parseDecimal(getCell('hrMax')),
    hrZoneSec: getCell('hrZoneSec').split(/\s+/).map(parseDecimal),
  });
  if (error)
    throw new ImportError('The activity, time, distance, score or heart rate cannot be read.');
  return data;
}
