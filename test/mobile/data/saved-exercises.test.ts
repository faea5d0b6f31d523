import { createSavedExerciseReference, getExercise } from '@fitness/domain/exercises';

import {
  buildSavedExercise,
  buildSession,
  buildStep,
  buildStepResult,
  buildWorkout,
} from '../../factories';
import { advanceTimers, createSyncFixture } from './create-sync-fixture';

const exercise = buildSavedExercise();
const reference = createSavedExerciseReference(exercise);
let phone: Awaited<ReturnType<typeof createSyncFixture>>;
let store: typeof phone.account.store;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSyncFixture();
  store = phone.account.store;
});
afterEach(() => jest.clearAllTimers());

function saveWorkout(stepReference = reference) {
  const steps = [buildStep({ ...stepReference, targetReps: null, targetSec: 30 }), buildStep()];
  store.save('workouts', buildWorkout({ steps }));
}

const listWorkoutExercises = () => store.list('workouts')[0].steps.map(getExercise);

test('a saved exercise reaches a second phone', async () => {
  store.exercises.saveExercise(exercise);
  await advanceTimers();

  const secondPhone = await createSyncFixture(phone.backend);

  expect(secondPhone.account.store.exercises.listExercises()).toEqual([exercise]);
});

test('an edit updates the steps of that exercise only', () => {
  store.exercises.saveExercise(exercise);
  saveWorkout();

  store.exercises.saveExercise({ ...exercise, name: 'Sled pull', type: 'timed' }, exercise);

  expect(listWorkoutExercises()).toMatchObject([
    { name: 'Sled pull', hasReps: false },
    { name: 'Squat' },
  ]);
});

test('a renamed exercise keeps its history', () => {
  store.exercises.saveExercise(exercise);
  store.save('sessions', buildSession({ stepResults: [buildStepResult(reference)] }));

  store.exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise);

  expect(store.sessions.listExerciseSessions('custom:sled pull', 5)).toHaveLength(1);
});

test('an exercise that took the former name of another keeps its history when it is renamed', () => {
  const first = { ...exercise, id: '00000000-0000-4000-8000-000000000000' };
  store.exercises.saveExercise(first);
  store.exercises.saveExercise({ ...first, name: 'Sled pull' }, first);
  store.exercises.saveExercise(exercise);
  saveWorkout();

  store.exercises.saveExercise({ ...exercise, name: 'Sled row' }, exercise);

  expect(listWorkoutExercises()[0].name).toBe('Sled row');
});

test('a new exercise gives its muscles to earlier steps of that name', () => {
  saveWorkout({ exerciseId: 'custom', customName: 'SLED DRAG' });

  store.exercises.saveExercise(exercise);

  expect(listWorkoutExercises()[0]).toMatchObject({ primaryMuscles: ['quads'] });
});

test('a workout keeps a deleted exercise', () => {
  store.exercises.saveExercise(exercise);
  saveWorkout();

  store.exercises.removeExercise(exercise);

  expect(listWorkoutExercises()[0]).toMatchObject({ name: 'Sled drag', primaryMuscles: ['quads'] });
});

test('an edit does not restore a deleted exercise', () => {
  expect(store.exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise)).toBe(false);
  expect(store.exercises.listExercises()).toEqual([]);
});

describe('records of one name from two phones', () => {
  beforeEach(() => {
    store.save('exercises', exercise);
    store.save('exercises', buildSavedExercise({ name: 'sled drag' }));
  });

  test('are listed once', () => {
    expect(store.exercises.listExercises()).toHaveLength(1);
  });

  test('are deleted together', () => {
    store.exercises.removeExercise(exercise);

    expect(store.list('exercises')).toEqual([]);
  });
});
