import { roundToDecimals, sumBy } from '../common/numbers';
import { truncateText } from '../common/truncate-text';
import { convertToKilograms, type WeightUnit } from '../common/units';
import {
  CUSTOM_EXERCISE_ID,
  type ExerciseReference,
  getExercise,
} from '../exercises/exercise-reference';
import { summarizeHeartRate } from '../heart-rate/samples';
import type { OutdoorSport } from '../routes/location-fix';
import { createSession } from '../sessions/create-session';
import type { Recording } from '../sessions/recording';
import type { Session, StepResult, WeightEntry } from '../sessions/session';
import { computeRepCount, computeTonnageKg } from '../sessions/totals';
import { NOTE_MAX_LENGTH, WEIGHT_KG_RANGE } from '../workouts/workout';
import { type DateOrder, formatFileTime, resolveTimeMs } from './csv/file-time';
import { getActivityKey } from './find-new-history';
import { MAX_WORKOUT_DURATION_SEC } from './limits';
import type { Activity, History, LoggedSession, LoggedSet } from './types';

/** What the user decided in the preview. Each applies only where a file leaves it open. */
export interface ImportChoices {
  weightUnit: WeightUnit;
  dateOrder: DateOrder;
  /** Null keeps the sport that each activity's speed suggests. */
  sport: OutdoorSport | null;
  exercisesByName: ReadonlyMap<string, ExerciseReference>;
}

export interface ImportContext {
  importId: string;
  generateId: () => string;
  maxHeartRateBpm: number | null;
}

export interface ImportedSession {
  session: Session;
  recording: Recording | null;
}

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();

/** A weight that a set cannot store, such as 600 kg on a leg press, is kept as text. */
function convertLoads(set: LoggedSet, exercise: ExerciseReference, defaultUnit: WeightUnit) {
  const isAssisted = getExercise(exercise).loadType === 'assistance';
  const weightEntries: WeightEntry[] = [];
  const notes: string[] = [];
  for (const { weight, unit, repCount } of set.loads) {
    if (weight === null) continue;
    const weightKg = roundToDecimals(
      convertToKilograms(isAssisted ? Math.abs(weight) : weight, unit ?? defaultUnit),
      6,
    );
    if (weightKg >= WEIGHT_KG_RANGE.min && weightKg <= WEIGHT_KG_RANGE.max)
      weightEntries.push({ weightKg, repCount, scannedCode: null });
    else notes.push(`Weight: ${roundToDecimals(weight, 2)} ${unit ?? defaultUnit}`);
  }
  return { weightEntries, notes };
}

function createStepResult(set: LoggedSet, choices: ImportChoices): StepResult {
  const { exerciseName, durationSec, isWarmUp, rpe, supersetId } = set;
  const exercise = choices.exercisesByName.get(exerciseName) ?? {
    exerciseId: CUSTOM_EXERCISE_ID,
    customName: exerciseName,
  };
  const { weightEntries, notes } = convertLoads(set, exercise, choices.weightUnit);
  const note = truncateText([...notes, set.note ?? ''].join('\n'), NOTE_MAX_LENGTH);
  const repCount = computeRepCount(set.loads);
  return {
    ...exercise,
    targetReps: null,
    targetSec: repCount === 0 ? durationSec : null,
    repCount,
    cameraRepCount: 0,
    manualRepCount: repCount,
    durationSec,
    isSkipped: false,
    weightEntries,
    meanDepth: null,
    meanRepDurationMs: null,
    ...(isWarmUp && { isWarmUp }),
    ...(supersetId !== undefined && { supersetId }),
    ...(rpe !== undefined && { rpe }),
    ...(note !== '' && { note }),
  };
}

function convertLoggedSession(
  logged: LoggedSession,
  choices: ImportChoices,
  context: ImportContext,
): Session {
  const startMs = resolveTimeMs(logged.start, choices.dateOrder);
  const stepResults = logged.sets.map((set) => createStepResult(set, choices));
  const elapsedSec =
    logged.elapsedSec ??
    Math.min(
      sumBy(logged.sets, (set) => set.durationSec),
      MAX_WORKOUT_DURATION_SEC,
    );
  return createSession({
    id: context.generateId(),
    kind: 'workout',
    sport: 'bodyweight',
    state: 'finished',
    source: 'imported',
    importId: context.importId,
    importKey: formatFileTime(logged.start, choices.dateOrder),
    workoutName: logged.title,
    startedAt: formatTime(startMs),
    endedAt: formatTime(startMs + elapsedSec * 1000),
    activeSec: elapsedSec,
    stepResults,
    tonnageKg: computeTonnageKg(stepResults),
    ...(logged.note !== undefined && { note: logged.note }),
    ...logged.details,
  });
}

function convertActivity(
  activity: Activity,
  choices: ImportChoices,
  context: ImportContext,
): ImportedSession {
  const { startedAtMs, routePoints, heartRateSamples } = activity;
  const session = createSession({
    id: context.generateId(),
    kind: 'outdoor',
    sport: activity.isSportStated ? activity.sport : (choices.sport ?? activity.sport),
    state: 'finished',
    source: 'imported',
    importId: context.importId,
    importKey: getActivityKey(startedAtMs),
    startedAt: formatTime(startedAtMs),
    endedAt: formatTime(startedAtMs + activity.elapsedSec * 1000),
    activeSec: activity.activeSec,
    distanceM: activity.distanceM,
    ...summarizeHeartRate(heartRateSamples, context.maxHeartRateBpm),
    ...(heartRateSamples.length === 0 && activity.lapHeartRate),
  });
  const hasRecording = routePoints.length > 0 || heartRateSamples.length > 0;
  return {
    session,
    recording: hasRecording ? { id: session.id, routePoints, heartRateSamples } : null,
  };
}

/** Creates the records of `history` one session at a time. */
export function* createImportedSessions(
  history: History,
  choices: ImportChoices,
  context: ImportContext,
): Generator<ImportedSession> {
  for (const logged of history.sessions)
    yield { session: convertLoggedSession(logged, choices, context), recording: null };
  for (const activity of history.activities) yield convertActivity(activity, choices, context);
}
