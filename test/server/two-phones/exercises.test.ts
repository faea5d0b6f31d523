import { createSavedExerciseReference } from '@fitness/domain/exercises';
import { beforeEach, describe, test } from 'vitest';

import {
  buildSavedExercise,
  buildSession,
  buildStep,
  buildStepResult,
  buildWorkout,
} from '../../factories';
import { createSessionEdit, createSetEdit, getStore, setUpPhones } from './set-up-phones';

const { phones, changeConcurrently, expectOnBothPhones, saveOnBothPhones, syncBothPhones } =
  await setUpPhones();

describe.each(['before', 'after'])('an own exercise that is renamed %s another change', (order) => {
  const exercise = buildSavedExercise();
  const stepResults = [buildStepResult(createSavedExerciseReference(exercise))];
  const createRename = (name) => (store) =>
    store.exercises.saveExercise({ ...exercise, name }, exercise);
  const renameConcurrently = (changeOtherStore) =>
    order === 'before'
      ? changeConcurrently(createRename('Sled pull'), changeOtherStore)
      : changeConcurrently(changeOtherStore, createRename('Sled pull'));

  beforeEach(() => saveOnBothPhones('exercises', exercise));

  test('renames the session that the other phone logs', async () => {
    await renameConcurrently((store) => store.save('sessions', buildSession({ stepResults })));

    expectOnBothPhones('sessions', [{ stepResults: [{ customName: 'Sled pull' }] }]);
  });

  test("keeps the other phone's set correction", async () => {
    const session = await saveOnBothPhones('sessions', buildSession({ stepResults }));

    await renameConcurrently(createSetEdit(session, 5, 100));

    expectOnBothPhones('sessions', [{ stepResults: [{ customName: 'Sled pull', repCount: 5 }] }]);
  });

  test("keeps the other phone's edit of a workout", async () => {
    const step = buildStep({
      ...createSavedExerciseReference(exercise),
      targetReps: null,
      targetSec: 30,
    });
    const workout = await saveOnBothPhones('workouts', buildWorkout({ steps: [step] }));

    await renameConcurrently((store) =>
      store.save('workouts', { ...workout, steps: [{ ...step, targetSec: 45 }] }),
    );

    expectOnBothPhones('workouts', [{ steps: [{ customName: 'Sled pull', targetSec: 45 }] }]);
  });

  test('keeps its history if the other phone renames it too', async () => {
    await saveOnBothPhones('sessions', buildSession({ stepResults }));

    await renameConcurrently(createRename('Sled row, 2.5 m'));
    await syncBothPhones();

    const customName = order === 'before' ? 'Sled row, 2.5 m' : 'Sled pull';
    expectOnBothPhones('sessions', [{ stepResults: [{ customName }] }]);
  });
});

describe('an own exercise', () => {
  test("keeps one phone's name and the other's muscles", async () => {
    const exercise = await saveOnBothPhones('exercises', buildSavedExercise());
    const createEdit = (changes) => (store) =>
      store.exercises.saveExercise({ ...exercise, ...changes }, exercise);

    await changeConcurrently(
      createEdit({ name: 'Sled pull' }),
      createEdit({ secondaryMuscles: ['biceps'] }),
    );

    expectOnBothPhones('exercises', [{ name: 'Sled pull', secondaryMuscles: ['biceps'] }]);
  });

  test("is renamed in the steps that a session's Update workout would save", async () => {
    const exercise = await saveOnBothPhones('exercises', buildSavedExercise());
    const reference = createSavedExerciseReference(exercise);
    const editedSteps = [buildStep({ ...reference, targetReps: null, targetSec: 30 })];
    await saveOnBothPhones('sessions', buildSession({ editedSteps }));

    getStore(phones.first).exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise);
    await syncBothPhones();

    expectOnBothPhones('sessions', [{ editedSteps: [{ customName: 'Sled pull' }] }]);
  });
});

describe('an own exercise whose former name a new exercise takes', () => {
  const exercise = buildSavedExercise({ name: 'Row, seated 2.0' });
  const namesake = { ...exercise, id: crypto.randomUUID() };
  const buildSessionOf = (savedExercise) =>
    buildSession({ stepResults: [buildStepResult(createSavedExerciseReference(savedExercise))] });

  function reuseName(store) {
    store.exercises.saveExercise({ ...exercise, name: 'Cable row' }, exercise);
    store.exercises.saveExercise(namesake);
  }

  beforeEach(() => saveOnBothPhones('exercises', exercise));

  test('keeps a session that has a pending edit', async () => {
    const session = await saveOnBothPhones('sessions', buildSessionOf(exercise));

    createSessionEdit(session, { note: 'Edited' })(getStore(phones.first));
    reuseName(getStore(phones.first));
    await syncBothPhones();

    expectOnBothPhones('sessions', [
      { note: 'Edited', stepResults: [{ customName: 'Cable row' }] },
    ]);
  });

  test('does not take the history of the new one when that is deleted', async () => {
    const store = getStore(phones.first);
    reuseName(store);
    store.save('sessions', buildSessionOf(namesake));

    store.exercises.removeExercise(namesake);
    await syncBothPhones();
    await syncBothPhones();

    expectOnBothPhones('sessions', [{ stepResults: [{ customName: namesake.name }] }]);
  });
});

test("two phones' exercises of one name give their sessions the same muscles", async () => {
  const createLog = (primaryMuscles) => (store) => {
    const exercise = buildSavedExercise({ primaryMuscles });
    store.exercises.saveExercise(exercise);
    const stepResults = [buildStepResult(createSavedExerciseReference(exercise))];
    store.save('sessions', buildSession({ stepResults }));
  };

  await changeConcurrently(createLog(['biceps']), createLog(['triceps']));
  await syncBothPhones();

  const [{ primaryMuscles }] = getStore(phones.first).exercises.listExercises();
  const expectedSession = { stepResults: [{ customTraits: { primaryMuscles } }] };
  expectOnBothPhones('sessions', [expectedSession, expectedSession]);
});
