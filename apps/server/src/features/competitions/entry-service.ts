import {
  assertLive,
  computeEntry,
  createCompetitionError,
  createCompetitionNotFoundError,
  type EntryResult,
  isOutdoorSport,
  type Standing,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import { findRecord } from '../sync';
import { getVisibleCompetition } from './access';
import { findEntry, insertEntry, lockJoinedParticipant } from './entry-repository';
import { findStanding, listViewerIds, readLeaderboard } from './leaderboard-repository';
import type { ParticipantKey } from './participant-repository';

function createNotJoinedError(competitionId: string) {
  return createCompetitionError('not_joined', `user has not joined competition ${competitionId}`);
}

/** A session that was submitted before keeps its first entry. */
export async function submitEntry(
  context: ServerContext,
  key: ParticipantKey,
  sessionId: string,
): Promise<{ entry: EntryResult; standing: Standing }> {
  const { database } = context;
  const now = context.clock.now();
  const competition = await getVisibleCompetition(context, key);
  assertLive(competition, now.getTime());

  const entry = await database.transaction().execute(async (transaction) => {
    if (!(await lockJoinedParticipant(transaction, key)))
      throw createNotJoinedError(competition.id);
    const existingEntry = await findEntry(transaction, { ...key, sessionId });
    if (existingEntry) return existingEntry;

    const session = await findRecord(transaction, 'sessions', key.userId, sessionId);
    if (!session) {
      throw createCompetitionError('session_not_found', `user has no synced session ${sessionId}`);
    }
    const recording = isOutdoorSport(competition.sport)
      ? await findRecord(transaction, 'recordings', key.userId, sessionId)
      : null;
    const attempt = { session, routePoints: recording?.routePoints ?? [] };
    const newEntry = computeEntry(competition, attempt, now.getTime());
    await insertEntry(transaction, competition.metric, {
      ...key,
      ...newEntry,
      sessionId,
      submittedAt: now,
    });
    return newEntry;
  });

  const standing = await findStanding(database, key);
  if (!standing) throw createNotJoinedError(competition.id);
  return { entry, standing };
}

export async function getLeaderboard({ database, clock }: ServerContext, key: ParticipantKey) {
  const { competitionId, userId } = key;
  const viewerIds = await listViewerIds(database, competitionId, [userId]);
  if (!viewerIds.has(userId)) throw createCompetitionNotFoundError(competitionId);

  const [board, standing] = await Promise.all([
    readLeaderboard(database, competitionId, clock.now()),
    findStanding(database, key),
  ]);
  if (!board) throw createCompetitionNotFoundError(competitionId);
  return { leaderboard: board.leaderboard, standing };
}
