import { expect, test } from 'vitest';

import { countMuscleSets } from './muscles';

test('a set counts 1 for a primary muscle and 0.5 for a secondary muscle', () => {
  const setCounts = countMuscleSets([
    { primaryMuscles: ['chest'], secondaryMuscles: ['triceps'] },
    { primaryMuscles: ['triceps'], secondaryMuscles: [] },
  ]);
  expect(setCounts).toEqual({ chest: 1, triceps: 1.5 });
});
