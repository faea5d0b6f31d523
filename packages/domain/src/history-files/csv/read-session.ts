import { parseDecimal } from '../../common/numbers';
import { ImportError, quoteText } from '../../import-files';
import { gameModeSchema, sessionSchema } from '../../sessions/session';
import type { LoggedSession } from '../types';
import { type GetCell, parseDurationSec } from './cells';
import { type FileTime, parseFileTime } from './file-time';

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

export function readStart(getCell: GetCell): FileTime {
  const start = parseFileTime(getCell('start'));
  if (getCell('start') === '') throw new ImportError('The row has no date.');
  if (start === null) throw new ImportError(`${quoteText(getCell('start'))} is not a date.`);
  return start;
}

export function readElapsedSec(getCell: GetCell, start: FileTime): number | null {
  const end = parseFileTime(getCell('end'));
  if (end === null) return parseDurationSec(getCell('workoutDuration'));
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
