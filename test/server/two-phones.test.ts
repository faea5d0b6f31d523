import { createSavedExerciseReference } from '@fitness/domain/exercises';
import { applySessionDraft, createSessionDraft } from '@fitness/domain/sessions';
import { afterAll, beforeEach, describe, expect, inject, test } from 'vitest';

import {
  buildRecording,
  buildSavedExercise,
  buildSession,
  buildStep,
  buildStepResult,
} from '../factories';
import { startEnvironment } from './sync-simulation/start-environment';
import { createThrowawayDatabase } from './throwaway-database';

const database = await createThrowawayDatabase(inject('templateDatabaseName'));
const { phones, addPhone, close } = await startEnvironment(database.url);
afterAll(close);

let firstPhone;
let secondPhone;

beforeEach(async () => {
  const email = `athlete-${phones.length}@example.test`;
  firstPhone = await addPhone(email);
  secondPhone = await addPhone(email);
});

const getStore = (phone) => phone.getAccount().store;

async function syncBothPhones() {
  for (const phone of [firstPhone, secondPhone, firstPhone]) await phone.sync();
}

async function saveOnBothPhones(table, record) {
  getStore(firstPhone).save(table, record);
  await syncBothPhones();
  return record;
}

/** Each change is made without knowledge of the other, and the server receives them in order. */
async function changeConcurrently(changeFirstStore, changeSecondStore) {
  changeFirstStore(getStore(firstPhone));
  await firstPhone.sync();
  changeSecondStore(getStore(secondPhone));
  await syncBothPhones();
}

function expectOnBothPhones(table, expectedRecords) {
  expect(getStore(firstPhone).list(table)).toMatchObject(expectedRecords);
  expect(getStore(secondPhone).list(table)).toMatchObject(expectedRecords);
}

function createSessionEdit(session, changes) {
  const edited = applySessionDraft(session, { ...createSessionDraft(session), ...changes });
  return (store) => store.saveEdit('sessions', session, edited);
}

function createSetEdit(session, repCount, weightKg) {
  const [set] = createSessionDraft(session).sets;
  return createSessionEdit(session, { sets: [{ ...set, parts: [{ repCount, weightKg }] }] });
}

describe('a session that both phones edit', () => {
  const saveSession = () =>
    saveOnBothPhones('sessions', buildSession({ stepResults: [buildStepResult()] }));

  test("keeps one phone's sets and the other's duration", async () => {
    const session = await saveSession();

    await changeConcurrently(
      createSetEdit(session, 5, 100),
      createSessionEdit(session, { activeSec: 77 }),
    );

    expectOnBothPhones('sessions', [{ stepResults: [{ repCount: 5 }], activeSec: 77 }]);
  });

  test('has the tonnage of the sets that win', async () => {
    const session = await saveSession();

    await changeConcurrently(createSetEdit(session, 5, 100), createSetEdit(session, 8, null));

    expectOnBothPhones('sessions', [{ stepResults: [{ repCount: 8 }], tonnageKg: 0 }]);
  });
});

describe.each(['before', 'after'])('an import that is undone %s an edit', (order) => {
  beforeEach(async () => {
    const session = await saveOnBothPhones('sessions', buildSession({ source: 'imported' }));
    await saveOnBothPhones('recordings', buildRecording({ id: session.id }));
    const undoImport = (store) => store.remove('sessions', session.id);
    const editSession = createSessionEdit(session, { note: 'Edited' });

    if (order === 'before') await changeConcurrently(undoImport, editSession);
    else await changeConcurrently(editSession, undoImport);
  });

  test.each(['sessions', 'recordings'])('leaves no %s', (table) => {
    expectOnBothPhones(table, []);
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

    getStore(firstPhone).exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise);
    await syncBothPhones();

    expectOnBothPhones('sessions', [{ editedSteps: [{ customName: 'Sled pull' }] }]);
  });
});
