import {
  createSavedExerciseReference,
  type ExerciseReference,
  getExerciseKey,
} from '@fitness/domain/exercises';
import { EXERCISE_METRICS } from '@fitness/domain/statistics';

import type { LocalStore } from '@/data/store/local-store';

const CHART_SESSION_COUNT = 12;

export type ExercisePage = ReturnType<typeof readExercisePage>;

/** Reads what the page of `exercise` shows. `exercise` needs no `customTraits`. */
export function readExercisePage(
  store: LocalStore,
  exercise: ExerciseReference,
  maxSessionCount: number,
) {
  const exerciseKey = getExerciseKey(exercise);
  const savedExercise = store.exercises.findExercise(exerciseKey);
  const records = store.performances.listSubjectRecords(exerciseKey);
  const progress = EXERCISE_METRICS.flatMap((metric) => {
    const record = records.find((candidate) => candidate.metric === metric);
    if (record === undefined) return [];
    const performances = store.performances.listRecentPerformances(
      metric,
      exerciseKey,
      CHART_SESSION_COUNT,
    );
    return { record, performances };
  });
  return {
    reference: savedExercise
      ? createSavedExerciseReference(savedExercise)
      : { ...exercise, customTraits: records[0]?.exercise?.customTraits },
    savedExercise,
    /** One item for each metric that has a record, the most significant one first. */
    progress,
    sessions: store.sessions.listExerciseSessions(exerciseKey, maxSessionCount),
  };
}
