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

interface RequestedDay extends Pick<TrainingDay, 'day' | 'originalDay'> {
  /** The next training day of the week, skipped or not. From then on this one is not made up. */
  expiryDay: DayNumber;
}

/** Returns the days on which the user means to train in a week, after their moves and skips. */
function listRequestedDays(plan: TrainingPlan, weekStart: DayNumber): RequestedDay[] {
  const startDay = parseDay(plan.startDate);
  const firstDay = parseDay(plan.weekdaysChangedOn);
  const originalDays = listWeekDays(weekStart)
    .filter(
      (day) => day >= firstDay && (day === startDay || plan.weekdays.includes(getWeekday(day))),
    )
    .slice(0, plan.weekdays.length);
  const requestedDays = originalDays
    .flatMap((originalDay) => {
      const change = plan.dayChanges.find(({ date }) => parseDay(date) === originalDay);
      if (!change) return [{ originalDay, day: originalDay }];
      return change.movedTo === null ? [] : [{ originalDay, day: parseDay(change.movedTo) }];
    })
    .sort((first, second) => first.day - second.day);
  const allDays = [...originalDays, ...requestedDays.map(({ day }) => day)];
  return requestedDays.map(({ day, originalDay }) => ({
    day,
    originalDay,
    expiryDay: Math.min(...allDays.filter((otherDay) => otherDay > day)),
  }));
}

/** A session on a skipped day, or from before a change of the weekdays, takes no training day. */
function listAssignedSessionDays(plan: TrainingPlan, sessionDays: readonly DayNumber[]) {
  const firstDay = parseDay(plan.weekdaysChangedOn);
  const skippedDays = listSkippedDays(plan);
  return sessionDays.filter((day) => day >= firstDay && !skippedDays.includes(day));
}

/** Each session is assigned to the earliest training day that had not expired. */
function listOpenDays(
  plan: TrainingPlan,
  weekStart: DayNumber,
  sessionDays: readonly DayNumber[],
  today: DayNumber,
): RequestedDay[] {
  const dropExpired = (days: RequestedDay[], day: DayNumber) =>
    days.filter(({ expiryDay }) => expiryDay > day);
  const openDays = listAssignedSessionDays(plan, sessionDays).reduce(
    (days, day) => dropExpired(days, day).slice(1),
    listRequestedDays(plan, weekStart),
  );
  return dropExpired(openDays, today).slice(
    0,
    Math.max(0, plan.weekdays.length - sessionDays.length),
  );
}

/**
 * Lists the training days from `today` to the end of `weekCount` weeks. The workouts keep their
 * order. Until the next training day, a missed one takes the first day that leaves its muscles a day
 * of rest, and delays the later ones as needed.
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
    for (const requested of listOpenDays(context.plan, weekStart, sessionDays, today)) {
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

/** Returns the number of workouts that the week of `today` asks for, done and missed ones included. */
export function getWeeklyGoal(
  { plan, firstWeekday }: PlanContext,
  { weekSessionDays }: PlanProgress,
  today: DayNumber,
): number {
  const unassignedCount =
    weekSessionDays.length - listAssignedSessionDays(plan, weekSessionDays).length;
  const requestedCount = listRequestedDays(plan, getWeekStart(today, firstWeekday)).length;
  return Math.min(plan.weekdays.length, unassignedCount + requestedCount);
}

/** Another phone can have skipped a day that is no longer a training day. */
export function listSkippedDays(plan: TrainingPlan): DayNumber[] {
  return plan.dayChanges
    .filter(({ movedTo }) => movedTo === null)
    .map(({ date }) => parseDay(date))
    .filter((day) => day === parseDay(plan.startDate) || plan.weekdays.includes(getWeekday(day)))
    .sort((first, second) => first - second);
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
