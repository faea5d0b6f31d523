import { randomUUID } from 'node:crypto';

import { saveEventEndpoint } from '@fitness/domain/events';
import { getProfileEndpoint, pushWritesEndpoint } from '@fitness/domain/sync';
import { searchSharedWorkoutsEndpoint } from '@fitness/domain/workouts';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildEventInput } from '../../../../../test/event-factories';
import {
  buildRecording,
  buildSession,
  buildStep,
  buildWorkout,
} from '../../../../../test/factories';
import { saveTestCompetition } from '../../../../../test/server/competitions';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { findRecord, listRecords, saveRecord } from '../sync';

const DAY_MS = 24 * 3600 * 1000;
const ABUSIVE_TEXT = 'Fuck you';

const server = await setUpTestServer({
  environment: {
    MAX_SHARED_WORKOUTS_PER_USER: '2',
    MAX_PUBLICATIONS_PER_USER_PER_DAY: '3',
    MAX_STORAGE_MB_PER_USER: '1',
  },
});
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

/** Pushes a public workout, and returns what the server has stored. */
async function shareWorkout(fields = {}) {
  const { id } = await user.saveRecord('workouts', buildWorkout({ ...fields, isPublic: true }));
  return findRecord(server.database, 'workouts', user.id, id);
}

function pushRecords(table, documents) {
  const writes = documents.map((document, index) => ({
    table,
    recordId: document.id,
    document,
    sequenceNumber: index + 1,
  }));
  return user.call(pushWritesEndpoint, { body: { deviceId: randomUUID(), writes } });
}

function saveEvent(fields = {}) {
  const body = buildEventInput(server.clock.now(), fields);
  return user.call(saveEventEndpoint, { params: { id: randomUUID() }, body });
}

describe('shared workouts', () => {
  test('one over the limit is stored as private, with the reason', async () => {
    await Promise.all([shareWorkout(), shareWorkout()]);

    expect(await shareWorkout({ name: 'Third' })).toMatchObject({
      name: 'Third',
      isPublic: false,
      shareRejection: 'shared_workout_limit_reached',
    });
  });

  test('the limit holds within a push and across parallel pushes', async () => {
    const buildWorkouts = () => Array.from({ length: 5 }, () => buildWorkout({ isPublic: true }));

    await Promise.all([
      pushRecords('workouts', buildWorkouts()),
      pushRecords('workouts', buildWorkouts()),
    ]);

    const workouts = await listRecords(server.database, 'workouts', user.id);
    expect(workouts.filter(({ isPublic }) => isPublic)).toHaveLength(2);
  });

  test('an edit at the limit stays shared', async () => {
    const [workout] = await Promise.all([shareWorkout(), shareWorkout()]);

    expect(await shareWorkout({ ...workout, name: 'Renamed' })).toMatchObject({ isPublic: true });
  });

  test('sharing again after a rejection removes the reason', async () => {
    const rejected = await shareWorkout({ name: ABUSIVE_TEXT });

    expect(await shareWorkout({ ...rejected, name: 'Legs' })).not.toHaveProperty('shareRejection');
  });

  test("a suspended author's workout is stored as private", async () => {
    await server.database
      .insertInto('suspensions')
      .values({ userId: user.id, suspendedAt: server.clock.now() })
      .execute();

    expect(await shareWorkout()).toMatchObject({
      isPublic: false,
      shareRejection: 'account_suspended',
    });
  });
});

describe('publishing rate', () => {
  beforeEach(() => Promise.all([shareWorkout(), saveEvent(), saveTestCompetition(server, user)]));

  test('a further workout is stored as private', async () => {
    expect(await shareWorkout()).toMatchObject({
      isPublic: false,
      shareRejection: 'publication_rate_exceeded',
    });
  });

  test('a further event is rejected', async () => {
    await expect(saveEvent()).rejects.toMatchObject({ errorCode: 'publication_rate_exceeded' });
  });

  test('a workout can be shared on the next day', async () => {
    server.clock.advanceBy(DAY_MS);

    expect(await shareWorkout()).toMatchObject({ isPublic: true });
  });
});

