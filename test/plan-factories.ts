import { getExercise } from '@fitness/domain/exercises';
import {
  createTrainingPlan,
  isPlanRun,
  type PlanRun,
  type PlanSettings,
  type PlanWorkout,
  sumIntervalSec,
  type TrainingPlan,
} from '@fitness/domain/plans';
import { createSession, type Session, type StepResult } from '@fitness/domain/sessions';
import type { Step } from '@fitness/domain/workouts';

/** Monday. */
export const PLAN_START = new Date(2026, 8, 14, 7);

export function buildPlan(settings: Partial<PlanSettings> = {}, now = PLAN_START): TrainingPlan {
  return createTrainingPlan(
    crypto.randomUUID(),
    {
      goal: 'first-push-up',
      level: 'beginner',
      weekdays: [1, 3, 5],
      minutes: 20,
      equipment: [],
      workoutIds: [],
      ...settings,
    },
    now,
  );
}

function performStep(step: Step, fraction: number, firstWeightKg: number | null): StepResult {
  const repCount = Math.floor((step.targetReps ?? step.plannedRepCount ?? 0) * fraction);
  const weightKg = step.plannedWeightKg ?? firstWeightKg;
  return {
    exerciseId: step.exerciseId,
    customName: null,
    targetReps: step.targetReps,
    targetSec: step.targetSec,
    plannedRepCount: step.plannedRepCount ?? undefined,
    isWarmUp: step.isWarmUp,
    repCount,
    cameraRepCount: repCount,
    manualRepCount: 0,
    durationSec: Math.floor((step.targetSec ?? 20) * fraction),
    isSkipped: false,
    weightEntries: weightKg === null ? [] : [{ weightKg, repCount, scannedCode: null }],
    meanDepth: null,
    meanRepDurationMs: null,
  };
}

/** The user does `fraction` of each target, and lifts 20 kg where the plan leaves the weight open. */
export function performWorkout(workout: PlanWorkout | PlanRun, date: Date, fraction = 1): Session {
  const isRun = isPlanRun(workout);
  const runIntervals = isRun ? workout.intervals.filter(({ phase }) => phase !== 'cool-down') : [];
  const activeSec = isRun ? Math.floor(sumIntervalSec(runIntervals) * fraction) : 1200;
  return createSession({
    id: crypto.randomUUID(),
    kind: isRun ? 'outdoor' : 'workout',
    sport: isRun ? 'running' : 'bodyweight',
    state: 'finished',
    workoutId: workout.id,
    workoutName: workout.name,
    startedAt: date.toISOString(),
    endedAt: new Date(date.getTime() + activeSec * 1000).toISOString(),
    activeSec,
    ...(isRun
      ? { plannedIntervals: workout.intervals }
      : {
          stepResults: workout.steps.map((step) =>
            performStep(step, fraction, getExercise(step).loadType === 'external' ? 20 : null),
          ),
        }),
  });
}
