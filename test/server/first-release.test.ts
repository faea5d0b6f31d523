import { getLeaderboardEndpoint, listCompetitionsEndpoint } from '@fitness/domain/competitions';
import { getEventEndpoint, searchEventsEndpoint } from '@fitness/domain/events';
import { listFriendsEndpoint } from '@fitness/domain/friends';
import { searchMarkersEndpoint } from '@fitness/domain/map';
import { pushWritesEndpoint, TABLE_DEFINITIONS } from '@fitness/domain/sync';
import { importFile } from '@fitness/domain/workout-files';
import { searchSharedWorkoutsEndpoint } from '@fitness/domain/workouts';
import pg from 'pg';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { createHttpTransport } from '@/data/api/http-transport';
import { migrateDatabase } from '../../apps/server/src/database/migrate';
import { findSignInCode } from '../../dev/mail-inbox/received-mail';
import {
  readFixture,
  RELEASED_TOKEN_SECRET,
  RELEASED_USER,
  restoreReleasedPhone,
  UPGRADE_TIME,
} from '../fixtures/first-release';
import { launchHeadlessApp } from '../support/headless-phone';
import { createMemorySecureStorage } from '../support/memory-secure-storage';
import { createMemoryDatabases } from '../support/sqlite-databases';
import { createTestClock } from './test-clock';
import { setUpTestServer } from './test-server';
import { createThrowawayDatabase } from './throwaway-database';

const RELEASED_SYNC_TABLES = [
  'profiles',
  'workouts',
  'sessions',
  'recordings',
  'bookmarks',
  'analyses',
];

