import type { Sport } from '../common/schemas';
import {
  createExerciseReference,
  type ExerciseReference,
  isCameraCounted,
} from '../exercises/exercise-reference';
import { createOpenSet } from '../workouts/create-step';
import { expandWorkout } from '../workouts/expand-workout';
import type { Step, WorkoutDefinition } from '../workouts/workout';
import { isScoredFormat } from './rules';
import type { AttemptRules, SessionPlan } from './types';

type Workout = WorkoutDefinition & { id: string };

export type SessionRequest = (
  | { workout: Workout; levelScale: number }
  | { exerciseId: string }
  | { isEmpty: true }
  | { isFreeTraining: true }
) & { attempt?: { competitionId: string; sport: Sport; rules?: AttemptRules } };

/** A step that was stored while the camera could not count its exercise runs as a rep step. */
function convertToRepStep(step: Step): Step {
  return step.targetReps === null && step.plannedRepCount !== null && isCameraCounted(step)
    ? { ...step, targetReps: step.plannedRepCount, targetSec: null, plannedRepCount: null }
    : step;
}

/** The last step keeps its authored rest, because the user can add or move a set after it. */
function listSelfPacedSteps(workout: Workout, levelScale: number): Step[] {
  const steps = expandWorkout(workout, levelScale);
  if (workout.format === 'tabata') return steps;
  const restSec = workout.steps.at(-1)?.restSec ?? 0;
  return steps
    .map(convertToRepStep)
    .map((step, index) => (index === steps.length - 1 ? { ...step, restSec } : step));
}

/** Creates a set with neither a target nor an estimate. */
export function createQuickStep(exercise: ExerciseReference): Step {
  return { ...createOpenSet(exercise), targetSec: null };
}

export function createSessionPlan(sessionId: string, request: SessionRequest): SessionPlan {
  const { attempt } = request;
  const plan: SessionPlan = {
    sessionId,
    sport: attempt?.sport ?? 'bodyweight',
    competitionId: attempt?.competitionId ?? null,
    ...(attempt?.rules && { attemptRules: attempt.rules }),
    workout: null,
    steps: [],
    capSec: null,
    isSelfPaced: attempt === undefined,
  };
  if ('isEmpty' in request) return { ...plan, isCameraOff: true };
  if ('isFreeTraining' in request) return { ...plan, isFreeTraining: attempt === undefined };
  if ('exerciseId' in request) {
    return { ...plan, steps: [createQuickStep(createExerciseReference(request.exerciseId))] };
  }

  const { workout } = request;
  const { id, name, format } = workout;
  const levelScale = attempt ? 1 : request.levelScale;
  return {
    ...plan,
    sport: attempt?.sport ?? (isScoredFormat(format) ? 'hiit' : 'bodyweight'),
    workout: { id, name, format, levelScale },
    steps: attempt ? expandWorkout(workout, levelScale) : listSelfPacedSteps(workout, levelScale),
    capSec: workout.amrapCapSec,
    ...(format === 'standard' && { authoredSteps: workout.steps }),
    ...(workout.emom && { intervalSec: workout.emom.intervalSec }),
  };
}
