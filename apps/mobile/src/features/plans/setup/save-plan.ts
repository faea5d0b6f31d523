import {
  changePlanSettings,
  createTrainingPlan,
  findActivePlan,
  getDayNumber,
  hasTrainedOn,
  type PlanSettings,
  requiresNewPlan,
} from '@fitness/domain/plans';

import type { LocalStore } from '@/data/store/local-store';

const RECENT_SESSION_COUNT = 5;

/** Also ends a plan that another phone created at the same time, which would otherwise take over. */
export function endPlans(store: LocalStore): void {
  for (const plan of store.list('plans'))
    if (!plan.isEnded) store.save('plans', { ...plan, isEnded: true });
}

/** A new plan starts today, or tomorrow if the user has trained today. */
export function savePlanSettings(
  store: LocalStore,
  settings: PlanSettings,
  newPlanId: string,
  now: Date,
): void {
  const plan = findActivePlan(store.list('plans'));
  if (plan && !requiresNewPlan(plan, settings)) {
    store.save('plans', changePlanSettings(plan, settings, now));
    return;
  }
  const today = getDayNumber(now);
  const hasTrainedToday = hasTrainedOn(
    today,
    store.sessions.listRecentSessions(RECENT_SESSION_COUNT),
  );
  endPlans(store);
  store.save(
    'plans',
    createTrainingPlan(newPlanId, settings, now, hasTrainedToday ? today + 1 : today),
  );
}
