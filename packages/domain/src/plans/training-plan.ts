import { z } from 'zod';

import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  type NumberRange,
  timestampSchema,
} from '../common/schemas';
import { fitnessLevelSchema } from '../profile/profile';
import { formatDay, getDayNumber, hasConsecutiveWeekdays } from './schedule/days';

export const MAX_ROTATION_LENGTH = 14;
const MAX_EXCLUSION_COUNT = 500;
const MAX_DAY_CHANGE_COUNT = 100;
const MAX_START_TARGET_COUNT = 100;

export const planGoalSchema = z.enum([
  'first-push-up',
  'first-pull-up',
  'fitness',
  'strength',
  'conditioning',
  'first-5k',
  'rotation',
]);
export type PlanGoal = z.infer<typeof planGoalSchema>;

/** `gym` means all equipment. */
export const planEquipmentSchema = z.enum(['dumbbell', 'band', 'pull-up-bar', 'gym']);
export type PlanEquipment = z.infer<typeof planEquipmentSchema>;

const settingsFieldsSchema = z.object({
  goal: planGoalSchema,
  level: fitnessLevelSchema,
  /** Sunday is 0. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
  minutes: createIntegerSchema({ min: 10, max: 120 }),
  equipment: z.array(planEquipmentSchema).max(planEquipmentSchema.options.length),
  /** The user's own workouts of a rotation, in order. */
  workoutIds: z.array(idSchema).max(MAX_ROTATION_LENGTH),
});
export type PlanSettings = z.infer<typeof settingsFieldsSchema>;

const startTargetSchema = z.object({
  exerciseId: createTextSchema(1, 40),
  target: z.int().positive(),
  weightKg: z.number().nonnegative().nullable(),
});
export type StartTarget = z.infer<typeof startTargetSchema>;

/** Holds only the user's choices. Targets and the calendar follow from them and the sessions. */
export const trainingPlanSchema = settingsFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  /** The time since which the settings and the exclusions apply. */
  changedAt: timestampSchema,
  isEnded: z.boolean(),
  /** The date of the first workout, whatever its weekday. */
  startDate: calendarDateSchema,
  /** The date since which `weekdays` applies. */
  weekdaysChangedOn: calendarDateSchema,
  excludedExerciseIds: z.array(createTextSchema(1, 40)).max(MAX_EXCLUSION_COUNT),
  /** A `movedTo` of null skips the training day `date`. */
  dayChanges: z
    .array(z.object({ date: calendarDateSchema, movedTo: calendarDateSchema.nullable() }))
    .max(MAX_DAY_CHANGE_COUNT),
  /** The work that the user had reached in the plan that this one replaced. */
  startTargets: z.array(startTargetSchema).max(MAX_START_TARGET_COUNT).optional(),
});
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;

export function getDayCountRange(goal: PlanGoal): NumberRange {
  if (goal === 'rotation') return { min: 1, max: 7 };
  return { min: 2, max: goal === 'first-5k' ? 3 : 5 };
}

export function listOfferedMinutes(goal: PlanGoal): number[] {
  return goal === 'first-5k' ? [30, 40] : [15, 20, 30, 45];
}

export type SettingsProblem = 'day_count' | 'consecutive_runs' | 'bar_required' | 'empty_rotation';

/** Returns each reason for which no plan is offered for `settings`. */
export function listSettingsProblems(settings: PlanSettings): SettingsProblem[] {
  const { goal, weekdays, equipment, workoutIds } = settings;
  const { min, max } = getDayCountRange(goal);
  const hasBar = equipment.includes('pull-up-bar') || equipment.includes('gym');
  const problems: SettingsProblem[] = [];
  if (weekdays.length < min || weekdays.length > max) problems.push('day_count');
  if (goal === 'first-5k' && hasConsecutiveWeekdays(weekdays)) problems.push('consecutive_runs');
  if (goal === 'first-pull-up' && !hasBar) problems.push('bar_required');
  if (goal === 'rotation' && workoutIds.length === 0) problems.push('empty_rotation');
  return problems;
}

export function createTrainingPlan(
  id: string,
  settings: PlanSettings,
  now: Date,
  startDay = getDayNumber(now),
): TrainingPlan {
  const startDate = formatDay(startDay);
  return {
    ...settingsFieldsSchema.parse(settings),
    id,
    createdAt: now.toISOString(),
    changedAt: now.toISOString(),
    isEnded: false,
    startDate,
    weekdaysChangedOn: startDate,
    excludedExerciseIds: [],
    dayChanges: [],
  };
}

/** Another goal or level starts a new plan. Any other change keeps the progress. */
export function requiresNewPlan(plan: TrainingPlan, settings: PlanSettings): boolean {
  return plan.goal !== settings.goal || plan.level !== settings.level;
}

function hasSameWeekdays(first: PlanSettings, second: PlanSettings): boolean {
  return (
    first.weekdays.length === second.weekdays.length &&
    first.weekdays.every((weekday) => second.weekdays.includes(weekday))
  );
}

export function changePlanSettings(
  plan: TrainingPlan,
  settings: PlanSettings,
  now: Date,
): TrainingPlan {
  return {
    ...plan,
    ...settingsFieldsSchema.parse(settings),
    changedAt: now.toISOString(),
    ...(!hasSameWeekdays(plan, settings) && {
      weekdaysChangedOn: formatDay(getDayNumber(now)),
      dayChanges: [],
    }),
  };
}

export function setExerciseExcluded(
  plan: TrainingPlan,
  exerciseId: string,
  isExcluded: boolean,
  now: Date,
): TrainingPlan {
  const otherIds = plan.excludedExerciseIds.filter((id) => id !== exerciseId);
  return {
    ...plan,
    excludedExerciseIds: isExcluded ? [...otherIds, exerciseId] : otherIds,
    changedAt: now.toISOString(),
  };
}

/** Continues `earlier` with the settings that were chosen last, and the other choices of both. */
function mergePlans(earlier: TrainingPlan, later: TrainingPlan): TrainingPlan {
  const lastChanged = Date.parse(earlier.changedAt) > Date.parse(later.changedAt) ? earlier : later;
  const isSameCalendar = hasSameWeekdays(earlier, later);
  const dayChanges = isSameCalendar
    ? [...earlier.dayChanges, ...later.dayChanges]
    : lastChanged.dayChanges;
  return {
    ...earlier,
    ...settingsFieldsSchema.parse(lastChanged),
    changedAt: lastChanged.changedAt,
    weekdaysChangedOn: (isSameCalendar ? earlier : lastChanged).weekdaysChangedOn,
    dayChanges: [...new Map(dayChanges.map((change) => [change.date, change])).values()],
    excludedExerciseIds: [
      ...new Set([...earlier.excludedExerciseIds, ...later.excludedExerciseIds]),
    ],
  };
}

/**
 * Two phones can each create a plan while offline. As on one phone, the later plan replaces one of
 * another goal or level, and otherwise continues it.
 */
export function findActivePlan(plans: readonly TrainingPlan[]): TrainingPlan | null {
  return plans
    .filter((plan) => !plan.isEnded)
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        second.id.localeCompare(first.id),
    )
    .reduce<TrainingPlan | null>(
      (earlier, later) =>
        earlier && !requiresNewPlan(earlier, later) ? mergePlans(earlier, later) : later,
      null,
    );
}
