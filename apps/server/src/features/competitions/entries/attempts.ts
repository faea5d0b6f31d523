import { type Attempt, type CompetitionRules, isOutdoorSport } from '@fitness/domain/competitions';
import type { Session } from '@fitness/domain/sessions';
import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import { findRecords } from '../../sync';

/** Bounds the memory that routes take. */
const ROUTE_BATCH_SIZE = 20;
const DATE_LENGTH = 'yyyy-MM-dd'.length;

/** Yields each of the user's `sessions` with its route. */
export async function* readAttempts(
  database: Database,
  userId: string,
  sessions: readonly Session[],
): AsyncGenerator<Attempt> {
  for (const session of sessions) {
    if (!isOutdoorSport(session.sport)) yield { session, routePoints: [] };
  }
  const outdoorSessions = sessions.filter((session) => isOutdoorSport(session.sport));
  for (let start = 0; start < outdoorSessions.length; start += ROUTE_BATCH_SIZE) {
    const batch = outdoorSessions.slice(start, start + ROUTE_BATCH_SIZE);
    const sessionIds = batch.map((session) => session.id);
    const recordings = await findRecords(database, 'recordings', userId, sessionIds);
    for (const session of batch) {
      const recording = recordings.find(({ id }) => id === session.id);
      yield { session, routePoints: recording?.routePoints ?? [] };
    }
  }
}

/** Lists the user's sessions of the sport that were recorded on or after the first day, in UTC. */
export async function listCandidateSessions(
  database: Database,
  userId: string,
  { sport, startsAt }: CompetitionRules,
): Promise<Session[]> {
  const { rows } = await sql<{ document: Session }>`
    select document from sessions
    where user_id = ${userId} and document ->> 'sport' = ${sport}
      and coalesce(document #>> '{recordedTimes,startedAt}', document ->> 'startedAt') collate "C"
        >= ${startsAt.slice(0, DATE_LENGTH)}
  `.execute(database);
  return rows.map((row) => row.document);
}
