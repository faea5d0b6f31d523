import {
  canRace,
  type CompetitionRules,
  computeSortValue,
  createCompetitionNotFoundError,
  listCountedEntries,
  listRepOffsetsMs,
  type ReferenceEntry,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { findRecord } from '../sync';
import { getVisibleCompetition } from './access';
import { anonymizeRows, readAnonymousIds } from './anonymous-rows';
import { readEntries } from './entries/repository';
import { findFirstHolderId, readLeaderboard } from './leaderboard-repository';
import type { ParticipantKey } from './participant-repository';

export async function getLeaderboard({ database, clock }: ServerContext, key: ParticipantKey) {
  const snapshot = await readLeaderboard(database, key, clock.now());
  if (!snapshot) throw createCompetitionNotFoundError(key.competitionId);
  const anonymousIds = (await readAnonymousIds(database, snapshot.leaderboard)).get(key.userId);
  return { ...snapshot, leaderboard: anonymizeRows(snapshot.leaderboard, anonymousIds) };
}

/** Returns the rep times of the participant's best entry, or none if its session is gone. */
async function readRepOffsetsMs(
  database: Database,
  rules: CompetitionRules,
  { competitionId, userId }: ParticipantKey,
): Promise<number[]> {
  const entries = (await readEntries(database, userId, [competitionId])).get(competitionId);
  const [bestEntry] = listCountedEntries(rules, entries?.values() ?? []);
  const session =
    bestEntry && (await findRecord(database, 'sessions', userId, bestEntry.sessionId));
  return session ? listRepOffsetsMs(rules, session) : [];
}

/** Lists those that exist of the next rank, the leader and the user's best, for a participant. */
export async function listReferenceEntries(
  context: ServerContext,
  key: ParticipantKey,
): Promise<ReferenceEntry[]> {
  const { database } = context;
  const { competitionId } = key;
  const competition = await getVisibleCompetition(context, key);
  if (competition.ownStatus !== 'joined' || !canRace(competition)) return [];

  const { leaderboard, standing } = await getLeaderboard(context, key);
  const candidates = [
    { kind: 'next', result: standing?.next?.rank === 1 ? null : standing?.next },
    { kind: 'leader', result: standing?.rank === 1 ? null : leaderboard.rows[0] },
    { kind: 'own', result: standing },
  ] as const;
  const referenceEntries: ReferenceEntry[] = [];
  for (const { kind, result } of candidates) {
    if (!result) continue;
    const { rank, metricValue } = result;
    const sortValue = computeSortValue(competition.metric, metricValue);
    const userId =
      kind === 'own' ? key.userId : await findFirstHolderId(database, competitionId, sortValue);
    const repOffsetsMs = userId
      ? await readRepOffsetsMs(database, competition, { competitionId, userId })
      : [];
    if (repOffsetsMs.length > 0) referenceEntries.push({ kind, rank, metricValue, repOffsetsMs });
  }
  return referenceEntries;
}
