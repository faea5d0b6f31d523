import { roundToDecimals } from '../common/numbers';
import {
  type ExerciseReference,
  getExercise,
  getExerciseKey,
  pickExerciseReference,
} from '../exercises/exercise-reference';
import { computeSpeedMps } from '../routes/speed';
import { hasActivity, listWorkingSets } from '../sessions/activity';
import type { Session, StepResult } from '../sessions/session';
import { estimateOneRepMaxKg } from './one-rep-max';

/** The measures of an exercise's records, the most significant one first. */
export const EXERCISE_METRICS = [
  'oneRepMaxKg',
  'assistanceKg',
  'weightKg',
  'setRepCount',
  'setDurationSec',
] as const;
export type ExerciseMetric = (typeof EXERCISE_METRICS)[number];
export type PerformanceMetric = ExerciseMetric | 'distanceM' | 'speedMps' | 'bubbleScore';

/** The speed over a shorter distance says little about fitness. */
const MIN_SPEED_DISTANCE_M = 1000;

/** The best value of one metric and one subject within a session. */
export interface Performance {
  metric: PerformanceMetric;
  /** An exercise key, a sport or a game mode. */
  subject: string;
  /** Set when the subject is an exercise. */
  exercise: ExerciseReference | null;
  value: number;
}

/**
 * Orders the performances of one metric: the higher the merit, the better. It is in whole
 * hundredths, so that the rounding error of a unit conversion sets no record.
 */
export function getMerit({ metric, value }: Pick<Performance, 'metric' | 'value'>): number {
  return Math.round(value * 100) * (metric === 'assistanceKg' ? -1 : 1);
}

function listSetValues(result: StepResult): [ExerciseMetric, number][] {
  if (result.repCount === 0) return [['setDurationSec', result.durationSec]];
  const { loadType } = getExercise(result);
  const values: [ExerciseMetric, number][] = [['setRepCount', result.repCount]];
  for (const { weightKg: storedWeightKg, repCount } of result.weightEntries) {
    if (repCount === 0) continue;
    // Pounds that were typed in a session are stored in whole grams, and other pounds more exactly.
    const weightKg = roundToDecimals(storedWeightKg, 3);
    values.push([loadType === 'assistance' ? 'assistanceKg' : 'weightKg', weightKg]);
    // The weight that is added to a bodyweight exercise is only a part of its load.
    if (loadType === 'external')
      values.push(['oneRepMaxKg', estimateOneRepMaxKg(weightKg, repCount)]);
  }
  return values;
}

/** Returns the average speed of a run or a ride, or null if it is too short to be compared. */
export function computeComparableSpeedMps({ distanceM, activeSec }: Session): number | null {
  if (distanceM === null || distanceM < MIN_SPEED_DISTANCE_M) return null;
  return computeSpeedMps(distanceM, activeSec * 1000);
}

function listCandidates(session: Session): Performance[] {
  if (session.kind === 'outdoor') {
    const fields = { subject: session.sport, exercise: null };
    return [
      { ...fields, metric: 'distanceM', value: session.distanceM ?? 0 },
      { ...fields, metric: 'speedMps', value: computeComparableSpeedMps(session) ?? 0 },
    ];
  }
  if (session.kind === 'bubble') {
    const subject = session.gameMode ?? 'full-body';
    return [{ metric: 'bubbleScore', subject, exercise: null, value: session.score ?? 0 }];
  }
  return listWorkingSets(session.stepResults).flatMap((result) => {
    const subject = getExerciseKey(result);
    const exercise = pickExerciseReference(result);
    return listSetValues(result).map(([metric, value]) => ({ metric, subject, exercise, value }));
  });
}

/** Lists the best value above zero of each metric and subject. Warm-up sets have none. */
export function listPerformances(session: Session): Performance[] {
  if (!hasActivity(session)) return [];
  const performancesByKey = new Map<string, Performance>();
  for (const candidate of listCandidates(session)) {
    const key = `${candidate.metric}/${candidate.subject}`;
    const best = performancesByKey.get(key);
    if (candidate.value > 0 && (best === undefined || getMerit(candidate) > getMerit(best)))
      performancesByKey.set(key, candidate);
  }
  return [...performancesByKey.values()];
}

/** The duration of a set is an achievement only in a hold or a continuous movement. */
export function isRecordEligible({ metric, exercise }: Performance): boolean {
  return metric !== 'setDurationSec' || (exercise !== null && !getExercise(exercise).hasReps);
}
