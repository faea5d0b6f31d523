import { hasActivity, listWorkingSets } from '../../sessions/activity';
import type { Session } from '../../sessions/session';
import { type DayNumber, getDayNumber, getWeekStart } from '../schedule/days';
import type { TrainingPlan } from '../training-plan';
import { FITNESS_TEST } from '../workouts/fitness-test';
import { findInterval, RUN_WORKOUT_ID } from '../workouts/run-stages';
import { WORKOUT_TEMPLATES } from '../workouts/templates';
import { adaptRun, listRunVolumes, stepBackRun } from './adapt-run';
import { adaptTracks, applyFitnessTest, listRepVolumes, stepBackTracks } from './adapt-tracks';
import {
  createInitialProgress,
  isLightWeek,
  type PlanContext,
  type PlanProgress,
} from './progress';
import { closeWeek } from './volume-limit';

const BREAK_DAY_COUNT = 14;
const GENERATED_WORKOUT_IDS = [FITNESS_TEST.id, ...WORKOUT_TEMPLATES.map(({ id }) => id)];

/** A session belongs to `plan` if it has one of these as `workoutId` and started after its creation. */
export function listPlanWorkoutIds(plan: TrainingPlan): string[] {
  if (plan.goal === 'rotation') return plan.workoutIds;
  return plan.goal === 'first-5k' ? [RUN_WORKOUT_ID] : GENERATED_WORKOUT_IDS;
}

/** Returns whether the rules of a plan, and not the user, wrote the workout. */
export function isGeneratedWorkout(workoutId: string | null): boolean {
  return workoutId === RUN_WORKOUT_ID || GENERATED_WORKOUT_IDS.includes(workoutId ?? '');
}

export function getSessionDay(session: Session): DayNumber {
  return getDayNumber(new Date(session.startedAt));
}

/** Returns whether `session` went beyond its warm-up. Otherwise its workout is still to be done. */
export function isPastWarmUp({ kind, stepResults, plannedIntervals, activeSec }: Session): boolean {
  if (plannedIntervals) return findInterval(plannedIntervals, activeSec)?.phase !== 'warm-up';
  return kind !== 'workout' || listWorkingSets(stepResults).length > 0;
}

/** Counts any kind of session, but not the fitness test. */
export function hasTrainedOn(day: DayNumber, sessions: readonly Session[]): boolean {
  return sessions.some(
    (session) =>
      getSessionDay(session) === day &&
      hasActivity(session) &&
      isPastWarmUp(session) &&
      session.workoutId !== FITNESS_TEST.id,
  );
}

function enterWeek(context: PlanContext, progress: PlanProgress, day: DayNumber): PlanProgress {
  const weekStart = getWeekStart(day, context.firstWeekday);
  if (weekStart <= progress.weekStart) return progress;
  // A week without a session does not count as a week of the plan, but the first always sets the volume limit.
  const hasSessions = progress.weekSessionDays.length > 0;
  if (!hasSessions && progress.volumeHistory.highestWeekVolume !== null)
    return { ...progress, weekStart };
  const volumes =
    context.plan.goal === 'first-5k'
      ? listRunVolumes(context, progress.runMinutes)
      : listRepVolumes(context, progress.prescriptions, isLightWeek(progress.weekIndex));
  return {
    ...progress,
    weekStart,
    weekIndex: progress.weekIndex + Number(hasSessions),
    weekSessionDays: [],
    volumeHistory: closeWeek(progress.volumeHistory, volumes),
  };
}

/** Applies the time that has passed until `day`: a new week, and a break. */
export function advanceToDay(
  context: PlanContext,
  previous: PlanProgress,
  day: DayNumber,
): PlanProgress {
  const progress = enterWeek(context, previous, day);
  const { lastSession, isAfterBreak } = progress;
  if (!lastSession || isAfterBreak || day - lastSession.day < BREAK_DAY_COUNT) return progress;
  const stepBack = context.plan.goal === 'first-5k' ? stepBackRun : stepBackTracks;
  return { ...stepBack(context, progress), isAfterBreak: true };
}

/** The fitness test applies only before the first workout, and takes no training day. */
export function applySession(
  context: PlanContext,
  previous: PlanProgress,
  session: Session,
): PlanProgress {
  const { workoutId } = session;
  if (workoutId === FITNESS_TEST.id)
    return previous.lastSession ? previous : applyFitnessTest(context, previous, session);

  const day = getSessionDay(session);
  const progress = advanceToDay(context, previous, day);
  const adapt = context.plan.goal === 'first-5k' ? adaptRun : adaptTracks;
  const { weekSessionDays } = progress;
  return {
    ...adapt(context, progress, session),
    weekSessionDays: weekSessionDays.includes(day) ? weekSessionDays : [...weekSessionDays, day],
    lastSession: { day, workoutId },
    isAfterBreak: false,
  };
}

/**
 * @param sessions The finished sessions of the plan, or the latest of them, oldest first.
 * @param doneDays The days of all its workouts. The weeks before `sessions` count toward the block.
 */
export function deriveProgress(
  context: PlanContext,
  sessions: readonly Session[],
  doneDays: readonly DayNumber[] = [],
): PlanProgress {
  const findWeekStart = (day: DayNumber) => getWeekStart(day, context.firstWeekday);
  const firstWeekStart = sessions[0] ? findWeekStart(getSessionDay(sessions[0])) : -Infinity;
  const weekIndex = new Set(doneDays.filter((day) => day < firstWeekStart).map(findWeekStart)).size;
  return sessions.reduce((progress, session) => applySession(context, progress, session), {
    ...createInitialProgress(context),
    weekIndex,
  });
}
