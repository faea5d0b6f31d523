import { randomUUID } from 'node:crypto';

import { deleteAccountEndpoint, exportAccountEndpoint } from '@fitness/domain/account';
import { refreshTokensEndpoint } from '@fitness/domain/auth';
import {
  joinCompetitionEndpoint,
  removeEntryEndpoint,
  removeParticipantEndpoint,
} from '@fitness/domain/competitions';
import { joinEventEndpoint, saveEventEndpoint } from '@fitness/domain/events';
import { blockUserEndpoint } from '@fitness/domain/friends';
import { createCompetitionLinkEndpoint } from '@fitness/domain/links';
import { switchNotificationKindEndpoint } from '@fitness/domain/notifications';
import { reportContentEndpoint } from '@fitness/domain/reports';
import { getProfileEndpoint, SYNC_TABLES } from '@fitness/domain/sync';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import {
  buildAnalysis,
  buildBookmark,
  buildRecording,
  buildSavedExercise,
  buildWorkout,
} from '../../../../../test/factories';
import { buildEventInput } from '../../../../../test/event-factories';
import { buildPlan } from '../../../../../test/plan-factories';
import {
  createParticipant,
  readRanks,
  saveTestCompetition,
  submitReps,
} from '../../../../../test/server/competitions';
import { findTablesContaining } from '../../../../../test/server/find-stored-text';
import { makeFriends } from '../../../../../test/server/make-friends';
import { receiveFriendRequest, registerPhone } from '../../../../../test/server/notifications';
import { signIn } from '../../../../../test/server/sign-in';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { waitForLockWaiter } from '../../../../../test/server/wait-for-lock-waiter';
import { createTokenPair } from '../auth';
import { findRecord, saveRecord } from '../sync';

const server = await setUpTestServer();

/** The tables that refer to a user, each with its section of the export. Null is bookkeeping. */
const SECTIONS_BY_TABLE = {
  ...Object.fromEntries(SYNC_TABLES.map((table) => [table, table])),
  analysis_usage: 'analysisUsage',
  blocks: 'blockedUsers',
  competition_entries: 'competitionEntries',
  competition_participants: 'competitionParticipations',
  competitions: 'competitions',
  event_participants: 'joinedEvents',
  events: 'organisedEvents',
  friendships: 'friendships',
  hidden_content: 'hiddenContent',
  muted_notification_kinds: 'mutedNotificationKinds',
  notifications: 'notifications',
  push_tokens: 'pushTokens',
  refresh_token_families: null,
  removed_entries: 'removedCompetitionEntries',
  removed_participants: 'competitionRemovals',
  reports: 'reports',
  result_changes: null,
  storage_usage: null,
  suspensions: 'suspensions',
  sync_checkpoints: null,
};

async function listTablesReferringToUsers(): Promise<string[]> {
  const { rows } = await sql`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in ('users'::regclass, 'competition_participants'::regclass)
  `.execute(server.database);
  return rows.map((row) => row.name);
}

async function removeFromCompetition(user: TestUser, owner: TestUser): Promise<void> {
  const competition = await saveTestCompetition(server, owner);
  const params = { id: competition.id, userId: user.id };
  await user.call(joinCompetitionEndpoint, { params });
  await submitReps(user, competition, 20);
  await owner.call(removeEntryEndpoint, { params });
  await owner.call(removeParticipantEndpoint, { params });
}

async function setUpNotifications(user: TestUser): Promise<void> {
  await registerPhone(user);
  await receiveFriendRequest(server, user);
  await user.call(switchNotificationKindEndpoint, {
    params: { kind: 'result' },
    body: { isEnabled: false },
  });
}

/** Creates a user who has used every feature, and a friend who shares a competition with them. */
async function createActiveUser() {
  const user = await server.createUser({ displayName: randomUUID().slice(0, 30) });
  const competition = await saveTestCompetition(server, user);
  const friend = await createParticipant(server, competition);
  const stranger = await server.createUser();
  await makeFriends(user, friend);
  await submitReps(user, competition, 40);
  await submitReps(friend, competition, 30);
  await user.call(createCompetitionLinkEndpoint, { params: { id: competition.id } });
  await removeFromCompetition(user, friend);
  await setUpNotifications(user);

  const workout = await user.saveRecord('workouts', buildWorkout({ isPublic: true }));
  await user.saveRecord('recordings', buildRecording());
  await user.saveRecord('bookmarks', buildBookmark());
  await user.saveRecord('exercises', buildSavedExercise());
  await user.saveRecord('plans', buildPlan());
  await saveRecord(server.database, 'analyses', user.id, buildAnalysis());
  await server.database
    .insertInto('analysisUsage')
    .values({ userId: user.id, day: '2026-03-04', runCount: 1 })
    .execute();

  const params = { id: randomUUID() };
  await user.call(saveEventEndpoint, { params, body: buildEventInput(server.clock.now()) });
  await user.call(joinEventEndpoint, { params });
  await user.call(blockUserEndpoint, { params: { id: stranger.id } });
  const report = {
    contentType: 'workout',
    contentId: workout.id,
    reason: 'spam',
    note: '',
  } as const;
  await user.call(reportContentEndpoint, { body: { ...report, authorId: stranger.id } });
  await stranger.call(reportContentEndpoint, { body: { ...report, authorId: user.id } });
  await server.database
    .insertInto('hiddenContent')
    .values({
      contentType: 'workout',
      contentId: workout.id,
      authorId: user.id,
      hiddenAt: server.clock.now(),
    })
    .execute();
  return {
    user,
    friend,
    competition,
    workout,
    tokens: await createTokenPair(server.context, user.id),
  };
}

