import { randomUUID } from 'node:crypto';

import {
  type Attempt,
  type CompetitionRules,
  computeParticipantResult,
  createEntry,
  type Entry,
  type EntryResult,
  Ranking,
} from '@fitness/domain/competitions';

import type { BackendCore } from './core';

export type EntryStore = ReturnType<typeof createEntryStore>;

export function listAttempts(core: BackendCore, userId: string): Attempt[] {
  const recordings = core.listRecords(userId, 'recordings');
  return core.listRecords(userId, 'sessions').map((session) => ({
    session,
    routePoints: recordings.find(({ id }) => id === session.id)?.routePoints ?? [],
  }));
}

/** The entries of one competition. Each read derives them from the synced sessions. */
export function createEntryStore(core: BackendCore) {
  const submittedSessionIds = new Set<string>();
  const addedEntriesByUserId = new Map<string, Entry[]>();
  let addedEntryCount = 0;

  function listEntries(rules: CompetitionRules, userId: string): Entry[] {
    const sessionEntries = listAttempts(core, userId)
      .filter(({ session }) => rules.scoring === 'total' || submittedSessionIds.has(session.id))
      .flatMap((attempt) => createEntry(rules, attempt, Date.parse(attempt.session.endedAt)) ?? []);
    return [...(addedEntriesByUserId.get(userId) ?? []), ...sessionEntries];
  }

  return {
    listEntries,
    submitSession: (sessionId: string) => submittedSessionIds.add(sessionId),
    addEntry(
      userId: string,
      result: Pick<EntryResult, 'metricValue'> & Partial<EntryResult>,
    ): void {
      addedEntryCount += 1;
      const entry = {
        hasManualReps: false,
        hasImportedActivity: false,
        ...result,
        sessionId: randomUUID(),
        startedAtMs: 0,
        endedAtMs: 0,
        submittedAtMs: addedEntryCount,
      };
      addedEntriesByUserId.set(userId, [...(addedEntriesByUserId.get(userId) ?? []), entry]);
    },
    deleteEntries(userId: string): void {
      addedEntriesByUserId.delete(userId);
      for (const { id } of core.listRecords(userId, 'sessions')) submittedSessionIds.delete(id);
    },
    createRanking(rules: CompetitionRules, userIds: readonly string[]): Ranking {
      const results = userIds.flatMap((userId) => {
        const result = computeParticipantResult(rules, listEntries(rules, userId));
        return result ? [[userId, result] as const] : [];
      });
      return new Ranking(rules.metric, results);
    },
  };
}
