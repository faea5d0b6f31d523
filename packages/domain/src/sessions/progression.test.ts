import { describe, expect, it } from 'vitest';

import { createRequest, SQUAT, startSession } from '../session-engine/test-support';
import { createRepStep } from '../workouts/create-step';
import type { WorkoutDefinition } from '../workouts/workout';
import { suggestLevelScale } from './progression';

const STEPS = [createRepStep(SQUAT, 10), createRepStep(SQUAT, 10)];

function recordSessions(repCounts: number[], fields: Partial<WorkoutDefinition> = {}) {
  const request = createRequest(STEPS, fields);
  const sessions = repCounts.map((repCount) => {
    const driver = startSession(request);
    driver.performReps(repCount);
    return driver.endSession();
  });
  return { workout: request.workout, sessions };
}

describe('suggestLevelScale', () => {
  it.each([
    ['raises the scale after three sessions that met every target', [20, 20, 20, 6], 1.1],
    ['lowers the scale after three sessions that fell short', [8, 16, 12], 0.9],
    ['suggests nothing after mixed results', [20, 12, 20], null],
    ['suggests nothing after near misses', [19, 18, 19], null],
    ['suggests nothing before the third session', [20, 20], null],
  ])('%s', (_, repCounts, expectedLevelScale) => {
    const { workout, sessions } = recordSessions(repCounts);

    expect(suggestLevelScale(workout, sessions)).toBe(expectedLevelScale);
  });

  it('suggests nothing at the highest scale', () => {
    const { workout, sessions } = recordSessions([30, 30, 30], { levelScale: 1.5 });

    expect(suggestLevelScale(workout, sessions)).toBeNull();
  });

  it('ignores sessions at another scale', () => {
    const { workout, sessions } = recordSessions([20, 20, 20]);

    expect(suggestLevelScale({ ...workout, levelScale: 1.1 }, sessions)).toBeNull();
  });

  it('ignores sessions from before the targets were edited', () => {
    const { workout, sessions } = recordSessions([20, 20, 20]);

    expect(
      suggestLevelScale({ ...workout, steps: [createRepStep(SQUAT, 50)] }, sessions),
    ).toBeNull();
  });

  it('ignores the step of an AMRAP that the cap truncated', () => {
    const { workout, sessions } = recordSessions([25, 25, 25], {
      format: 'amrap',
      amrapCapSec: 60,
    });

    expect(suggestLevelScale(workout, sessions)).toBe(1.1);
  });

  it('suggests nothing for a workout without scalable steps', () => {
    const steps = [createRepStep(SQUAT, 10, { plannedWeightKg: 60 })];
    const { workout, sessions } = recordSessions([10, 10, 10], { steps });

    expect(suggestLevelScale(workout, sessions)).toBeNull();
  });
});
