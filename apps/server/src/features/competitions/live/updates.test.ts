import { deleteAccountEndpoint } from '@fitness/domain/account';
import {
  cancelCompetitionEndpoint,
  type Competition,
  leaveCompetitionEndpoint,
} from '@fitness/domain/competitions';
import { blockUserEndpoint } from '@fitness/domain/friends';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { addMs } from '../../../../../../test/competition-factories';
import {
  createParticipant,
  saveTestCompetition,
  submitReps,
} from '../../../../../../test/server/competitions';
import { subscribeAs, WAIT_OPTIONS } from '../../../../../../test/server/leaderboard-client';
import { makeFriends } from '../../../../../../test/server/make-friends';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';
import { updateStatesJob } from '../state-job';

// Every write goes to `server`, and every socket to the other process.
const server = await setUpTestServer();
const socketServer = await setUpTestServer({
  environment: { DATABASE_URL: server.context.config.DATABASE_URL },
  clock: server.clock,
});
let owner: TestUser;
let competition: Competition;

beforeEach(async () => {
  owner = await server.createUser({ displayName: 'Athlete A' });
  competition = await saveTestCompetition(server, owner, {
    endsAt: addMs(server.clock.now(), 600_000),
  });
});

describe('a subscriber', () => {
  test('starts with the current leaderboard and its own standing', async () => {
    await submitReps(owner, competition, 40);

    const { received } = await subscribeAs(socketServer, owner, competition.id);

    expect(received).toMatchObject({
      leaderboards: [{ rows: [{ rank: 1, displayName: 'Athlete A', metricValue: 40 }] }],
      standing: { rank: 1, next: null },
    });
  });

  test('receives an entry that was submitted to another process', async () => {
    const client = await subscribeAs(socketServer, await server.createUser(), competition.id);

    await submitReps(owner, competition, 40);

    const { rows } = await client.waitForLeaderboard((leaderboard) => leaderboard.rows.length > 0);
    expect(rows).toMatchObject([{ userId: owner.id, metricValue: 40 }]);
  });

  test('receives its new standing when it is overtaken', async () => {
    await submitReps(owner, competition, 40);
    const { received } = await subscribeAs(socketServer, owner, competition.id);

    await submitReps(await createParticipant(server, competition), competition, 45);

    await expect
      .poll(() => received.standing, WAIT_OPTIONS)
      .toMatchObject({ rank: 2, next: { rank: 1, metricValue: 45 } });
  });

  test('moves up when a better participant deletes their account', async () => {
    const participant = await createParticipant(server, competition);
    await Promise.all([
      submitReps(owner, competition, 40),
      submitReps(participant, competition, 45),
    ]);
    const { received } = await subscribeAs(socketServer, owner, competition.id);

    await participant.call(deleteAccountEndpoint);

    await expect.poll(() => received.standing?.rank, WAIT_OPTIONS).toBe(1);
  });

  test('receives one message for the changes of one transaction', async () => {
    const users = await Promise.all([1, 2, 3].map(() => server.createUser()));
    const client = await subscribeAs(socketServer, owner, competition.id);

    await server.database
      .insertInto('competitionParticipants')
      .values(
        users.map(({ id }) => ({
          competitionId: competition.id,
          userId: id,
          status: 'joined' as const,
        })),
      )
      .execute();

    await client.waitForLeaderboard((leaderboard) => leaderboard.participantCount === 4);
    expect(client.received.leaderboards).toHaveLength(2);
  });

  test('is notified when the job closes the competition', async () => {
    const { received } = await subscribeAs(socketServer, owner, competition.id);
    server.clock.setTime(competition.endsAt);

    await server.runJob(updateStatesJob.name);

    await expect.poll(() => received.leaderboards.at(-1)?.state, WAIT_OPTIONS).toBe('closed');
  });

  test('is notified when the owner cancels', async () => {
    const { received } = await subscribeAs(socketServer, owner, competition.id);

    await owner.call(cancelCompetitionEndpoint, { params: { id: competition.id } });

    await expect.poll(() => received.leaderboards.at(-1)?.state, WAIT_OPTIONS).toBe('cancelled');
  });

  test('loses its standing when the owner cancels', async () => {
    await submitReps(owner, competition, 40);
    const { received } = await subscribeAs(socketServer, owner, competition.id);

    await owner.call(cancelCompetitionEndpoint, { params: { id: competition.id } });

    await expect.poll(() => received.standing, WAIT_OPTIONS).toBeNull();
  });

  test('receives an entry whose notification was lost with the listening connection', async () => {
    const { received } = await subscribeAs(socketServer, owner, competition.id);

    await server.database.transaction().execute(async (transaction) => {
      await sql`set local session_replication_role = replica`.execute(transaction);
      await transaction
        .updateTable('competitionParticipants')
        .set({ sortValue: -40 })
        .where('userId', '=', owner.id)
        .execute();
    });
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'leaderboard_changes'
    `.execute(server.database);

    await expect.poll(() => received.standing?.metricValue, WAIT_OPTIONS).toBe(40);
  });
});

describe('a subscription ends', () => {
  test('when the user leaves an invite-only competition', async () => {
    const invitee = await server.createUser();
    await makeFriends(owner, invitee);
    const { id } = await saveTestCompetition(server, owner, {
      visibility: 'invite',
      invitees: [invitee],
    });
    const { received } = await subscribeAs(socketServer, invitee, id);

    await invitee.call(leaveCompetitionEndpoint, { params: { id } });

    await expect
      .poll(() => received, WAIT_OPTIONS)
      .toMatchObject({ leaderboards: [{}], isNotFound: true });
  });

  test.each<[string, (viewer: TestUser) => Promise<unknown>]>([
    [
      'the owner blocks the user',
      (viewer) => owner.call(blockUserEndpoint, { params: { id: viewer.id } }),
    ],
    ['the user deletes their account', (viewer) => viewer.call(deleteAccountEndpoint)],
    [
      'the operator hides the competition',
      () =>
        server.database
          .insertInto('hiddenContent')
          .values({
            contentType: 'competition',
            contentId: competition.id,
            authorId: owner.id,
            hiddenAt: server.clock.now(),
          })
          .execute(),
    ],
  ])('when %s', async (_description, revokeAccess) => {
    const viewer = await server.createUser();
    const { received } = await subscribeAs(socketServer, viewer, competition.id);

    await revokeAccess(viewer);

    await expect
      .poll(() => received, WAIT_OPTIONS)
      .toMatchObject({ leaderboards: [{}], isNotFound: true });
  });
});
