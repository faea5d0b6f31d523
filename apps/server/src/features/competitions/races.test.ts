import { randomUUID } from 'node:crypto';

import { deleteAccountEndpoint } from '@fitness/domain/account';
import {
  type Competition,
  inviteFriendsEndpoint,
  joinCompetitionEndpoint,
} from '@fitness/domain/competitions';
import {
  createCompetitionLinkEndpoint,
  joinLinkedCompetitionEndpoint,
} from '@fitness/domain/links';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  addMs,
  buildCompetitionSettings,
  HOUR_MS,
} from '../../../../../test/competition-factories';
import { saveTestCompetition } from '../../../../../test/server/competitions';
import { makeFriends } from '../../../../../test/server/make-friends';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { waitForLockWaiter } from '../../../../../test/server/wait-for-lock-waiter';
import { lockUser } from '../sync';
import { deleteLink } from './links/repository';
import { upsertCompetition } from './repository';

const server = await setUpTestServer();
let owner: TestUser;
let competition: Competition;
let params: { id: string };

/** Runs `change` in a transaction that commits once `sendRequest` waits for one of its locks. */
async function sendDuring(change, sendRequest) {
  const transaction = await server.database.startTransaction().execute();
  await change(transaction);
  const response = sendRequest();
  await waitForLockWaiter(server.database);
  await transaction.commit().execute();
  return response;
}

beforeEach(async () => {
  owner = await server.createUser();
  competition = await saveTestCompetition(server, owner, {
    startsAt: addMs(server.clock.now(), HOUR_MS),
  });
  params = { id: competition.id };
});

describe('during a change to invite-only', () => {
  let stranger: TestUser;

  async function makeInviteOnly(transaction) {
    await transaction
      .updateTable('competitions')
      .set({ visibility: 'invite' })
      .where('id', '=', competition.id)
      .execute();
    await deleteLink(transaction, competition.id);
  }

  beforeEach(async () => {
    stranger = await server.createUser();
  });

  test('a stranger cannot join', async () => {
    const response = await sendDuring(makeInviteOnly, () =>
      stranger.send(joinCompetitionEndpoint, { params }),
    );

    expect(response.statusCode).toBe(404);
  });

  test('a stranger cannot join by the earlier link', async () => {
    const link = await stranger.call(createCompetitionLinkEndpoint, { params });

    const response = await sendDuring(makeInviteOnly, () =>
      stranger.send(joinLinkedCompetitionEndpoint, { params: link }),
    );

    expect(response.statusCode).toBe(404);
  });

  test('a stranger cannot create a link', async () => {
    const response = await sendDuring(makeInviteOnly, () =>
      stranger.send(createCompetitionLinkEndpoint, { params }),
    );

    expect(response.statusCode).toBe(404);
  });

  test('a participant cannot invite a friend', async () => {
    const friend = await server.createUser();
    await makeFriends(stranger, friend);
    await stranger.call(joinCompetitionEndpoint, { params });

    const response = await sendDuring(makeInviteOnly, () =>
      stranger.send(inviteFriendsEndpoint, { params, body: { inviteeIds: [friend.id] } }),
    );

    expect(response.statusCode).toBe(403);
  });
});

test("a draft that is saved during its owner's deletion is deleted", async () => {
  const competitionId = randomUUID();
  const draft = { ...buildCompetitionSettings(server.clock.now()), state: 'draft' };

  await sendDuring(
    async (transaction) => {
      await lockUser(transaction, owner.id);
      await upsertCompetition(transaction, { competitionId, ownerId: owner.id }, draft);
    },
    () => owner.call(deleteAccountEndpoint),
  );

  const query = server.database.selectFrom('competitions').where('id', '=', competitionId);
  expect(await query.select('id').execute()).toEqual([]);
});
