import {
  advanceToDay,
  BLOCK_WEEK_COUNT,
  createPlanContext,
  type DayNumber,
  deriveProgress,
  findActivePlan,
  listPlanWorkoutIds,
  listTrainingDays,
  type PlanContext,
  type PlanProgress,
  type PlanRun,
  type PlanWorkout,
  prescribeWorkout,
  type TrainingDay,
  type TrainingPlan,
} from '@fitness/domain/plans';
import { hasActivity, type Session } from '@fitness/domain/sessions';
import { findStarterWorkout, getStarterLevelScale } from '@fitness/domain/workouts';
import type { Profile } from '@fitness/domain/profile';

import type { LocalStore } from '@/data/store/local-store';

/** Four years of five workouts a week. */
const MAX_SESSION_COUNT = 1040;

export const PLAN_TOPICS = ['plans', 'sessions', 'workouts'];

export interface PlanHistory {
  plan: TrainingPlan;
  context: PlanContext;
  /** Oldest first. */
  sessions: Session[];
}

export interface ScheduledWorkout extends TrainingDay {
  workout: PlanWorkout | PlanRun;
}

export interface ActivePlan extends PlanHistory {
  today: DayNumber;
  progress: PlanProgress;
  /** From today to the end of the fourth week. */
  schedule: ScheduledWorkout[];
}

function findRotationWorkout(store: LocalStore, workoutId: string, profile: Profile) {
  const starter = findStarterWorkout(workoutId);
  return starter
    ? { ...starter, levelScale: getStarterLevelScale(starter, profile) }
    : store.get('workouts', workoutId);
}

/** The context leaves out the deleted workouts of a rotation. */
export function readPlanHistory(store: LocalStore, profile: Profile): PlanHistory | null {
  const plan = findActivePlan(store.list('plans'));
  if (plan === null) return null;
  const workoutIds = plan.workoutIds.filter((id) => findRotationWorkout(store, id, profile));
  const sessions = store.sessions
    .listSessionsOfWorkouts(listPlanWorkoutIds(plan), plan.createdAt, MAX_SESSION_COUNT)
    .filter(hasActivity)
    .reverse();
  return { plan, context: createPlanContext({ ...plan, workoutIds }, profile), sessions };
}

export function readActivePlan(
  store: LocalStore,
  profile: Profile,
  today: DayNumber,
): ActivePlan | null {
  const history = readPlanHistory(store, profile);
  if (history === null) return null;
  const { context, sessions } = history;
  const progress = advanceToDay(context, deriveProgress(context, sessions), today);
  const schedule = listTrainingDays(context, progress, today, BLOCK_WEEK_COUNT).flatMap(
    (trainingDay) => {
      const workout =
        prescribeWorkout(context, progress, trainingDay) ??
        findRotationWorkout(store, trainingDay.workoutId, profile);
      return workout ? [{ ...trainingDay, workout }] : [];
    },
  );
  return { ...history, today, progress, schedule };
}
