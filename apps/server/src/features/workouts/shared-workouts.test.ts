import type { EndpointInput } from '@fitness/domain/api';
import { createSavedExerciseReference, getExercise } from '@fitness/domain/exercises';
import { blockUserEndpoint } from '@fitness/domain/friends';
import {
  getSharedWorkoutEndpoint,
  listSearchWords,
  searchSharedWorkoutsEndpoint,
  type Workout,
} from '@fitness/domain/workouts';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildSavedExercise, buildStep, buildWorkout } from '../../../../../test/factories';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';
import { RECENT_SCAN_ROW_COUNT } from './repository';

const server = await setUpTestServer();
let author: TestUser;
let viewer: TestUser;

beforeEach(async () => {
  await server.database.deleteFrom('workouts').execute();
  author = await server.createUser({ displayName: 'Author' });
  viewer = await server.createUser();
});

type SearchQuery = EndpointInput<typeof searchSharedWorkoutsEndpoint>['query'];

const searchPage = (query: SearchQuery = {}) =>
  viewer.call(searchSharedWorkoutsEndpoint, { query });

async function searchNames(query: SearchQuery = {}): Promise<string[]> {
  return (await searchPage(query)).items.map(({ workout }) => workout.name);
}

function shareWorkout(name: string, fields: Partial<Workout> = {}): Promise<Workout> {
  return author.saveRecord('workouts', buildWorkout({ name, isPublic: true, ...fields }));
}

async function fillRecentRows(): Promise<void> {
  await sql`
    insert into workouts (user_id, id, revision, document)
    select ${viewer.id}, gen_random_uuid(), 0, ${JSON.stringify(buildWorkout({ isPublic: true }))}
    from generate_series(1, ${RECENT_SCAN_ROW_COUNT})
  `.execute(server.database);
}

function getWorkout({ id }: Workout) {
  return viewer.call(getSharedWorkoutEndpoint, { params: { authorId: author.id, id } });
}

describe('the search of shared workouts', () => {
  it("returns a workout with its author's name", async () => {
    const workout = await shareWorkout('Legs');
    expect(await searchPage()).toEqual({
      items: [{ workout, authorId: author.id, authorName: 'Author' }],
      nextCursor: null,
    });
  });

  it('orders by the time of sharing, whatever updatedAt says', async () => {
    await shareWorkout('First', { updatedAt: '2199-01-01T00:00:00.000Z' });
    await shareWorkout('Second');
    expect(await searchNames()).toEqual(['Second', 'First']);
  });

  it('keeps the position of an edited workout', async () => {
    const first = await shareWorkout('First');
    await shareWorkout('Second');
    await shareWorkout('Edited', { id: first.id });
    expect(await searchNames()).toEqual(['Second', 'Edited']);
  });

  it.each([
    ['FRÜH zir', ['Früh-Zirkel']],
    ['fruh', ['Früh-Zirkel']],
    ['push-ups', ['Chest']],
    ['irkel', []],
    ["it's & !(", []],
    ['%', ['Chest', 'Früh-Zirkel']],
  ])('for "%s" returns %j', async (search, expectedNames) => {
    await shareWorkout('Früh-Zirkel');
    await shareWorkout('Chest', { steps: [buildStep({ exerciseId: 'push-up' })] });
    expect(await searchNames({ search })).toEqual(expectedNames);
  });

  it.each(['', 'plan'])('filters by format for "%s"', async (search) => {
    await shareWorkout('Standard plan');
    await shareWorkout('Capped plan', { format: 'amrap', amrapCapSec: 600 });
    expect(await searchNames({ search, format: 'amrap' })).toEqual(['Capped plan']);
  });

  it.each(['', 'plan'])(
    'continues after the cursor for "%s" although a workout was shared meanwhile',
    async (search) => {
      for (const name of ['Plan 1', 'Plan 2', 'Plan 3']) await shareWorkout(name);
      const { nextCursor } = await searchPage({ search, limit: 2 });
      await shareWorkout('Plan 4');
      expect(await searchNames({ search, limit: 2, cursor: nextCursor ?? undefined })).toEqual([
        'Plan 1',
      ]);
    },
  );

  it('finds a match that is older than the scanned recent rows', async () => {
    await shareWorkout('Rare');
    await fillRecentRows();
    expect(await searchNames({ search: 'rare' })).toEqual(['Rare']);
  });

  it('orders the matches of the recent rows, the next blocks and the rest of the index', async () => {
    await shareWorkout('Plan 1');
    await sql`select setval('workout_share_numbers', last_value + 100000) from workout_share_numbers`.execute(
      server.database,
    );
    await shareWorkout('Plan 2');
    await fillRecentRows();
    await shareWorkout('Plan 3');
    await shareWorkout('Plan 4');
    expect(await searchNames({ search: 'plan' })).toEqual(['Plan 4', 'Plan 3', 'Plan 2', 'Plan 1']);
  });

  it.each([
    'Früh-Zirkel',
    'Łódź, Straße & Ærø',
    'Утро — “база”',
    "5×5 [A]_b's\u00a0`plan`",
    '💪 腕立て',
  ])('indexes "%s" with the words of listSearchWords', async (name) => {
    const steps = [
      buildStep({ exerciseId: 'push-up' }),
      buildStep({ exerciseId: 'custom', customName: name, targetReps: null, targetSec: 30 }),
    ];
    const workout = await shareWorkout(name, { steps });
    const { words } = await server.database
      .selectFrom('workouts')
      .select(sql<string[]>`tsvector_to_array(search_words)`.as('words'))
      .executeTakeFirstOrThrow();
    expect(new Set(words)).toEqual(new Set(listSearchWords(workout)));
  });
});

