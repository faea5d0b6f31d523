import {
  advanceToDay,
  BLOCK_WEEK_COUNT,
  createPlanContext,
  type DayNumber,
  deriveProgress,
  findActivePlan,
  FITNESS_TEST,
  getDayNumber,
  isPastWarmUp,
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
import type { Session } from '@fitness/domain/sessions';
import { findStarterWorkout, getStarterLevelScale } from '@fitness/domain/workouts';
import type { Profile } from '@fitness/domain/profile';

import type { LocalStore } from '@/data/store/local-store';

/** Each session records its own targets, so the progress follows from the latest ones alone. */
const LATEST_SESSION_COUNT = 40;

export const PLAN_TOPICS = ['plans', 'sessions', 'workouts'];

export interface PlanHistory {
  plan: TrainingPlan;
  context: PlanContext;
  /** The latest ones, oldest first. */
  sessions: Session[];
  /** The day of every workout that is done, oldest first. */
  doneDays: DayNumber[];
  /** As of the last session. */
  progress: PlanProgress;
}

export interface ScheduledWorkout extends TrainingDay {
  workout: PlanWorkout | PlanRun;
}

export interface ActivePlan extends PlanHistory {
  today: DayNumber;
  /** As of `today`. */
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
  const context = createPlanContext({ ...plan, workoutIds }, profile);
  const starts = store.sessions
    .listStartsOfWorkouts(listPlanWorkoutIds(plan), plan.createdAt)
    .reverse();
  const latestSessions = starts
    .slice(-LATEST_SESSION_COUNT)
    .flatMap(({ id }) => store.get('sessions', id) ?? []);
  const sessions = latestSessions.filter(isPastWarmUp);
  const abortedIds = latestSessions.filter((session) => !isPastWarmUp(session)).map(({ id }) => id);
  const doneDays = starts
    .filter(({ id, workoutId }) => workoutId !== FITNESS_TEST.id && !abortedIds.includes(id))
    .map(({ startedAtMs }) => getDayNumber(new Date(startedAtMs)));
  return {
    plan,
    context,
    sessions,
    doneDays,
    progress: deriveProgress(context, sessions, doneDays),
  };
}

export function readActivePlan(
  store: LocalStore,
  profile: Profile,
  today: DayNumber,
): ActivePlan | null {
  const history = readPlanHistory(store, profile);
  if (history === null) return null;
  const { context } = history;
  const progress = advanceToDay(context, history.progress, today);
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
