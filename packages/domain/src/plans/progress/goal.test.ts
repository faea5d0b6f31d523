import { describe, expect, it } from 'vitest';

import { createPlanFixture, MONDAY } from '../../../../../test/support/plan-fixture';
import { hasReachedGoal } from './goal';

function checkGoal(fixture) {
  const { context, progress } = fixture.deriveDay(MONDAY + 4);
  return hasReachedGoal(context, progress, fixture.sessions);
}

function createFixtureAt(exerciseId, goal = 'first-push-up') {
  const fixture = createPlanFixture({ goal });
  fixture.plan.startTargets = [{ exerciseId, target: 5, weightKg: null }];
  return fixture;
}

describe('a first push-up', () => {
  it('is reached with a set of push-ups', () => {
    const fixture = createFixtureAt('push-up');
    fixture.performDay(MONDAY);

    expect(checkGoal(fixture)).toBe(true);
  });

  it('is not reached with an easier variant', () => {
    const fixture = createFixtureAt('knee-push-up');
    fixture.performDay(MONDAY);

    expect(checkGoal(fixture)).toBe(false);
  });

  it('is not reached before the first set of it', () => {
    expect(checkGoal(createFixtureAt('push-up'))).toBe(false);
  });

  it('is not reached if the plan steps back from it', () => {
    const fixture = createFixtureAt('push-up');
    fixture.performDay(MONDAY, 0.2);

    expect(checkGoal(fixture)).toBe(false);
  });
});

it.each([
  ['is reached with a steady run of 5 km', 5000, ['warm-up', 'run'], true],
  ['is not reached with a shorter run', 4900, ['warm-up', 'run'], false],
  ['is not reached with walking intervals', 5000, ['warm-up', 'run', 'walk', 'run'], false],
])('a first 5K %s', (_title, distanceM, phases, expected) => {
  const fixture = createPlanFixture({ goal: 'first-5k', minutes: 40 });
  const plannedIntervals = phases.map((phase) => ({ phase, durationSec: 600 }));
  Object.assign(fixture.performDay(MONDAY), { distanceM, plannedIntervals });

  expect(checkGoal(fixture)).toBe(expected);
});

it('general fitness has no goal to reach', () => {
  const fixture = createFixtureAt('push-up', 'fitness');
  fixture.performDay(MONDAY);

  expect(checkGoal(fixture)).toBe(false);
});
