import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildSession } from '../../../../../test/factories';
import { buildPlan } from '../../../../../test/plan-factories';
import { createPlanFixture, MONDAY } from '../../../../../test/support/plan-fixture';
import { getDayNumber, getLocalDate, parseDay } from './days';
import { changeTrainingDay, getWeeklyGoal, listMoveTargets } from './schedule';

/** Returns the training days of two weeks as days since `MONDAY`. */
function listDayOffsets(fixture, today) {
  return fixture.deriveDay(today).trainingDays.map(({ day }) => day - MONDAY);
}

it('schedules the chosen weekdays', () => {
  expect(listDayOffsets(createPlanFixture(), MONDAY)).toEqual([0, 2, 4, 7, 9, 11]);
});

it('starts on the day of its creation, whatever the weekday', () => {
  const fixture = createPlanFixture();
  fixture.plan = buildPlan({}, getLocalDate(MONDAY + 5));

  expect(listDayOffsets(fixture, MONDAY + 5)).toEqual([5, 7, 9, 11]);
});

it('has no second workout on a day that is done', () => {
  const fixture = createPlanFixture();
  fixture.performDay(MONDAY);

  expect(listDayOffsets(fixture, MONDAY)).toEqual([2, 4, 7, 9, 11]);
});

it('moves a missed day, and keeps a rest day after it', () => {
  expect(listDayOffsets(createPlanFixture(), MONDAY + 1)).toEqual([1, 3, 5, 7, 9, 11]);
});

it('does not make up a missed day once the next training day has come', () => {
  expect(listDayOffsets(createPlanFixture(), MONDAY + 2)).toEqual([2, 4, 7, 9, 11]);
});

it('counts a session after a missed day toward its own day', () => {
  const fixture = createPlanFixture();
  fixture.performDay(MONDAY + 2);

  expect(listDayOffsets(fixture, MONDAY + 3)).toEqual([4, 7, 9, 11]);
});

it('keeps a missed day in the weekly goal', () => {
  const { context, progress } = createPlanFixture().deriveDay(MONDAY + 4);

  expect(getWeeklyGoal(context, progress, MONDAY + 4)).toBe(3);
});

it('leaves a skipped day free after missed days', () => {
  const fixture = createPlanFixture();
  const [{ originalDay }] = fixture.deriveDay(MONDAY + 4).trainingDays;
  fixture.plan = changeTrainingDay(fixture.plan, originalDay, null, MONDAY + 4);

  expect(listDayOffsets(fixture, MONDAY + 4)).toEqual([7, 9, 11]);
});

it('offers a move after missed days', () => {
  const { context, progress, trainingDays } = createPlanFixture().deriveDay(MONDAY + 4);

  expect(listMoveTargets(context, progress, trainingDays[0], MONDAY + 4)).toEqual([
    MONDAY + 5,
    MONDAY + 6,
  ]);
});

it('opens the next week with the workout that the last had no day for', () => {
  const fixture = createPlanFixture();
  fixture.performDay(MONDAY);

  expect(fixture.deriveDay(MONDAY + 7).workout.name).toBe('Full body B');
});

it('lowers the weekly goal by a skipped day', () => {
  const fixture = createPlanFixture();
  fixture.plan = changeTrainingDay(fixture.plan, MONDAY + 2, null, MONDAY);
  const { context, progress } = fixture.deriveDay(MONDAY);

  expect(getWeeklyGoal(context, progress, MONDAY)).toBe(2);
});

it('delays the later days after a move', () => {
  const fixture = createPlanFixture();
  fixture.plan = changeTrainingDay(fixture.plan, MONDAY + 2, MONDAY + 3, MONDAY);

  expect(listDayOffsets(fixture, MONDAY)).toEqual([0, 3, 5, 7, 9, 11]);
});

it('offers no move to the day after a workout of the same muscles', () => {
  const fixture = createPlanFixture();
  fixture.performDay(MONDAY);
  const { context, progress, trainingDays } = fixture.deriveDay(MONDAY);

  expect(listMoveTargets(context, progress, trainingDays[0], MONDAY)).toEqual([
    MONDAY + 3,
    MONDAY + 6,
  ]);
});

it('continues a rotation after the workout that was done last', () => {
  const workoutIds = [crypto.randomUUID(), crypto.randomUUID(), crypto.randomUUID()];
  const fixture = createPlanFixture({ goal: 'rotation', weekdays: [1, 2], workoutIds });
  const startedAt = getLocalDate(MONDAY, 600).toISOString();
  fixture.sessions.push(buildSession({ workoutId: workoutIds[1], startedAt }));

  expect(
    fixture.deriveDay(MONDAY).trainingDays.map(({ workoutId }) => workoutIds.indexOf(workoutId)),
  ).toEqual([2, 0, 1]);
});

describe('local time', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('keeps the time of day across the end of daylight saving', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(
      ['2026-10-24', '2026-10-25'].map((date) =>
        getLocalDate(parseDay(date), 18 * 60).toISOString(),
      ),
    ).toEqual(['2026-10-24T16:00:00.000Z', '2026-10-25T17:00:00.000Z']);
  });

  it("dates an instant by the phone's time zone", () => {
    vi.stubEnv('TZ', 'Pacific/Auckland');

    expect(getDayNumber(new Date('2026-09-13T20:00:00Z'))).toBe(MONDAY);
  });
});
