import { deleteAccountEndpoint, exportAccountEndpoint } from '@fitness/domain/account';
import {
  cancelCompetitionEndpoint,
  type Competition,
  deleteCompetitionEndpoint,
  getCompetitionEndpoint,
  inviteFriendsEndpoint,
  joinCompetitionEndpoint,
  leaveCompetitionEndpoint,
} from '@fitness/domain/competitions';
import { blockUserEndpoint, deleteFriendshipEndpoint } from '@fitness/domain/friends';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { addMs, buildRepSession, HOUR_MS } from '../../../../../test/competition-factories';
import { buildWorkout } from '../../../../../test/factories';
import {
  createParticipant,
  readRanks,
  saveTestCompetition,
  submitAttempt,
  submitReps,
} from '../../../../../test/server/competitions';
import { makeFriends } from '../../../../../test/server/make-friends';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { updateStatesJob } from './state-job';

const server = await setUpTestServer();
let owner: TestUser;

beforeEach(async () => {
  owner = await server.createUser();
});

const readAs = (user: TestUser, { id }: Competition) =>
  user.call(getCompetitionEndpoint, { params: { id } });
const saveUpcoming = () =>
  saveTestCompetition(server, owner, { startsAt: addMs(server.clock.now(), HOUR_MS) });

async function readStoredState({ id }: Competition) {
  const query = server.database.selectFrom('competitions').select('state').where('id', '=', id);
  return (await query.executeTakeFirstOrThrow()).state;
}

describe('saving', () => {
  test('joins the owner to a new competition', async () => {
    expect(await saveTestCompetition(server, owner)).toMatchObject({
      ownStatus: 'joined',
      participantCount: 1,
    });
  });

  test('publishes a draft', async () => {
    const { id } = await saveTestCompetition(server, owner, { isDraft: true });

    expect((await saveTestCompetition(server, owner, { id })).state).toBe('live');
  });

  test('can be repeated after a lost response', async () => {
    const startsAt = addMs(server.clock.now(), -HOUR_MS);
    const competition = await saveTestCompetition(server, owner, { startsAt });
    server.clock.advanceBy(10_000);

    expect(await saveTestCompetition(server, owner, { ...competition, startsAt })).toEqual(
      competition,
    );
  });

  test('rejects a metric that the sport does not have', async () => {
    await expect(
      saveTestCompetition(server, owner, { sport: 'running', metric: 'reps' }),
    ).rejects.toThrow('settings.metric');
  });

  test('rejects a change of the rules once live', async () => {
    const competition = await saveTestCompetition(server, owner);

    await expect(
      saveTestCompetition(server, owner, { ...competition, isCameraOnly: true }),
    ).rejects.toMatchObject({ errorCode: 'rules_locked' });
  });

  test('changes the title of a live competition with a linked workout', async () => {
    const competition = await saveTestCompetition(server, owner, { workout: buildWorkout() });

    expect(
      (await saveTestCompetition(server, owner, { ...competition, title: 'Renamed' })).title,
    ).toBe('Renamed');
  });

  test('keeps the linked workout when the original is deleted', async () => {
    const workout = await owner.saveRecord('workouts', buildWorkout());
    const competition = await saveTestCompetition(server, owner, { workout });

    await owner.deleteRecord('workouts', workout.id);

    expect((await readAs(owner, competition)).workout?.steps).toEqual(workout.steps);
  });

  test('rejects an invitation of a user who is not a friend', async () => {
    const invitees = [await server.createUser()];

    await expect(saveTestCompetition(server, owner, { invitees })).rejects.toMatchObject({
      errorCode: 'not_a_friend',
    });
  });

  test('increases the revision with an edit', async () => {
    const competition = await saveTestCompetition(server, owner);

    const edited = await saveTestCompetition(server, owner, { ...competition, title: 'Renamed' });

    expect(edited.revision).toBe(competition.revision + 1);
  });

  test("does not publish a draft's invitation to a former friend", async () => {
    const friend = await server.createUser();
    await makeFriends(owner, friend);
    const { id } = await saveTestCompetition(server, owner, { isDraft: true, invitees: [friend] });
    await owner.call(deleteFriendshipEndpoint, { params: { id: friend.id } });

    const competition = await saveTestCompetition(server, owner, { id });

    expect(await readAs(friend, competition)).toMatchObject({ ownStatus: null });
  });

  test('makes a published competition undeletable', async () => {
    const { id } = await saveTestCompetition(server, owner);

    await expect(owner.call(deleteCompetitionEndpoint, { params: { id } })).rejects.toMatchObject({
      errorCode: 'competition_published',
    });
  });
});

