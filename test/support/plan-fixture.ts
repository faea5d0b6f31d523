import {
  advanceToDay,
  createPlanContext,
  deriveProgress,
  getLocalDate,
  listTrainingDays,
  parseDay,
  type PlanSettings,
  prescribeWorkout,
} from '@fitness/domain/plans';
import type { EffortRating, Session } from '@fitness/domain/sessions';

import { buildPlan, performWorkout } from '../plan-factories';

export const MONDAY = parseDay('2026-09-14');

/** A plan that starts on `MONDAY`, and its sessions. A test can replace `plan`. */
export function createPlanFixture(settings: Partial<PlanSettings> = {}) {
  const fixture = { plan: buildPlan(settings), sessions: [] as Session[], deriveDay, performDay };

  /** Returns what the app derives on `today`. */
  function deriveDay(today: number) {
    const context = createPlanContext(fixture.plan, { firstWeekday: 'monday', weightUnit: 'kg' });
    const progress = advanceToDay(context, deriveProgress(context, fixture.sessions), today);
    const trainingDays = listTrainingDays(context, progress, today, 2);
    const workout = prescribeWorkout(context, progress, trainingDays[0]!)!;
    return { context, progress, trainingDays, workout };
  }

  /** Does `fraction` of the next workout on `day`. */
  function performDay(day: number, fraction = 1, effortRating?: EffortRating): Session {
    const session = performWorkout(deriveDay(day).workout, getLocalDate(day, 18 * 60), fraction);
    fixture.sessions.push(Object.assign(session, { effortRating }));
    return session;
  }
  return fixture;
}
