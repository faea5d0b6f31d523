import { randomUUID } from 'node:crypto';

import { pullChangesEndpoint, pushWritesEndpoint } from '@fitness/domain/sync';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  buildBookmark,
  buildRecording,
  buildSession,
  buildWorkout,
} from '../../../../../test/factories';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { findRecord } from '.';

const server = await setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser({ shareLocation: true });
});

/** Pushes one write from a device that has written nothing before. */
function pushWrite(table, document, fields = {}) {
  const write = { table, recordId: document.id, document, sequenceNumber: 1, ...fields };
  return user.call(pushWritesEndpoint, { body: { deviceId: randomUUID(), writes: [write] } });
}

const getCheckpoint = async () => (await user.call(pullChangesEndpoint, { query: {} })).checkpoint;
const findStored = (table, { id }) => findRecord(server.database, table, user.id, id);

describe('fields', () => {
  test('a write changes only its changedFields', async () => {
    await user.saveRecord('profiles', { ...user.profile, shareLocation: false });

    await pushWrite(
      'profiles',
      { ...user.profile, weightUnit: 'lb' },
      { changedFields: ['weightUnit'] },
    );

    expect(await findStored('profiles', user)).toMatchObject({
      weightUnit: 'lb',
      shareLocation: false,
    });
  });

  test('a write without changedFields sets the fields that it includes, and keeps the others', async () => {
    const session = await user.saveRecord('sessions', buildSession({ roundStepCount: 2 }));

    await pushWrite('sessions', { id: session.id, workoutName: 'Renamed' });

    expect(await findStored('sessions', session)).toEqual({ ...session, workoutName: 'Renamed' });
  });

  test('a changed field that the document lacks is removed', async () => {
    const session = buildSession();
    await user.saveRecord('sessions', { ...session, roundStepCount: 2 });

    await pushWrite('sessions', session, { changedFields: ['roundStepCount'] });

    expect(await findStored('sessions', session)).toEqual(session);
  });

  test('the fields of a merge unit come from one write', async () => {
    const workout = await user.saveRecord('workouts', buildWorkout());
    await user.saveRecord('workouts', {
      ...workout,
      name: 'AMRAP',
      format: 'amrap',
      amrapCapSec: 600,
    });
    const steps = [...workout.steps, ...workout.steps];

    await pushWrite('workouts', { ...workout, steps }, { changedFields: ['steps'] });

    expect(await findStored('workouts', workout)).toEqual({ ...workout, name: 'AMRAP', steps });
  });

  test('a write whose merged result is invalid is rejected', async () => {
    const { id } = await user.saveRecord('workouts', buildWorkout());

    const { rejections } = await pushWrite('workouts', { id, format: 'amrap' });

    expect(rejections).toMatchObject([{ message: expect.stringContaining('amrapCapSec') }]);
  });

  test('the receipt holds the merged document', async () => {
    const bookmark = await user.saveRecord('bookmarks', buildBookmark({ name: 'Renamed' }));

    const { receipts } = await pushWrite(
      'bookmarks',
      { ...bookmark, name: 'Stale', note: 'New' },
      { changedFields: ['note'] },
    );

    expect(receipts).toMatchObject([{ document: { name: 'Renamed', note: 'New' } }]);
  });
});

describe('privacy', () => {
  const shareLocation = (baseRevision: number) =>
    pushWrite('profiles', user.profile, { changedFields: ['shareLocation'], baseRevision });

  test('false wins over a true that was written without knowledge of it', async () => {
    const baseRevision = await getCheckpoint();
    await user.saveRecord('profiles', { ...user.profile, shareLocation: false });

    await shareLocation(baseRevision);

    expect(await findStored('profiles', user)).toMatchObject({ shareLocation: false });
  });

  test('true wins when it was written with knowledge of the false', async () => {
    await user.saveRecord('profiles', { ...user.profile, shareLocation: false });

    await shareLocation(await getCheckpoint());

    expect(await findStored('profiles', user)).toMatchObject({ shareLocation: true });
  });
});

describe('deletion', () => {
  test('wins over an edit that was made without knowledge of it', async () => {
    const session = await user.saveRecord('sessions', buildSession());
    const baseRevision = await getCheckpoint();
    await user.deleteRecord('sessions', session.id);

    await pushWrite('sessions', session, { changedFields: ['stepResults'], baseRevision });

    expect(await findStored('sessions', session)).toBeNull();
  });

  test('is undone by a write that was made with knowledge of it', async () => {
    const session = await user.saveRecord('sessions', buildSession());
    await user.deleteRecord('sessions', session.id);

    await pushWrite('sessions', session, { baseRevision: await getCheckpoint() });

    expect(await findStored('sessions', session)).toEqual(session);
  });

  test('of a session deletes its recording', async () => {
    const session = await user.saveRecord('sessions', buildSession());
    await user.saveRecord('recordings', buildRecording({ id: session.id }));

    await user.deleteRecord('sessions', session.id);

    expect(await findStored('recordings', session)).toBeNull();
  });

  test('of a session deletes a recording that is uploaded later', async () => {
    const session = await user.saveRecord('sessions', buildSession());
    await user.deleteRecord('sessions', session.id);

    await user.saveRecord('recordings', buildRecording({ id: session.id }));

    expect(await findStored('recordings', session)).toBeNull();
  });
});

test('create_synced_table creates the columns of the existing synced tables', async () => {
  const listColumns = async (table: string) =>
    (
      await sql`
        select column_name, data_type, is_nullable, column_default, generation_expression
        from information_schema.columns where table_name = ${table} order by ordinal_position
      `.execute(server.database)
    ).rows;

  await sql`call create_synced_table('future_records')`.execute(server.database);

  expect(await listColumns('future_records')).toEqual(await listColumns('analyses'));
});
