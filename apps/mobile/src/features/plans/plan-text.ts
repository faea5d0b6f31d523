import { format } from 'date-fns/format';

import type { WeightUnit } from '@fitness/domain/common';
import {
  createExerciseReference,
  type ExerciseReference,
  getExerciseKey,
} from '@fitness/domain/exercises';
import {
  BLOCK_WEEK_COUNT,
  type DayNumber,
  DAYS_PER_WEEK,
  getLocalDate,
  getRunMinutes,
  getSetCount,
  isLightWeek,
  isPlanRun,
  type PlanGoal,
  type PlanRun,
  type PlanWorkout,
  sumIntervalSec,
} from '@fitness/domain/plans';
import { summarizeWorkout } from '@fitness/domain/workouts';

import { getCoverExercise, joinDetails } from '@/features/workouts';
import { formatCount, formatDate, formatDuration } from '@/ui/format';
import { describeChange, describeRunChange, hasChanged } from './feedback/change-text';
import type { ActivePlan, ScheduledWorkout } from './read-plan';

export const GOAL_TEXTS: Record<PlanGoal, { title: string; description: string }> = {
  'first-push-up': {
    title: 'First push-up',
    description: 'From the wall to the floor',
  },
  'first-pull-up': { title: 'First pull-up', description: 'From hanging to chin over the bar' },
  fitness: { title: 'General fitness', description: 'A bit of everything' },
  strength: { title: 'Strength', description: 'Harder sets, longer rests' },
  conditioning: { title: 'Conditioning', description: 'Circuits that raise your pulse' },
  'first-5k': { title: 'First 5K', description: 'Spoken run and walk intervals' },
  rotation: {
    title: 'My own rotation',
    description: 'Schedule your own workouts',
  },
};

/** "Week 2 of 4", and "Block 2, week 1" after the first block. */
export function describeWeek(weekIndex: number): string {
  const weekNumber = (weekIndex % BLOCK_WEEK_COUNT) + 1;
  const blockNumber = Math.floor(weekIndex / BLOCK_WEEK_COUNT) + 1;
  return blockNumber === 1
    ? `Week ${weekNumber} of ${BLOCK_WEEK_COUNT}`
    : `Block ${blockNumber}, week ${weekNumber}`;
}

export function describePlanWeek({ plan }: ActivePlan, weekIndex: number): string {
  return plan.goal === 'rotation'
    ? 'Your rotation'
    : joinDetails([GOAL_TEXTS[plan.goal].title, describeWeek(weekIndex)]);
}

export function formatWeekday(day: DayNumber): string {
  return format(getLocalDate(day), 'EEEE');
}

/** "Today", "Tomorrow", "Friday", and a date from a week ahead. */
export function formatUpcomingDay(day: DayNumber, today: DayNumber): string {
  if (day === today) return 'Today';
  if (day === today + 1) return 'Tomorrow';
  return day - today < DAYS_PER_WEEK ? formatWeekday(day) : formatDate(getLocalDate(day));
}

/** "22 min · 5 exercises" or "30 min · 8 min of running". */
export function describePlanWorkout(workout: PlanWorkout | PlanRun): string {
  if (isPlanRun(workout)) {
    const { intervals } = workout;
    return joinDetails([
      formatDuration(sumIntervalSec(intervals)),
      `${getRunMinutes(intervals)} min of running`,
    ]);
  }
  const exerciseKeys = new Set(workout.steps.filter((step) => !step.isWarmUp).map(getExerciseKey));
  return joinDetails([
    formatDuration(summarizeWorkout(workout).durationSec),
    formatCount(exerciseKeys.size, 'exercise'),
  ]);
}

/** Returns the one thing worth knowing about a scheduled workout, or null. */
export function describeNews(
  { context, progress }: ActivePlan,
  { workout, day, originalDay, weekIndex }: ScheduledWorkout,
  weightUnit: WeightUnit,
): string | null {
  if (progress.isAfterBreak && context.plan.goal !== 'rotation')
    return 'A step easier, to ease you back in after your break';
  const layout = context.layouts.find(({ template }) => template.id === workout.id);
  const changes = (layout?.tracks ?? [])
    .flatMap(({ id }) => progress.trackChanges[id] ?? [])
    .filter(hasChanged);
  const variantChange = changes.find(({ before, after }) => before.exercise !== after.exercise);
  if (variantChange) return `New: ${variantChange.after.exercise.name.toLowerCase()}`;
  if (day !== originalDay) return `Moved from ${formatWeekday(originalDay)}`;
  if (layout && getSetCount(layout, isLightWeek(weekIndex)) < layout.setCount)
    return 'A lighter week: one set less of each exercise';
  const runChange = progress.runChange && describeRunChange(progress.runChange);
  if (runChange && runChange.direction !== 'same') return `${runChange.title}: ${runChange.detail}`;
  const [change] = changes;
  return change ? `${change.after.exercise.name}: ${describeChange(change, weightUnit)}` : null;
}

/** Returns the first exercise after the warm-up. */
export function getPlanCoverExercise(workout: PlanWorkout | PlanRun): ExerciseReference {
  if (isPlanRun(workout)) return createExerciseReference('run');
  return getCoverExercise({ ...workout, steps: workout.steps.filter((step) => !step.isWarmUp) });
}
