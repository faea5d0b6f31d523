import { isDeepStrictEqual } from 'node:util';

import {
  type Attempt,
  computeParticipantResult,
  createEntry,
  type Entry,
  type ParticipantResult,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../../context';
import {
  deleteEntries,
  listRemovedEntries,
  lockLiveParticipations,
  type Participation,
  readEntries,
  updateResults,
  upsertEntries,
} from './repository';

/** One user's entries in one live competition, locked and edited in memory. */
export interface EntrySet extends Participation {
  /** By session id. */
  entries: Map<string, Entry>;
  storedEntries: ReadonlyMap<string, Entry>;
  removedSessionIds: ReadonlySet<string>;
}

/** A change of what a leaderboard shows for a user. Null means no result. */
export interface ResultChange extends Participation {
  previousResult: ParticipantResult | null;
  result: ParticipantResult | null;
}

/** Replaces the entry of the attempt's session, or deletes it if the session does not count. */
export function enterAttempt(set: EntrySet, attempt: Attempt, nowMs: number): void {
  const sessionId = attempt.session.id;
  if (set.removedSessionIds.has(sessionId)) return;
  const entry = createEntry(set.rules, attempt, nowMs, set.entries.get(sessionId));
  if (entry) set.entries.set(sessionId, entry);
  else set.entries.delete(sessionId);
}

async function lockEntrySets(
  { database, clock }: ServerContext,
  scope: { userId: string; competitionId?: string },
): Promise<EntrySet[]> {
  const participations = await lockLiveParticipations(database, scope, clock.now());
  if (participations.length === 0) return [];
  const competitionIds = participations.map(({ competitionId }) => competitionId);
  const entriesByCompetitionId = await readEntries(database, scope.userId, competitionIds);
  const removedEntries = await listRemovedEntries(database, scope.userId);
  return participations.map(({ competitionId, rules }) => {
    const storedEntries = entriesByCompetitionId.get(competitionId) ?? new Map<string, Entry>();
    const removedSessionIds = new Set(
      removedEntries
        .filter((key) => key.competitionId === competitionId)
        .map((key) => key.sessionId),
    );
    return {
      competitionId,
      rules,
      entries: new Map(storedEntries),
      storedEntries,
      removedSessionIds,
    };
  });
}

function listResultChanges(sets: readonly EntrySet[]): ResultChange[] {
  return sets
    .map(({ competitionId, rules, entries, storedEntries }) => ({
      competitionId,
      rules,
      previousResult: computeParticipantResult(rules, storedEntries.values()),
      result: computeParticipantResult(rules, entries.values()),
    }))
    .filter(({ previousResult, result }) => !isDeepStrictEqual(previousResult, result));
}

async function saveEntrySets(
  { database }: ServerContext,
  userId: string,
  sets: readonly EntrySet[],
): Promise<void> {
  const changedEntries = sets.flatMap(({ competitionId, entries, storedEntries }) =>
    [...entries.values()]
      .filter((entry) => !isDeepStrictEqual(entry, storedEntries.get(entry.sessionId)))
      .map((entry) => ({ competitionId, ...entry })),
  );
  const deletedKeys = sets.flatMap(({ competitionId, entries, storedEntries }) =>
    [...storedEntries.keys()]
      .filter((sessionId) => !entries.has(sessionId))
      .map((sessionId) => ({ competitionId, sessionId })),
  );
  await upsertEntries(database, userId, changedEntries);
  await deleteEntries(database, userId, deletedKeys);
  await updateResults(database, userId, listResultChanges(sets));
}

/**
 * The only way in which entries and results change, apart from a participant's deletion. `edit`
 * gets one set for each live competition of `scope` that the user has joined, possibly none.
 * `context.database` must be a transaction.
 */
export async function editEntries<Result>(
  context: ServerContext,
  scope: { userId: string; competitionId?: string },
  edit: (sets: EntrySet[]) => Promise<Result>,
): Promise<Result> {
  const sets = await lockEntrySets(context, scope);
  const result = await edit(sets);
  await saveEntrySets(context, scope.userId, sets);
  return result;
}