async function runQuery(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

async function countRowsByTable(databaseUrl) {
  const tables = await runQuery(
    databaseUrl,
    `select tablename as name from pg_tables where schemaname = 'public' and tablename !~ '^kysely'`,
  );
  const counts = await runQuery(
    databaseUrl,
    tables.map(({ name }) => `select '${name}' as name, count(*) from ${name}`).join(' union '),
  );
  return Object.fromEntries(counts.map(({ name, count }) => [name, count]));
}

async function listDocuments(databaseUrl, table) {
  const rows = await runQuery(
    databaseUrl,
    `select document from ${table} where document is not null order by id`,
  );
  return rows.map(({ document }) => document);
}

async function restoreReleasedDatabase() {
  const database = await createThrowawayDatabase();
  afterAll(database.drop);
  await runQuery(database.url, readFixture('server.sql'));
  return database.url;
}

/** `statement` changes the released database before the upgrade. */
async function startUpgradedServer(statement = '') {
  const databaseUrl = await restoreReleasedDatabase();
  await runQuery(databaseUrl, statement);
  await migrateDatabase(databaseUrl);
  return setUpTestServer({
    environment: { DATABASE_URL: databaseUrl, TOKEN_SECRET: RELEASED_TOKEN_SECRET },
    clock: createTestClock(UPGRADE_TIME),
  });
}

function createStorage() {
  return { databases: createMemoryDatabases(), secureStorage: createMemorySecureStorage() };
}

async function openSyncedAccount(app) {
  const account = await app.openAccount();
  afterAll(account.close);
  await account.sync.syncNow();
  return account;
}

async function signInOnNewPhone(server) {
  const app = await launchHeadlessApp(createHttpTransport(await server.listen()), createStorage());
  const { email } = RELEASED_USER;
  await app.authenticator.requestCode(email);
  await app.authenticator.verifyCode(email, findSignInCode(server.sentMails, email));
  return openSyncedAccount(app);
}

const listNames = (records) => records.map(({ name }) => name).sort();

describe('migrating the database of the first release', async () => {
  const releasedUrl = await restoreReleasedDatabase();
  const migratedUrl = await restoreReleasedDatabase();
  await migrateDatabase(migratedUrl);

  test('keeps every row of every table', async () => {
    expect(await countRowsByTable(migratedUrl)).toMatchObject(await countRowsByTable(releasedUrl));
  });

  test.each(RELEASED_SYNC_TABLES)('leaves %s that parse with all their fields', async (table) => {
    const documents = await listDocuments(migratedUrl, table);

    expect(
      documents.map((document) => TABLE_DEFINITIONS[table].schema.parse(document)),
    ).toMatchObject(await listDocuments(releasedUrl, table));
  });
});

describe('a server that was upgraded from the first release', async () => {
  const { api, store } = await signInOnNewPhone(await startUpgradedServer());

  async function listOwnCompetitions() {
    return (await api.call(listCompetitionsEndpoint, { query: { scope: 'mine' } })).items;
  }

  test('sends the history to a new phone', () => {
    const tables = ['profiles', 'workouts', 'sessions', 'bookmarks', 'analyses'];

    expect(tables.map((table) => store.list(table).length)).toEqual([1, 4, 4, 3, 1]);
  });

  test('lists the competitions in their states', async () => {
    const competitions = await listOwnCompetitions();

    expect(Object.fromEntries(competitions.map(({ title, state }) => [title, state]))).toEqual({
      'February push-ups': 'closed',
      'Fastest kilometre': 'live',
      'Leg day reps': 'live',
      'Cancelled distance': 'cancelled',
      'Draft reps': 'draft',
    });
  });

  test('ranks the entries of a closed competition', async () => {
    const { id } = (await listOwnCompetitions()).find(({ state }) => state === 'closed');

    const { leaderboard } = await api.call(getLeaderboardEndpoint, { params: { id } });

    expect(leaderboard.rows).toMatchObject([
      { rank: 1, displayName: 'Athlete B', metricValue: 15 },
      { rank: 2, displayName: 'Athlete A', metricValue: 12 },
    ]);
  });

  test('lists an invitation', async () => {
    const { items } = await api.call(listCompetitionsEndpoint, { query: { scope: 'invited' } });

    expect(items).toMatchObject([{ title: 'Bubble showdown' }]);
  });

  test('lists friends, requests and blocks', async () => {
    expect(await api.call(listFriendsEndpoint, {})).toMatchObject({
      friends: [{ displayName: 'Athlete B' }, { displayName: 'Athlete C' }],
      incomingRequests: [{ displayName: 'Athlete D' }],
      blockedUsers: [{ displayName: 'Athlete E' }],
    });
  });

  test('lists the events', async () => {
    const { items } = await api.call(searchEventsEndpoint, { body: { fromDate: '2026-03-04' } });

    expect(items).toMatchObject([{ title: 'Riverside 10K', isJoined: true }]);
  });

  test('opens the cancelled event', async () => {
    const params = { id: '3e83fed7-9732-4695-bea9-02dff26fd3b2' };

    expect(await api.call(getEventEndpoint, { params })).toMatchObject({
      title: 'Harbour 5K',
      isCancelled: true,
    });
  });

  test('lists the shared workouts, except the hidden one', async () => {
    const { items } = await api.call(searchSharedWorkoutsEndpoint, { query: {} });

    expect(listNames(items.map(({ workout }) => workout))).toEqual(['Leg day', 'Quick squats']);
  });

  test('has a marker of each kind', async () => {
    const bounds = { south: 43.4, west: 16.3, north: 43.6, east: 16.6 };

    const { markers } = await api.call(searchMarkersEndpoint, {
      body: { bounds, today: '2026-03-04' },
    });

    expect(markers.map(({ kind }) => kind).sort()).toEqual([
      'competition',
      'event',
      'presenceCell',
    ]);
  });
});

describe('a phone that was upgraded with pending writes', async () => {
  const server = await startUpgradedServer();
  const storage = createStorage();
  await restoreReleasedPhone(storage, 'phone-in-workout.sql');
  const upgradedPhone = await openSyncedAccount(
    await launchHeadlessApp(createHttpTransport(await server.listen()), storage),
  );
  const { store } = await signInOnNewPhone(server);

  test('has no pending or rejected write after a sync', () => {
    const unsyncedRecords = RELEASED_SYNC_TABLES.flatMap((table) =>
      upgradedPhone.store.list(table).filter(({ id }) => !upgradedPhone.store.isSynced(table, id)),
    );

    expect(unsyncedRecords).toEqual([]);
  });

  test('syncs its profile edit', () => {
    expect(store.list('profiles')).toMatchObject([{ bodyWeightKg: 74, shareLocation: false }]);
  });

  test('syncs its created and renamed workouts', () => {
    expect(listNames(store.list('workouts'))).toEqual([
      'Created offline',
      'Jutarnja tabata: "čučanj" #1',
      'Leg day',
      'Push-up pyramid',
      'Renamed offline',
    ]);
  });

  test('syncs a deletion, and a write whose response was lost', () => {
    expect(listNames(store.list('bookmarks'))).toEqual(['Outdoor gym', 'Pull-up bars']);
  });

  test('syncs its session and recording', async () => {
    const id = '2b48750c-bf63-4432-aa24-5e25bb7f52f6';
    const recordings = await listDocuments(server.context.config.DATABASE_URL, 'recordings');

    expect(store.get('sessions', id).stepResults).toMatchObject([{ repCount: 7 }]);
    expect(recordings).toContainEqual(upgradedPhone.store.get('recordings', id));
  });
});

async function syncUpgradedPhone(transport) {
  const storage = createStorage();
  await restoreReleasedPhone(storage, 'phone-in-run.sql');
  await openSyncedAccount(await launchHeadlessApp(transport, storage));
}

describe('an upgraded phone, when the server has a backup from before its last sync', async () => {
  const server = await startUpgradedServer(`
    delete from bookmarks;
    update workouts set document = jsonb_set(document, '{isPublic}', 'true') where revision = 3;
    update users set sync_revision = 3 where id = '${RELEASED_USER.id}';
  `);
  await syncUpgradedPhone(createHttpTransport(await server.listen()));
  const { store } = await signInOnNewPhone(server);

  test('uploads the records that the backup lacks', () => {
    expect(store.list('bookmarks')).not.toEqual([]);
  });

  test('unshares a workout that is shared in the backup', () => {
    const workout = store.list('workouts').find(({ format }) => format === 'tabata');

    expect(workout.isPublic).toBe(false);
  });
});

describe('an upgraded phone that is behind the server', async () => {
  const server = await startUpgradedServer();
  const transport = createHttpTransport(await server.listen());
  const send = vi.spyOn(transport, 'send');
  await syncUpgradedPhone(transport);
  const paths = send.mock.calls.map(([request]) => request.path);

  test('uploads nothing', () => {
    expect(paths).not.toContain(pushWritesEndpoint.path);
  });
});

test('an export of the first release imports unchanged in every format', () => {
  const definitions = JSON.parse(readFixture('workouts.json'));

  expect(importFile('workouts.yml', Buffer.from(readFixture('workouts.yml')))).toMatchObject({
    workouts: definitions.map((definition) => ({ definition, conversions: [] })),
    skippedEntries: [],
  });
});
