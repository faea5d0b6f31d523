import { expect, test } from 'vitest';

import { buildSession, buildStepResult } from '../../../../test/factories';
import { convertToKilograms } from '../common/units';
import { parseWeightCode } from '../weights/weight-code';
import { getMerit, listPerformances } from './performances';

test('keeps the best set of an exercise', () => {
  const stepResults = [8, 12, 10].map((repCount) => buildStepResult({ repCount }));

  expect(listPerformances(buildSession({ stepResults }))).toMatchObject([
    { metric: 'setRepCount', subject: 'squat', value: 12 },
  ]);
});

test('ignores a weight that was never lifted', () => {
  const weightEntries = [
    { weightKg: 100, repCount: 0, scannedCode: null },
    { weightKg: 60, repCount: 10, scannedCode: null },
  ];
  const performances = listPerformances(
    buildSession({ stepResults: [buildStepResult({ weightEntries })] }),
  );

  expect(performances.find(({ metric }) => metric === 'weightKg')?.value).toBe(60);
});

test.each([135, 185, 405])('%d lb has one merit, whether typed or planned', (weight) => {
  function listMerits(weightKg) {
    const weightEntries = [{ weightKg, repCount: 10, scannedCode: null }];
    const stepResults = [buildStepResult({ exerciseId: 'bench-press', weightEntries })];
    return listPerformances(buildSession({ stepResults })).map(getMerit);
  }

  expect(listMerits(parseWeightCode(`${weight} lb`))).toEqual(
    listMerits(convertToKilograms(weight, 'lb')),
  );
});

test('measures a timed step without reps by its duration', () => {
  const stepResults = [
    buildStepResult({ exerciseId: 'plank', repCount: 0, targetSec: 45, durationSec: 45 }),
  ];

  expect(listPerformances(buildSession({ stepResults }))).toMatchObject([
    { metric: 'setDurationSec', value: 45 },
  ]);
});

test('lists nothing for a discarded session', () => {
  expect(listPerformances(buildSession({ state: 'discarded' }))).toEqual([]);
});

function findSpeedMps(distanceM, activeSec) {
  const session = buildSession({ kind: 'outdoor', sport: 'running', distanceM, activeSec });
  return listPerformances(session).find(({ metric }) => metric === 'speedMps')?.value;
}

test('measures a run by its average speed', () => {
  expect(findSpeedMps(6000, 1500)).toBe(4);
});

test('ignores the speed of a run under a kilometre', () => {
  expect(findSpeedMps(999, 150)).toBeUndefined();
});

function findValue(metric, ...stepResults) {
  return listPerformances(buildSession({ stepResults })).find((item) => item.metric === metric)
    ?.value;
}

function buildLift(exerciseId, repCount, weightKg, fields = {}) {
  const weightEntries = [{ weightKg, repCount, scannedCode: null }];
  return buildStepResult({ exerciseId, repCount, weightEntries, ...fields });
}

test('ignores a warm-up set', () => {
  const warmUp = buildLift('bench-press', 20, 40, { isWarmUp: true });

  expect(findValue('setRepCount', warmUp, buildLift('bench-press', 5, 80))).toBe(5);
});

test('keeps the least assistance', () => {
  const sets = [30, 20, 25].map((weightKg) => buildLift('assisted-pull-up', 8, weightKg));

  expect(findValue('assistanceKg', ...sets)).toBe(20);
});

test('does not take assistance for a lifted weight', () => {
  expect(findValue('weightKg', buildLift('assisted-pull-up', 8, 30))).toBeUndefined();
});

test.each([
  [1, 100],
  [6, 120],
  [12, 140],
  [30, 140],
])('estimates the one-rep max of %i reps at 100 kg as %i kg', (repCount, expectedKg) => {
  expect(findValue('oneRepMaxKg', buildLift('bench-press', repCount, 100))).toBe(expectedKg);
});

test('estimates no one-rep max from weight added to a bodyweight exercise', () => {
  expect(findValue('oneRepMaxKg', buildLift('pull-up', 5, 10))).toBeUndefined();
});
