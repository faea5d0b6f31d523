import { randomUUID } from 'node:crypto';

import { profileSchema } from '@fitness/domain/profile';
import { TABLE_DEFINITIONS } from '@fitness/domain/sync';
import { sessionSchema, stepResultSchema } from '@fitness/domain/sessions';
import { beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { migrateDatabase } from '@/data/database/migrate-database';
import { ACCOUNT_MIGRATIONS } from '@/data/database/migrations';
import { createLocalStore } from '@/data/store/local-store';
import { createSyncEngine } from '@/data/sync/sync-engine';
import { findRecord } from '../../apps/server/src/features/sync';
import { buildBookmark, buildSession, buildStepResult } from '../factories';
import { openSqliteDatabase } from '../support/sqlite-databases';
import { setUpTestServer } from './test-server';

const { bookmarks, ...otherDefinitions } = TABLE_DEFINITIONS;

/** A release without bookmarks, heart-rate maxima, depth, cycling and weeks that start on Sunday. */
const OLDER_DEFINITIONS = {
  ...otherDefinitions,
  profiles: {
    ...TABLE_DEFINITIONS.profiles,
    schema: profileSchema
      .omit({ maxHeartRateBpm: true })
      .extend({ firstWeekday: z.enum(['monday']) }),
  },
  sessions: {
    ...TABLE_DEFINITIONS.sessions,
    schema: sessionSchema.extend({
      sport: sessionSchema.shape.sport.exclude(['cycling']),
      stepResults: z.array(stepResultSchema.omit({ meanDepth: true })),
    }),
  },
};

const server = await setUpTestServer();
let user;
let database;

beforeEach(async () => {
  user = await server.createUser({ maxHeartRateBpm: 180, firstWeekday: 'monday' });
  database = openSqliteDatabase();
  migrateDatabase(database, ACCOUNT_MIGRATIONS);
});

/** Launches a release on the phone's database, runs `operation` between two syncs, and exits. */
async function runRelease(tableDefinitions, operation = (_store) => {}) {
  const deviceId = randomUUID();
  const store = createLocalStore(database, { deviceId, tableDefinitions });
  store.serverRecords.restoreSupportedRecords();
  const sync = createSyncEngine({ store, deviceId, api: { call: user.call } });
  await sync.syncNow();
  operation(store);
  await sync.syncNow();
  await sync.stop();
  return store;
}

const findOnServer = (table, { id }) => findRecord(server.database, table, user.id, id);

describe('an unknown table', () => {
  test('blocks no other table', async () => {
    await user.saveRecord('bookmarks', buildBookmark());
    const session = await user.saveRecord('sessions', buildSession());

    const store = await runRelease(OLDER_DEFINITIONS);

    expect(store.list('sessions')).toEqual([session]);
  });

  test('is skipped', async () => {
    await user.saveRecord('bookmarks', buildBookmark());

    const store = await runRelease(OLDER_DEFINITIONS);

    expect(store.list('bookmarks')).toEqual([]);
  });

  test('is pulled after an update', async () => {
    const bookmark = await user.saveRecord('bookmarks', buildBookmark());
    await user.saveRecord('sessions', buildSession());
    await runRelease(OLDER_DEFINITIONS);

    const store = await runRelease(TABLE_DEFINITIONS);

    expect(store.list('bookmarks')).toEqual([bookmark]);
  });
});

describe('an unknown field', () => {
  test('is kept by an edit whose form has dropped it', async () => {
    const { maxHeartRateBpm, ...knownFields } = user.profile;

    const store = await runRelease(OLDER_DEFINITIONS, ({ save }) =>
      save('profiles', { ...knownFields, weightUnit: 'lb' }),
    );

    const expected = { ...user.profile, weightUnit: 'lb' };
    expect(store.get('profiles', user.id)).toEqual(expected);
    expect(await findOnServer('profiles', user)).toEqual(expected);
  });

  test('is kept inside an edited step result', async () => {
    const stepResult = buildStepResult({ meanDepth: 0.9 });
    const session = await user.saveRecord('sessions', buildSession({ stepResults: [stepResult] }));
    const edited = { ...session, stepResults: [{ ...stepResult, durationSec: 99 }] };

    await runRelease(OLDER_DEFINITIONS, ({ save }) => save('sessions', edited));

    expect(await findOnServer('sessions', session)).toEqual(edited);
  });
});

describe('a record with an unknown enum value', () => {
  test('is hidden and listed as unsupported', async () => {
    const { id } = await user.saveRecord('sessions', buildSession({ sport: 'cycling' }));

    const store = await runRelease(OLDER_DEFINITIONS);

    expect(store.list('sessions')).toEqual([]);
    expect(store.quarantine.listUnsupportedRecords()).toEqual([
      { table: 'sessions', recordId: id },
    ]);
  });

  test('appears whole after an update', async () => {
    const session = await user.saveRecord('sessions', buildSession({ sport: 'cycling' }));
    await runRelease(OLDER_DEFINITIONS);

    const store = await runRelease(TABLE_DEFINITIONS);

    expect(store.list('sessions')).toEqual([session]);
  });

  test('leaves the quarantine after an update', async () => {
    await user.saveRecord('sessions', buildSession({ sport: 'cycling' }));
    await runRelease(OLDER_DEFINITIONS);

    const store = await runRelease(TABLE_DEFINITIONS);

    expect(store.quarantine.listUnsupportedRecords()).toEqual([]);
  });

  test('stays usable if it is the profile, and an edit keeps that value', async () => {
    await runRelease(OLDER_DEFINITIONS);
    await user.saveRecord('profiles', { ...user.profile, firstWeekday: 'sunday' });

    await runRelease(OLDER_DEFINITIONS, (store) =>
      store.save('profiles', { ...store.get('profiles', user.id), weightUnit: 'lb' }),
    );

    expect(await findOnServer('profiles', user)).toMatchObject({
      firstWeekday: 'sunday',
      weightUnit: 'lb',
    });
  });
});
