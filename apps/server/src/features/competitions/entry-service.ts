import {
  assertLive,
  type Attempt,
  computeEntry,
  createCompetitionError,
  createCompetitionNotFoundError,
  type EntryResult,
  isOutdoorSport,
  type Standing,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { findRecord } from '../sync';
import { getVisibleCompetition } from './access';
import { lockJoinedParticipant, updateBestEntry, upsertEntry } from './entry-repository';
import { findStanding, readLeaderboard } from './leaderboard-repository';
import type { ParticipantKey } from './participant-repository';

function createNotJoinedError(competitionId: string) {
  return createCompetitionError('not_joined', `user has not joined competition ${competitionId}`);
}

async function loadAttempt(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<Attempt> {
  const session = await findRecord(database, 'sessions', userId, sessionId);
  if (!session) {
    throw createCompetitionError('session_not_found', `user has no synced session ${sessionId}`);
  }
  const recording = isOutdoorSport(session.sport)
    ? await findRecord(database, 'recordings', userId, sessionId)
    : null;
  return { session, routePoints: recording?.routePoints ?? [] };
}

/** A session has one entry. Submitting it again after a correction replaces the value. */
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
    const attempt = await loadAttempt(transaction, key.userId, sessionId);
    const result = computeEntry(competition, attempt, now.getTime());
    await upsertEntry(transaction, { ...key, ...result, sessionId, submittedAt: now });
    await updateBestEntry(transaction, key, competition.metric);
    return result;
  });

  const standing = await findStanding(database, key);
  if (!standing) throw createNotJoinedError(competition.id);
  return { entry, standing };
}

export async function getLeaderboard({ database, clock }: ServerContext, key: ParticipantKey) {
  const { competitionId, userId } = key;
  const [snapshot, standing] = await Promise.all([
    readLeaderboard(database, competitionId, clock.now(), userId),
    findStanding(database, key),
  ]);
  if (!snapshot) throw createCompetitionNotFoundError(competitionId);
  return { leaderboard: snapshot.leaderboard, standing };
}
