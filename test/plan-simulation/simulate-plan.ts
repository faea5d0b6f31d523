import {
  advanceToDay,
  applySession,
  createInitialProgress,
  createPlanContext,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStart,
  listTrainingDays,
  parseDay,
  type PlanRun,
  type PlanWorkout,
  prescribeWorkout,
  type TrainingPlan,
} from '@fitness/domain/plans';
import type { EffortRating } from '@fitness/domain/sessions';

import { performWorkout } from '../plan-factories';

const WEEK_COUNT = 12;

export type Persona = 'thrives' | 'stalls' | 'skips';

export interface SimulatedWorkout {
  day: number;
  workout: PlanWorkout | PlanRun;
  hasMetTargets: boolean;
}

export interface Simulation {
  doneWorkouts: SimulatedWorkout[];
  /** For each week, the workouts that were done and those that the week had no time for. */
  prescribedWeeks: (PlanWorkout | PlanRun)[][];
}

/** Returns what the user does on a training day, or null if they do not train. */
function chooseEffort(persona: Persona, weekIndex: number, getRandom: () => number) {
  const sampleRating = (rating: EffortRating, probability: number) =>
    getRandom() < probability ? rating : undefined;
  if (persona === 'thrives') return { fraction: 1, rating: sampleRating('too-easy', 0.3) };
  if (persona === 'stalls') {
    const isMissing = weekIndex >= 2 && getRandom() < 0.6;
    return {
      fraction: isMissing ? 0.3 + getRandom() * 0.4 : 1,
      rating: sampleRating('too-hard', 0.1),
    };
  }
  const isOnBreak = weekIndex === 5 || weekIndex === 6;
  return isOnBreak || getRandom() < 0.35
    ? null
    : { fraction: 1, rating: sampleRating('right', 0.5) };
}

/** Opens the plan on each day of 12 weeks, and trains as `persona` does when a workout is due. */
export function simulatePlan(
  plan: TrainingPlan,
  persona: Persona,
  getRandom: () => number,
): Simulation {
  const context = createPlanContext(plan, { firstWeekday: 'monday', weightUnit: 'kg' });
  const startDay = parseDay(plan.startDate);
  const simulation: Simulation = { doneWorkouts: [], prescribedWeeks: [] };
  let progress = createInitialProgress(context);

  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    const weekStart = getWeekStart(startDay, 'monday') + weekIndex * DAYS_PER_WEEK;
    const weekEnd = weekStart + DAYS_PER_WEEK;
    const weekWorkouts = [];
    for (let day = Math.max(startDay, weekStart); day < weekEnd; day++) {
      progress = advanceToDay(context, progress, day);
      const [trainingDay] = listTrainingDays(context, progress, day, 1);
      const effort = trainingDay?.day === day && chooseEffort(persona, weekIndex, getRandom);
      if (!effort) continue;
      const workout = prescribeWorkout(context, progress, trainingDay)!;
      const session = performWorkout(workout, getLocalDate(day, 18 * 60), effort.fraction);
      session.effortRating = effort.rating;
      progress = applySession(context, progress, session);
      simulation.doneWorkouts.push({ day, workout, hasMetTargets: effort.fraction === 1 });
      weekWorkouts.push(workout);
    }
    // The workouts that this week had no time for are the next ones in the calendar.
    const leftDays = listTrainingDays(context, progress, weekEnd - 1, 3);
    for (const { workoutId } of leftDays.slice(0, plan.weekdays.length - weekWorkouts.length))
      weekWorkouts.push(
        prescribeWorkout(context, progress, { workoutId, weekIndex: progress.weekIndex })!,
      );
    simulation.prescribedWeeks.push(weekWorkouts);
  }
  return simulation;
}
