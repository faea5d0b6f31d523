import { createSavedExerciseReference } from '@fitness/domain/exercises';
import { changeTrainingDay, getLocalDate, setExerciseExcluded } from '@fitness/domain/plans';
import { applySessionDraft, createSessionDraft } from '@fitness/domain/sessions';
import { afterAll, beforeEach, describe, expect, inject, test } from 'vitest';

import { readActivePlan } from '@/features/plans/read-plan';
import { endPlans, savePlanSettings, updateActivePlan } from '@/features/plans/save-plan';
import {
  buildProfile,
  buildRecording,
  buildSavedExercise,
  buildSession,
  buildStep,
  buildStepResult,
  buildWorkout,
} from '../factories';
import { buildPlan, performWorkout } from '../plan-factories';
import { importSessions, readText, STRONG_HEADER, STRONG_LOG } from '../support/history-files';
import { MONDAY } from '../support/plan-fixture';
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

describe('a file that both phones import', () => {
  function importLog(store, log = STRONG_LOG) {
    const sessions = importSessions(readText(log));
    for (const session of sessions) store.save('sessions', session);
    return sessions;
  }
  const listSessions = (phone) => getStore(phone).sessions.listRecentSessions(10);

  test('gives one copy of each session', async () => {
    await changeConcurrently(importLog, importLog);

    expectOnBothPhones('sessions', [{}, {}, {}]);
  });

  test.each([
    { phone: 'first', editorIndex: 0 },
    { phone: 'second', editorIndex: 1 },
  ])("keeps the $phone phone's edit", async ({ editorIndex }) => {
    const changes = [importLog, importLog];
    changes[editorIndex] = (store) => createSessionEdit(importLog(store)[0], { name: 'PR' })(store);

    await changeConcurrently(...changes);

    for (const phone of [firstPhone, secondPhone])
      expect(listSessions(phone).map(({ workoutName }) => workoutName)).toEqual([
        'Push',
        'Legs',
        'PR',
      ]);
  });

  test('stays if the other phone has undone its own import', async () => {
    const sessions = importLog(getStore(firstPhone));
    await firstPhone.sync();

    await changeConcurrently((store) => {
      for (const { id } of sessions) store.remove('sessions', id);
    }, importLog);

    expectOnBothPhones('sessions', [{}, {}, {}]);
  });

  test('keeps two sessions of one day', async () => {
    const rows = ['2025-03-13,Push,1h,Dip,1,0,10,0,0,,,', '2025-03-13,Abs,1h,Crunch,1,0,20,0,0,,,'];
    const importDay = (store) => importLog(store, [STRONG_HEADER, ...rows].join('\n'));

    await changeConcurrently(importDay, importDay);

    expectOnBothPhones('sessions', [{}, {}]);
  });

  test('stays if the other phone imported it anew while this one held a rejected edit', async () => {
    const sessions = importLog(getStore(firstPhone));
    await syncBothPhones();
    const undoAndImport = (store) => {
      for (const { id } of sessions) store.remove('sessions', id);
      importLog(store);
    };

    await changeConcurrently(undoAndImport, (store) => {
      createSessionEdit(sessions[0], { note: 'Edited' })(store);
      const [write] = store.outbox.listPendingWrites(1);
      store.outbox.rejectWrite({ ...write, errorCode: 'storage_limit_reached', message: 'full' });
    });
    await syncBothPhones();

    expect(listSessions(firstPhone)).toHaveLength(3);
  });

  describe('and edit', () => {
    const createEditedImport = (row, changes) => (store) =>
      createSessionEdit(importLog(store, `${STRONG_HEADER}\n${row}`)[0], changes)(store);
    const PUSH_ROW = '2025-03-13,Push,1h,Dip,1,0,10,0,0,,,';
    const listNotes = (phone) => listSessions(phone).map(({ note }) => note);

    test('keeps both edits of one session', async () => {
      await changeConcurrently(
        createEditedImport(PUSH_ROW, { note: 'First' }),
        createEditedImport(PUSH_ROW, { note: 'Second' }),
      );
      await syncBothPhones();

      expect(listNotes(firstPhone).sort()).toEqual(['First', 'Second']);
    });

    test('keeps both edits if a third phone imported it first', async () => {
      const thirdPhone = await addPhone(firstPhone.getAccount().user.email);
      importLog(getStore(thirdPhone), `${STRONG_HEADER}\n${PUSH_ROW}`);
      await thirdPhone.sync();

      createEditedImport(PUSH_ROW, { note: 'First' })(getStore(firstPhone));
      createEditedImport(PUSH_ROW, { note: 'Second' })(getStore(secondPhone));
      await syncBothPhones();
      await syncBothPhones();

      expect(listNotes(firstPhone).sort()).toEqual(['First', 'Second']);
    });

    test('does not replace another session of that day', async () => {
      await changeConcurrently(
        (store) => importLog(store, `${STRONG_HEADER}\n${PUSH_ROW}`),
        createEditedImport('2025-03-13,Abs,1h,Crunch,1,0,20,0,0,,,', { note: 'Edited' }),
      );

      expect(listSessions(firstPhone)).toHaveLength(2);
    });

    test('keeps corrected sets', async () => {
      const importPush = (store) => importLog(store, `${STRONG_HEADER}\n${PUSH_ROW}`);

      await changeConcurrently(importPush, (store) =>
        createSetEdit(importPush(store)[0], 5, 20)(store),
      );

      expectOnBothPhones('sessions', [{ stepResults: [{ repCount: 5 }] }]);
    });
  });
});

