import {
  changePlanSettings,
  createTrainingPlan,
  type DayNumber,
  findActivePlan,
  getDayNumber,
  hasTrainedOn,
  listStartTargets,
  type PlanSettings,
  requiresNewPlan,
  type TrainingPlan,
} from '@fitness/domain/plans';
import type { Profile } from '@fitness/domain/profile';

import type { LocalStore } from '@/data/store/local-store';
import { type ActivePlan, readActivePlan } from './read-plan';

const RECENT_SESSION_COUNT = 5;

/** Ends every plan but `keptPlanId`. There are several if two phones each created one. */
export function endPlans(store: LocalStore, keptPlanId?: string): void {
  for (const plan of store.list('plans'))
    if (!plan.isEnded && plan.id !== keptPlanId) store.save('plans', { ...plan, isEnded: true });
}

function saveActivePlan(store: LocalStore, plan: TrainingPlan): void {
  endPlans(store, plan.id);
  store.save('plans', plan);
}

export function updateActivePlan(
  store: LocalStore,
  update: (plan: TrainingPlan) => TrainingPlan,
): void {
  const plan = findActivePlan(store.list('plans'));
  if (plan) saveActivePlan(store, update(plan));
}

/** Today, unless the user has trained today, or yesterday in a plan whose rest day this is. */
function chooseStartDay(
  store: LocalStore,
  current: ActivePlan | null,
  today: DayNumber,
): DayNumber {
  const recentSessions = store.sessions.listRecentSessions(RECENT_SESSION_COUNT);
  const freeDay = hasTrainedOn(today, recentSessions) ? today + 1 : today;
  const isResting = (current?.progress.lastSession?.day ?? -Infinity) >= today - 1;
  return isResting ? Math.max(freeDay, current?.schedule[0]?.day ?? today) : freeDay;
}

/** A new plan keeps the targets of a plan of the same level that it replaces. */
export function savePlanSettings(
  store: LocalStore,
  profile: Profile,
  settings: PlanSettings,
  newPlanId: string,
  now: Date,
): void {
  const today = getDayNumber(now);
  const current = readActivePlan(store, profile, today);
  if (current && !requiresNewPlan(current.plan, settings))
    return saveActivePlan(store, changePlanSettings(current.plan, settings, now));

  saveActivePlan(store, {
    ...createTrainingPlan(newPlanId, settings, now, chooseStartDay(store, current, today)),
    ...(current?.plan.level === settings.level && {
      startTargets: listStartTargets(current.progress.prescriptions),
    }),
  });
}
