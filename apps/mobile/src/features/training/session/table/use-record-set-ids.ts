import { useMemo } from 'react';

import { getExerciseKey } from '@fitness/domain/exercises';
import { listStepResults, type SessionPlan, type SessionSet } from '@fitness/domain/session-engine';
import { createSession } from '@fitness/domain/sessions';

import { useAccount } from '@/data/account/account-context';
import type { LocalStore } from '@/data/store/local-store';

function listRecordKeys(
  store: LocalStore,
  plan: SessionPlan,
  startedAtMs: number,
  sets: SessionSet[],
) {
  const startedAt = new Date(startedAtMs).toISOString();
  const session = createSession({
    id: plan.sessionId,
    kind: 'workout',
    sport: plan.sport,
    state: 'finished',
    startedAt,
    endedAt: startedAt,
    activeSec: 0,
    stepResults: listStepResults(plan, sets),
  });
  return store.performances
    .listNewRecords(session)
    .map(({ metric, value }) => `${metric}/${value}`);
}

/** Returns the ids of the logged sets that beat every earlier session and every earlier set. */
export function useRecordSetIds(
  plan: SessionPlan,
  sets: readonly SessionSet[],
  startedAtMs: number | null,
): ReadonlySet<number> {
  const { store } = useAccount();
  return useMemo(() => {
    const setIds = new Set<number>();
    if (startedAtMs === null) return setIds;
    const progressByExercise = new Map<string, { sets: SessionSet[]; recordKeys: string[] }>();
    for (const set of sets.filter(({ status }) => status === 'done')) {
      const exerciseKey = getExerciseKey(set.step);
      const earlier = progressByExercise.get(exerciseKey) ?? { sets: [], recordKeys: [] };
      const exerciseSets = [...earlier.sets, set];
      const recordKeys = listRecordKeys(store, plan, startedAtMs, exerciseSets);
      if (recordKeys.some((key) => !earlier.recordKeys.includes(key))) setIds.add(set.id);
      progressByExercise.set(exerciseKey, { sets: exerciseSets, recordKeys });
    }
    return setIds;
  }, [store, plan, sets, startedAtMs]);
}