describe('the state job', () => {
  test('is enqueued for the start and the end', async () => {
    const { id, startsAt, endsAt } = await saveUpcoming();

    const { rows } = await sql<{ runAt: Date }>`
      select run_at from graphile_worker.jobs where key like ${`%${id}%`} order by run_at
    `.execute(server.database);

    expect(rows.map((row) => row.runAt.toISOString())).toEqual([startsAt, endsAt]);
  });

  test.each([
    ['startsAt', 'live'],
    ['endsAt', 'closed'],
  ] as const)('at %s stores %s', async (field, expectedState) => {
    const competition = await saveUpcoming();
    server.clock.setTime(competition[field]);

    await server.runJob(updateStatesJob.name);

    expect(await readStoredState(competition)).toBe(expectedState);
  });

  test('leaves a cancelled competition cancelled', async () => {
    const competition = await saveUpcoming();
    await owner.call(cancelCompetitionEndpoint, { params: { id: competition.id } });
    server.clock.setTime(competition.endsAt);

    await server.runJob(updateStatesJob.name);

    expect(await readStoredState(competition)).toBe('cancelled');
  });
});

describe('participation', () => {
  test('counts a user who joins twice once', async () => {
    const competition = await saveTestCompetition(server, owner);
    const user = await createParticipant(server, competition);

    const { participantCount } = await user.call(joinCompetitionEndpoint, {
      params: { id: competition.id },
    });

    expect(participantCount).toBe(2);
  });

  test("removes the user's entries on leaving", async () => {
    const competition = await saveTestCompetition(server, owner);
    await submitReps(owner, competition, 40);

    await owner.call(leaveCompetitionEndpoint, { params: { id: competition.id } });

    expect(await readRanks(owner, competition)).toEqual([]);
  });

  test.each([joinCompetitionEndpoint, leaveCompetitionEndpoint])(
    'rejects $method after the end',
    async (endpoint) => {
      const { id, endsAt } = await saveTestCompetition(server, owner);
      server.clock.setTime(endsAt);

      await expect(owner.call(endpoint, { params: { id } })).rejects.toMatchObject({
        errorCode: 'competition_closed',
      });
    },
  );

  test('lets a participant of a public competition invite a friend', async () => {
    const competition = await saveTestCompetition(server, owner);
    const [participant, friend] = [
      await createParticipant(server, competition),
      await server.createUser(),
    ];
    await makeFriends(participant, friend);

    await participant.call(inviteFriendsEndpoint, {
      params: { id: competition.id },
      body: { inviteeIds: [friend.id] },
    });

    expect((await readAs(friend, competition)).ownStatus).toBe('invited');
  });

  test("stays invisible to a participant's invitee whom the owner has blocked", async () => {
    const competition = await saveTestCompetition(server, owner);
    const participant = await createParticipant(server, competition);
    const blockedUser = await server.createUser();
    await makeFriends(participant, blockedUser);
    await owner.call(blockUserEndpoint, { params: { id: blockedUser.id } });

    await participant.call(inviteFriendsEndpoint, {
      params: { id: competition.id },
      body: { inviteeIds: [blockedUser.id] },
    });

    await expect(readAs(blockedUser, competition)).rejects.toMatchObject({ statusCode: 404 });
  });

  test('lets a user who left and joined again submit the same session', async () => {
    const competition = await saveTestCompetition(server, owner);
    const params = { id: competition.id };
    const session = buildRepSession(server.clock.now(), 40);
    await submitAttempt(owner, competition, { session });
    await owner.call(leaveCompetitionEndpoint, { params });
    await owner.call(joinCompetitionEndpoint, { params });

    await submitAttempt(owner, competition, { session });

    expect(await readRanks(owner, competition)).toEqual([[1, 40]]);
  });

  test('withdraws an invitation when the invitee blocks the owner', async () => {
    const invitee = await server.createUser();
    await makeFriends(owner, invitee);
    const competition = await saveTestCompetition(server, owner, { invitees: [invitee] });

    await invitee.call(blockUserEndpoint, { params: { id: owner.id } });

    await expect(readAs(invitee, competition)).rejects.toMatchObject({ statusCode: 404 });
  });
});

describe("the owner's account", () => {
  test('leaves a published competition working when it is deleted', async () => {
    const competition = await saveTestCompetition(server, owner);
    const participant = await createParticipant(server, competition);
    await submitReps(owner, competition, 50);

    await owner.call(deleteAccountEndpoint);
    await submitReps(participant, competition, 40);

    expect(await readAs(participant, competition)).toMatchObject({
      owner: null,
      participantCount: 1,
      ownRank: 1,
    });
  });

  test('is deleted together with its drafts', async () => {
    const draft = await saveTestCompetition(server, owner, { isDraft: true });

    await owner.call(deleteAccountEndpoint);

    await expect(readStoredState(draft)).rejects.toThrow('no result');
  });

  test('exports its competitions, participations and entries', async () => {
    const competition = await saveTestCompetition(server, owner);
    await submitReps(owner, competition, 40);

    expect((await owner.call(exportAccountEndpoint)).sections).toMatchObject({
      competitions: [{ id: competition.id }],
      competitionParticipations: [{ competitionId: competition.id }],
      competitionEntries: [{ metricValue: 40 }],
    });
  });
});