test('two imported sessions of one name and day both stay if their sets differ', async () => {
  const createImport = (row) => (store) =>
    store.save('sessions', importSessions(readText(`${STRONG_HEADER}\n${row}`))[0]);

  await changeConcurrently(
    createImport('2025-03-13,Workout,1h,Dip,1,0,10,0,0,,,'),
    createImport('2025-03-13,Workout,1h,Crunch,1,0,20,0,0,,,'),
  );

  expectOnBothPhones('sessions', [{}, {}]);
});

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

    getStore(firstPhone).exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise);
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

    createSessionEdit(session, { note: 'Edited' })(getStore(firstPhone));
    reuseName(getStore(firstPhone));
    await syncBothPhones();

    expectOnBothPhones('sessions', [
      { note: 'Edited', stepResults: [{ customName: 'Cable row' }] },
    ]);
  });

  test('does not take the history of the new one when that is deleted', async () => {
    const store = getStore(firstPhone);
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

  const [{ primaryMuscles }] = getStore(firstPhone).exercises.listExercises();
  const expectedSession = { stepResults: [{ customTraits: { primaryMuscles } }] };
  expectOnBothPhones('sessions', [expectedSession, expectedSession]);
});

describe('plans', () => {
  const [WEDNESDAY, FRIDAY] = [MONDAY + 2, MONDAY + 4];
  const profile = buildProfile();
  const readPlan = (store) => readActivePlan(store, profile, MONDAY);

  const createPlanStart = (settings, hour) => (store) =>
    savePlanSettings(
      store,
      profile,
      buildPlan(settings),
      crypto.randomUUID(),
      getLocalDate(MONDAY, hour * 60),
    );
  const createDayChange = (day, newDay) => (store) =>
    updateActivePlan(store, (plan) => changeTrainingDay(plan, day, newDay, MONDAY));
  const createExclusion = (exerciseId) => (store) =>
    updateActivePlan(store, (plan) =>
      setExerciseExcluded(plan, exerciseId, true, getLocalDate(MONDAY, 600)),
    );

  function performNextWorkout(store) {
    const [{ workout }] = readPlan(store).schedule;
    store.save('sessions', performWorkout(workout, getLocalDate(MONDAY, 18 * 60)));
  }

  function expectPlanOnBothPhones(expectedPlan) {
    expect(readPlan(getStore(firstPhone))).toMatchObject(expectedPlan);
    expect(readPlan(getStore(secondPhone))).toMatchObject(expectedPlan);
  }

  function expectFirstWeekOnBothPhones(expectedDays) {
    for (const phone of [firstPhone, secondPhone]) {
      const days = readPlan(getStore(phone)).schedule.map(({ day }) => day);
      expect(days.filter((day) => day < MONDAY + 7)).toEqual(expectedDays);
    }
  }

  describe('that both phones start', () => {
    test('become the later one if their goals differ', async () => {
      await changeConcurrently(createPlanStart({ goal: 'strength' }, 9), createPlanStart({}, 8));

      expectPlanOnBothPhones({ plan: { goal: 'strength' } });
    });

    test('take the later settings if their goal is the same', async () => {
      await changeConcurrently(createPlanStart({ minutes: 30 }, 9), createPlanStart({}, 8));

      expectPlanOnBothPhones({ plan: { minutes: 30 } });
    });

    test('keep a session that preceded the later one', async () => {
      createPlanStart({}, 8)(getStore(firstPhone));

      await changeConcurrently(performNextWorkout, createPlanStart({}, 20));

      expectPlanOnBothPhones({ doneDays: [MONDAY] });
    });

    test('keep a skip of each', async () => {
      createPlanStart({}, 8)(getStore(firstPhone));
      createPlanStart({}, 9)(getStore(secondPhone));

      await changeConcurrently(createDayChange(WEDNESDAY, null), createDayChange(FRIDAY, null));

      expectFirstWeekOnBothPhones([MONDAY]);
    });

    test("let one phone undo the other's skip", async () => {
      createPlanStart({}, 9)(getStore(secondPhone));
      await changeConcurrently(createPlanStart({}, 8), createDayChange(FRIDAY, null));

      createDayChange(FRIDAY, FRIDAY)(getStore(firstPhone));
      await syncBothPhones();

      expectFirstWeekOnBothPhones([MONDAY, WEDNESDAY, FRIDAY]);
    });

    test('end together', async () => {
      await changeConcurrently(createPlanStart({ goal: 'strength' }, 9), createPlanStart({}, 8));

      endPlans(getStore(firstPhone));
      await syncBothPhones();

      expect(readPlan(getStore(secondPhone))).toBeNull();
    });
  });

  describe('that both phones change', () => {
    beforeEach(() => saveOnBothPhones('plans', buildPlan()));

    test("keep one phone's skip and the other's move", async () => {
      await changeConcurrently(
        createDayChange(WEDNESDAY, null),
        createDayChange(FRIDAY, FRIDAY + 1),
      );

      expectFirstWeekOnBothPhones([MONDAY, FRIDAY + 1]);
    });

    test('take the later change of one day', async () => {
      await changeConcurrently(createDayChange(FRIDAY, null), createDayChange(FRIDAY, FRIDAY + 1));

      expectFirstWeekOnBothPhones([MONDAY, WEDNESDAY, FRIDAY + 1]);
    });

    test("keep one phone's undo and the other's skip", async () => {
      createDayChange(WEDNESDAY, null)(getStore(firstPhone));
      await syncBothPhones();

      await changeConcurrently(
        createDayChange(WEDNESDAY, WEDNESDAY),
        createDayChange(FRIDAY, null),
      );

      expectFirstWeekOnBothPhones([MONDAY, WEDNESDAY]);
    });

    test('keep the exclusion of each', async () => {
      await changeConcurrently(createExclusion('crunch'), createExclusion('chair-squat'));

      expectPlanOnBothPhones({ plan: { excludedExerciseIds: ['crunch', 'chair-squat'] } });
    });

    test('count a day once if each phone did its workout', async () => {
      await changeConcurrently(performNextWorkout, performNextWorkout);

      expectFirstWeekOnBothPhones([WEDNESDAY, FRIDAY]);
    });

    test('keep the later days if one phone did the workout that the other skipped', async () => {
      await changeConcurrently(performNextWorkout, createDayChange(MONDAY, null));

      expectFirstWeekOnBothPhones([WEDNESDAY, FRIDAY]);
    });

    test("stay ended after the other phone's skip", async () => {
      await changeConcurrently(endPlans, createDayChange(FRIDAY, null));

      expect(readPlan(getStore(secondPhone))).toBeNull();
    });
  });
});

test('a profile keeps the variant that each phone chose', async () => {
  const profile = buildProfile({ id: firstPhone.getAccount().user.id });
  await saveOnBothPhones('profiles', profile);
  const createChoice = (variantChoices) => (store) =>
    store.save('profiles', { ...profile, variantChoices });

  await changeConcurrently(
    createChoice({ 'push-up': 'knee-push-up' }),
    createChoice({ squat: 'chair-squat' }),
  );

  expectOnBothPhones('profiles', [
    { variantChoices: { 'push-up': 'knee-push-up', squat: 'chair-squat' } },
  ]);
});
