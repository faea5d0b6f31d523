import { expect, test } from 'vitest';

import { buildSession, buildStepResult } from '../../../../test/factories';
import { listPerformances } from './performances';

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
