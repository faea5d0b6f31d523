import type { WeightUnit } from '@fitness/domain/common';
import { getExerciseKey } from '@fitness/domain/exercises';
import type { SessionHistory } from '@fitness/domain/session-engine';
import { listPastSets, suggestWeights } from '@fitness/domain/weights';
import type { Step } from '@fitness/domain/workouts';

import type { LocalStore } from '@/data/store/local-store';

/** A progression looks this far back for a session in which its exercise was not left out. */
const WORKOUT_SESSION_COUNT = 5;

/** Reads last time's sets of each exercise in `steps`, and their progression within a workout. */
export function readSessionHistory(
  store: LocalStore,
  steps: readonly Step[],
  workoutId: string | null,
  weightUnit: WeightUnit,
): SessionHistory {
  const workoutSessions =
    workoutId === null ? [] : store.sessions.listWorkoutSessions(workoutId, WORKOUT_SESSION_COUNT);
  const entries = [...new Set(steps.map(getExerciseKey))].map((exerciseKey) => {
    const [lastSession] = store.sessions.listExerciseSessions(exerciseKey, 1);
    const exerciseSteps = steps.filter((step) => getExerciseKey(step) === exerciseKey);
    const history = {
      sets: lastSession ? listPastSets(lastSession, exerciseKey) : [],
      progression: suggestWeights(exerciseSteps, workoutSessions, weightUnit),
    };
    return [exerciseKey, history] as const;
  });
  return Object.fromEntries(entries);
}
