import type { Sport } from '../common/schemas';
import type { WeightUnit } from '../common/units';
import type { ExerciseReference } from '../exercises/exercise-reference';
import type { SkippedEntry } from '../import-files';
import type { OutdoorSport } from '../routes/location-fix';
import type { HeartRateSample, RoutePoint } from '../sessions/recording';
import type { Session } from '../sessions/session';
import type { FileTime } from './csv/file-time';

/** A set as its file states it. */
export interface LoggedSet {
  exerciseName: string;
  /** Only the app's own export identifies the exercise. */
  exercise?: ExerciseReference;
  /** In the order of lifting. A `weight` of null is body weight, and a `unit` of null is unstated. */
  loads: { repCount: number; weight: number | null; unit: WeightUnit | null }[];
  durationSec: number;
  isWarmUp: boolean;
  rpe?: number;
  note?: string;
  supersetId?: string;
}

export interface LoggedSession {
  start: FileTime;
  /** From the start to the end. Null if the file states none, or an implausible one. */
  elapsedSec: number | null;
  title: string | null;
  note?: string;
  sets: LoggedSet[];
  /** What only the app's own export states. */
  details?: Pick<
    Session,
    'kind' | 'activeSec' | 'distanceM' | 'score' | 'gameMode' | 'hrAvg' | 'hrMax' | 'hrZoneSec'
  > & { sport: Sport };
}

/** A run or ride from a GPX, TCX or FIT file. */
export interface Activity {
  sport: OutdoorSport;
  /** False if `sport` was inferred from the speed. */
  isSportStated: boolean;
  startedAtMs: number;
  elapsedSec: number;
  activeSec: number;
  distanceM: number;
  routePoints: RoutePoint[];
  heartRateSamples: HeartRateSample[];
  /** The summary of the laps, which applies if there are no `heartRateSamples`. */
  lapHeartRate?: Pick<Session, 'hrAvg' | 'hrMax'>;
}

export interface History {
  sessions: LoggedSession[];
  activities: Activity[];
  skippedEntries: SkippedEntry[];
  /** Values that were changed, left out or doubtful in a row or activity that is imported. */
  adjustedEntries: SkippedEntry[];
}
