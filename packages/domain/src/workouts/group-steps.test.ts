import { describe, expect, it } from 'vitest';

import { buildStep } from '../../../../test/factories';
import { groupSteps } from './group-steps';

const buildSteps = (exerciseIds, fields = {}) =>
  exerciseIds.map((exerciseId) => buildStep({ exerciseId, ...fields }));

describe('groupSteps', () => {
  it('groups only consecutive sets of an exercise', () => {
    const groups = groupSteps(buildSteps(['squat', 'squat', 'lunge', 'squat']));
    expect(groups.map((group) => group.roundCount)).toEqual([2, 1, 1]);
  });

  it('numbers the working sets without the warm-up sets', () => {
    const [group] = groupSteps([buildStep({ isWarmUp: true }), buildStep(), buildStep()]);
    expect(group.exercises[0].sets.map((set) => set.setNumber)).toEqual([null, 1, 2]);
  });

  it('gives each exercise of a superset its steps', () => {
    const [group] = groupSteps(
      buildSteps(['squat', 'lunge', 'squat', 'lunge'], { supersetId: 'a' }),
    );
    expect(group.exercises.map(({ sets }) => sets.map((set) => set.stepIndex))).toEqual([
      [0, 2],
      [1, 3],
    ]);
  });

  it('separates a superset from an adjacent circuit', () => {
    const groups = groupSteps([
      ...buildSteps(['squat', 'lunge'], { supersetId: 'a' }),
      ...buildSteps(['lunge', 'push-up', 'sit-up'], { supersetId: 'b' }),
    ]);
    expect(groups.map((group) => group.kind)).toEqual(['superset', 'circuit']);
  });
});