describe('export', () => {
  test('has a section for each table that refers to a user', async () => {
    const user = await server.createUser();

    const { sections } = await user.call(exportAccountEndpoint);

    const missingTables = (await listTablesReferringToUsers()).filter(
      (table) => SECTIONS_BY_TABLE[table] !== null && !(SECTIONS_BY_TABLE[table] in sections),
    );
    expect(missingTables).toEqual([]);
  });

  test('has rows in every section for a user of every feature', async () => {
    const { user } = await createActiveUser();
    await server.database
      .insertInto('suspensions')
      .values({ userId: user.id, suspendedAt: server.clock.now() })
      .execute();

    const { sections } = await user.call(exportAccountEndpoint);

    expect(Object.keys(sections).filter((name) => sections[name]?.length === 0)).toEqual([]);
  });

  test('contains the account and its records unchanged', async () => {
    const user = await server.createUser();
    const bookmark = await user.saveRecord('bookmarks', buildBookmark({ name: '=1+1 "</script>' }));

    expect(await user.call(exportAccountEndpoint)).toMatchObject({
      user: { id: user.id, email: user.email, friendCode: user.friendCode },
      sections: { profiles: [user.profile], bookmarks: [bookmark] },
    });
  });

  test.each([
    ['many small', 450, ''],
    ['few large', 5, 'é'.repeat(100_000)],
  ])('contains each of %s records once', async (_, recordCount, name) => {
    const user = await server.createUser();
    const bookmarks = Array.from({ length: recordCount }, () => ({ ...buildBookmark(), name }));
    await server.database
      .insertInto('bookmarks')
      .values(
        bookmarks.map((document) => ({ userId: user.id, id: document.id, revision: 1, document })),
      )
      .execute();

    const { sections } = await user.call(exportAccountEndpoint);

    expect(sections.bookmarks).toEqual(
      bookmarks.toSorted((first, second) => first.id.localeCompare(second.id)),
    );
  });

  test('omits deleted records', async () => {
    const user = await server.createUser();
    const bookmark = await user.saveRecord('bookmarks', buildBookmark());
    await user.deleteRecord('bookmarks', bookmark.id);

    expect((await user.call(exportAccountEndpoint)).sections.bookmarks).toEqual([]);
  });

  test("does not contain a friend's email address", async () => {
    const { user, friend } = await createActiveUser();

    expect((await user.send(exportAccountEndpoint)).body).not.toContain(friend.email);
  });
});

describe('deletion', () => {
  test("leaves the user's id, address and name in no table", async () => {
    const { user } = await createActiveUser();

    await user.call(deleteAccountEndpoint);

    const texts = [user.id, user.email, user.profile.displayName];
    const tableNames = await Promise.all(
      texts.map((text) => findTablesContaining(server.database, text)),
    );
    expect(tableNames.flat()).toEqual([]);
  });

  test('revokes the access token at once', async () => {
    const user = await server.createUser();

    await user.call(deleteAccountEndpoint);

    await expect(user.call(getProfileEndpoint)).rejects.toMatchObject({ statusCode: 401 });
  });

  test('revokes the refresh token', async () => {
    const { user, tokens } = await createActiveUser();

    await user.call(deleteAccountEndpoint);

    await expect(
      server.anonymous.call(refreshTokensEndpoint, { body: tokens }),
    ).rejects.toMatchObject({ statusCode: 401 });
  });

  test('lets the address sign in to a new account', async () => {
    const user = await server.createUser();
    await user.call(deleteAccountEndpoint);

    expect((await signIn(server, user.email)).user.id).not.toBe(user.id);
  });

  test("leaves the user's competition working for the other participants", async () => {
    const { user, friend, competition } = await createActiveUser();

    await user.call(deleteAccountEndpoint);
    await submitReps(friend, competition, 35);

    expect(await readRanks(friend, competition)).toEqual([[1, 35]]);
  });

  test("leaves another user's copy of a shared workout", async () => {
    const { user, friend, workout } = await createActiveUser();
    const copy = await friend.saveRecord('workouts', {
      ...workout,
      id: randomUUID(),
      source: 'copied',
    });

    await user.call(deleteAccountEndpoint);

    expect(await findRecord(server.database, 'workouts', friend.id, copy.id)).toEqual(copy);
  });

  test('a write that overlaps it gets 404', async () => {
    const params = { id: randomUUID() };
    const organizer = await server.createUser();
    await organizer.call(saveEventEndpoint, { params, body: buildEventInput(server.clock.now()) });
    const user = await server.createUser();
    const deletion = await server.database.startTransaction().execute();
    await deletion.deleteFrom('users').where('id', '=', user.id).execute();

    const response = user.send(joinEventEndpoint, { params });
    await waitForLockWaiter(server.database);
    await deletion.commit().execute();

    expect((await response).statusCode).toBe(404);
  });
});
