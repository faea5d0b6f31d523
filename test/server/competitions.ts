import { randomUUID } from 'node:crypto';

import {
  type Attempt,
  type Competition,
  type CompetitionSettings,
  getLeaderboardEndpoint,
  joinCompetitionEndpoint,
  saveCompetitionEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';

import { buildCompetitionSettings, buildRepSession } from '../competition-factories';
import { buildRecording } from '../factories';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

interface CompetitionOptions extends Partial<CompetitionSettings> {
  id?: string;
  isDraft?: boolean;
  invitees?: readonly TestUser[];
}

/** Saves a competition that is public and live unless `options` says otherwise. */
export function saveTestCompetition(
  server: TestServer,
  owner: TestUser,
  { id = randomUUID(), isDraft = false, invitees = [], ...fields }: CompetitionOptions = {},
): Promise<Competition> {
  const settings = buildCompetitionSettings(server.clock.now(), fields);
  const inviteeIds = invitees.map((invitee) => invitee.id);
  return owner.call(saveCompetitionEndpoint, {
    params: { id },
    body: { settings, isDraft, inviteeIds },
  });
}

export async function createParticipant(
  server: TestServer,
  { id }: Competition,
  displayName = 'Athlete B',
): Promise<TestUser> {
  const user = await server.createUser({ displayName });
  await user.call(joinCompetitionEndpoint, { params: { id } });
  return user;
}

/** Syncs the session and its route, then submits it. */
export async function submitAttempt(
  user: TestUser,
  { id }: Competition,
  { session, routePoints = [] }: Pick<Attempt, 'session'> & Partial<Attempt>,
) {
  await user.saveRecord('sessions', session);
  if (routePoints.length > 0) {
    await user.saveRecord(
      'recordings',
      buildRecording({ id: session.id, routePoints: [...routePoints] }),
    );
  }
  return user.call(submitEntryEndpoint, { params: { id }, body: { sessionId: session.id } });
}

export function submitReps(user: TestUser, competition: Competition, repCount: number) {
  return submitAttempt(user, competition, {
    session: buildRepSession(new Date(competition.startsAt), repCount),
  });
}

/** Returns the leaderboard's rows as `[rank, metricValue]`. */
export async function readRanks(user: TestUser, { id }: Competition): Promise<[number, number][]> {
  const { leaderboard } = await user.call(getLeaderboardEndpoint, { params: { id } });
  return leaderboard.rows.map((row) => [row.rank, row.metricValue]);
}
