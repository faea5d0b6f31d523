import {
  type Competition,
  leaveCompetitionEndpoint,
  listInvitableUsersEndpoint,
} from '@fitness/domain/competitions';
import { blockUserEndpoint } from '@fitness/domain/friends';
import {
  createCompetitionLinkEndpoint,
  joinLinkedCompetitionEndpoint,
} from '@fitness/domain/links';
import { beforeEach, describe, expect, test } from 'vitest';

import { HOUR_MS } from '../../../../../test/competition-factories';
import {
  createParticipant,
  saveTestCompetition,
  submitReps,
} from '../../../../../test/server/competitions';
import { makeFriends } from '../../../../../test/server/make-friends';
import { readInbox } from '../../../../../test/server/notifications';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';

const server = await setUpTestServer();
let owner: TestUser;
let member: TestUser;
let group: Competition;

async function addMember(displayName: string): Promise<TestUser> {
  const user = await server.createUser({ displayName });
  const params = await owner.call(createCompetitionLinkEndpoint, { params: { id: group.id } });
  await user.call(joinLinkedCompetitionEndpoint, { params });
  return user;
}

async function listInvitableNames(user: TestUser): Promise<string[]> {
  const { users } = await user.call(listInvitableUsersEndpoint, {});
  return users.map(({ displayName }) => displayName);
}

async function overtakeMember(rival: TestUser): Promise<void> {
  await submitReps(member, group, 30);
  await server.runJob('notify-overtaken-participants');
  await submitReps(rival, group, 31);
  await server.runJob('notify-overtaken-participants');
}

beforeEach(async () => {
  owner = await server.createUser({ displayName: 'Athlete A' });
  group = await saveTestCompetition(server, owner, { visibility: 'invite' });
  member = await addMember('Athlete B');
});

describe('a member who joined by link', () => {
  test('is told who overtook them', async () => {
    await overtakeMember(owner);

    expect(await readInbox(member)).toEqual(['Athlete A overtook you.']);
  });

  test('is not told about a member whom they blocked', async () => {
    const other = await addMember('Athlete C');
    await member.call(blockUserEndpoint, { params: { id: other.id } });

    await overtakeMember(other);

    expect(await readInbox(member)).toEqual([]);
  });

  test('is invited to a rematch', async () => {
    server.clock.advanceBy(Date.parse(group.endsAt) - Date.parse(group.startsAt) + HOUR_MS);

    await saveTestCompetition(server, owner, { visibility: 'invite', invitees: [member] });

    expect(await readInbox(member)).toEqual(['Athlete A invited you to compete.']);
  });
});

describe('the invitable users', () => {
  test('are friends and members, each once', async () => {
    await makeFriends(owner, member);
    await makeFriends(owner, await server.createUser({ displayName: 'Athlete D' }));
    await addMember('Athlete C');

    expect(await listInvitableNames(owner)).toEqual(['Athlete B', 'Athlete C', 'Athlete D']);
  });

  test('exclude a member across a block', async () => {
    const other = await addMember('Athlete C');

    await other.call(blockUserEndpoint, { params: { id: member.id } });

    expect(await listInvitableNames(member)).toEqual(['Athlete A']);
  });

  test('exclude a member who left', async () => {
    await member.call(leaveCompetitionEndpoint, { params: { id: group.id } });

    expect(await listInvitableNames(owner)).toEqual([]);
  });

  test('exclude the participants of a public competition', async () => {
    const stranger = await createParticipant(server, await saveTestCompetition(server, owner));

    expect(await listInvitableNames(stranger)).toEqual([]);
  });

  test('exclude the members of an invite-only competition with over 101 participants', async () => {
    await server.database
      .updateTable('competitions')
      .set({ participantCount: 102 })
      .where('id', '=', group.id)
      .execute();

    expect(await listInvitableNames(member)).toEqual([]);
  });
});
