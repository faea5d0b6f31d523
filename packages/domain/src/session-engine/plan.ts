import type { Sport } from '../common/schemas';
import { createExerciseReference, getExercise } from '../exercises/exercise-reference';
import { expandWorkout } from '../workouts/expand-workout';
import type { Step, WorkoutDefinition, WorkoutFormat } from '../workouts/workout';
import type { SessionPlan } from './types';

export type SessionRequest = (
  { workout: WorkoutDefinition & { id: string }; levelScale: number } | { exerciseId: string }
) & { attempt?: { competitionId: string; sport: Sport } };

/** Tabata and AMRAP run against a clock: they are HIIT, have a score and have no transitions. */
export function isClockFormat(format: WorkoutFormat | undefined): boolean {
  return format === 'tabata' || format === 'amrap';
}

function createOpenStep(exerciseId: string): Step {
  const exercise = createExerciseReference(exerciseId);
  return {
    ...exercise,
    targetReps: null,
    targetSec: null,
    bpm: getExercise(exercise).defaultBpm,
    restSec: 0,
    plannedRepCount: null,
    plannedWeightKg: null,
  };
}

export function createSessionPlan(sessionId: string, request: SessionRequest): SessionPlan {
  const { attempt } = request;
  const competitionId = attempt?.competitionId ?? null;
  if ('exerciseId' in request) {
    const sport = attempt?.sport ?? 'bodyweight';
    const steps = [createOpenStep(request.exerciseId)];
    return { sessionId, sport, competitionId, workout: null, steps, capSec: null };
  }

  const { id, name, format, amrapCapSec } = request.workout;
  const levelScale = attempt ? 1 : request.levelScale;
  return {
    sessionId,
    sport: attempt?.sport ?? (isClockFormat(format) ? 'hiit' : 'bodyweight'),
    competitionId,
    workout: { id, name, format, levelScale },
    steps: expandWorkout(request.workout, levelScale),
    capSec: amrapCapSec,
  };
}
