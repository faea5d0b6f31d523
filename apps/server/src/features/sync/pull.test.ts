import { pullChangesEndpoint } from '@fitness/domain/sync';
import { expect, test } from 'vitest';

import {
  buildAnalysis,
  buildBookmark,
  buildRecording,
  buildSession,
} from '../../../../../test/factories';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { waitForLockWaiter } from '../../../../../test/server/wait-for-lock-waiter';
import { saveRecord } from '.';

const server = await setUpTestServer();

/** A test user's first write is the profile. */
async function getProfileRevision(user: TestUser) {
  const { changes } = await user.call(pullChangesEndpoint, { query: { cursors: 'profiles:0' } });
  return changes[0].revision;
}

async function pullPage(user: TestUser, afterRevision?: number, limit?: number) {
  const query = { afterRevision: afterRevision ?? (await getProfileRevision(user)), limit };
  return user.call(pullChangesEndpoint, { query });
}

/** Returns the record ids of each page. */
async function pullAllPages(
  user: TestUser,
  limit?: number,
  afterRevision?: number,
): Promise<string[][]> {
  const { changes, hasMore } = await pullPage(user, afterRevision, limit);
  const laterPages = hasMore ? await pullAllPages(user, limit, changes.at(-1)?.revision) : [];
  return [changes.map(({ recordId }) => recordId), ...laterPages];
}

test('pages through the changes of all tables in write order', async () => {
  const user = await server.createUser();
  const first = await user.saveRecord('sessions', buildSession());
  const second = await user.saveRecord('bookmarks', buildBookmark());
  const third = await user.saveRecord('sessions', buildSession());

  expect(await pullAllPages(user, 2)).toEqual([[first.id, second.id], [third.id]]);
});

test('with cursors, lists only the named tables, in their order', async () => {
  const user = await server.createUser();
  await user.saveRecord('recordings', buildRecording());
  await user.saveRecord('bookmarks', buildBookmark());
  await user.saveRecord('sessions', buildSession());

  const query = { cursors: 'sessions:0,future_table:0,recordings:0' };
  const { changes } = await user.call(pullChangesEndpoint, { query });

  expect(changes.map(({ table }) => table)).toEqual(['sessions', 'recordings']);
});

test('rejects cursors that name no known table', async () => {
  const user = await server.createUser();

  const response = await user.send(pullChangesEndpoint, { query: { cursors: 'future_table:0' } });

  expect(response.statusCode).toBe(400);
});

test('reports no more changes when the last page is exactly full', async () => {
  const user = await server.createUser();
  await user.saveRecord('bookmarks', buildBookmark());

  expect((await pullPage(user, undefined, 1)).hasMore).toBe(false);
});

test('lists a rewritten record once, at its latest revision', async () => {
  const user = await server.createUser();
  const bookmark = await user.saveRecord('bookmarks', buildBookmark());
  const { checkpoint } = await pullPage(user);
  await user.saveRecord('bookmarks', { ...bookmark, name: 'Renamed' });

  expect((await pullPage(user)).changes).toMatchObject([
    {
      revision: expect.toSatisfy((revision) => revision > checkpoint),
      document: { name: 'Renamed' },
    },
  ]);
});

test('lists a deleted record as a tombstone', async () => {
  const user = await server.createUser();
  const { id } = await user.saveRecord('bookmarks', buildBookmark());
  await user.deleteRecord('bookmarks', id);

  expect((await pullPage(user)).changes).toMatchObject([
    { table: 'bookmarks', recordId: id, document: null },
  ]);
});

test('lists a record that the server wrote', async () => {
  const user = await server.createUser();
  const analysis = buildAnalysis();

  await saveRecord(server.database, 'analyses', user.id, analysis);

  expect((await pullPage(user)).changes).toMatchObject([{ table: 'analyses', document: analysis }]);
});

test('gives a record larger than the byte limit a page of its own', async () => {
  const user = await server.createUser();
  const heartRateSamples = Array.from({ length: 10_000 }, (_, index) => ({
    offsetMs: index * 1000,
    bpm: 150,
  }));
  const before = await user.saveRecord('bookmarks', buildBookmark());
  const large = await user.saveRecord('recordings', buildRecording({ heartRateSamples }));
  const after = await user.saveRecord('bookmarks', buildBookmark());

  expect(await pullAllPages(user)).toEqual([[before.id], [large.id], [after.id]]);
});

test('misses no record when a write starts while an earlier transaction is open', async () => {
  const user = await server.createUser();
  const [slowRecord, fastRecord] = [buildBookmark(), buildBookmark()];
  const slowTransaction = await server.database.startTransaction().execute();
  await saveRecord(slowTransaction, 'bookmarks', user.id, slowRecord);
  const fastWrite = user.saveRecord('bookmarks', fastRecord);
  await waitForLockWaiter(server.database);

  const firstPage = await pullPage(user);
  await slowTransaction.commit().execute();
  await fastWrite;
  const secondPage = await pullPage(user, firstPage.changes.at(-1)?.revision);

  const pulledIds = [...firstPage.changes, ...secondPage.changes].map(({ recordId }) => recordId);
  expect(pulledIds).toEqual([slowRecord.id, fastRecord.id]);
});