describe.each<[string, (workout: Workout) => Promise<unknown>]>([
  [
    'is no longer shared',
    (workout) => author.saveRecord('workouts', { ...workout, isPublic: false }),
  ],
  ['is deleted', (workout) => author.deleteRecord('workouts', workout.id)],
  [
    'is by an author whom the viewer blocked',
    () => viewer.call(blockUserEndpoint, { params: { id: author.id } }),
  ],
  [
    'is by an author who blocked the viewer',
    () => author.call(blockUserEndpoint, { params: { id: viewer.id } }),
  ],
  [
    'is hidden by the operator',
    (workout) =>
      server.database
        .insertInto('hiddenContent')
        .values({
          contentType: 'workout',
          contentId: workout.id,
          authorId: author.id,
          hiddenAt: server.clock.now(),
        })
        .execute(),
  ],
])('a workout that %s', (_description, withdrawWorkout) => {
  it.each(['', 'legs'])('is not in the search for "%s"', async (search) => {
    await withdrawWorkout(await shareWorkout('Legs'));
    expect(await searchNames({ search })).toEqual([]);
  });

  it('is not found by id', async () => {
    const workout = await shareWorkout('Legs');
    await withdrawWorkout(workout);
    await expect(getWorkout(workout)).rejects.toMatchObject({ errorCode: 'not_found' });
  });
});

it("returns the author's workout when another user shares one with the same id", async () => {
  const workout = await shareWorkout('Original');
  await viewer.saveRecord('workouts', { ...workout, name: 'Imitation' });
  expect((await getWorkout(workout)).workout.name).toBe('Original');
});

it("gives another user the name and muscles of the author's own exercise", async () => {
  const reference = createSavedExerciseReference(buildSavedExercise());
  const steps = [buildStep({ ...reference, targetReps: null, targetSec: 30 })];
  const { workout } = await getWorkout(await shareWorkout('Sled day', { steps }));
  expect(workout.steps.map(getExercise)).toMatchObject([
    { name: 'Sled drag', primaryMuscles: ['quads'] },
  ]);
});
