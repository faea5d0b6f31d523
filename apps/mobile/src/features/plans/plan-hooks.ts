import { router } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import {
  type DayNumber,
  getDayNumber,
  getRunMinutes,
  isPlanRun,
  listMoveTargets,
  type TrainingPlan,
} from '@fitness/domain/plans';

import { useStoreWrite } from '@/components/sync';
import { useLocalQuery, useProfile } from '@/data/hooks';
import { useStartSession } from '@/features/training';
import { useServices } from '@/services/services-context';
import { type ActivePlan, PLAN_TOPICS, readActivePlan, type ScheduledWorkout } from './read-plan';
import { updateActivePlan } from './save-plan';

const DATE_POLL_INTERVAL_MS = 60_000;

/** Changes at midnight, and at once when the app returns on another day. */
export function useToday(): DayNumber {
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, DATE_POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => getDayNumber(new Date()));
}

export function useActivePlan(): ActivePlan | null {
  const profile = useProfile();
  const today = useToday();
  return useLocalQuery(
    PLAN_TOPICS,
    useCallback((store) => readActivePlan(store, profile, today), [profile, today]),
  );
}

/** Returns a function that edits the active plan as it is stored, and returns whether it succeeded. */
export function useUpdatePlan(): (update: (plan: TrainingPlan) => TrainingPlan) => boolean {
  const writeToStore = useStoreWrite();
  return (update) => writeToStore((store) => updateActivePlan(store, update));
}

/** The next workout can be done early if that leaves the muscles their rest. */
export function canStartToday(activePlan: ActivePlan, scheduled: ScheduledWorkout): boolean {
  const { context, progress, schedule, today } = activePlan;
  if (scheduled !== schedule[0]) return false;
  return (
    scheduled.day === today || listMoveTargets(context, progress, scheduled, today).includes(today)
  );
}

export function useStartScheduledWorkout() {
  const startSession = useStartSession();
  return ({ plan }: ActivePlan, { workout }: ScheduledWorkout) => {
    if (!isPlanRun(workout)) return startSession({ workout, levelScale: workout.levelScale });
    const params = { runMinutes: getRunMinutes(workout.intervals), planMinutes: plan.minutes };
    router.navigate({ pathname: '/outdoor', params: { sport: 'running', ...params } });
  };
}

export function getWorkoutPath({ originalDay }: ScheduledWorkout): string {
  return `/plan/workout?day=${originalDay}`;
}
