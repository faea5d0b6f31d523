import { expect, test } from 'vitest';

import { buildSession } from '../../../../test/factories';
import { suggestOutdoorSession } from './suggest-outdoor-session';

const buildRun = () => buildSession({ kind: 'outdoor', sport: 'running', distanceM: 5000 });

test('suggests the latest run to a user who only runs', () => {
  const runs = [buildRun(), buildRun()];

  expect(suggestOutdoorSession(runs)).toBe(runs[0]);
});

test('suggests no run to a user who also does workouts', () => {
  expect(suggestOutdoorSession([buildRun(), buildSession()])).toBeNull();
});

test('suggests no run to a user without sessions', () => {
  expect(suggestOutdoorSession([])).toBeNull();
});
