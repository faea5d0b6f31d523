import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildAnalysisRequest, buildWeeklyTotals } from '../../../../test/analysis-factories';
import { writeAnalysisText } from './write-analysis';

function analyseRepCounts(...repCounts) {
  return writeAnalysisText(
    buildAnalysisRequest(repCounts.map((repCount) => buildWeeklyTotals(repCount))),
  );
}

test('opens with the totals of the current week', () => {
  expect(analyseRepCounts(1200, 1000)).toMatch(
    /^This week so far: 2 sessions, 1,200 reps and 240 active minutes\./,
  );
});

test('reports rising volume with its percentage', () => {
  expect(analyseRepCounts(360, 300)).toContain('Your rep count is already 20% above last week.');
});

test('advises recovery after a large jump', () => {
  expect(analyseRepCounts(600, 300)).toMatch(/big jump\.\nNext: take a rest day/);
});

test('advises no recovery when a few minutes double', () => {
  expect(analyseRepCounts(40, 20)).not.toContain('rest day');
});

test('reports falling volume between complete weeks', () => {
  expect(analyseRepCounts(100, 300, 400)).toContain(
    'Last week your rep count was 25% below the week before.',
  );
});

test('does not report an unfinished week as a decline', () => {
  expect(analyseRepCounts(50, 400)).toContain('this week is not over yet');
});

test('compares active time when a different mix of exercises lowered the reps', () => {
  const weeks = [
    buildWeeklyTotals(0),
    buildWeeklyTotals(100, { activeMinutes: 100 }),
    buildWeeklyTotals(400),
  ];

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).toContain(
    'your active time was 25% above',
  );
});

test('reports a plateau', () => {
  expect(analyseRepCounts(100, 300, 310, 295)).toContain('stayed level for three weeks');
});

test('reports a lower heart rate at equal work', () => {
  const weeks = [buildWeeklyTotals(300, { hrAvg: 131 }), buildWeeklyTotals(300, { hrAvg: 138 })];

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).toContain(
    '7 bpm lower than last week for the same work',
  );
});

test('ignores a lower heart rate at less work', () => {
  const weeks = [buildWeeklyTotals(100, { hrAvg: 120 }), buildWeeklyTotals(300, { hrAvg: 138 })];

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).not.toContain('heart rate');
});

test('names neglected muscle groups', () => {
  const week = buildWeeklyTotals(300, { exercises: [{ exerciseId: 'squat', sessionCount: 2 }] });

  expect(writeAnalysisText(buildAnalysisRequest([week, week]))).toMatch(
    /worked your chest.*\nNext: add push-ups/,
  );
});

test('welcomes a return after a break', () => {
  expect(analyseRepCounts(200, 0, 0, 0, 300)).toContain('You are back after 3 weeks off.');
});

test('does not call a return after a long break a first week', () => {
  const request = buildAnalysisRequest([buildWeeklyTotals(200)], { hasOlderSessions: true });

  expect(writeAnalysisText(request)).toContain('You are back after a long break.');
});

test('recognises a first week', () => {
  expect(analyseRepCounts(200)).toContain('This is your first week');
});

test('suggests the next level after four consistent weeks', () => {
  const weeks = Array.from({ length: 5 }, () => buildWeeklyTotals(300, { sessionCount: 3 }));

  expect(writeAnalysisText(buildAnalysisRequest(weeks))).toContain(
    'Next: try the intermediate level',
  );
});

test('writes only finite, non-zero percentages and one piece of advice for any totals', () => {
  const total = fc.oneof(fc.constant(0), fc.nat(5000));
  const week = fc
    .record({
      sessionCount: fc.nat(5),
      tonnageKg: total,
      activeMinutes: total,
      distanceM: total,
      repCount: total,
    })
    .map((fields) => buildWeeklyTotals(fields.repCount, fields));

  fc.assert(
    fc.property(fc.array(week, { maxLength: 6 }), (weeks) => {
      const text = writeAnalysisText(buildAnalysisRequest(weeks));
      expect(text).not.toMatch(/NaN|Infinity|undefined|null|\b0%/);
      expect(text).toMatch(/^[^\n]+\nNext: [^\n.]+\.$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
