import { expect, test } from 'vitest';

import { getWeightStep } from './equipment';

test.each([
  ['barbell', 'kg', 2.5],
  ['barbell', 'lb', 5],
  ['dumbbell', 'kg', 2],
  ['kettlebell', 'kg', 4],
  ['pull-up-bar', 'kg', 2.5],
] as const)('the weight step of %s in %s is %d', (equipment, unit, expectedStep) => {
  expect(getWeightStep(equipment, unit)).toBe(expectedStep);
});