describe('abusive language', () => {
  test.each([
    ['name', { name: ABUSIVE_TEXT }],
    [
      'exercise name',
      {
        steps: [
          buildStep({
            exerciseId: 'custom',
            customName: ABUSIVE_TEXT,
            targetReps: null,
            targetSec: 30,
          }),
        ],
      },
    ],
  ])("in a workout's %s keeps it private", async (_, fields) => {
    expect(await shareWorkout(fields)).toMatchObject({
      ...fields,
      isPublic: false,
      shareRejection: 'abusive_language',
    });
  });

  test('in an edit removes a shared workout from the search', async () => {
    await shareWorkout({ ...(await shareWorkout()), name: ABUSIVE_TEXT });

    const { items } = await user.call(searchSharedWorkoutsEndpoint, {
      query: { search: ABUSIVE_TEXT },
    });
    expect(items).toEqual([]);
  });

  test('in a private workout is stored unchanged', async () => {
    const workout = await user.saveRecord('workouts', buildWorkout({ name: ABUSIVE_TEXT }));

    expect(await findRecord(server.database, 'workouts', user.id, workout.id)).toEqual(workout);
  });

  test.each([
    ["an event's title", () => saveEvent({ title: ABUSIVE_TEXT })],
    ["an event's description", () => saveEvent({ description: ABUSIVE_TEXT })],
    ["a competition's title", () => saveTestCompetition(server, user, { title: ABUSIVE_TEXT })],
  ])('in %s is rejected', async (_, publish) => {
    await expect(publish()).rejects.toMatchObject({ errorCode: 'abusive_language' });
  });

  test('in a display name is reverted, and the rest of the profile is stored', async () => {
    await user.saveRecord('profiles', {
      ...user.profile,
      displayName: ABUSIVE_TEXT,
      weightUnit: 'lb',
    });

    expect(await user.call(getProfileEndpoint)).toEqual({ ...user.profile, weightUnit: 'lb' });
  });
});

describe('storage', () => {
  /** Its JSON takes about 0.6 MB. */
  function buildLargeRecording() {
    const heartRateSamples = Array.from({ length: 21_000 }, (_, index) => ({
      offsetMs: index * 10,
      bpm: 120,
    }));
    return buildRecording({ heartRateSamples });
  }

  /** Stores records as an earlier release did, with no limit. */
  async function overfillAccount() {
    for (const recording of [buildLargeRecording(), buildLargeRecording()]) {
      await saveRecord(server.database, 'recordings', user.id, recording);
    }
  }

  test('only the write that exceeds the limit is rejected', async () => {
    const { rejections } = await pushRecords('recordings', [
      buildLargeRecording(),
      buildLargeRecording(),
      buildRecording(),
    ]);

    expect(rejections).toMatchObject([{ sequenceNumber: 2, errorCode: 'storage_limit_reached' }]);
  });

  test('deleting a session frees the space of its recording', async () => {
    const { id } = await user.saveRecord('recordings', buildLargeRecording());
    await user.saveRecord('sessions', buildSession({ id }));

    await user.deleteRecord('sessions', id);

    expect((await pushRecords('recordings', [buildLargeRecording()])).rejections).toEqual([]);
  });

  test('records from before the limit count', async () => {
    await overfillAccount();

    expect((await pushRecords('sessions', [buildSession()])).rejections).toHaveLength(1);
  });

  test('a full account can unshare a workout', async () => {
    const workout = buildWorkout({ isPublic: true });
    await saveRecord(server.database, 'workouts', user.id, workout);
    await overfillAccount();

    expect((await pushRecords('workouts', [{ ...workout, isPublic: false }])).rejections).toEqual(
      [],
    );
  });

  test('a full account can turn location sharing off', async () => {
    await saveRecord(server.database, 'profiles', user.id, {
      ...user.profile,
      shareLocation: true,
    });
    await overfillAccount();

    expect(
      (await pushRecords('profiles', [{ ...user.profile, shareLocation: false }])).rejections,
    ).toEqual([]);
  });
});
