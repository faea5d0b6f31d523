import { type Competition, getCompetitionEndpoint } from '@fitness/domain/competitions';
import { blockUserEndpoint } from '@fitness/domain/friends';
import {
  createCompetitionLinkEndpoint,
  getLinkedCompetitionEndpoint,
  joinLinkedCompetitionEndpoint,
  revokeCompetitionLinkEndpoint,
} from '@fitness/domain/links';
import { beforeEach, expect, test } from 'vitest';

import { addMs, HOUR_MS } from '../../../../../../test/competition-factories';
import { saveTestCompetition } from '../../../../../../test/server/competitions';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';

const NOT_FOUND = { statusCode: 404 };

const server = await setUpTestServer();
let owner: TestUser;
let holder: TestUser;
let competition: Competition;
let params: { token: string };

const createLink = ({ id } = competition) =>
  owner.call(createCompetitionLinkEndpoint, { params: { id } });
const revokeLink = () =>
  owner.call(revokeCompetitionLinkEndpoint, { params: { id: competition.id } });
const joinByLink = () => holder.call(joinLinkedCompetitionEndpoint, { params });
const readById = () => holder.call(getCompetitionEndpoint, { params: { id: competition.id } });

beforeEach(async () => {
  [owner, holder] = await Promise.all([server.createUser(), server.createUser()]);
  competition = await saveTestCompetition(server, owner, { visibility: 'invite' });
  params = await createLink();
});

test('joins a stranger to an invite-only competition, once', async () => {
  await Promise.all([joinByLink(), joinByLink()]);

  expect(await readById()).toMatchObject({ ownStatus: 'joined', participantCount: 2 });
});

test('grants no access by id to a holder who has only read it', async () => {
  await holder.call(getLinkedCompetitionEndpoint, { params });

  await expect(readById()).rejects.toMatchObject(NOT_FOUND);
});

test('stays the same when it is requested again', async () => {
  expect((await createLink()).token).toBe(params.token);
});

test('changes after its revocation', async () => {
  await revokeLink();

  expect((await createLink()).token).not.toBe(params.token);
});

test.each([
  ['its revocation', () => revokeLink()],
  ['a block by the owner', () => owner.call(blockUserEndpoint, { params: { id: holder.id } })],
])('joins nobody after %s', async (_, act) => {
  await act();

  await expect(joinByLink()).rejects.toMatchObject(NOT_FOUND);
});

test('keeps those who joined before its revocation', async () => {
  await joinByLink();

  await revokeLink();

  expect((await readById()).ownStatus).toBe('joined');
});

test('joins nobody after the end', async () => {
  server.clock.setTime(competition.endsAt);

  await expect(joinByLink()).rejects.toMatchObject({ errorCode: 'competition_closed' });
});

test('is revoked when a public competition becomes invite-only', async () => {
  const startsAt = addMs(server.clock.now(), HOUR_MS);
  competition = await saveTestCompetition(server, owner, { startsAt });
  params = await createLink();

  await saveTestCompetition(server, owner, { id: competition.id, startsAt, visibility: 'invite' });

  await expect(joinByLink()).rejects.toMatchObject(NOT_FOUND);
});

test('does not exist for a draft', async () => {
  const draft = await saveTestCompetition(server, owner, { isDraft: true });

  await expect(createLink(draft)).rejects.toMatchObject({ statusCode: 400 });
});
