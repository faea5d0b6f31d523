import { createCompetitionNotFoundError } from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import { anonymizeRows, readAnonymousIds } from './anonymous-rows';
import { readLeaderboard } from './leaderboard-repository';
import type { ParticipantKey } from './participant-repository';

export async function getLeaderboard({ database, clock }: ServerContext, key: ParticipantKey) {
  const snapshot = await readLeaderboard(database, key, clock.now());
  if (!snapshot) throw createCompetitionNotFoundError(key.competitionId);
  const anonymousIds = (await readAnonymousIds(database, snapshot.leaderboard)).get(key.userId);
  return { ...snapshot, leaderboard: anonymizeRows(snapshot.leaderboard, anonymousIds) };
}
