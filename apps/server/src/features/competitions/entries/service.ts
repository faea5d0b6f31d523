import {
  assertLive,
  type Attempt,
  computeEntry,
  computeParticipantResult,
  createCompetitionError,
  type EntryResult,
  listCountedEntries,
  type SessionEntry,
  type Standing,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../../context';
import type { Database } from '../../../database/connection';
import { findRecords } from '../../sync';
import { getCompetitionWithRank, getVisibleCompetition, runUserTransaction } from '../access';
import type { ParticipantKey } from '../participant-repository';
import { readAttempts } from './attempts';
import { editEntries, enterAttempt } from './edit-entries';
import {
  insertRemovedEntries,
  listEnteredCompetitions,
  listRemovedEntries,
  readEntries,
} from './repository';

function createNotJoinedError(competitionId: string) {
  return createCompetitionError('not_joined', `user has not joined competition ${competitionId}`);
}

async function getAttempt(database: Database, userId: string, sessionId: string): Promise<Attempt> {
  const sessions = await findRecords(database, 'sessions', userId, [sessionId]);
  for await (const attempt of readAttempts(database, userId, sessions)) return attempt;
  throw createCompetitionError('session_not_found', `user has no synced session ${sessionId}`);
}

/** A session has one entry in a competition, so a repeated submission changes nothing. */
export async function submitEntry(
  serverContext: ServerContext,
  key: ParticipantKey,
  sessionId: string,
): Promise<{ entry: EntryResult; standing: Standing }> {
  const entry = await runUserTransaction(serverContext, key.userId, (context) =>
    editEntries(context, key, async ([set]) => {
      const nowMs = context.clock.now().getTime();
      assertLive(await getVisibleCompetition(context, key), nowMs);
      if (!set) throw createNotJoinedError(key.competitionId);
      if (set.removedSessionIds.has(sessionId)) {
        throw createCompetitionError('entry_removed', `the owner removed session ${sessionId}`);
      }
      const attempt = await getAttempt(context.database, key.userId, sessionId);
      enterAttempt(set, attempt, nowMs);
      return computeEntry(set.rules, attempt, nowMs);
    }),
  );

  const { ownStanding } = await getCompetitionWithRank(serverContext, key);
  if (!ownStanding) throw createNotJoinedError(key.competitionId);
  return { entry, standing: ownStanding };
}

/**
 * Removes a participant's best entry, or every entry of their total, from a live competition. No
 * later sync, submission or joining restores them. `context.database` must be a transaction.
 */
export function removeEntries(
  context: ServerContext,
  key: ParticipantKey,
  expectedValue?: number,
): Promise<void> {
  return editEntries(context, key, async ([set]) => {
    if (!set) throw createNotJoinedError(key.competitionId);
    const entries = [...set.entries.values()];
    const metricValue = computeParticipantResult(set.rules, entries)?.metricValue ?? null;
    if (expectedValue !== undefined && metricValue !== expectedValue) {
      throw createCompetitionError(
        'result_changed',
        `query.metricValue is ${expectedValue}, but the result is ${metricValue}`,
      );
    }
    const removedEntries =
      set.rules.scoring === 'total' ? entries : listCountedEntries(set.rules, entries);
    const sessionIds = removedEntries.map((entry) => entry.sessionId);
    await insertRemovedEntries(context.database, key, sessionIds);
    for (const sessionId of sessionIds) set.entries.delete(sessionId);
  });
}

export async function listSessionEntries(
  { database }: ServerContext,
  userId: string,
  sessionId: string,
): Promise<SessionEntry[]> {
  const competitions = await listEnteredCompetitions(database, userId, sessionId);
  const competitionIds = competitions.map(({ competitionId }) => competitionId);
  const entriesByCompetitionId = await readEntries(database, userId, competitionIds);
  const removedEntries = await listRemovedEntries(database, userId);
  return [
    ...competitions.map(({ competitionId, metricValue, ...rules }): SessionEntry => {
      const entries = entriesByCompetitionId.get(competitionId)?.values() ?? [];
      const isCounted = listCountedEntries(rules, entries).some(
        (entry) => entry.sessionId === sessionId,
      );
      return { competitionId, metricValue, status: isCounted ? 'counted' : 'superseded' };
    }),
    ...removedEntries
      .filter((key) => key.sessionId === sessionId)
      .map(({ competitionId }): SessionEntry => ({
        competitionId,
        metricValue: null,
        status: 'removed',
      })),
  ];
}
