import { isLightWeek, type PlanContext, type PlanProgress } from './progress/progress';
import type { TrainingDay } from './schedule/schedule';
import { buildPlanWorkout, type PlanWorkout } from './workouts/build-workout';
import { FITNESS_TEST } from './workouts/fitness-test';
import { buildPlanRun, getMaxRunMinutes, type PlanRun } from './workouts/run-stages';
import type { Track } from './workouts/tracks';

/** Returns the generated workout of a training day, or null in a rotation. */
export function prescribeWorkout(
  { plan, layouts }: PlanContext,
  progress: PlanProgress,
  { workoutId, weekIndex }: Pick<TrainingDay, 'workoutId' | 'weekIndex'>,
): PlanWorkout | PlanRun | null {
  if (plan.goal === 'first-5k')
    return buildPlanRun(
      Math.min(progress.runMinutes, getMaxRunMinutes(plan.minutes)),
      plan.minutes,
    );
  const layout = layouts.find(({ template }) => template.id === workoutId);
  return layout
    ? buildPlanWorkout(plan, layout, progress.prescriptions, isLightWeek(weekIndex))
    : null;
}

export function isPlanRun(workout: PlanWorkout | PlanRun): workout is PlanRun {
  return 'intervals' in workout;
}

/** The test sets the start of bodyweight squats and push-ups, so a plan of lifts has no use for it. */
export function canTakeFitnessTest({ tracks }: PlanContext, progress: PlanProgress): boolean {
  const isTested = ({ exercises }: Track) =>
    exercises.some(({ id }) => FITNESS_TEST.steps.some((step) => step.exerciseId === id));
  return progress.lastSession === null && tracks.some(isTested);
}
