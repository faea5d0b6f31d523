import { expect, test } from 'vitest';

import { buildSession, buildStepResult } from '../../../../test/factories';
import { mergeBests, summarizeSessionBests } from './weekly-bests';

const summarizeWeeklyBests = (sessions) => mergeBests(sessions.map(summarizeSessionBests));

function buildBenchSet(weightKg, repCount, fields = {}) {
  const weightEntries = [{ weightKg, repCount, scannedCode: null }];
  return buildStepResult({ exerciseId: 'bench-press', repCount, weightEntries, ...fields });
}

const findBestSet = (...stepResults) =>
  summarizeWeeklyBests([buildSession({ stepResults })]).exercises[0].bestSet;

test('takes the set with the highest estimated one-rep max', () => {
  expect(findBestSet(buildBenchSet(85, 1), buildBenchSet(80, 8))).toEqual({
    weightKg: 80,
    repCount: 8,
  });
});

test('takes no warm-up as the best set', () => {
  expect(
    findBestSet(buildBenchSet(100, 5, { isWarmUp: true }), buildBenchSet(60, 5)).weightKg,
  ).toBe(60);
});

test('counts a session once for an exercise with several sets', () => {
  const session = buildSession({ stepResults: [buildBenchSet(60, 5), buildBenchSet(60, 5)] });

  expect(summarizeWeeklyBests([session]).exercises).toMatchObject([{ sessionCount: 1 }]);
});

test('takes the best set of all sessions of the week', () => {
  const sessions = [60, 70, 65].map((weightKg) =>
    buildSession({ stepResults: [buildBenchSet(weightKg, 5)] }),
  );

  expect(summarizeWeeklyBests(sessions).exercises).toEqual([
    { exerciseId: 'bench-press', sessionCount: 3, bestSet: { weightKg: 70, repCount: 5 } },
  ]);
});

test('takes the best pace from runs of at least a kilometre', () => {
  const sessions = [
    buildSession({ sport: 'running', distanceM: 5000, activeSec: 1500 }),
    buildSession({ sport: 'running', distanceM: 200, activeSec: 30 }),
    buildSession({ sport: 'cycling', distanceM: 20_000, activeSec: 2400 }),
  ];

  expect(summarizeWeeklyBests(sessions).bestPaceSecPerKm).toBe(300);
});
