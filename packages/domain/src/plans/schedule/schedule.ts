import type { PlanContext, PlanProgress } from '../progress/progress';
import type { TrainingPlan } from '../training-plan';
import { RUN_WORKOUT_ID } from '../workouts/run-stages';
import { WORKOUT_TEMPLATES } from '../workouts/templates';
import {
  type DayNumber,
  DAYS_PER_WEEK,
  formatDay,
  getWeekday,
  getWeekStart,
  listWeekDays,
  parseDay,
} from './days';

export interface TrainingDay {
  day: DayNumber;
  /** The day in the weekly pattern. It identifies the training day when that is moved or skipped. */
  originalDay: DayNumber;
  workoutId: string;
  /** Its week of the plan, if every workout before it is done. */
  weekIndex: number;
}

function listCycleIds({ plan, layouts }: PlanContext): string[] {
  if (plan.goal === 'rotation') return plan.workoutIds;
  return plan.goal === 'first-5k' ? [RUN_WORKOUT_ID] : layouts.map(({ template }) => template.id);
}

/** A rotation is the user's own choice, and needs none. */
function needsRestDay(previousId: string | null, workoutId: string): boolean {
  if (workoutId === RUN_WORKOUT_ID) return true;
  const getRegions = (id: string | null) =>
    WORKOUT_TEMPLATES.find((template) => template.id === id)?.regions ?? [];
  const previousRegions = getRegions(previousId);
  return getRegions(workoutId).some((region) => previousRegions.includes(region));
}

/** Returns the days on which the user means to train in a week, after their moves and skips. */
function listRequestedDays(plan: TrainingPlan, weekStart: DayNumber) {
  const startDay = parseDay(plan.startDate);
  const firstDay = parseDay(plan.weekdaysChangedOn);
  return listWeekDays(weekStart)
    .filter(
      (day) => day >= firstDay && (day === startDay || plan.weekdays.includes(getWeekday(day))),
    )
    .slice(0, plan.weekdays.length)
    .flatMap((originalDay) => {
      const change = plan.dayChanges.find(({ date }) => parseDay(date) === originalDay);
      if (!change) return [{ originalDay, day: originalDay }];
      return change.movedTo === null ? [] : [{ originalDay, day: parseDay(change.movedTo) }];
    })
    .sort((first, second) => first.day - second.day);
}

/** Each session of the week is assigned to the earliest training day, whenever it was done. */
function listOpenDays(plan: TrainingPlan, weekStart: DayNumber, sessionDays: readonly DayNumber[]) {
  const firstDay = parseDay(plan.weekdaysChangedOn);
  return listRequestedDays(plan, weekStart)
    .slice(sessionDays.filter((day) => day >= firstDay).length)
    .slice(0, Math.max(0, plan.weekdays.length - sessionDays.length));
}

/**
 * Lists the training days from `today` to the end of `weekCount` weeks. The workouts keep their
 * order. One that was missed takes the next day that leaves its muscles a day of rest, and delays
 * the later ones as needed; a week passes on to the next the workouts for which it has no day.
 *
 * @param progress The progress as of `today`.
 */
export function listTrainingDays(
  context: PlanContext,
  progress: PlanProgress,
  today: DayNumber,
  weekCount: number,
): TrainingDay[] {
  const cycleIds = listCycleIds(context);
  const trainingDays: TrainingDay[] = [];
  let previous = progress.lastSession;
  let { weekIndex } = progress;

  for (let weekOffset = 0; weekOffset < weekCount; weekOffset++) {
    const weekStart = getWeekStart(today, context.firstWeekday) + weekOffset * DAYS_PER_WEEK;
    const sessionDays = weekOffset === 0 ? progress.weekSessionDays : [];
    for (const requested of listOpenDays(context.plan, weekStart, sessionDays)) {
      const workoutId =
        cycleIds[(cycleIds.indexOf(previous?.workoutId ?? '') + 1) % cycleIds.length];
      if (workoutId === undefined) return [];
      const restedDay = previous
        ? previous.day + (needsRestDay(previous.workoutId, workoutId) ? 2 : 1)
        : today;
      const day = Math.max(requested.day, today, restedDay);
      if (day >= weekStart + DAYS_PER_WEEK) break;
      trainingDays.push({ day, originalDay: requested.originalDay, workoutId, weekIndex });
      previous = { day, workoutId };
    }
    if (previous && previous.day >= weekStart) weekIndex++;
  }
  return trainingDays;
}

/** Returns the number of workouts that the week of `today` asks for, done ones included. */
export function getWeeklyGoal(
  context: PlanContext,
  progress: PlanProgress,
  today: DayNumber,
): number {
  const { weekSessionDays } = progress;
  const weekStart = getWeekStart(today, context.firstWeekday);
  return weekSessionDays.length + listOpenDays(context.plan, weekStart, weekSessionDays).length;
}

export function listSkippedDays({ dayChanges }: TrainingPlan): DayNumber[] {
  return dayChanges.filter(({ movedTo }) => movedTo === null).map(({ date }) => parseDay(date));
}

/**
 * Moves the training day `originalDay` to `newDay`, or skips it for null. Moving it to itself
 * undoes either. The changes of past weeks are dropped.
 */
export function changeTrainingDay(
  plan: TrainingPlan,
  originalDay: DayNumber,
  newDay: DayNumber | null,
  today: DayNumber,
): TrainingPlan {
  const date = formatDay(originalDay);
  const dayChanges = plan.dayChanges.filter(
    (change) => change.date !== date && parseDay(change.date) > today - DAYS_PER_WEEK,
  );
  if (newDay !== originalDay)
    dayChanges.push({ date, movedTo: newDay === null ? null : formatDay(newDay) });
  return { ...plan, dayChanges };
}

/** Lists the free days of its week to which `trainingDay` can move without the loss of a workout. */
export function listMoveTargets(
  context: PlanContext,
  progress: PlanProgress,
  trainingDay: TrainingDay,
  today: DayNumber,
): DayNumber[] {
  const weekStart = getWeekStart(trainingDay.day, context.firstWeekday);
  const weekCount = (weekStart - getWeekStart(today, context.firstWeekday)) / DAYS_PER_WEEK + 1;
  const listDays = (plan: TrainingPlan) =>
    listTrainingDays({ ...context, plan }, progress, today, weekCount);
  const currentDays = listDays(context.plan);
  return listWeekDays(weekStart).filter((day) => {
    if (currentDays.some((current) => current.day === day)) return false;
    const movedDays = listDays(
      changeTrainingDay(context.plan, trainingDay.originalDay, day, today),
    );
    return (
      movedDays.length === currentDays.length &&
      movedDays.some((moved) => moved.day === day && moved.originalDay === trainingDay.originalDay)
    );
  });
}
