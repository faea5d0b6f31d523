import { changeTrainingDay, getLocalDate, setExerciseExcluded } from '@fitness/domain/plans';
import { beforeEach, describe, expect, test } from 'vitest';

import { readActivePlan } from '@/features/plans/read-plan';
import { endPlans, savePlanSettings, updateActivePlan } from '@/features/plans/save-plan';
import { buildProfile } from '../../factories';
import { buildPlan, performWorkout } from '../../plan-factories';
import { MONDAY } from '../../support/plan-fixture';
import { getStore, setUpPhones } from './set-up-phones';

const { phones, changeConcurrently, expectOnBothPhones, saveOnBothPhones, syncBothPhones } =
  await setUpPhones();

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
    expect(readPlan(getStore(phones.first))).toMatchObject(expectedPlan);
    expect(readPlan(getStore(phones.second))).toMatchObject(expectedPlan);
  }

  function expectFirstWeekOnBothPhones(expectedDays) {
    for (const phone of [phones.first, phones.second]) {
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
      createPlanStart({}, 8)(getStore(phones.first));

      await changeConcurrently(performNextWorkout, createPlanStart({}, 20));

      expectPlanOnBothPhones({ doneDays: [MONDAY] });
    });

    test('keep a skip of each', async () => {
      createPlanStart({}, 8)(getStore(phones.first));
      createPlanStart({}, 9)(getStore(phones.second));

      await changeConcurrently(createDayChange(WEDNESDAY, null), createDayChange(FRIDAY, null));

      expectFirstWeekOnBothPhones([MONDAY]);
    });

    test("let one phone undo the other's skip", async () => {
      createPlanStart({}, 9)(getStore(phones.second));
      await changeConcurrently(createPlanStart({}, 8), createDayChange(FRIDAY, null));

      createDayChange(FRIDAY, FRIDAY)(getStore(phones.first));
      await syncBothPhones();

      expectFirstWeekOnBothPhones([MONDAY, WEDNESDAY, FRIDAY]);
    });

    test('end together', async () => {
      await changeConcurrently(createPlanStart({ goal: 'strength' }, 9), createPlanStart({}, 8));

      endPlans(getStore(phones.first));
      await syncBothPhones();

      expect(readPlan(getStore(phones.second))).toBeNull();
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
      createDayChange(WEDNESDAY, null)(getStore(phones.first));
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

      expect(readPlan(getStore(phones.second))).toBeNull();
    });
  });
});

test('a profile keeps the variant that each phone chose', async () => {
  const profile = buildProfile({ id: phones.first.getAccount().user.id });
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
